import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { DbClient } from '../database/database';
import { profiles } from '../database/tables/profiles';
import { requests } from '../database/tables/requests';
import { reports } from '../database/tables/staff';

const isOpen = isNull(reports.closedAt);

/** To a reviewer, the reports on themselves do not exist. */
const isNotAbout = (profileId: string | undefined) =>
  profileId === undefined ? undefined : sql`${reports.reportedId} is distinct from ${profileId}`;

export async function insertReport(tx: DbClient, report: typeof reports.$inferInsert) {
  await tx.insert(reports).values(report);
}

const ARROW = ' → ';

/**
 * Replaces this person's open report of that kind, and keeps the name that it began with. The id changes, so that
 * a reviewer who closes the one that they read does not dismiss the new name unseen.
 */
export async function saveNameChange(tx: DbClient, reportedId: string, names: string[], createdAt: Date) {
  await tx
    .insert(reports)
    .values({ kind: 'name_change', reportedId, reason: names.join(ARROW), createdAt })
    .onConflictDoUpdate({
      target: reports.reportedId,
      targetWhere: sql`kind = 'name_change' and closed_at is null`,
      set: {
        id: sql`excluded.id`,
        reason: sql`split_part(${reports.reason}, ${ARROW}, 1) || ${ARROW} || excluded.reason`,
      },
    });
}

/** Oldest first. The limits and the year of keeping bound their number. */
export function reportsBy(db: DbClient, reporterId: string) {
  const { kind, requestId, reason, createdAt, closedAt } = reports;
  return db
    .select({ kind, requestId, reason, createdAt, closedAt })
    .from(reports)
    .where(eq(reports.reporterId, reporterId))
    .orderBy(reports.createdAt);
}

const reporters = alias(profiles, 'reporters');

export const openReports = (
  db: DbClient,
  readerId: string | undefined,
  afterPosition: number,
  count: number,
) =>
  db
    .select({
      report: reports,
      request: requests,
      reporter: { id: reporters.id, firstName: reporters.firstName, lastName: reporters.lastName },
      reported: { id: profiles.id, firstName: profiles.firstName, lastName: profiles.lastName },
    })
    .from(reports)
    .leftJoin(requests, eq(requests.id, reports.requestId))
    .leftJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(profiles, eq(profiles.id, reports.reportedId))
    .where(and(isOpen, isNotAbout(readerId), gt(reports.position, afterPosition)))
    .orderBy(reports.position)
    .limit(count);
export type OpenReport = Awaited<ReturnType<typeof openReports>>[number];

export const reportExists = async (db: DbClient, id: string, readerId: string | undefined) =>
  (await db.$count(reports, and(eq(reports.id, id), isNotAbout(readerId)))) > 0;

export async function recordClosing(tx: DbClient, id: string, closedBy: string, closedAt: Date) {
  await tx
    .update(reports)
    .set({ closedBy, closedAt, requestText: null })
    .where(and(eq(reports.id, id), isOpen));
}

export async function eraseReportedText(tx: DbClient, requestId: string) {
  await tx.update(reports).set({ requestText: null }).where(eq(reports.requestId, requestId));
}

export async function deleteReportsClosedUntil(db: DbClient, moment: Date) {
  await db.delete(reports).where(lte(reports.closedAt, moment));
}
