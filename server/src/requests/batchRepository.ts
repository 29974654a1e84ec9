import { LIMITS, MINUTE_MS, type BatchProgress } from '@releve/core';
import { and, count, eq, gt, inArray, lt, ne, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { batches, requests, type RequestRow } from '../database/tables/requests';

const { id, batchId, requesterId, status, startsAt, startsOn } = requests;

const isOpen = (now: Date) => and(eq(status, 'open'), gt(startsAt, now));

export const findBatch = async (db: DbClient, id: string) =>
  (await db.select().from(batches).where(eq(batches.id, id))).at(0);

/** False if the id is taken. */
export const insertBatch = async (tx: DbClient, batch: typeof batches.$inferInsert) =>
  (await tx.insert(batches).values(batch).onConflictDoNothing().returning({ id: batches.id })).length > 0;

export const requestsInBatch = (db: DbClient, id: string) =>
  db.select().from(requests).where(eq(batchId, id));

/** This person's open and covered requests that may overlap one of these spans. */
export function openOrCoveredDuring(
  db: DbClient,
  profileId: string,
  spans: Pick<RequestRow, 'startsAt' | 'endsAt'>[],
) {
  const firstStart = Math.min(...spans.map((span) => span.startsAt.getTime()));
  const lastEnd = Math.max(...spans.map((span) => span.endsAt.getTime()));
  return db
    .select()
    .from(requests)
    .where(
      and(
        eq(requesterId, profileId),
        inArray(status, ['open', 'covered']),
        gt(startsAt, new Date(firstStart - LIMITS.durationMin.max * MINUTE_MS)),
        lt(startsAt, new Date(lastEnd)),
      ),
    )
    .orderBy(startsAt, id);
}

/** This person's batches that have a request to come, soonest first. */
export function progressOfBatches(db: DbClient, profileId: string, now: Date): Promise<BatchProgress[]> {
  const counts = and(eq(requesterId, profileId), ne(status, 'cancelled'));
  const unfinished = db
    .select({ batchId })
    .from(requests)
    .where(and(counts, gt(startsAt, now)));
  return db
    .select({
      id: sql<string>`${batchId}`,
      firstDay: sql<string>`min(${startsOn})::text`,
      lastDay: sql<string>`max(${startsOn})::text`,
      classCount: count(),
      coveredCount: sql<number>`count(*) filter (where ${eq(status, 'covered')})::int`,
      openIds: sql<
        string[]
      >`coalesce(json_agg(${id} order by ${startsAt}) filter (where ${isOpen(now)}), '[]')`,
    })
    .from(requests)
    .where(and(counts, inArray(batchId, unfinished)))
    .groupBy(batchId)
    .orderBy(sql`min(${startsAt})`, batchId);
}

/** A request that is claimed while this waits for its lock is left out. */
export const lockOpenRequests = (
  tx: DbClient,
  batch: { id: string; requesterId: string; requestIds: string[] },
  now: Date,
) =>
  tx
    .select()
    .from(requests)
    .where(
      and(
        eq(batchId, batch.id),
        eq(requesterId, batch.requesterId),
        inArray(id, batch.requestIds),
        isOpen(now),
      ),
    )
    .orderBy(id)
    .for('no key update');
