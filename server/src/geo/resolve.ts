import { LIMITS, type Place, type ResolvedPlace } from '@releve/core';
import type { DbClient } from '../database/database';
import { Refusal } from '../refusal';
import { readAddress, type Address, type RankedMatch } from './address';
import { streetPlace, townLabel, townPlace } from './places';
import {
  communesHaving,
  hasStreets,
  MOST_STRETCHES,
  streetsAnywhere,
  streetsIn,
  type Street,
  type StreetSearch,
} from './repository';
import { isSurelyMeant, misspeltStreets, streetsWithin } from './similarStreets';
import { misspeltTowns, outweighs } from './similarTowns';
import { isTelling, streetPhraseOf, streetTermsOf, type StreetPhrase } from './streetPhrase';
import { candidatesOf, clearChoiceOf } from './townChoice';
import { isSurelyTown } from './townEvidence';
import { townOfBase, type Base } from './townName';
import { isNear } from './towns';
import { spelledAs, type Word } from './words';

const KNOWN_STREET_WEIGHT = 80;

const exactly = ({ words, number }: StreetPhrase): StreetSearch => ({
  terms: streetTermsOf(words),
  loosely: false,
  number,
});

/** "Rue du Moulin" and "Rue Moulin" have the same terms, and a town may have both. */
function closestOf(streets: Street[], { words, number }: StreetPhrase): Place | undefined {
  const [street] = spelledAs(
    words,
    streets.filter(({ city }) => city === streets[0]?.city),
  );
  return street && streetPlace(street, number);
}

/** A street that one namesake has rules out those known to lack it, and weighs against those not loaded. */
async function narrowByStreet(db: DbClient, candidates: RankedMatch[], phrase: StreetPhrase) {
  if (candidates.length < 2) return candidates;
  const communes = candidates.map(({ town }) => town.commune);
  const hasStreet = await communesHaving(db, communes, exactly(phrase));
  if (![...hasStreet.values()].includes(true)) return candidates;
  return candidates
    .filter(({ town }) => hasStreet.get(town.commune) !== false)
    .map((match) =>
      hasStreet.has(match.town.commune) ? { ...match, weight: match.weight * KNOWN_STREET_WEIGHT } : match,
    )
    .sort((a, b) => b.weight - a.weight);
}

const notFound = () =>
  new Refusal('address_not_found', 'Address not found: check it, and give postcode and town.');
const ambiguous = () =>
  new Refusal('address_ambiguous', 'Several towns match: give the postcode with the town.');

/** People leave out the town of a street near home, and their own may have one of that name, not yet loaded. */
async function mayBeNearer(db: DbClient, street: Street, base: Base) {
  const home = townOfBase(base);
  return !isNear(base, street) || (home !== undefined && !(await hasStreets(db, [home.commune])));
}

/** The loaded street whose name runs to the end of the text. If several towns may have it, none is guessed. */
async function withoutTown(db: DbClient, words: Word[], base: Base | undefined): Promise<Place | undefined> {
  const phrase = streetPhraseOf(words);
  if (phrase.words.length === 0 || phrase.words.at(-1) !== words.at(-1)) return undefined;
  const streets = await streetsAnywhere(db, exactly(phrase), MOST_STRETCHES);
  if (new Set(streets.map(({ commune }) => commune)).size > 1) throw notFound();
  if (base && streets[0] && (await mayBeNearer(db, streets[0], base))) throw notFound();
  const withHouse = streets.filter(({ house }) => house !== null);
  return closestOf(withHouse.length > 0 ? withHouse : streets, phrase);
}

interface StreetReading {
  street?: Place;
  /** When no street is sure, those that may be meant. */
  corrections?: Place[];
}

/** A street is taken only if every word of it that was typed is spelt right, and no other street could be meant. */
async function readStreet(db: DbClient, town: RankedMatch, phrase: StreetPhrase): Promise<StreetReading> {
  const search = exactly(phrase);
  const exact = await streetsIn(db, [town], search, MOST_STRETCHES);
  if (exact.length > 0 || !isTelling(search.terms)) return { street: closestOf(exact, phrase) };

  const alike = [
    ...(await streetsIn(db, [town], { ...search, loosely: true }, MOST_STRETCHES)),
    ...(await misspeltStreets(db, [town], phrase)),
    ...(await streetsWithin(db, [town], phrase)),
  ];
  const isOneName = alike.every(({ terms }) => terms === alike[0]?.terms);
  const sure = isOneName ? alike.filter((street) => isSurelyMeant(street, phrase, town)) : [];
  if (sure.length > 0) return { street: closestOf(sure, phrase) };

  const places = alike.map((street) => streetPlace(street, phrase.number));
  const distinct = [...new Map(places.map((place) => [place.label, place])).values()];
  return distinct.length > 0 ? { corrections: distinct.slice(0, LIMITS.suggestions) } : {};
}

/** The loaded street that the words before the town name, and the towns that may still be meant. */
async function inTown(
  db: DbClient,
  { words }: Address,
  candidates: RankedMatch[],
): Promise<StreetReading & { towns: RankedMatch[] }> {
  const from = candidates[0]?.from ?? 0;
  if (from === 0) return { towns: candidates };
  const phrase = streetPhraseOf(words.slice(0, from));
  const towns = await narrowByStreet(db, candidates, phrase);
  const match = clearChoiceOf(towns);
  return { towns, ...(match && (await readStreet(db, match, phrase))) };
}

/** The one place that this text means to someone with this base. In doubt, it is refused. */
export async function resolveAddress(db: DbClient, text: string, base?: Base): Promise<ResolvedPlace> {
  const address = readAddress(text, base);
  const { towns, street, corrections } = await inTown(db, address, candidatesOf(address));
  if (street) return street;

  const [likeliest] = towns;
  const mayLackTown = !address.hasPostcode && !likeliest?.setApart;
  const bareStreet = mayLackTown ? await withoutTown(db, address.words, base) : undefined;
  if (bareStreet) return bareStreet;

  if (!likeliest || !isSurelyTown(address, likeliest)) throw notFound();
  const match = clearChoiceOf(towns);
  if (!match || misspeltTowns(address, base).some((town) => outweighs(town, match))) throw ambiguous();
  // With its street unknown, the text stays as typed and stands at the town's centre.
  return { ...townPlace(match, match.from === 0 ? townLabel(match) : text), corrections };
}
