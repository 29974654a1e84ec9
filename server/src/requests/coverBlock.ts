import { classBlockFor, coverBlockFor, type ClassToCover, type CoverBlock } from '@releve/core';
import type { Queries } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { standingOf } from '../profiles/repository';
import { Refusal } from '../refusal';
import { commitmentsDuring } from './listsRepository';

const EXPLANATIONS: Record<CoverBlock, string> = {
  own_request: 'This is your own request.',
  already_covered: 'Someone else covers this class.',
  request_closed: 'This class is cancelled or has started.',
  not_verified: 'Your profile is not verified.',
  not_certified: 'You hold no certification for this discipline on that day.',
  unavailable: 'You are marked as unavailable.',
  overlap: 'You have another class at that time.',
};

export const coverRefusal = (block: CoverBlock) => new Refusal(block, EXPLANATIONS[block]);

const asSeenBy = (request: RequestRow, profileId: string): ClassToCover => ({
  ...request,
  mine: request.requesterId === profileId,
  myCover: request.substituteId === profileId,
});

/** Why this person cannot cover this class, or null. Their standing is read only if the class leaves it open. */
export async function readCoverBlock(queries: Queries, request: RequestRow, profileId: string, now: Date) {
  const lesson = asSeenBy(request, profileId);
  const classBlock = classBlockFor(lesson, now);
  if (classBlock || request.status === 'covered') return classBlock;
  const standing = await standingOf(queries, profileId);
  const commitments = await commitmentsDuring(queries, profileId, request, now);
  return coverBlockFor(lesson, { ...standing, commitments }, now);
}
