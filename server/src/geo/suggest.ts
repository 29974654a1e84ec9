import { LIMITS, type Place, type Point } from '@releve/core';
import type { DbClient } from '../database/database';
import { readAddress, type Address, type RankedMatch } from './address';
import { streetPlace, townLabel, townPlace } from './places';
import {
  hasStreets,
  streetsAnywhere,
  streetsIn,
  type SearchedTown,
  type Street,
  type StreetSearch,
} from './repository';
import { misspeltStreets, streetsWithin } from './similarStreets';
import { misspeltTowns, outweighs, withoutPostcode, withTownDetached } from './similarTowns';
import { isTelling, streetPhraseOf, streetTermsOf, type StreetPhrase } from './streetPhrase';
import { candidatesOf, contendersOf } from './townChoice';
import { isSurelyTown } from './townEvidence';
import { townOfBase, type Base } from './townName';
import { isNear, likeliestTowns, prominenceOf, townWithCode } from './towns';
import { STREET_TYPES } from './vocabulary';
import { isStreetType, type Word } from './words';

const TOWNS_SEARCHED = 10;
const STREETS_RANKED = 200;

type Search = StreetSearch & StreetPhrase;

function searchFor(words: Word[]): Search | undefined {
  const phrase = streetPhraseOf(words);
  const terms = streetTermsOf(phrase.words);
  return isTelling(terms) ? { terms, loosely: true, words: phrase.words, number: phrase.number } : undefined;
}

const placesOf = (streets: Street[], { number }: Search) =>
  streets.map((street) => streetPlace(street, number));

