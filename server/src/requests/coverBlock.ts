import { requestBlockFor, coverBlockFor, type RequestToCover, type CoverBlock } from '@releve/core';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { Refusal } from '../refusal';
import { claimantOf } from './claimantRepository';

const EXPLANATIONS: Record<CoverBlock, string> = {
  own_request: 'This is your own request.',
  already_covered: 'Someone else covers this class.',
  request_closed: 'This class is cancelled or has started.',
  suspended: 'This account is suspended.',
  withdrew_twice: 'You have handed this class back twice.',
  not_verified: 'Your profile is not verified.',
  not_certified:
    'Your certification for this discipline is awaiting review, missing, or not valid on that day.',
  unavailable: 'You are marked as unavailable.',
  overlap: 'You have another class at that time.',
};

export const coverRefusal = (block: CoverBlock) => new Refusal(block, EXPLANATIONS[block]);

const asSeenBy = (request: RequestRow, profileId: string): RequestToCover => ({
  ...request,
  mine: request.requesterId === profileId,
  myCover: request.substituteId === profileId,
});

/** Why this person cannot cover this class, or null. Their eligibility is read only if the class leaves it open. */
export async function readCoverBlock(db: DbClient, request: RequestRow, profileId: string, now: Date) {
  const toCover = asSeenBy(request, profileId);
  const requestBlock = requestBlockFor(toCover, now);
  if (requestBlock || request.status === 'covered') return requestBlock;
  return coverBlockFor(toCover, await claimantOf(db, profileId, now, request), now);
}

export async function coverableAmong(db: DbClient, requests: RequestRow[], profileId: string, now: Date) {
  const claimant = await claimantOf(db, profileId, now);
  return requests.filter((request) => !coverBlockFor(asSeenBy(request, profileId), claimant, now));
}
