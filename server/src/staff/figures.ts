import { dayIn, inZone, LIMITS, metresBetween, shiftDay, type Figures, type Point } from '@releve/core';
import type { DbClient } from '../database/database';
import { allTowns, districtsOf } from '../geo/towns';
import { departmentOf, type Town } from '../geo/townTable';
import type { Services } from '../services';
import { communesWithStreets, countFigures } from './figuresRepository';

/** Where a week starts and ends, for every class. */
const ZONE = 'Europe/Paris';
const TOWNS_NAMED = 3;

const cellOf = ({ lat, lng }: Point) => `${Math.round(lat * 10)} ${Math.round(lng * 10)}`;
const STEPS = [-0.1, 0, 0.1];

/** Files the towns by cell first, since there may be thousands of points to place. One abroad has no town. */
function nearestTownFinder() {
  const cells: Record<string, Town[]> = {};
  for (const town of allTowns()) (cells[cellOf(town)] ??= []).push(town);
  return (point: Point) =>
    STEPS.flatMap((north) =>
      STEPS.flatMap((east) => cells[cellOf({ lat: point.lat + north, lng: point.lng + east })] ?? []),
    )
      // The centre of a suburb may be nearer to an arrondissement than that of its own city.
      .flatMap((town) => (town.postcodes.length > 1 ? [town, ...districtsOf(town)] : town))
      .map((town) => ({ town, metres: metresBetween(town, point) }))
      .sort((a, b) => a.metres - b.metres)[0]?.town;
}

/** `centres` come with the most used first. */
async function byDepartment(db: DbClient, centres: (Point & { requestCount: number })[]) {
  if (centres.length === 0) return [];
  const townAt = nearestTownFinder();
  const towns = centres.flatMap((centre) => {
    const town = townAt(centre);
    return town ? { ...town, department: departmentOf(town.code), requestCount: centre.requestCount } : [];
  });
  const loaded = await communesWithStreets(
    db,
    towns.map(({ commune }) => commune),
  );
  return [...new Set(towns.map(({ department }) => department))]
    .map((department) => {
      const own = towns.filter((town) => town.department === department);
      return {
        department,
        towns: [...new Set(own.map(({ name }) => name))].slice(0, TOWNS_NAMED),
        requestCount: own.reduce((sum, { requestCount }) => sum + requestCount, 0),
        hasStreets: own.some(({ commune }) => loaded.has(commune)),
      };
    })
    .sort((a, b) => b.requestCount - a.requestCount);
}

export async function readFigures({ database: { db }, now }: Services): Promise<Figures> {
  const thisMonday = dayIn(inZone(now(), ZONE).startOf('week').toJSDate(), ZONE);
  const mondays = Array.from({ length: LIMITS.figureWeeks }, (_, weeksAgo) =>
    shiftDay(thisMonday, -7 * weeksAgo),
  );
  const { townCentres, queue, ...figures } = await countFigures(db, mondays.reverse(), ZONE, now());
  return {
    ...figures,
    queue: { ...queue, oldestAt: queue.oldestAt && new Date(queue.oldestAt).toISOString() },
    townFallbacks: await byDepartment(db, townCentres),
  };
}
