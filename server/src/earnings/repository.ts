import { and, count, eq, gt, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { profiles } from '../database/tables/profiles';
import { requests } from '../database/tables/requests';
import { startsBefore, startsFrom } from '../requests/listsRepository';

const isCoverOfYear = (profileId: string, year: number) =>
  and(
    eq(requests.substituteId, profileId),
    eq(requests.status, 'covered'),
    startsFrom(`${year}-01`),
    startsBefore(`${year + 1}-01`),
  );

const centsWhere = (condition: SQL | undefined) =>
  sql`coalesce(sum(${requests.payCents}) filter (where ${condition}), 0)`.mapWith(Number);

/** A month without a cover has no row. */
export function totalsByMonth(db: DbClient, profileId: string, year: number, now: Date) {
  const month = sql<string>`to_char(${requests.startsOn}::timestamp, 'YYYY-MM')`;
  const hasEnded = lte(requests.endsAt, now);
  return db
    .select({
      month,
      classCount: count(),
      earnedCents: centsWhere(hasEnded),
      paidCents: centsWhere(isNotNull(requests.paidAt)),
      unpaidCents: centsWhere(and(hasEnded, isNull(requests.paidAt))),
      upcomingCents: centsWhere(gt(requests.endsAt, now)),
    })
    .from(requests)
    .where(isCoverOfYear(profileId, year))
    .groupBy(month);
}

export const coversOfYear = (db: DbClient, profileId: string, year: number) =>
  db
    .select({ request: requests, requesterName: profiles.firstName })
    .from(requests)
    .leftJoin(profiles, eq(profiles.id, requests.requesterId))
    .where(isCoverOfYear(profileId, year))
    .orderBy(requests.startsAt, requests.id);

export async function savePaidAt(tx: DbClient, id: string, paidAt: Date | null) {
  await tx.update(requests).set({ paidAt }).where(eq(requests.id, id));
}

export async function erasePaidMarksOf(tx: DbClient, profileId: string) {
  await tx
    .update(requests)
    .set({ paidAt: null })
    .where(and(eq(requests.substituteId, profileId), isNotNull(requests.paidAt)));
}
