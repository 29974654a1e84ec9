import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { notifications } from '../database/tables/alerts';
import { certifications } from '../database/tables/certifications';
import { requests } from '../database/tables/requests';

const unreadOf = (profileId: string) =>
  and(eq(notifications.profileId, profileId), isNull(notifications.readAt));

/** Undefined for a reminder that another process has already given. */
export async function insertNotification(tx: Queries, values: typeof notifications.$inferInsert) {
  const [inserted] = await tx.insert(notifications).values(values).onConflictDoNothing().returning();
  return inserted;
}

export const countUnread = (queries: Queries, profileId: string) =>
  queries.$count(notifications, unreadOf(profileId));

/** Newest first, from just after the notification `afterId`. */
export function notificationsOf(
  queries: Queries,
  profileId: string,
  afterId: string | undefined,
  count: number,
) {
  const isOwn = eq(notifications.profileId, profileId);
  const positionOf = (id: string) =>
    queries
      .select({ position: notifications.position })
      .from(notifications)
      .where(and(isOwn, eq(notifications.id, id)));
  return queries
    .select({ notification: notifications, request: requests, certification: certifications })
    .from(notifications)
    .leftJoin(requests, eq(requests.id, notifications.requestId))
    .leftJoin(certifications, eq(certifications.id, notifications.certificationId))
    .where(and(isOwn, afterId ? lt(notifications.position, positionOf(afterId)) : undefined))
    .orderBy(desc(notifications.position))
    .limit(count);
}

export async function recordRead(tx: Queries, profileId: string, ids: string[], readAt: Date) {
  await tx
    .update(notifications)
    .set({ readAt })
    .where(and(unreadOf(profileId), inArray(notifications.id, ids)));
}
