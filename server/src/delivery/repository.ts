import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { notifications, type NotificationRow } from '../database/tables/notifications';
import { profiles } from '../database/tables/profiles';
import { requests } from '../database/tables/requests';
import { NOTIFICATION_ROWS } from '../notifications/repository';

const requesters = alias(profiles, 'requesters');

const selectOffers = preparedQuery('offers_to_mail', (db) =>
  db
    .select({
      alert: { id: notifications.id, position: notifications.position },
      request: requests,
      requesterStatus: requesters.verificationStatus,
      reader: { id: profiles.id, locale: profiles.locale, unsubscribeToken: profiles.unsubscribeToken },
    })
    .from(notifications)
    .innerJoin(profiles, eq(profiles.id, notifications.profileId))
    .innerJoin(
      requests,
      sql`${requests.id} = any(${notifications.otherRequestIds} || ${notifications.requestId})`,
    )
    .innerJoin(requesters, eq(requesters.id, requests.requesterId))
    .where(
      and(
        sql`${notifications.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`,
        isNull(notifications.readAt),
        profiles.alertEmails.getSQL(),
        eq(requests.status, 'open'),
        gt(requests.startsAt, sql`${sql.placeholder('now')}::timestamptz`),
      ),
    ),
);

/** The open classes of those alerts that are unread, if their reader wants such mail. */
export const offersToMail = (db: DbClient, ids: string[], now: Date) =>
  selectOffers(db).execute({ ids, now: now.toISOString() });
export type OfferToMail = Awaited<ReturnType<typeof offersToMail>>[number];

const selectNotification = preparedQuery('notification_to_mail', (db) =>
  db
    .select({ ...NOTIFICATION_ROWS, locale: profiles.locale })
    .from(notifications)
    .innerJoin(profiles, eq(profiles.id, notifications.profileId))
    .leftJoin(requests, eq(requests.id, notifications.requestId))
    .where(eq(notifications.id, sql.placeholder('id'))),
);

export const notificationToMail = async (db: DbClient, id: string) =>
  (await selectNotification(db).execute({ id })).at(0);

/** Whether its reader has yet to read a change to the same cover, made between `since` and this one. */
export const followsUnreadChange = async (db: DbClient, change: NotificationRow, since: Date) =>
  (await db.$count(
    notifications,
    and(
      eq(notifications.profileId, change.profileId),
      sql`${notifications.requestId} = ${change.requestId}`,
      eq(notifications.kind, 'changed'),
      isNull(notifications.readAt),
      gt(notifications.createdAt, since),
      lt(notifications.position, change.position),
    ),
  )) > 0;

const selectCover = preparedQuery('cover_to_confirm', (db) =>
  db
    .select({ request: requests, locale: profiles.locale })
    .from(requests)
    .innerJoin(profiles, eq(profiles.id, requests.substituteId))
    .where(
      and(
        eq(requests.id, sql.placeholder('requestId')),
        eq(requests.status, 'covered'),
        sql`not exists (
          select from notifications later
          where later.request_id = requests.id and later.request_version > ${sql.placeholder('version')}
            and later.kind = 'covered')`,
      ),
    ),
);

/** The request, if the claim that gave it this version still stands. */
export const coverToConfirm = async (db: DbClient, claim: { requestId: string; version: number }) =>
  (await selectCover(db).execute(claim)).at(0);

const hasToken = (token: string) => eq(profiles.unsubscribeToken, token);
const SUBSCRIBER = {
  accountId: profiles.accountId,
  locale: profiles.locale,
  alertEmails: profiles.alertEmails,
};

export const findSubscriber = async (db: DbClient, token: string) =>
  (await db.select(SUBSCRIBER).from(profiles).where(hasToken(token))).at(0);

export const turnOffAlertEmails = async (tx: DbClient, token: string) =>
  (await tx.update(profiles).set({ alertEmails: false }).where(hasToken(token)).returning(SUBSCRIBER)).at(0);
