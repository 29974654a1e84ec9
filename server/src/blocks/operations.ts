import { DAY_MS, dayIn, epochMs, LIMITS, type SeenCover } from '@releve/core';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { publishAll, requestChanged } from '../events/events';
import { noSuchRequest, rateLimited, Refusal } from '../refusal';
import type { Services } from '../services';
import {
  areBlocked,
  blocksBy,
  countBlock,
  deleteAlertsBetween,
  deleteBlock,
  insertBlock,
  lockOpenRequestsOf,
  lockPair,
  partiesTo,
  type Pair,
} from './repository';

/** Across a block a request does not exist, except for its substitute: an assignment stands. */
export async function requireVisible(
  db: DbClient,
  { requesterId, substituteId }: Pick<RequestRow, 'requesterId' | 'substituteId'>,
  profileId: string,
) {
  if (!requesterId || profileId === requesterId || profileId === substituteId) return;
  if (await areBlocked(db, [profileId, requesterId])) throw noSuchRequest();
}

/** Whom a block or a report is meant for: the requester or, coming from them, the substitute. */
export function otherPartyOf(
  { requesterId, substituteId, coveredAt }: Pick<RequestRow, 'requesterId' | 'substituteId' | 'coveredAt'>,
  profileId: string,
  seen: SeenCover,
) {
  if (profileId !== requesterId) return requesterId;
  if (seen.coveredAt && epochMs(seen.coveredAt) !== coveredAt?.getTime())
    throw new Refusal('outdated', 'The class has changed hands since that cover.');
  return substituteId;
}

/** Takes each one's open requests out of the other's live list, or puts them back. */
async function publishChange(tx: DbClient, pair: Pair, blocked: boolean, now: Date) {
  const open = await lockOpenRequestsOf(tx, pair, now);
  await publishAll(tx, [
    { type: 'block.changed', profileIds: pair, blocked },
    ...open.map((request) => ({
      type: blocked ? ('request.hidden' as const) : ('request.shown' as const),
      profileId: request.requesterId === pair[0] ? pair[1] : pair[0],
      request: requestChanged(request),
    })),
  ]);
}

async function requireWithinLimits(tx: DbClient, blockerId: string, count: number, now: Date) {
  const { atOnce, perDay } = LIMITS.blocks;
  if (count >= atOnce) throw new Refusal('too_many_blocks', `You may block ${atOnce} people at most.`);
  const day = dayIn(now, 'UTC');
  if ((await countBlock(tx, blockerId, day)) > perDay) {
    throw rateLimited(`You may block ${perDay} people a day.`, epochMs(day) + DAY_MS - now.getTime());
  }
}

/** Under both profiles' locks, so a claim by either comes wholly before the block or is refused. */
export const blockOtherParty = (
  { database, now }: Services,
  caller: CallerProfile,
  requestId: string,
  seen: SeenCover = {},
) =>
  database.transaction(async (tx) => {
    const parties = await partiesTo(tx, requestId);
    if (!parties) throw noSuchRequest();
    const otherId = otherPartyOf(parties, caller.id, seen);
    if (!otherId || !(await lockPair(tx, [caller.id, otherId])))
      throw new Refusal('forbidden', 'This class has nobody else to block.');

    const existing = await blocksBy(tx, caller.id);
    if (existing.some(({ blockedId }) => blockedId === otherId)) return;
    await requireVisible(tx, parties, caller.id);
    await requireWithinLimits(tx, caller.id, existing.length, now());

    const pair: Pair = [caller.id, otherId];
    if (!(await areBlocked(tx, pair))) await publishChange(tx, pair, true, now());
    await insertBlock(tx, pair, now());
    await deleteAlertsBetween(tx, pair);
  });

/** An id that is unknown, or someone else's, is passed over. */
export const liftBlock = ({ database, now }: Services, caller: CallerProfile, id: string) =>
  database.transaction(async (tx) => {
    const block = (await blocksBy(tx, caller.id)).find((own) => own.id === id);
    if (!block) return;
    const pair: Pair = [caller.id, block.blockedId];
    await lockPair(tx, pair);
    await deleteBlock(tx, id);
    if (!(await areBlocked(tx, pair))) await publishChange(tx, pair, false, now());
  });

export const listBlocks = async ({ database }: Services, caller: CallerProfile) =>
  (await blocksBy(database.db, caller.id)).map(({ id, firstName, createdAt }) => ({
    id,
    firstName,
    createdAt: createdAt.toISOString(),
  }));
