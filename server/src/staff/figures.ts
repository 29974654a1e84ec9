import {
  dayIn,
  inZone,
  LIMITS,
  shiftDay,
  type Day,
  type Discipline,
  type Figures,
  type Outcomes,
  type RequestStatus,
} from '@releve/core';
import { slicesByAge } from '../database/slices';
import { requests } from '../database/tables/requests';
import type { Services } from '../services';
import { countBacklogs, requestsToCount } from './figuresRepository';
import { townFallbacks, type Centre } from './townFallbacks';

/** Where a week starts and ends, for every class. */
const ZONE = 'Europe/Paris';
const MOST_LISTED = 10;

const NO_OUTCOMES: Outcomes = { posted: 0, covered: 0, uncovered: 0, cancelled: 0 };

function addOutcome<Key>(tally: Map<Key, Outcomes>, key: Key, status: RequestStatus) {
  const outcomes = tally.get(key) ?? { ...NO_OUTCOMES };
  tally.set(key, outcomes);
  outcomes.posted++;
  if (status !== 'open') outcomes[status === 'expired' ? 'uncovered' : status]++;
}

const mostUncovered = <Key extends string>(tally: Map<Key, Outcomes>) =>
  [...tally]
    .filter(([, { uncovered }]) => uncovered > 0)
    .sort(
      ([aKey, a], [bKey, b]) => b.uncovered - a.uncovered || a.posted - b.posted || (aKey < bKey ? -1 : 1),
    )
    .slice(0, MOST_LISTED);

function roundedMedian(values: number[]) {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  const [low, high] = [sorted[Math.floor(middle)], sorted[Math.ceil(middle)]];
  return low === undefined || high === undefined ? null : Math.round((low + high) / 2);
}

async function tallyRequests({ database: { db }, now }: Services, since: Date) {
  const weeks = new Map<Day, Outcomes>();
  const towns = new Map<string, Outcomes>();
  const disciplines = new Map<Discipline, Outcomes>();
  const centres = new Map<string, Centre>();
  const waits: number[] = [];
  for await (const slice of slicesByAge(db, requests, { since })) {
    for (const request of await requestsToCount(db, slice, ZONE, now())) {
      const { status, minutesToCover, lat, lng, city } = request;
      addOutcome(weeks, request.monday, status);
      addOutcome(towns, request.city, status);
      addOutcome(disciplines, request.discipline, status);
      if (status === 'covered' && minutesToCover !== null) waits.push(minutesToCover);
      if (request.precision !== 'town') continue;
      const key = `${lat} ${lng} ${city}`;
      centres.set(key, { lat, lng, city, requestCount: (centres.get(key)?.requestCount ?? 0) + 1 });
    }
  }
  return { weeks, towns, disciplines, centres, waits };
}

export async function readFigures(services: Services): Promise<Figures> {
  const {
    database: { db },
    now,
  } = services;
  const since = inZone(now(), ZONE)
    .startOf('week')
    .minus({ weeks: LIMITS.figureWeeks - 1 })
    .toJSDate();
  const { weeks, towns, disciplines, centres, waits } = await tallyRequests(services, since);
  const { queue, mail } = await countBacklogs(db, now());
  return {
    weeks: Array.from({ length: LIMITS.figureWeeks }, (_, week) => {
      const monday = shiftDay(dayIn(since, ZONE), 7 * week);
      return { monday, ...(weeks.get(monday) ?? NO_OUTCOMES) };
    }),
    medianMinutesToCover: roundedMedian(waits),
    uncoveredTowns: mostUncovered(towns).map(([city, outcomes]) => ({ city, ...outcomes })),
    uncoveredDisciplines: mostUncovered(disciplines).map(([discipline, outcomes]) => ({
      discipline,
      ...outcomes,
    })),
    townFallbacks: await townFallbacks(db, [...centres.values()]),
    queue: { ...queue, oldestAt: queue.oldestAt && new Date(queue.oldestAt).toISOString() },
    mail,
  };
}
