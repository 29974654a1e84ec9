import { setImmediate } from 'node:timers/promises';
import type { DbClient } from '../database/database';
import { hasStreets } from '../geo/repository';
import { townOf } from '../geo/townName';
import { departmentOf, type Town } from '../geo/townTable';
import type { Centre } from './figuresRepository';

const TOWNS_NAMED = 3;

const mostUsedFirst = (a: { requestCount: number }, b: typeof a) => b.requestCount - a.requestCount;

/** Groups the centres by department. There may be thousands, so other calls are let in between them. */
export async function townFallbacks(db: DbClient, centres: Centre[]) {
  const departments: Record<string, (Town & Centre)[]> = {};
  for (const centre of centres.toSorted(mostUsedFirst)) {
    await setImmediate();
    const town = townOf(centre);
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
      hasStreets: await hasStreets(db, communes),
    });
  }
  return fallbacks.sort(mostUsedFirst);
}
