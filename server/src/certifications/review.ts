import {
  dayIn,
  type Certification,
  type Page,
  type PageQuery,
  type PendingCertification,
} from '@releve/core';
import type { Caller } from '../caller';
import { timeZoneAt } from '../geo/timeZone';
import { notify } from '../notifications/notify';
import { pageOf, positionOf } from '../paging';
import { tickDiscipline } from '../profiles/repository';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { findCertification, lockApplicant, pendingCertifications, recordReview } from './repository';
import { settleVerification } from './verification';
import { certificationOf } from './view';

type Verdict = { status: 'approved'; rejectReason: null } | { status: 'rejected'; rejectReason: string };

/** A reviewer's own certifications wait in the others' queues. */
export async function reviewQueue(
  { database }: Services,
  reviewer: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<PendingCertification>> {
  const rows = await pendingCertifications(database.db, {
    exceptAccountId: reviewer.accountId,
    after: positionOf(cursor),
    count: limit + 1,
  });
  const { items, nextCursor } = pageOf(rows, limit, ({ createdAt, id }) => ({ at: createdAt, id }));
  return { items: items.map((row) => ({ ...certificationOf(row), applicant: row.applicant })), nextCursor };
}

/** The first verdict stands. The same one again is a retry, and changes nothing. */
const decide = ({ database, now }: Services, reviewer: Caller, id: string, verdict: Verdict) =>
  database.transaction(async (tx): Promise<Certification> => {
    const applicant = await lockApplicant(tx, id);
    const current = await findCertification(tx, id);
    if (!applicant || !current) throw new Refusal('not_found', 'No such certification.');
    if (applicant.accountId === reviewer.accountId) {
      throw new Refusal('forbidden', 'Nobody reviews their own certification.');
    }
    if (current.status === verdict.status && current.rejectReason === verdict.rejectReason) {
      return certificationOf(current);
    }
    if (current.status !== 'pending') {
      throw new Refusal('already_reviewed', `This certification has already been ${current.status}.`);
    }
    if (verdict.status === 'approved' && current.expiresOn < dayIn(now(), timeZoneAt(applicant.base))) {
      throw new Refusal('certification_expired', `This certification expired on ${current.expiresOn}.`);
    }

    const review = { ...verdict, reviewedBy: reviewer.accountId, reviewedAt: now() };
    const certification = { ...current, ...review };
    await recordReview(tx, id, review);
    if (verdict.status === 'approved') await tickDiscipline(tx, applicant.id, current.discipline);
    await settleVerification(tx, applicant);
    await notify(tx, applicant.id, { kind: 'certification_reviewed', certification }, review.reviewedAt);
    return certificationOf(certification);
  });

export const approveCertification = (services: Services, reviewer: Caller, id: string) =>
  decide(services, reviewer, id, { status: 'approved', rejectReason: null });

export const rejectCertification = (services: Services, reviewer: Caller, id: string, reason: string) =>
  decide(services, reviewer, id, { status: 'rejected', rejectReason: reason });