/** The street as it was typed, at the centre of the town. */
function centreOf({ text, words }: Address, match: SearchedTown & { from: number }): Place {
  const street = text.slice(0, words[match.from]?.offset).replace(/[\s,;:(–—-]+$/, '');
  return townPlace(match, `${street}, ${townLabel(match)}`);
}

const followsStreet = ({ setApart, from }: RankedMatch) => setApart && from > 0;

async function correctedStreets(db: DbClient, towns: SearchedTown[], search: Search) {
  if (towns.length === 0) return [];
  const misspelt = await misspeltStreets(db, towns, search);
  return misspelt.length > 0 ? misspelt : streetsWithin(db, towns, search);
}

/** Each town alone, or the words before it read as a street, once for each word at which a town may start. */
async function* placesIn(db: DbClient, address: Address, towns: RankedMatch[]) {
  for (const match of towns) if (match.from === 0) yield townPlace(match, townLabel(match));
  const contenders = contendersOf(candidatesOf(address));
  const isNamed = (match: RankedMatch) => match.fit === 'whole' || contenders.includes(match);
  for (const from of new Set(towns.map((match) => match.from))) {
    const search = searchFor(address.words.slice(0, from));
    const likeliest = towns.filter((match) => match.from === from).slice(0, TOWNS_SEARCHED);
    if (!search) {
      yield* likeliest.filter(followsStreet).map((match) => centreOf(address, match));
      continue;
    }
    const asTyped = await streetsIn(db, likeliest, search, LIMITS.suggestions);
    const isFound = asTyped.some(({ terms }) => terms === search.terms.join(' '));
    // One slip is forgiven: in the street or in the town.
    const named = likeliest.filter(
      (match, rank) => address.towns.includes(match) && (isNamed(match) || (match.setApart && rank === 0)),
    );
    const streets = isFound ? asTyped : [...asTyped, ...(await correctedStreets(db, named, search))];
    for (const match of likeliest) {
      const own = streets.filter(({ commune }) => commune === match.town.commune);
      yield* placesOf(own, search);
      // A town that may well be meant is offered even if only its namesakes' streets are loaded.
      const mayBeMeant = match.setApart && (asTyped.length === 0 || isNamed(match));
      if (mayBeMeant && !own.some((street) => asTyped.includes(street))) yield centreOf(address, match);
    }
  }
}

/** A rare name is found wherever it is. */
async function streetsFarAway(db: DbClient, search: Search, near: Point | undefined) {
  const prominence = ({ commune }: Street) => {
    const town = townWithCode(commune);
    return town ? prominenceOf(town, near) : 0;
  };
  // The type is the last term, and the one before it may be unfinished.
  const type = search.terms.at(-1) ?? '';
  const hasType = STREET_TYPES.has(type);
  const terms = hasType ? search.terms.slice(0, -1) : search.terms;
  return (await streetsAnywhere(db, { ...search, terms }, STREETS_RANKED))
    .filter((street) => !hasType || street.terms.endsWith(` ${type}`))
    .sort((a, b) => prominence(b) - prominence(a));
}

const hasTownApart = ({ hasPostcode, towns }: Address) => hasPostcode || towns.some(followsStreet);

const endsWithTown = (address: Address) =>
  candidatesOf(address).some((match) => isSurelyTown(address, match));

const townsToSearch = (base: Base | undefined) =>
  likeliestTowns(base, TOWNS_SEARCHED)
    .concat((base && townOfBase(base)) ?? [])
    .map((town) => ({ town }));

async function* onceMended(db: DbClient, text: string | undefined, base: Base | undefined) {
  if (text === undefined) return;
  const address = readAddress(text, base);
  yield* placesIn(db, address, candidatesOf(address));
}

/** The town is typed alone, or a comma or a postcode sets it apart from the street. */
async function* inTownApart(db: DbClient, address: Address, misspelt: RankedMatch[]) {
  const asTyped = address.towns.filter((match) => match.setApart);
  const corrected = misspelt.filter((match) => address.hasPostcode || followsStreet(match));
  // A name that fits none of a postcode's villages brings up all of them, in no useful order.
  const isNameUnknown = address.hasPostcode && candidatesOf(address).length === 0;
  const likelier = isNameUnknown
    ? corrected
    : misspelt.filter((match) => asTyped[0] && outweighs(match, asTyped[0]));
  const lessLikely = corrected.filter((match) => !likelier.includes(match));
  for (const towns of [likelier, asTyped, lessLikely]) yield* placesIn(db, address, towns);
}

/** The text may be a street alone, a street that runs on into its town, or a misspelt town. */
async function* withNoTownApart(
  db: DbClient,
  address: Address,
  { base, misspelt, hasAny }: { base: Base | undefined; misspelt: RankedMatch[]; hasAny: () => boolean },
) {
  const search = searchFor(address.words);
  const nearby = search ? townsToSearch(base) : [];
  const runOn = address.towns.filter((match) => !match.setApart);
  const misspeltRunOn = misspelt.filter((match) => !match.setApart);
  const misspeltAlone = misspelt.filter(({ from }) => from === 0);

  if (search) {
    yield* placesOf(await streetsIn(db, nearby, search, LIMITS.suggestions), search);
    yield* placesOf(await streetsFarAway(db, search, base), search);
  }
  yield* placesIn(db, address, runOn);
  const fitsAsTyped = hasAny();
  yield* placesIn(db, address, misspeltAlone);
  if (fitsAsTyped) return;

  // The slip is sought in the street, then in the town, then between them.
  const mayLackTown = search && !hasAny() && !endsWithTown(address);
  if (mayLackTown) yield* placesOf(await misspeltStreets(db, nearby, search), search);
  if (!hasAny()) yield* placesIn(db, address, misspeltRunOn);
  if (mayLackTown && !hasAny()) yield* onceMended(db, withTownDetached(address), base);

  // The street is not loaded, or has directions around it.
  for (const match of runOn) if (match.fit === 'whole') yield centreOf(address, match);
  if (hasAny()) return;
  for (const match of misspeltRunOn) if (isSurelyTown(address, match)) yield centreOf(address, match);
  if (mayLackTown) yield* placesOf(await streetsWithin(db, nearby, search), search);
}

/** Places from the likeliest down, each sought only when those before it have been taken. */
async function* placesFor(db: DbClient, address: Address, base: Base | undefined, hasAny: () => boolean) {
  const misspelt = misspeltTowns(address, base);
  yield* inTownApart(db, address, misspelt);
  if (!hasTownApart(address)) yield* withNoTownApart(db, address, { base, misspelt, hasAny });
  else if (!hasAny()) yield* onceMended(db, withoutPostcode(address), base);
}

/** A street typed without a town may be in the base's, which cannot be checked while its streets are not loaded. */
async function inTownOfBase(db: DbClient, address: Address, base: Base): Promise<Place | undefined> {
  const search = searchFor(address.words);
  const isStreet = search && (search.number !== undefined || search.words.some(isStreetType));
  const town = isStreet && !hasTownApart(address) && !endsWithTown(address) && townOfBase(base);
  if (!town || (await hasStreets(db, [town.commune]))) return undefined;
  return centreOf(address, { town, from: address.words.length });
}

/** What someone with this base may be in the middle of typing. */
export async function suggestPlaces(db: DbClient, text: string, base?: Base): Promise<Place[]> {
  const address = readAddress(text, base);
  const places: Place[] = [];
  for await (const place of placesFor(db, address, base, () => places.length > 0)) {
    if (!places.some(({ label }) => label === place.label)) places.push(place);
    if (places.length === LIMITS.suggestions) break;
  }
  const atHome = base && (await inTownOfBase(db, address, base));
  if (!atHome) return places;
  // Only the best of the others may come before it, if that one is near.
  const rank = places[0] && isNear(base, places[0]) ? 1 : 0;
  return places.toSpliced(rank, 0, atHome).slice(0, LIMITS.suggestions);
}
