import { setImmediate } from 'node:timers/promises';
import { metresBetween, type Point } from '@releve/core';
import type { DbClient } from '../database/database';
import { districtsOf, searchedTowns } from '../geo/towns';
import { departmentOf, type Town } from '../geo/townTable';
import { anyHasStreets } from './figuresRepository';

/** A town's centre, where venues were placed for want of their street. */
export type Centre = Point & { city: string; requestCount: number };

const TOWNS_NAMED = 3;

const cellOf = ({ lat, lng }: Point) => `${Math.round(lat * 10)} ${Math.round(lng * 10)}`;
const STEPS = [-0.1, 0, 0.1];

/** Files the towns by cell first, since there may be thousands of points to place. One abroad has no town. */
function nearestTownFinder() {
  const cells: Record<string, Town[]> = {};
  for (const town of searchedTowns()) (cells[cellOf(town)] ??= []).push(town);
  return (point: Centre) =>
    STEPS.flatMap((north) =>
      STEPS.flatMap((east) => cells[cellOf({ lat: point.lat + north, lng: point.lng + east })] ?? []),
    )
      // The centre of a suburb may be nearer to an arrondissement than that of its own city.
      .flatMap((town) => (town.postcodes.length > 1 ? [town, ...districtsOf(town)] : town))
      // Many villages share one point, sometimes across a department's border, and only the name tells them apart.
      .map((town) => ({ town, isNamed: town.name === point.city, metres: metresBetween(town, point) }))
      .sort((a, b) => Number(b.isNamed) - Number(a.isNamed) || a.metres - b.metres)[0]?.town;
}

const mostUsedFirst = (a: { requestCount: number }, b: typeof a) => b.requestCount - a.requestCount;

/** Groups the centres by department. There may be thousands, so other calls are let in between them. */
export async function townFallbacks(db: DbClient, centres: Centre[]) {
  if (centres.length === 0) return [];
  const townAt = nearestTownFinder();
  const departments: Record<string, (Town & Centre)[]> = {};
  for (const centre of [...centres].sort(mostUsedFirst)) {
    await setImmediate();
    const town = townAt(centre);
    if (town) (departments[departmentOf(town.commune)] ??= []).push({ ...town, ...centre });
  }

  const fallbacks = [];
  for (const [department, towns] of Object.entries(departments)) {
    await setImmediate();
    const communes = towns.map(({ commune }) => commune);
    fallbacks.push({
      department,
      towns: [...new Set(towns.map(({ name }) => name))].slice(0, TOWNS_NAMED),
      requestCount: towns.reduce((sum, { requestCount }) => sum + requestCount, 0),
      hasStreets: await anyHasStreets(db, communes),
    });
  }
  return fallbacks.sort(mostUsedFirst);
}
