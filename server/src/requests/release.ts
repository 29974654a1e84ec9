import { canWithdraw, hasStarted, LIMITS } from '@releve/core';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { lockProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { coverRefusal } from './coverBlock';
import { actOnRequest, cancellation, moveRequest, WITHDRAWAL } from './move';
import { eraseNotesOf, lockRequestsInvolving, withdrawalVersion } from './repository';

const isStillToCome = (request: RequestRow, now: Date) =>
  (request.status === 'open' || request.status === 'covered') && !hasStarted(request, now);

export const cancelRequest = (
  services: Services,
  requester: CallerProfile,
  id: string,
  seenVersion = Infinity,
) =>
  actOnRequest(services, requester, id, (request, now) => {
    if (request.requesterId !== requester.id) throw new Refusal('forbidden', 'This is not your request.');
    if (request.status === 'cancelled') return null;
    if (!isStillToCome(request, now)) throw coverRefusal('request_closed');
    if (request.status === 'covered' && seenVersion < request.version) {
      throw new Refusal('outdated', 'The class is covered, and has changed since that version.');
    }
    return cancellation(now);
  });

/** A withdrawal sent again changes nothing, even once someone else, or its sender, has claimed the class. */
export const withdrawFromRequest = (
  services: Services,
  substitute: CallerProfile,
  id: string,
  seenVersion = Infinity,
) =>
  actOnRequest(services, substitute, id, async (request, now, tx) => {
    const holdsIt = request.substituteId === substitute.id;
    const withdrawnAt = await withdrawalVersion(tx, id, substitute.id);
    if (withdrawnAt !== undefined && (!holdsIt || seenVersion < withdrawnAt)) return null;
    if (!holdsIt) throw new Refusal('forbidden', 'You do not cover this class.');
    if (!isStillToCome(request, now)) throw coverRefusal('request_closed');
    if (!canWithdraw(request, now)) {
      throw new Refusal('too_late_to_withdraw', `The class starts within ${LIMITS.withdrawalHours} hours.`);
    }
    return WITHDRAWAL;
  });

/** Before an account is deleted: its classes to come are cancelled or handed back, however soon they start. */
export async function releaseRequestsOf(tx: DbClient, profileId: string, now: Date) {
  await lockProfile(tx, profileId);
  const involved = await lockRequestsInvolving(tx, profileId);
  for (const request of involved.filter((request) => isStillToCome(request, now))) {
    await moveRequest(tx, request, request.requesterId === profileId ? cancellation(now) : WITHDRAWAL, now);
  }
  await eraseNotesOf(tx, profileId);
}
