import { canWithdraw, hasStarted, LIMITS } from '@releve/core';
import { alertNearby } from '../alerts/nearby';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { publish, requestChanged } from '../events/events';
import { notify } from '../notifications/notify';
import { lockProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { coverRefusal } from './coverBlock';
import { detailOf } from './detail';
import {
  eraseNotesOf,
  lockRequest,
  lockRequestsInvolving,
  markCancelled,
  markWithdrawn,
  withdrawalVersion,
} from './repository';

const isStillToCome = (request: RequestRow, now: Date) =>
  (request.status === 'open' || request.status === 'covered') && !hasStarted(request, now);

async function cancel(tx: DbClient, id: string, now: Date) {
  const request = await markCancelled(tx, id, now);
  await publish(tx, requestChanged(request));
  if (request.substituteId) await notify(tx, request.substituteId, { kind: 'cancelled', request }, now);
  return request;
}

async function reopen(tx: DbClient, id: string, substituteId: string, now: Date) {
  const request = await markWithdrawn(tx, id, substituteId);
  await publish(tx, requestChanged(request, substituteId));
  if (request.requesterId) await notify(tx, request.requesterId, { kind: 'withdrawn', request }, now);
  await alertNearby(tx, request, now, substituteId);
  return request;
}

export async function cancelRequest(services: Services, requester: CallerProfile, id: string) {
  const request = await services.database.transaction(async (tx) => {
    await lockProfile(tx, requester.id);
    const locked = await lockRequest(tx, id);
    const now = services.now();

    if (locked.requesterId !== requester.id) throw new Refusal('forbidden', 'This is not your request.');
    if (locked.status === 'cancelled') return locked;
    if (!isStillToCome(locked, now)) throw coverRefusal('request_closed');
    return cancel(tx, id, now);
  });
  return detailOf(services, requester, request);
}

/** A withdrawal sent again changes nothing, even once someone else, or its sender, has claimed the class. */
export async function withdrawFromRequest(
  services: Services,
  substitute: CallerProfile,
  id: string,
  seenVersion = Infinity,
) {
  const request = await services.database.transaction(async (tx) => {
    await lockProfile(tx, substitute.id);
    const locked = await lockRequest(tx, id);
    const now = services.now();

    const holdsIt = locked.substituteId === substitute.id;
    const withdrawnAt = await withdrawalVersion(tx, id, substitute.id);
    if (withdrawnAt !== undefined && (!holdsIt || seenVersion < withdrawnAt)) return locked;
    if (!holdsIt) throw new Refusal('forbidden', 'You do not cover this class.');
    if (!isStillToCome(locked, now)) throw coverRefusal('request_closed');
    if (!canWithdraw(locked, now)) {
      throw new Refusal('too_late_to_withdraw', `The class starts within ${LIMITS.withdrawalHours} hours.`);
    }
    return reopen(tx, id, substitute.id, now);
  });
  return detailOf(services, substitute, request);
}

/** Before an account is deleted: its classes to come are cancelled or handed back, however soon they start. */
export async function releaseRequestsOf(tx: DbClient, profileId: string, now: Date) {
  await lockProfile(tx, profileId);
  const involved = await lockRequestsInvolving(tx, profileId);
  await eraseNotesOf(tx, profileId);
  const toCome = involved.filter((request) => isStillToCome(request, now));
  for (const { id, requesterId } of toCome) {
    await (requesterId === profileId ? cancel(tx, id, now) : reopen(tx, id, profileId, now));
  }
}
