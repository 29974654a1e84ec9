import {
  DAY_MS,
  LIMITS,
  requestTextSchema,
  type Page,
  type PageQuery,
  type ProfileEdit,
  type Report,
  type SeenCover,
} from '@releve/core';
import { otherPartyOf } from '../blocks/operations';
import type { Caller, CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { ProfileRow } from '../database/tables/profiles';
import type { RequestRow } from '../database/tables/requests';
import { publish } from '../events/events';
import { pageOf, positionOf } from '../paging';
import { lockProfile } from '../profiles/repository';
import { rateLimited, Refusal } from '../refusal';
import { coverRefusal } from '../requests/coverBlock';
import { lockRequest } from '../requests/repository';
import type { Services } from '../services';
import { requestSummaryOf, statusAt } from '../views/requestSummary';
import {
  deleteReportsClosedUntil,
  insertReport,
  openReports,
  recordClosing,
  reportExists,
  reportsBy,
  saveNameChange,
  type OpenReport,
} from './reportRepository';

function subjectOf(request: RequestRow, reporterId: string, seen: SeenCover) {
  const reportedId = otherPartyOf(request, reporterId, seen);
  if (reporterId !== request.requesterId) {
    return { kind: reporterId === request.substituteId ? 'requester' : 'request', reportedId } as const;
  }
  if (!reportedId) throw coverRefusal('own_request');
  return { kind: 'substitute', reportedId } as const;
}

function checkLimits(earlier: { createdAt: Date; closedAt: Date | null }[], now: Date) {
  const { open, perDay } = LIMITS.reports;
  const oldestCounted = earlier.at(-perDay);
  const waitMs = oldestCounted ? oldestCounted.createdAt.getTime() + DAY_MS - now.getTime() : 0;
  if (waitMs > 0) {
    throw rateLimited(`An account may send ${perDay} reports in 24 hours.`, waitMs);
  }
  if (earlier.filter(({ closedAt }) => !closedAt).length >= open) {
    throw new Refusal('too_many_reports', `${open} of your reports are still waiting for staff.`);
  }
}

/** The same words on the same class are a retry, even once that report is closed. */
export const reportRequest = (
  services: Services,
  reporter: CallerProfile,
  id: string,
  reason: string,
  seen: SeenCover = {},
) =>
  services.database.transaction(async (tx) => {
    await lockProfile(tx, reporter.id);
    const request = await lockRequest(tx, id);
    const earlier = await reportsBy(tx, reporter.id);
    if (earlier.some((report) => report.requestId === id && report.reason === reason)) return;

    const subject = subjectOf(request, reporter.id, seen);
    const createdAt = services.now();
    checkLimits(earlier, createdAt);
    const requestText = requestTextSchema.parse(request);
    await insertReport(tx, {
      ...subject,
      reporterId: reporter.id,
      requestId: id,
      requestText,
      reason,
      createdAt,
    });
    await publish(tx, { type: 'review.changed' });
  });

/** A certification was checked against a name, so staff look again when it changes. */
export async function reportNameChange(
  tx: DbClient,
  profile: ProfileRow,
  edit: ProfileEdit,
  createdAt: Date,
) {
  const names = [profile, edit].map(({ firstName, lastName }) => `${firstName} ${lastName}`);
  if (profile.verificationStatus !== 'verified' || names[0] === names[1]) return;
  await saveNameChange(tx, profile.id, names, createdAt);
  await publish(tx, { type: 'review.changed' });
}

const reportOf = ({ report, request, reporter, reported }: OpenReport, now: Date): Report => ({
  id: report.id,
  kind: report.kind,
  reason: report.reason,
  reporter,
  reported,
  requestId: report.requestId,
  request: request && {
    ...requestSummaryOf(request),
    ...requestTextSchema.parse(report.requestText ?? request),
    status: statusAt(request, now),
    removed: request.removedAt !== null,
  },
  createdAt: report.createdAt.toISOString(),
});

export async function listReports(
  { database, now }: Services,
  reviewer: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<Report>> {
  const rows = await openReports(database.db, reviewer.profile?.id, positionOf(cursor)?.rank ?? 0, limit + 1);
  const page = pageOf(rows, limit, ({ report }) => ({
    at: report.createdAt,
    rank: report.position,
    id: report.id,
  }));
  return { ...page, items: page.items.map((row) => reportOf(row, now())) };
}

export const closeReport = ({ database, now }: Services, reviewer: Caller, id: string) =>
  database.transaction(async (tx) => {
    if (!(await reportExists(tx, id, reviewer.profile?.id)))
      throw new Refusal('not_found', 'There is no such report.');
    await recordClosing(tx, id, reviewer.accountId, now());
    await publish(tx, { type: 'review.changed' });
  });

export const forgetOldReports = ({ database, now }: Services) =>
  deleteReportsClosedUntil(database.db, new Date(now().getTime() - LIMITS.reports.keptDays * DAY_MS));
