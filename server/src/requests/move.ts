import { isDeepStrictEqual } from 'node:util';
import { hasNewTerms, isStillToCome } from '@releve/core';
import { queueRound } from '../alerts/jobRepository';
import { requireVisible } from '../blocks/operations';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { publish, requestChanged, type RequestChanged } from '../events/events';
import { notify, type RequestFacts } from '../notifications/notify';
import { lockProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { commonCardOf } from '../views/requestSummary';
import { coverRefusal } from './coverBlock';
import { detailOf } from './detail';
import { digestAsPosted } from './postDigest';
import {
  deleteRevisions,
  insertRevision,
  lockRequest,
  lockRequestsInvolving,
  recordWithdrawal,
  saveNextVersion,
} from './repository';

export interface Move {
  change: Partial<Omit<RequestRow, 'id' | 'version' | 'termsVersion' | 'alertRound' | 'lastRoundAt'>>;
  toRequester?: RequestFacts;
  /** For the substitute whom the move confirms, keeps or removes. */
  toSubstitute?: RequestFacts;
  /** The substitute chose to give the class up, which counts towards `withdrew_twice`. */
  handedBack?: boolean;
  /** Earlier notifications show the class as this move leaves it, so that text it removes is kept nowhere. */
  erasesHistory?: boolean;
  moreFollow?: RequestChanged['moreFollow'];
}

export const covering = (substituteId: string, now: Date): Move => ({
  change: { status: 'covered', substituteId, coveredAt: now, releaseAskedAt: null },
  toRequester: { kind: 'covered' },
});

export const cancellation = (now: Date): Move => ({
  change: { status: 'cancelled', cancelledAt: now },
  toSubstitute: { kind: 'cancelled' },
});

export const REOPENED: Move['change'] = { status: 'open', substituteId: null, coveredAt: null };

export const WITHDRAWAL: Move = { change: REOPENED, toRequester: { kind: 'withdrawn' }, handedBack: true };

/** Staff take a cover back. The requester learns no more than of a withdrawal. */
export const UNASSIGNMENT: Move = { ...WITHDRAWAL, handedBack: false, toSubstitute: { kind: 'unassigned' } };

/** Writes a move of a locked request, publishes it and records what must follow. The caller has allowed it. */
export async function moveRequest(tx: DbClient, before: RequestRow, move: Move, now: Date) {
  const request: RequestRow = { ...before, ...move.change, version: before.version + 1 };
  if (before.requesterId) request.postDigest = digestAsPosted(before);
  if (hasNewTerms(before, request)) request.termsVersion = request.version;
  if (request.substituteId !== before.substituteId) request.paidAt = null;
  const roundCause = roundCauseOf(before, request);
  if (roundCause) Object.assign(request, { alertRound: before.alertRound + 1, lastRoundAt: now });
  const { requesterId } = request;
  const substituteId = request.substituteId ?? before.substituteId;

  await saveNextVersion(tx, request);
  if (move.erasesHistory) await deleteRevisions(tx, request.id);
  else if (cardsDiffer(before, request)) await insertRevision(tx, commonCardOf(before));
  if (move.handedBack && substituteId) await recordWithdrawal(tx, request, substituteId);

  await publish(tx, { ...requestChanged(request, before), moreFollow: move.moreFollow });
  if (move.toRequester && requesterId) await notify(tx, requesterId, { ...move.toRequester, request }, now);
  if (move.toSubstitute && substituteId)
    await notify(tx, substituteId, { ...move.toSubstitute, request }, now);
  if (roundCause) await queueRound(tx, roundCause, [request], substituteId);
  return request;
}

function roundCauseOf(before: RequestRow, after: RequestRow) {
  if (after.status !== 'open') return null;
  if (before.status !== 'open') return 'reopened';
  return after.termsVersion > before.termsVersion ? 'new_terms' : null;
}

const cardsDiffer = (before: RequestRow, after: RequestRow) =>
  !isDeepStrictEqual(commonCardOf(before), commonCardOf({ ...after, version: before.version }));

/** Moves the classes to come that someone has posted or covers. Their profile is already locked. */
export async function moveRequestsToCome(
  tx: DbClient,
  profileId: string,
  now: Date,
  decide: (request: RequestRow) => Move | null,
) {
  for (const request of await lockRequestsInvolving(tx, profileId)) {
    const move = isStillToCome(request, now) && decide(request);
    if (move) await moveRequest(tx, request, move, now);
  }
}

export function requireStillToCome(request: RequestRow, now: Date) {
  if (!isStillToCome(request, now)) throw coverRefusal('request_closed');
}

export function requireRequester(request: RequestRow, caller: CallerProfile) {
  if (request.requesterId !== caller.id) throw new Refusal('forbidden', 'This is not your request.');
}

/**
 * One person's action on one request. `decide` throws a refusal, or returns the move: null for a repeated call.
 * It runs after both locks, since a statement that waited for a lock still sees the state from before the wait.
 */
export async function actOnRequest(
  services: Services,
  caller: CallerProfile,
  id: string,
  decide: (request: RequestRow, now: Date, tx: DbClient) => Move | null | Promise<Move | null>,
) {
  const request = await services.database.transaction(async (tx) => {
    await lockProfile(tx, caller.id);
    const locked = await lockRequest(tx, id);
    await requireVisible(tx, locked, caller.id);
    const now = services.now();
    const move = await decide(locked, now, tx);
    return move ? moveRequest(tx, locked, move, now) : locked;
  });
  return detailOf(services, caller, request);
}
