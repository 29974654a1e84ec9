import type { Day } from '@releve/core';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { rowsOf, type DbClient } from '../database/database';
import { alertCounts, notifications } from '../database/tables/notifications';
import type { RequestRow } from '../database/tables/requests';
import type { AlertsSent } from '../events/events';
import type { Match } from './audienceRepository';

/** These people's alerts that may have told of these requests, which a batch's does under another's name. */
export function earlierAlerts(db: DbClient, profileIds: string[], requests: RequestRow[]) {
  const { id, kind, profileId, requestId, otherRequestIds, alertedOn, alertRound } = notifications;
  const related = sql`${sql.param(requests.map(({ id }) => id))}::uuid[] || array(
    select id from requests where batch_id = any(${sql.param(requests.flatMap(({ batchId }) => batchId ?? []))}::uuid[]))`;
  return db
    .select({ id, profileId, requestId, otherRequestIds, alertedOn, alertRound })
    .from(notifications)
    .where(
      and(
        eq(kind, 'new_nearby'),
        sql`${requestId} = any(${related})`,
        sql`${profileId} = any(${sql.param(profileIds)}::uuid[])`,
      ),
    );
}
export type EarlierAlert = Awaited<ReturnType<typeof earlierAlerts>>[number];

export interface Alert extends Omit<Match, 'requestId'> {
  id: string;
  otherRequestIds: string[];
}

/** What the alerts that name one request have in common. */
export interface AlertHeading {
  request: RequestRow;
  day: Day;
  /** Someone who has had this many alerts that day gets no new one. */
  cap: number;
  mailDueAt: Date;
  now: Date;
}

const recordsOf = (alerts: Alert[]) => sql`json_to_recordset(${JSON.stringify(alerts)}::text::json)
  as a(id uuid, "profileId" uuid, "distanceM" int, "otherRequestIds" uuid[], "hasOpened" boolean, "wantsMail" boolean)`;

const readAtOf = (now: Date) => sql`case when a."hasOpened" then ${now.toISOString()}::timestamptz end`;
const mailDueAtOf = (due: Date) => sql`case when a."wantsMail" then ${due.toISOString()}::timestamptz end`;

async function unreadAmong(tx: DbClient, steps: SQL) {
  const [found] = await rowsOf<{ recipients: AlertsSent['recipients'] | null }>(
    tx,
    sql`with ${steps}
      select json_agg(json_build_array(profile_id, id, distance_m, class_count)) as recipients
      from written where read_at is null`,
  );
  return found?.recipients ?? [];
}

/** Writes the alerts that the cap allows, nearest first, and counts them. Returns those that need a banner. */
export const insertAlerts = (
  tx: DbClient,
  { request, day, cap, mailDueAt, now }: AlertHeading,
  alerts: Alert[],
) =>
  unreadAmong(
    tx,
    sql`
      a as materialized (
        select * from ${recordsOf(alerts)}
      ), counted as (
        insert into alert_counts (profile_id, day, sent) select "profileId", ${day}::date, 1 from a order by 1
        on conflict (profile_id, day) do update set sent = alert_counts.sent + 1 where alert_counts.sent < ${cap}
        returning profile_id
      ), written as (
        insert into notifications (id, profile_id, kind, request_id, request_version, alert_round, alerted_on,
          distance_m, class_count, other_request_ids, read_at, mail_due_at, created_at)
        select a.id, a."profileId", 'new_nearby', ${request.id}::uuid, ${request.version}::int,
          ${request.alertRound}::int, ${day}::date, a."distanceM", 1 + cardinality(a."otherRequestIds"),
          nullif(a."otherRequestIds", '{}'), ${readAtOf(now)}, ${mailDueAtOf(mailDueAt)},
          ${now.toISOString()}::timestamptz
        from a where a."profileId" in (table counted)
        order by a."distanceM"
        returning profile_id, id, distance_m, class_count, read_at
      )`,
  );

/**
 * Brings alerts back to the top of their lists, outside the cap. A batch's now names the reopened class, and
 * counts those of its classes that are open.
 */
export const reviveAlerts = (tx: DbClient, { request, mailDueAt, now }: AlertHeading, alerts: Alert[]) =>
  unreadAmong(
    tx,
    sql`
      written as (
        update notifications n set
          request_id = ${request.id}, request_version = ${request.version}, alert_round = ${request.alertRound},
          other_request_ids = nullif(array_remove(n.other_request_ids || n.request_id, ${request.id}::uuid), '{}'),
          class_count = greatest(1, (
            select count(*) from requests r
            where r.id = any(n.other_request_ids || n.request_id) and r.status = 'open')),
          distance_m = a."distanceM", read_at = ${readAtOf(now)}, mail_due_at = ${mailDueAtOf(mailDueAt)},
          created_at = ${now.toISOString()}, position = default
        from ${recordsOf(alerts)} where n.id = a.id
        returning n.*
      )`,
  );

export async function deleteCountsBefore(db: DbClient, day: Day) {
  await db.delete(alertCounts).where(lt(alertCounts.day, day));
}
