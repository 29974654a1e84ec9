import {
  DAY_MS,
  epochMs,
  LIMITS,
  MINUTE_MS,
  shiftMonth,
  type CoverPeriod,
  type Month,
  type MyCoversQuery,
  type RequestSegment,
} from '@releve/core';
import { and, asc, desc, eq, gt, gte, isNull, lt, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { DbClient } from '../database/database';
import { requests } from '../database/tables/requests';
import type { Position } from '../paging';

interface Slice {
  profileId: string;
  now: Date;
  after: Position | undefined;
  count: number;
}

type ListName = `${RequestSegment} requests` | `${CoverPeriod} covers`;

export interface List {
  owner: PgColumn;
  holds: (now: Date) => SQL | undefined;
  first: 'soonest' | 'latest';
}

const isOpen = eq(requests.status, 'open');
const isCovered = eq(requests.status, 'covered');
const isAhead = (now: Date) => gt(requests.startsAt, now);
const isBehind = (now: Date) => lte(requests.startsAt, now);
// In these two, the condition on the start only bounds the index scan.
const isOver = (now: Date) => and(lte(requests.endsAt, now), isBehind(now));
const isNotOver = (now: Date) =>
  and(gt(requests.endsAt, now), isAhead(new Date(now.getTime() - LIMITS.durationMin.max * MINUTE_MS)));

// Months are the venue's. Here too, the condition on the instant only bounds the index scan.
export const startsFrom = (month: Month) =>
  and(gte(requests.startsOn, `${month}-01`), isAhead(new Date(epochMs(month) - DAY_MS)));
export const startsBefore = (month: Month) =>
  and(lt(requests.startsOn, `${month}-01`), isBehind(new Date(epochMs(month) + DAY_MS)));

const { requesterId, substituteId } = requests;

export const LISTS: Record<ListName, List> = {
  'open requests': { owner: requesterId, holds: (now) => and(isOpen, isAhead(now)), first: 'soonest' },
  'covered requests': { owner: requesterId, holds: (now) => and(isCovered, isAhead(now)), first: 'soonest' },
  'past requests': {
    owner: requesterId,
    holds: (now) => and(ne(requests.status, 'cancelled'), isBehind(now)),
    first: 'latest',
  },
  'cancelled requests': {
    owner: requesterId,
    holds: () => eq(requests.status, 'cancelled'),
    first: 'latest',
  },
  // A cancelled cover stays too, so that nobody turns up for it.
  'upcoming covers': { owner: substituteId, holds: isNotOver, first: 'soonest' },
  'past covers': { owner: substituteId, holds: (now) => and(isCovered, isOver(now)), first: 'latest' },
};

export function coverListOf({ when, month, unpaidBefore }: MyCoversQuery): List {
  if (month) {
    const holds = () => and(isCovered, startsFrom(month), startsBefore(shiftMonth(month, 1)));
    return { owner: substituteId, holds, first: 'soonest' };
  }
  if (unpaidBefore) {
    const holds = (now: Date) =>
      and(isCovered, isOver(now), isNull(requests.paidAt), startsBefore(unpaidBefore));
    return { owner: substituteId, holds, first: 'latest' };
  }
  return LISTS[`${when} covers`];
}

export function sliceOfList(db: DbClient, list: List, { profileId, now, after, count }: Slice) {
  const { owner, holds, first } = list;
  const [direction, beyond] = first === 'soonest' ? [asc, sql`>`] : [desc, sql`<`];
  const isBeyondCursor =
    after &&
    sql`(${requests.startsAt}, ${requests.id}) ${beyond} (${after.at.toISOString()}::timestamptz, ${after.id}::uuid)`;
  return db
    .select()
    .from(requests)
    .where(and(eq(owner, profileId), holds(now), isBeyondCursor))
    .orderBy(direction(requests.startsAt), direction(requests.id))
    .limit(count);
}
