import { readFileSync } from 'node:fs';
import { metresBetween, type Point } from '@releve/core';
import { TOWNS_FILE } from '../packaged';
import type { Town, TownTable } from './townTable';

const CITY_POPULATION = 200_000;

const tenthsOf = (degrees: number) => Math.floor(degrees * 10);

function readIndex() {
  const table = JSON.parse(readFileSync(TOWNS_FILE, 'utf8')) as TownTable;
  const { communes, districts, formerCommunes } = table;
  const byPostcode = new Map<string, Town[]>();
  for (const town of communes) {
    for (const postcode of town.postcodes)
      byPostcode.set(postcode, [...(byPostcode.get(postcode) ?? []), town]);
  }
  const byCell: Record<string, Town[]> = {};
  for (const town of [...communes, ...districts, ...formerCommunes])
    (byCell[`${tenthsOf(town.lat)} ${tenthsOf(town.lng)}`] ??= []).push(town);
  return {
    ...table,
    byCell,
    byPostcode,
    everyKey: communes.map(({ key }) => ` ${key} `).join(''),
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

/** The towns of every kind within at least that many degrees of a point, which spares measuring them all. */
export function townsAround({ lat, lng }: Point, degrees: number): Town[] {
  const towns: Town[] = [];
  for (let row = tenthsOf(lat - degrees); row <= tenthsOf(lat + degrees); row++) {
    for (let column = tenthsOf(lng - degrees); column <= tenthsOf(lng + degrees); column++)
      towns.push(...(index().byCell[`${row} ${column}`] ?? []));
  }
  return towns;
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
export const communesBearing = (key: string) => index().everyKey.split(` ${key} `).length - 1;

const NEIGHBOURHOOD_M = 100_000;

export const isNear = (base: Point, point: Point) => metresBetween(base, point) < NEIGHBOURHOOD_M;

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

const SEARCHED_DEGREES = 0.3;

const communesAround = (point: Point) =>
  townsAround(point, SEARCHED_DEGREES).filter(
    (town) =>
      town === townWithCode(town.commune) &&
      Math.hypot(town.lat - point.lat, town.lng - point.lng) < SEARCHED_DEGREES,
  );

/** Where to look first for a street typed without its town. */
export const likeliestTowns = (near: Point | undefined, count: number): Town[] =>
  (near ? communesAround(near) : index().cities)
    .map((town) => ({ town, prominence: prominenceOf(town, near) }))
    .sort((a, b) => b.prominence - a.prominence)
    .slice(0, count)
    .map(({ town }) => town);
