import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { alertJobs, type AlertJob } from '../database/tables/notifications';
import { profiles } from '../database/tables/profiles';
import { requests } from '../database/tables/requests';
import { sendOnCommit } from '../events/repository';

export const ALERT_CHANNEL = 'releve_alerts';

/** Commits a round with the change that causes it. Its requests make one alert for each person. */
export async function queueRound(
  tx: DbClient,
  cause: AlertJob['cause'],
  offered: { id: string }[],
  exceptId: string | null = null,
) {
  await tx.insert(alertJobs).values({ cause, requestIds: offered.map(({ id }) => id), exceptId });
  await sendOnCommit(tx, { channel: ALERT_CHANNEL, payload: '' });
}

export async function queueSlices(
  tx: DbClient,
  { cause, requestIds, exceptId }: AlertJob,
  slices: string[][],
) {
  const rows = slices.map((profileIds, index) => ({
    cause,
    requestIds,
    exceptId,
    profileIds,
    slice: index + 1,
  }));
  if (rows.length > 0) await tx.insert(alertJobs).values(rows);
}

const ORDERS = { nearest: [alertJobs.slice, alertJobs.id], oldest: [alertJobs.id] };

/**
 * The job is gone if `tx` commits, and back if it does not. Processes take turns, so that a slice sees every
 * alert written before it.
 */
export async function takeNextJob(tx: DbClient, first: keyof typeof ORDERS) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('releve alerts'))`);
  const next = tx
    .select({ id: alertJobs.id })
    .from(alertJobs)
    .orderBy(alertJobs.failures, ...ORDERS[first])
    .limit(1);
  return (await tx.delete(alertJobs).where(eq(alertJobs.id, next)).returning()).at(0);
}

/** Sends a job behind the others, so that one that always fails stops no other. */
export async function recordFailure(db: DbClient, { id, failures }: AlertJob) {
  await db
    .update(alertJobs)
    .set({ failures: failures + 1 })
    .where(eq(alertJobs.id, id));
}

/** The job's requests that can still be claimed, soonest first. */
export async function offersOf(db: DbClient, { requestIds }: AlertJob, now: Date) {
  const rows = await db
    .select({ request: requests, requesterStatus: profiles.verificationStatus })
    .from(requests)
    .innerJoin(profiles, eq(profiles.id, requests.requesterId))
    .where(and(inArray(requests.id, requestIds), eq(requests.status, 'open'), gt(requests.startsAt, now)))
    .orderBy(requests.startsAt, requests.id);
  return rows.map(({ request, requesterStatus }) => ({
    ...request,
    requesterIsVerified: requesterStatus === 'verified',
  }));
}
export type Offer = Awaited<ReturnType<typeof offersOf>>[number];
