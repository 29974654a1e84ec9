import { readFileSync } from 'node:fs';
import { metresBetween, type Point } from '@releve/core';
import { TOWNS_FILE } from '../packaged';
import type { Town, TownTable } from './townTable';

const CITY_POPULATION = 200_000;

/** A tenth of a degree of latitude. */
const bandOf = (lat: number) => Math.floor(lat * 10);

function readIndex() {
  const table = JSON.parse(readFileSync(TOWNS_FILE, 'utf8')) as TownTable;
  const { communes, districts, formerCommunes } = table;
  const byPostcode = new Map<string, Town[]>();
  for (const town of communes) {
    for (const postcode of town.postcodes)
      byPostcode.set(postcode, [...(byPostcode.get(postcode) ?? []), town]);
  }
  const byBand: Record<number, Town[]> = {};
  for (const town of communes) (byBand[bandOf(town.lat)] ??= []).push(town);
  return {
    ...table,
    byBand,
    byPostcode,
    cities: communes.filter(({ population }) => population > CITY_POPULATION),
    // A former commune often shares its code with the one that it joined, which must win.
    byCode: new Map([...formerCommunes, ...districts, ...communes].map((town) => [town.code, town])),
    byKey: [...communes, ...formerCommunes].sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key))),
  };
}

// Read at the first search, so that starting does not wait for it.
let cached: ReturnType<typeof readIndex> | undefined;
const index = () => (cached ??= readIndex());

/** Today's communes. */
export const allTowns = (): readonly Town[] => index().communes;

/** The communes within at least that many degrees of this latitude, which spares measuring them all. */
export function townsAtLatitude(lat: number, degrees: number): Town[] {
  const first = bandOf(lat - degrees);
  const bands = Array.from(
    { length: bandOf(lat + degrees) - first + 1 },
    (_, step) => index().byBand[first + step] ?? [],
  );
  return new Array<Town>().concat(...bands);
}

/** Today's communes, and the former ones whose names live on. */
export const searchedTowns = (): readonly Town[] => index().byKey;

/** The town that has this code or, if none has any more, the commune that took it over. */
export function townWithCode(code: string): Town | undefined {
  const { byCode, successors } = index();
  return byCode.get(code) ?? byCode.get(successors[code] ?? '');
}

export const townsWithPostcode = (postcode: string) => index().byPostcode.get(postcode) ?? [];

export const postcodesStartingWith = (digits: string) =>
  [...index().byPostcode.keys()].filter((postcode) => postcode.startsWith(digits));

export const districtsOf = (town: Town) => index().districts.filter(({ commune }) => commune === town.code);

/** The departments that a department's or a region's name stands for. */
export const departmentsNamed = (key: string) =>
  index().areas.flatMap((area) => (area.key === key ? area.departments : []));

function firstAtOrAfter(towns: Town[], key: string): number {
  let [low, high] = [0, towns.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((towns[middle]?.key ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function townsStartingWith(key: string): Town[] {
  const { byKey } = index();
  return key === '' ? [] : byKey.slice(firstAtOrAfter(byKey, key), firstAtOrAfter(byKey, `${key}\uffff`));
}

/** How many communes have these words in their name. */
export const communesBearing = (key: string) =>
  allTowns().filter((town) => town.key.includes(key) && ` ${town.key} `.includes(` ${key} `)).length;

const NEIGHBOURHOOD_M = 100_000;
/** Added to every population, so that no village is far likelier than another, or than one of unknown size. */
const LEAST_SIZE = 200;

/** How likely someone based at `near` is to mean this town: by its size, and much more so if it is close. */
export function prominenceOf(town: Town, near: Point | undefined): number {
  const size = town.population + LEAST_SIZE;
  const closeness = near ? 1 - metresBetween(near, town) / NEIGHBOURHOOD_M : 0;
  if (closeness > 0) return size * (1 + 100 * closeness ** 2);
  // Saint-Denis of Réunion is the larger, yet from afar the bare name means the one by Paris.
  return town.code >= '97' ? size / 10 : size;
}

const NEIGHBOURHOOD_DEGREES = 0.3;

const isAround = (town: Town, { lat, lng }: Point) =>
  (town.lat - lat) ** 2 + (town.lng - lng) ** 2 < NEIGHBOURHOOD_DEGREES ** 2;

/** Where to look first for a street typed without its town. */
export const likeliestTowns = (near: Point | undefined, count: number): Town[] =>
  (near
    ? townsAtLatitude(near.lat, NEIGHBOURHOOD_DEGREES).filter((town) => isAround(town, near))
    : index().cities
  )
    .map((town) => ({ town, prominence: prominenceOf(town, near) }))
    .sort((a, b) => b.prominence - a.prominence)
    .slice(0, count)
    .map(({ town }) => town);
