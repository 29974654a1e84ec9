import { and, desc, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { notifications, type NotificationRow } from '../database/tables/notifications';
import { requests, type CommonCard } from '../database/tables/requests';
import type { Position } from '../paging';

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

/**
 * A cursor never holds `position`: the gap between two would tell a requester how many people a class alerted.
 * If its row has been revived or deleted since, the list goes on from that row's time.
 */
const listedAfter = (profileId: string, { id, at }: Position) => sql`${notifications.position} <= coalesce(
  (select position - 1 from notifications
    where profile_id = ${profileId} and id = ${id} and created_at = ${at.toISOString()}),
  (select max(position) from notifications where profile_id = ${profileId} and created_at <= ${at.toISOString()}))`;

/** Newest first. */
export function notificationsOf(db: DbClient, profileId: string, after: Position | undefined, count: number) {
  return db
    .select(NOTIFICATION_ROWS)
    .from(notifications)
    .leftJoin(requests, eq(requests.id, notifications.requestId))
    .where(and(eq(notifications.profileId, profileId), after && listedAfter(profileId, after)))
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
