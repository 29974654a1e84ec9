import { isCertifiedFor, type Certification } from '@releve/core';
import type { Caller } from '../caller';
import {
  certificationsOf,
  findCertification,
  lockApplicant,
  recordReview,
} from '../certifications/repository';
import { settleVerification } from '../certifications/verification';
import { certificationOf } from '../certifications/view';
import { notify } from '../notifications/notify';
import { Refusal } from '../refusal';
import { moveRequestsToCome, UNASSIGNMENT } from '../requests/move';
import type { Services } from '../services';
import { insertAction } from './memberRepository';

/** Hands back the covers to come that no other certification backs, however soon they start. */
export const revokeCertification = (services: Services, reviewer: Caller, id: string, reason: string) =>
  services.database.transaction(async (tx): Promise<Certification> => {
    const holder = await lockApplicant(tx, id);
    const current = await findCertification(tx, id);
    if (!holder || !current) throw new Refusal('not_found', 'No such certification.');
    const reviewerId = reviewer.accountId;
    if (holder.accountId === reviewerId)
      throw new Refusal('forbidden', 'Nobody revokes their own certification.');
    if (current.status === 'pending')
      throw new Refusal('forbidden', 'This certification is not approved: reject it instead.');
    if (current.status === 'rejected') {
      if (current.rejectReason === reason) return certificationOf(current);
      throw new Refusal('already_reviewed', 'This certification has already been rejected or revoked.');
    }

    const now = services.now();
    const review = {
      status: 'rejected',
      rejectReason: reason,
      reviewedBy: reviewerId,
      reviewedAt: now,
    } as const;
    await recordReview(tx, id, review);
    await settleVerification(tx, holder);

    const { discipline, profileId } = current;
    const held = await certificationsOf(tx, profileId);
    await moveRequestsToCome(tx, profileId, now, (request) => {
      const isConcerned = request.substituteId === profileId && request.discipline === discipline;
      return isConcerned && !isCertifiedFor(request, held) ? UNASSIGNMENT : null;
    });

    const certification = { ...current, ...review };
    await insertAction(tx, { kind: 'revoke', profileId, discipline, reason, reviewerId, createdAt: now });
    await notify(tx, profileId, { kind: 'certification_revoked', certification }, now);
    return certificationOf(certification);
  });
