import { LIMITS, weekPositionIn, type Day } from '@releve/core';
import { and, eq, lt, sql } from 'drizzle-orm';
import { rowsOf, type DbClient } from '../database/database';
import { metresFrom } from '../database/distance';
import { radiusBoxContains } from '../database/radiusBox';
import { alertCounts, notifications } from '../database/tables/notifications';
import type { RequestRow } from '../database/tables/requests';

interface Round {
  request: RequestRow;
  exceptId: string | null;
  countedOn: Day;
  mailDueAt: Date;
  createdAt: Date;
}

/**
 * Chooses the recipients, counts the alert against their daily cap and writes their notifications.
 * Each step hands the next an array, which reads an index in order and alone: faster than joining row by row.
 * Profiles and counters are locked in id order: in any other, concurrent posts deadlock.
 */
export async function insertAlerts(
  tx: DbClient,
  { request, exceptId, countedOn, mailDueAt, createdAt }: Round,
) {
  const { weekday, minuteOfDay } = weekPositionIn(request.startsAt, request.timeZone);
  const [written] = await rowsOf<{ count: number }>(
    tx,
    sql`
      with near as (
        select id from profiles
        where available and verification_status = 'verified' and ${radiusBoxContains(request)}
          and ${metresFrom(request, sql`base_lat`, sql`base_lng`)} <= radius_km * 1000
          and id is distinct from ${request.requesterId} and id is distinct from ${exceptId}
      ), certified as (
        select profile_id from certifications
        where profile_id = any(array(table near)) and discipline = ${request.discipline} and status = 'approved'
          and expires_on >= ${request.startsOn}
      ), free as (
        select profile_id from availability_slots
        where profile_id = any(array(table certified)) and weekday = ${weekday}
          and start_min <= ${minuteOfDay} and end_min > ${minuteOfDay}
      ), eligible as (
        select id from profiles where id = any(array(table free)) order by id for key share
      ), counted as (
        insert into alert_counts (profile_id, day, sent)
        select id, ${countedOn}::date, 1 from eligible order by id
        on conflict (profile_id, day) do update set sent = alert_counts.sent + 1
          where alert_counts.sent < ${LIMITS.alertsPerDay}
        returning profile_id
      ), written as (
        insert into notifications (profile_id, kind, request_id, request_version, mail_due_at, created_at)
        select profile_id, 'new_nearby', ${request.id}::uuid, ${request.version}::int,
          ${mailDueAt.toISOString()}::timestamptz, ${createdAt.toISOString()}::timestamptz
        from counted
        returning 1
      )
      select count(*)::int as count from written`,
  );
  return written?.count ?? 0;
}

/** The notifications of one round of alerts. */
export const alertedProfiles = (db: DbClient, requestId: string, requestVersion: number) =>
  db
    .select({ id: notifications.id, profileId: notifications.profileId })
    .from(notifications)
    .where(
      and(
        eq(notifications.kind, 'new_nearby'),
        eq(notifications.requestId, requestId),
        eq(notifications.requestVersion, requestVersion),
      ),
    );

export async function deleteCountsBefore(db: DbClient, day: Day) {
  await db.delete(alertCounts).where(lt(alertCounts.day, day));
}
