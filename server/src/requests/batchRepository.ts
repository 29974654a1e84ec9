import type { BatchProgress } from '@releve/core';
import { and, count, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { requests } from '../database/tables/requests';

const { id, batchId, requesterId, status, startsAt, startsOn } = requests;

const isOpen = (now: Date) => and(eq(status, 'open'), gt(startsAt, now));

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
