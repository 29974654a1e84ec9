import { dayIn, type Certification, type Verdict } from '@releve/core';
import type { Caller } from '../caller';
import type { DbClient } from '../database/database';
import type { CertificationRow } from '../database/tables/certifications';
import { timeZoneAt } from '../geo/timeZone';
import { notify } from '../notifications/notify';
import { tickDiscipline } from '../profiles/repository';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import {
  certificationsOf,
  deleteCertifications,
  findCertifications,
  lockApplicant,
  recordReview,
} from './repository';
import { settleVerification } from './verification';
import { certificationOf } from './view';

const notFound = () => new Refusal('not_found', 'No such certification.');

/** One notification, and so one mail, for all that a verdict has decided. */
async function tellApplicant(tx: DbClient, decided: CertificationRow[], now: Date) {
  const approved = decided.filter(({ status }) => status === 'approved');
  const rejected = decided.filter(({ status }) => status === 'rejected');
  // A rejected one carries the reason.
  const certification = rejected[0] ?? approved[0];
  if (!certification) return;
  const disciplines = {
    approved: approved.map(({ discipline }) => discipline),
    rejected: rejected.map(({ discipline }) => discipline),
  };
  await notify(
    tx,
    certification.profileId,
    { kind: 'certification_reviewed', certification, disciplines },
    now,
  );
}

/** A certification that expires later than its replacement stays, since a cover may rest on it. */
async function deleteReplacedBy(tx: DbClient, approved: CertificationRow) {
  if (!approved.replacesFileId || approved.replacesFileId === approved.fileId) return;
  const replaced = (await certificationsOf(tx, approved.profileId)).filter(
    ({ fileId, discipline, expiresOn }) =>
      fileId === approved.replacesFileId &&
      discipline === approved.discipline &&
      expiresOn <= approved.expiresOn,
  );
  await deleteCertifications(tx, replaced);
}

/** All or nothing. The first verdict on a certification stands: the same one again is a retry, and changes nothing. */
export const giveVerdict = (
  services: Services,
  reviewer: Caller,
  { approve, reject, reason }: Verdict,
  documentId?: string,
) =>
  services.database.transaction(async (tx): Promise<Certification[]> => {
    const ids = [...new Set([...approve, ...reject])];
    const applicant = ids[0] && (await lockApplicant(tx, ids[0]));
    const named = await findCertifications(tx, ids, documentId);
    if (!applicant || named.length < ids.length) throw notFound();
    if (applicant.accountId === reviewer.accountId) {
      throw new Refusal('forbidden', 'Nobody reviews their own certification.');
    }

    const now = services.now();
    const decided = [];
    for (const current of named) {
      const isApproved = approve.includes(current.id);
      const review = {
        status: isApproved ? 'approved' : 'rejected',
        rejectReason: isApproved ? null : (reason ?? null),
        reviewedBy: reviewer.accountId,
        reviewedAt: now,
      } as const;
      if (current.status === review.status && current.rejectReason === review.rejectReason) continue;
      if (current.status !== 'pending') {
        throw new Refusal('already_reviewed', `This certification has already been ${current.status}.`);
      }
      if (isApproved && current.expiresOn < dayIn(now, timeZoneAt(applicant.base))) {
        throw new Refusal('certification_expired', `This certification expired on ${current.expiresOn}.`);
      }
      await recordReview(tx, current.id, review);
      if (isApproved) {
        await tickDiscipline(tx, applicant.id, current.discipline);
        await deleteReplacedBy(tx, current);
      }
      decided.push({ ...current, ...review });
    }

    if (decided.length > 0) await settleVerification(tx, applicant);
    await tellApplicant(tx, decided, now);
    return (await findCertifications(tx, ids)).map(certificationOf);
  });

async function giveVerdictOnOne(services: Services, reviewer: Caller, verdict: Verdict) {
  const [certification] = await giveVerdict(services, reviewer, verdict);
  if (!certification) throw notFound();
  return certification;
}

export const approveCertification = (services: Services, reviewer: Caller, id: string) =>
  giveVerdictOnOne(services, reviewer, { approve: [id], reject: [] });

export const rejectCertification = (services: Services, reviewer: Caller, id: string, reason: string) =>
  giveVerdictOnOne(services, reviewer, { approve: [], reject: [id], reason });
