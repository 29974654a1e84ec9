import { setImmediate } from 'node:timers/promises';
import { and, desc, gte, sql } from 'drizzle-orm';
import type { DbClient } from './database';
import type { profiles } from './tables/profiles';
import type { requests } from './tables/requests';

export const SLICE_ROWS = 1000;

interface Edge {
  at: Date;
  id: string;
}

/**
 * Cuts a table into slices, newest first, and gives each as a subquery. The embedded engine runs in
 * the server's own thread, so one statement over the whole table would keep every other caller waiting.
 */
export async function* slicesByAge(
  db: DbClient,
  table: typeof profiles | typeof requests,
  { after, since }: { after?: Edge; since?: Date },
) {
  const { createdAt, id } = table;
  const key = sql`(${createdAt}, ${id})`;
  const keyOf = (edge: Edge) => sql`(${edge.at.toISOString()}::timestamptz, ${edge.id}::uuid)`;
  const newestFirst = [desc(createdAt), desc(id)];
  const isRecent = since && gte(createdAt, since);
  let last = after;
  do {
    const isUnread = last && sql`${key} < ${keyOf(last)}`;
    [last] = await db
      .select({ at: createdAt, id })
      .from(table)
      .where(and(isUnread, isRecent))
      .orderBy(...newestFirst)
      .offset(SLICE_ROWS - 1)
      .limit(1);
    const isInSlice = and(isUnread, last ? sql`${key} >= ${keyOf(last)}` : isRecent);
    // Without a limit the planner may scan the table. Oldest first, so that it drops only rows added meanwhile.
    yield sql`${db.select().from(table).where(isInSlice).orderBy(createdAt, id).limit(SLICE_ROWS)}`;
    await setImmediate();
  } while (last);
}
