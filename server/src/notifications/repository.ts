import { and, desc, eq, inArray, isNull, lt, lte, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { notifications, type NotificationRow } from '../database/tables/notifications';
import { requests, type CommonCard } from '../database/tables/requests';

/** What `notificationOf` needs, from notifications left-joined to their requests. */
export const NOTIFICATION_ROWS = {
  notification: notifications,
  request: requests,
  formerCard: sql<CommonCard | null>`(
    select card from request_revisions
    where request_id = notifications.request_id and last_version >= notifications.request_version
    order by last_version limit 1)`,
  openCount: sql<number>`(
    select count(*)::int from requests named
    where named.id = any(notifications.other_request_ids || notifications.request_id) and named.status = 'open')`,
};

const unreadOf = (profileId: string) =>
  and(eq(notifications.profileId, profileId), isNull(notifications.readAt));

type NewNotification = Pick<
  NotificationRow,
  'profileId' | 'kind' | 'requestId' | 'requestVersion' | 'certificationId' | 'facts' | 'createdAt'
>;

const insertRow = preparedQuery('insert_notification', (tx) =>
  tx
    .insert(notifications)
    .values({
      profileId: sql.placeholder('profileId'),
      kind: sql.placeholder('kind'),
      requestId: sql.placeholder('requestId'),
      requestVersion: sql.placeholder('requestVersion'),
      certificationId: sql.placeholder('certificationId'),
      facts: sql.placeholder('facts'),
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

/** Newest first. Pages go by position, since the last row of a page may be revived or deleted meanwhile. */
export function notificationsOf(db: DbClient, profileId: string, before: number | undefined, count: number) {
  return db
    .select(NOTIFICATION_ROWS)
    .from(notifications)
    .leftJoin(requests, eq(requests.id, notifications.requestId))
    .where(
      and(
        eq(notifications.profileId, profileId),
        before === undefined ? undefined : lt(notifications.position, before),
      ),
    )
    .orderBy(desc(notifications.position))
    .limit(count);
}

export async function recordAllRead(tx: DbClient, profileId: string, until: Date, readAt: Date) {
  await tx
    .update(notifications)
    .set({ readAt })
    .where(and(unreadOf(profileId), lte(notifications.createdAt, until)));
}

export async function recordRead(tx: DbClient, profileId: string, ids: string[], readAt: Date) {
  await tx
    .update(notifications)
    .set({ readAt })
    .where(and(unreadOf(profileId), inArray(notifications.id, ids)));
}
