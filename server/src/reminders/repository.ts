import { dayIn, HOUR_MS, LIMITS, shiftDay, type NotificationKind } from '@releve/core';
import { and, between, eq, gt, inArray, isNotNull, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { DbClient } from '../database/database';
import { certifications } from '../database/tables/certifications';
import { notifications } from '../database/tables/notifications';
import { requests } from '../database/tables/requests';

const STILL_OPEN_LEAD_HOURS = 2;
const SECOND_ROUND = { lead: sql`interval '24 hours'`, ifPostedAhead: sql`interval '36 hours'` };
const COVER_LEAD_HOURS = 24;
const EXPIRY_LEAD_DAYS = 14;

const notYetGiven = (tx: DbClient, kind: NotificationKind, subject: SQL) =>
  notExists(
    tx
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(subject, eq(notifications.kind, kind))),
  );

/** An older one was for a start that has since been put off. */
const forPresentStart = sql`${eq(notifications.requestId, requests.id)}
  and ${notifications.createdAt} >= ${requests.startsAt} - ${STILL_OPEN_LEAD_HOURS} * interval '1 hour'`;

/** Due at the later of two hours before the start, and halfway from the post to the start. */
export const lockRequestsStillOpen = (tx: DbClient, now: Date, count: number) =>
  tx
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.status, 'open'),
        isNotNull(requests.requesterId),
        gt(requests.startsAt, now),
        lte(requests.startsAt, new Date(now.getTime() + STILL_OPEN_LEAD_HOURS * HOUR_MS)),
        sql`${requests.createdAt} + (${requests.startsAt} - ${requests.createdAt}) / 2 <= ${now.toISOString()}`,
        notYetGiven(tx, 'still_open', forPresentStart),
      ),
    )
    .limit(count)
    .for('no key update', { skipLocked: true });

/** Due from a day before the start until it is too late to withdraw, for a cover claimed before then. */
export function lockCoversToRemindOf(tx: DbClient, now: Date, count: number) {
  const inHours = (hours: number) => new Date(now.getTime() + hours * HOUR_MS);
  const sinceClaim = sql`${eq(notifications.requestId, requests.id)} and ${gt(notifications.createdAt, requests.coveredAt)}`;
  return tx
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.status, 'covered'),
        isNotNull(requests.substituteId),
        between(requests.startsAt, inHours(LIMITS.withdrawalHours), inHours(COVER_LEAD_HOURS)),
        sql`${requests.coveredAt} < ${requests.startsAt} - ${COVER_LEAD_HOURS} * interval '1 hour'`,
        notYetGiven(tx, 'cover_reminder', sinceClaim),
      ),
    )
    .limit(count)
    .for('no key update', { skipLocked: true });
}

/** Due from fourteen days before the last day until that day. An hour matters little here, so days are UTC's. */
export function lockExpiringCertifications(tx: DbClient, now: Date, count: number) {
  const today = dayIn(now, 'UTC');
  const renewal = alias(certifications, 'renewal');
  const renewals = tx
    .select({ id: renewal.id })
    .from(renewal)
    .where(
      and(
        eq(renewal.profileId, certifications.profileId),
        eq(renewal.discipline, certifications.discipline),
        eq(renewal.status, 'approved'),
        // Of two that end on the same day, one stands for both.
        sql`(${renewal.expiresOn}, ${renewal.id}) > (${certifications.expiresOn}, ${certifications.id})`,
      ),
    );
  return tx
    .select()
    .from(certifications)
    .where(
      and(
        eq(certifications.status, 'approved'),
        between(certifications.expiresOn, today, shiftDay(today, EXPIRY_LEAD_DAYS)),
        notExists(renewals),
        notYetGiven(tx, 'certification_expiring', eq(notifications.certificationId, certifications.id)),
      ),
    )
    .limit(count)
    .for('no key update', { skipLocked: true });
}

/** Raises the round of the open classes that were posted well ahead, and have had none since they came within a day. */
export function startSecondRounds(tx: DbClient, now: Date, count: number) {
  const { id, status, startsAt, createdAt, lastRoundAt, alertRound } = requests;
  const due = tx
    .select({ id })
    .from(requests)
    .where(
      and(
        eq(status, 'open'),
        gt(startsAt, now),
        sql`${startsAt} <= ${now.toISOString()}::timestamptz + ${SECOND_ROUND.lead}`,
        sql`${createdAt} < ${startsAt} - ${SECOND_ROUND.ifPostedAhead}`,
        sql`coalesce(${lastRoundAt}, ${createdAt}) < ${startsAt} - ${SECOND_ROUND.lead}`,
      ),
    )
    .limit(count)
    .for('no key update', { skipLocked: true });
  return tx
    .update(requests)
    .set({ alertRound: sql`${alertRound} + 1`, lastRoundAt: now })
    .where(inArray(id, due))
    .returning({ id });
}
