import { LIMITS, type Place, type Point } from '@releve/core';
import type { Queries } from '../database/database';
import { readAddress, type Address, type RankedMatch } from './address';
import { streetPlace, townLabel, townPlace } from './places';
import { streetsAnywhere, streetsIn, type Street, type StreetSearch } from './repository';
import { streetPhraseOf, streetTermsOf } from './streetPhrase';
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

/** Reads the words before the town as a street, once for each word at which a town may start. */
async function* streetsBefore(queries: Queries, words: Word[], towns: RankedMatch[]) {
  for (const from of new Set(towns.map((match) => match.from))) {
    const search = searchFor(words.slice(0, from));
    if (!search) continue;
    const likeliest = towns.filter((match) => match.from === from).slice(0, TOWNS_SEARCHED);
    const streets = await streetsIn(queries, likeliest, search, LIMITS.suggestions);
    yield* streets.map((street) => streetPlace(street, search.number));
  }
}

/** A common name is found in the towns nearby, and a rare one wherever it is. */
async function* streetsWithoutTown(queries: Queries, words: Word[], near: Point | undefined) {
  const search = searchFor(words);
  if (!search) return;
  const towns = likeliestTowns(near, TOWNS_SEARCHED).map((town) => ({ town }));
  const nearby = await streetsIn(queries, towns, search, LIMITS.suggestions);
  yield* nearby.map((street) => streetPlace(street, search.number));

  const prominence = ({ commune }: Street) => {
    const town = townWithCode(commune);
    return town ? prominenceOf(town, near) : 0;
  };
  // The type is the last term, and the one before it may be unfinished.
  const type = search.terms
    .slice(1)
    .findLast((term, index, rest) => index === rest.length - 1 && STREET_TYPES.has(term));
  const terms = type ? search.terms.slice(0, -1) : search.terms;
  const anywhere = (await streetsAnywhere(queries, { ...search, terms }, STREETS_RANKED))
    .filter((street) => street.terms.endsWith(type ?? ''))
    .sort((a, b) => prominence(b) - prominence(a));
  for (const street of anywhere) yield streetPlace(street, search.number);
}

/** The street as it was typed, at the centre of each town that may follow it. */
function* townCentres(text: string, { words, towns }: Address) {
  for (const match of towns) {
    if (match.from === 0 || !(match.setApart || match.fit === 'whole')) continue;
    const street = text.slice(0, words[match.from]?.offset).replace(/[\s,;:(–—-]+$/, '');
    yield townPlace(match, `${street}, ${townLabel(match)}`);
  }
}

/** Places from the likeliest down, each sought only when those before it have been taken. */
async function* placesFor(queries: Queries, text: string, address: Address, near: Point | undefined) {
  const { words, towns } = address;
  for (const match of towns) if (match.from === 0) yield townPlace(match, townLabel(match));
  const setApart = towns.filter((match) => match.setApart);
  yield* streetsBefore(queries, words, setApart);
  if (address.hasPostcode || setApart.some(({ from }) => from > 0)) return;
  yield* streetsWithoutTown(queries, words, near);
  yield* streetsBefore(
    queries,
    words,
    towns.filter((match) => !match.setApart),
  );
}

/** What someone based at `near` may be in the middle of typing. */
export async function suggestPlaces(queries: Queries, text: string, near?: Point): Promise<Place[]> {
  const address = readAddress(text, near);
  const places = new Map<string, Place>();
  const fillFrom = async (source: Iterable<Place> | AsyncIterable<Place>) => {
    for await (const place of source) {
      if (!places.has(place.label)) places.set(place.label, place);
      if (places.size === LIMITS.suggestions) return;
    }
  };
  await fillFrom(placesFor(queries, text, address, near));
  if (places.size === 0) await fillFrom(townCentres(text, address));
  return [...places.values()];
}
