import { canWithdraw, LIMITS } from '@releve/core';
import type { CallerProfile } from '../caller';
import type { RequestRow } from '../database/tables/requests';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import {
  actOnRequest,
  cancellation,
  REOPENED,
  requireRequester,
  requireStillToCome,
  WITHDRAWAL,
  type Move,
} from './move';
import { withdrawalVersion } from './repository';

export const cancelRequest = (
  services: Services,
  requester: CallerProfile,
  id: string,
  seenVersion = Infinity,
) =>
  actOnRequest(services, requester, id, (request, now) => {
    requireRequester(request, requester);
    if (request.status === 'cancelled') return null;
    requireStillToCome(request, now);
    if (request.status === 'covered' && seenVersion < request.version) {
      throw new Refusal('outdated', 'The class is covered, and has changed since that version.');
    }
    return cancellation(now);
  });

/** A substitute's way out of a cover. Sent again it changes nothing, even once the class is claimed anew. */
const leaving =
  (decide: (request: RequestRow, now: Date) => Move | null) =>
  (services: Services, substitute: CallerProfile, id: string, seenVersion = Infinity) =>
    actOnRequest(services, substitute, id, async (request, now, tx) => {
      const holdsIt = request.substituteId === substitute.id;
      const withdrawnAt = await withdrawalVersion(tx, id, substitute.id);
      if (withdrawnAt !== undefined && (!holdsIt || seenVersion < withdrawnAt)) return null;
      if (!holdsIt) throw new Refusal('forbidden', 'You do not cover this class.');
      requireStillToCome(request, now);
      if (seenVersion < request.termsVersion)
        throw new Refusal('outdated', 'You have accepted new terms since.');
      return decide(request, now);
    });

export const withdrawFromRequest = leaving((request, now) => {
  if (canWithdraw(request, now)) return WITHDRAWAL;
  throw new Refusal('too_late_to_withdraw', `The class starts within ${LIMITS.withdrawalHours} hours.`);
});

export const askRelease = leaving((request, now) =>
  request.releaseAskedAt ? null : { change: { releaseAskedAt: now }, toRequester: { kind: 'release_asked' } },
);

/** `releaseAskedAt` stays until the next claim, which is how a repeated call is recognised. */
export const reopenRequest = (
  services: Services,
  requester: CallerProfile,
  id: string,
  seenVersion = Infinity,
) =>
  actOnRequest(services, requester, id, (request, now) => {
    requireRequester(request, requester);
    if (!request.releaseAskedAt) throw new Refusal('forbidden', 'No substitute has asked to be released.');
    requireStillToCome(request, now);
    if (request.status === 'open') return null;
    if (seenVersion < request.version)
      throw new Refusal('outdated', 'The class has changed since that version.');
    return { change: REOPENED, toSubstitute: { kind: 'released' }, handedBack: true };
  });
