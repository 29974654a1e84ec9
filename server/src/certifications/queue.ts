import {
  DAY_MS,
  HOUR_MS,
  type Page,
  type PageQuery,
  type PendingCertification,
  type PendingDocument,
} from '@releve/core';
import type { Caller } from '../caller';
import { queueMail } from '../mail/queue';
import { deleteMailsOfType } from '../mail/repository';
import { pageOf, positionOf } from '../paging';
import type { Services } from '../services';
import {
  claimMailing,
  countPendingDocuments,
  latestWaits,
  lockUnannounced,
  markAnnounced,
  pendingCertifications,
  pendingDocuments,
} from './queueRepository';
import { certificationOf, storedFileOf } from './view';

/** The reviews from which the usual wait is told. */
const RECENT = { days: 30, atLeast: 3, atMost: 25 };

const sliceFor = (reviewer: Caller, { cursor, limit }: PageQuery) => ({
  reviewerEmail: reviewer.email,
  after: positionOf(cursor),
  count: limit + 1,
});

export async function certificationQueue(
  { database }: Services,
  reviewer: Caller,
  query: PageQuery,
): Promise<Page<PendingCertification>> {
  const rows = await pendingCertifications(database.db, sliceFor(reviewer, query));
  const { items, nextCursor } = pageOf(rows, query.limit, ({ createdAt, id }) => ({ at: createdAt, id }));
  return { items: items.map((row) => ({ ...certificationOf(row), applicant: row.applicant })), nextCursor };
}

export async function documentQueue(
  { database }: Services,
  reviewer: Caller,
  query: PageQuery,
): Promise<Page<PendingDocument>> {
  const rows = await pendingDocuments(database.db, sliceFor(reviewer, query));
  const { items, nextCursor } = pageOf(rows, query.limit, ({ sentAt, fileId }) => ({
    at: sentAt,
    id: fileId,
  }));
  return {
    items: items.map(({ fileId, mediaType, sentAt, ...row }) => ({
      ...row,
      ...storedFileOf(fileId, mediaType),
      id: fileId,
      createdAt: sentAt.toISOString(),
    })),
    nextCursor,
  };
}

export const queueLength = ({ database }: Services, reviewerEmail: string) =>
  countPendingDocuments(database.db, reviewerEmail);

/** The median of recent waits, or null when there are too few to tell. */
export async function usualWaitMinutes({ database, now }: Services) {
  const since = new Date(now().getTime() - RECENT.days * DAY_MS);
  const waits = await latestWaits(database.db, since, RECENT.atMost);
  if (waits.length < RECENT.atLeast) return null;
  return waits.map(({ minutes }) => minutes).sort((a, b) => a - b)[Math.floor(waits.length / 2)] ?? null;
}

/** Mails the reviewers if a document has arrived since their last mail, and that mail is an hour old. */
export const mailReviewers = ({ database, now, reviewerEmails }: Services) =>
  database.transaction(async (tx) => {
    const arrivals = reviewerEmails.size > 0 ? await lockUnannounced(tx) : [];
    if (arrivals.length === 0) return;
    if (!(await claimMailing(tx, now(), new Date(now().getTime() - HOUR_MS)))) return;
    await markAnnounced(tx, arrivals);
    // Drops those still waiting, which would all arrive together after an outage of the mail server.
    await deleteMailsOfType(tx, 'review_queue');
    await queueMail(
      tx,
      [...reviewerEmails].map((to) => ({ to, priority: 'news', content: { type: 'review_queue' } })),
      now(),
    );
  });
