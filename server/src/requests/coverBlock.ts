import { classBlockFor, coverBlockFor, type ClassToCover } from '@releve/core';
import type { Queries } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { standingOf } from '../profiles/repository';
import { commitmentsDuring } from './listsRepository';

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
