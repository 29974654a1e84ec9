import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { certifications } from '../database/tables/certifications';
import { notifications, type NotificationRow } from '../database/tables/notifications';
import { requests } from '../database/tables/requests';

const unreadOf = (profileId: string) =>
  and(eq(notifications.profileId, profileId), isNull(notifications.readAt));

type NewNotification = Pick<
  NotificationRow,
  'profileId' | 'kind' | 'requestId' | 'certificationId' | 'createdAt'
>;

const insertRow = preparedQuery('insert_notification', (tx) =>
  tx
    .insert(notifications)
    .values({
      profileId: sql.placeholder('profileId'),
      kind: sql.placeholder('kind'),
      requestId: sql.placeholder('requestId'),
      certificationId: sql.placeholder('certificationId'),
      mailDueAt: sql.placeholder('createdAt'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing()
    .returning(),
);

/** Its mail is due at once. Undefined for a reminder that another process has already given. */
export const insertNotification = async (tx: DbClient, values: NewNotification) =>
  (await insertRow(tx).execute(values)).at(0);

export const countUnread = (db: DbClient, profileId: string) => db.$count(notifications, unreadOf(profileId));

/** Newest first, from just after the notification `afterId`. */
export function notificationsOf(db: DbClient, profileId: string, afterId: string | undefined, count: number) {
  const isOwn = eq(notifications.profileId, profileId);
  const positionOf = (id: string) =>
    db
      .select({ position: notifications.position })
      .from(notifications)
      .where(and(isOwn, eq(notifications.id, id)));
  return db
    .select({ notification: notifications, request: requests, certification: certifications })
    .from(notifications)
    .leftJoin(requests, eq(requests.id, notifications.requestId))
    .leftJoin(certifications, eq(certifications.id, notifications.certificationId))
    .where(and(isOwn, afterId ? lt(notifications.position, positionOf(afterId)) : undefined))
    .orderBy(desc(notifications.position))
    .limit(count);
}

export async function recordRead(tx: DbClient, profileId: string, ids: string[], readAt: Date) {
  await tx
    .update(notifications)
    .set({ readAt })
    .where(and(unreadOf(profileId), inArray(notifications.id, ids)));
}
