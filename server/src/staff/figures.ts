import { dayIn, inZone, LIMITS, shiftDay, type Figures, type Outcomes } from '@releve/core';
import type { Services } from '../services';
import { countBacklogs, countRequests } from './figuresRepository';
import { townFallbacks } from './townFallbacks';

/** Where a week starts and ends, for every class. */
const ZONE = 'Europe/Paris';

const NO_OUTCOMES: Outcomes = { posted: 0, covered: 0, uncovered: 0, cancelled: 0 };

export async function readFigures({ database: { db }, now }: Services): Promise<Figures> {
  const since = inZone(now(), ZONE)
    .startOf('week')
    .minus({ weeks: LIMITS.figureWeeks - 1 })
    .toJSDate();
  const { weeks, centres, ...counts } = await countRequests(db, since, ZONE, now());
  const { queue, mail } = await countBacklogs(db, now());
  return {
    ...counts,
    weeks: Array.from({ length: LIMITS.figureWeeks }, (_, index) => {
      const monday = shiftDay(dayIn(since, ZONE), 7 * index);
      return weeks.find((week) => week.monday === monday) ?? { monday, ...NO_OUTCOMES };
    }),
    townFallbacks: await townFallbacks(db, centres),
    queue: { ...queue, oldestAt: queue.oldestAt && new Date(queue.oldestAt).toISOString() },
    mail,
  };
}
