import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { notifications } from '../database/tables/alerts';

/** Undefined for a reminder that another process has already given. */
export async function insertNotification(tx: Queries, values: typeof notifications.$inferInsert) {
  const [inserted] = await tx.insert(notifications).values(values).onConflictDoNothing().returning();
  return inserted;
}

export const countUnread = (queries: Queries, profileId: string) =>
  queries.$count(notifications, and(eq(notifications.profileId, profileId), isNull(notifications.readAt)));
