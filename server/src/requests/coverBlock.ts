import { requestBlockFor, coverBlockFor, type RequestToCover, type CoverBlock } from '@releve/core';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { eligibilityOf } from '../profiles/repository';
import { Refusal } from '../refusal';
import { commitmentsDuring } from './listsRepository';
import { countHandBacks } from './repository';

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
  const eligibility = await eligibilityOf(db, profileId);
  const commitments = await commitmentsDuring(db, profileId, request, now);
  // A class that has never changed was never handed back.
  const timesHandedBack = request.version > 1 ? await countHandBacks(db, request.id, profileId) : 0;
  return coverBlockFor({ ...toCover, timesHandedBack }, { ...eligibility, commitments }, now);
}
