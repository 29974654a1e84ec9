import { LIMITS, type Place, type Point } from '@releve/core';
import type { DbClient } from '../database/database';
import { readAddress, type Address, type RankedMatch } from './address';
import { streetPlace, townLabel, townPlace } from './places';
import { streetsAnywhere, streetsIn, type Street, type StreetSearch } from './repository';
import { streetPhraseOf, streetTermsOf } from './streetPhrase';
import { candidatesOf, contendersOf } from './townChoice';
import { likeliestTowns, prominenceOf, townWithCode } from './towns';
import { STREET_TYPES } from './vocabulary';
import type { Word } from './words';

const TOWNS_SEARCHED = 10;
const STREETS_RANKED = 200;

/** Undefined while too little is typed to tell streets apart. */
function searchFor(words: Word[]): StreetSearch | undefined {
  const phrase = streetPhraseOf(words);
  const terms = streetTermsOf(phrase.words);
  const isTelling = terms.length > 1 || terms.some((term) => term.length > 1 && !STREET_TYPES.has(term));
  return isTelling ? { terms, loosely: true, number: phrase.number } : undefined;
}

/** The street as it was typed, at the centre of the town. */
function centreOf({ text, words }: Address, match: RankedMatch): Place {
  const street = text.slice(0, words[match.from]?.offset).replace(/[\s,;:(–—-]+$/, '');
  return townPlace(match, `${street}, ${townLabel(match)}`);
}

/** Reads the words before the town as a street, once for each word at which a town may start. */
async function* streetsBefore(db: DbClient, address: Address, towns: RankedMatch[]) {
  const contenders = contendersOf(candidatesOf(address));
  for (const from of new Set(towns.map((match) => match.from))) {
    const search = searchFor(address.words.slice(0, from));
    if (!search) continue;
    const likeliest = towns.filter((match) => match.from === from).slice(0, TOWNS_SEARCHED);
    const streets = await streetsIn(db, likeliest, search, LIMITS.suggestions);
    for (const match of likeliest) {
      const own = streets.filter(({ commune }) => commune === match.town.commune);
      yield* own.map((street) => streetPlace(street, search.number));
      // A town that may well be meant is offered even if only its namesakes' streets are loaded.
      const mayBeMeant = streets.length === 0 || match.fit === 'whole' || contenders.includes(match);
      if (own.length === 0 && match.setApart && mayBeMeant) yield centreOf(address, match);
    }
  }
}

/** A common name is found in the towns nearby, and a rare one wherever it is. */
async function* streetsWithoutTown(db: DbClient, words: Word[], near: Point | undefined) {
  const search = searchFor(words);
  if (!search) return;
  const towns = likeliestTowns(near, TOWNS_SEARCHED).map((town) => ({ town }));
  const nearby = await streetsIn(db, towns, search, LIMITS.suggestions);
  yield* nearby.map((street) => streetPlace(street, search.number));

  const prominence = ({ commune }: Street) => {
    const town = townWithCode(commune);
    return town ? prominenceOf(town, near) : 0;
  };
  // The type is the last term, and the one before it may be unfinished.
  const type = search.terms.at(-1) ?? '';
  const hasType = STREET_TYPES.has(type);
  const terms = hasType ? search.terms.slice(0, -1) : search.terms;
  const anywhere = (await streetsAnywhere(db, { ...search, terms }, STREETS_RANKED))
    .filter((street) => !hasType || street.terms.endsWith(` ${type}`))
    .sort((a, b) => prominence(b) - prominence(a));
  for (const street of anywhere) yield streetPlace(street, search.number);
}

/** Places from the likeliest down, each sought only when those before it have been taken. */
async function* placesFor(db: DbClient, address: Address, near: Point | undefined) {
  const { words, towns, hasPostcode } = address;
  const setApart = towns.filter((match) => match.setApart);
  const runOn = towns.filter((match) => !match.setApart);
  for (const match of setApart) if (match.from === 0) yield townPlace(match, townLabel(match));
  yield* streetsBefore(db, address, setApart);
  if (hasPostcode || setApart.some(({ from }) => from > 0)) return;
  yield* streetsWithoutTown(db, words, near);
  yield* streetsBefore(db, address, runOn);
}

/** For when no street fits: what was typed, in each town that may follow it. */
function* centresFor(address: Address) {
  for (const match of address.towns)
    if (match.setApart || match.fit === 'whole') yield centreOf(address, match);
}

/** What someone based at `near` may be in the middle of typing. */
export async function suggestPlaces(db: DbClient, text: string, near?: Point): Promise<Place[]> {
  const address = readAddress(text, near);
  const places = new Map<string, Place>();
  const fillFrom = async (source: Iterable<Place> | AsyncIterable<Place>) => {
    for await (const place of source) {
      if (!places.has(place.label)) places.set(place.label, place);
      if (places.size === LIMITS.suggestions) return;
    }
  };
  await fillFrom(placesFor(db, address, near));
  if (places.size === 0) await fillFrom(centresFor(address));
  return [...places.values()];
}
