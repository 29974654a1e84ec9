import { LIMITS, MINUTE_MS, type Commitment, type CoverPeriod, type RequestSegment } from '@releve/core';
import { and, asc, desc, eq, gt, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';
import { requests, type RequestRow } from '../database/tables/requests';
import type { Position } from '../paging';
import { classSummaryOf } from './classSummary';

interface Slice {
  profileId: string;
  now: Date;
  after: Position | undefined;
  count: number;
}

export type ListName = `${RequestSegment} requests` | `${CoverPeriod} covers`;

interface List {
  owner: PgColumn;
  holds: (now: Date) => SQL | undefined;
  first: 'soonest' | 'latest';
}

const isOpen = eq(requests.status, 'open');
const isCovered = eq(requests.status, 'covered');
const isAhead = (now: Date) => gt(requests.startsAt, now);
const isBehind = (now: Date) => lte(requests.startsAt, now);

const { requesterId, substituteId } = requests;

const LISTS: Record<ListName, List> = {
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
  // A cancelled cover stays until its start, so that nobody turns up for it.
  'upcoming covers': { owner: substituteId, holds: isAhead, first: 'soonest' },
  'past covers': { owner: substituteId, holds: (now) => and(isCovered, isBehind(now)), first: 'latest' },
};

export function sliceOfList(queries: Queries, name: ListName, { profileId, now, after, count }: Slice) {
  const { owner, holds, first } = LISTS[name];
  const [direction, beyond] = first === 'soonest' ? [asc, sql`>`] : [desc, sql`<`];
  const isBeyondCursor =
    after &&
    sql`(${requests.startsAt}, ${requests.id}) ${beyond} (${after.at.toISOString()}::timestamptz, ${after.id}::uuid)`;
  return queries
    .select()
    .from(requests)
    .where(and(eq(owner, profileId), holds(now), isBeyondCursor))
    .orderBy(direction(requests.startsAt), direction(requests.id))
    .limit(count);
}

/** What keeps this person from covering another class, and is not over by `moment`. */
const isHeld = (profileId: string, now: Date, moment: Date) =>
  and(
    or(eq(requesterId, profileId), eq(substituteId, profileId)),
    or(isCovered, and(isOpen, isAhead(now))),
    gt(requests.endsAt, moment),
    // Implied by the line above, but this one bounds the index scan.
    isAhead(new Date(moment.getTime() - LIMITS.durationMin.max * MINUTE_MS)),
  );

export async function commitmentsOf(queries: Queries, profileId: string, now: Date): Promise<Commitment[]> {
  const held = await queries
    .select()
    .from(requests)
    .where(isHeld(profileId, now, now))
    .orderBy(requests.startsAt, requests.id);
  return held.map((request) => ({
    ...classSummaryOf(request),
    kind: request.requesterId === profileId ? 'request' : 'cover',
  }));
}

export const commitmentsDuring = (queries: Queries, profileId: string, lesson: RequestRow, now: Date) =>
  queries
    .select({ startsAt: requests.startsAt, durationMin: requests.durationMin })
    .from(requests)
    .where(and(isHeld(profileId, now, lesson.startsAt), lt(requests.startsAt, lesson.endsAt)));
