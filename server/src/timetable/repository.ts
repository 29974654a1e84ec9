import type { TimetableEntry } from '@releve/core';
import { and, desc, eq, isNull, getTableColumns } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { requests } from '../database/tables/requests';
import { timetableEntries } from '../database/tables/timetable';

const { profileId: owner, ...entry } = getTableColumns(timetableEntries);

export const timetableOf = (db: DbClient, profileId: string): Promise<TimetableEntry[]> =>
  db
    .select(entry)
    .from(timetableEntries)
    .where(eq(owner, profileId))
    .orderBy(entry.weekday, entry.startMin, entry.id);

export async function upsertEntry(tx: DbClient, profileId: string, values: TimetableEntry) {
  await tx
    .insert(timetableEntries)
    .values({ ...values, profileId })
    .onConflictDoUpdate({ target: [owner, entry.id], set: values });
}

export async function deleteEntry(db: DbClient, profileId: string, id: string) {
  await db.delete(timetableEntries).where(and(eq(owner, profileId), eq(entry.id, id)));
}

export const latestPostsOf = (db: DbClient, profileId: string, count: number) =>
  db
    .select()
    .from(requests)
    .where(and(eq(requests.requesterId, profileId), isNull(requests.removedAt)))
    .orderBy(desc(requests.createdAt))
    .limit(count);
