import {
  DAY_MS,
  dayIn,
  endOf,
  LIMITS,
  SECOND_MS,
  startFault,
  type NewRequest,
  type PostedRequest,
} from '@releve/core';
import { alertNearby } from '../alerts/nearby';
import { alertedProfiles } from '../alerts/nearbyRepository';
import type { CallerProfile } from '../caller';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { publish, requestChanged } from '../events/events';
import { timeZoneAt } from '../geo/timeZone';
import { lockProfile } from '../profiles/repository';
import { invalidField, Refusal } from '../refusal';
import type { Services } from '../services';
import { detailOf } from './detail';
import { cellOf } from './grid';
import { findRequest, insertRequest, nthLatestPostAt } from './repository';

/** A post with everything that the server derives from it. */
export function storedFormOf(post: NewRequest, timeZone: string) {
  return {
    ...post,
    timeZone,
    fineCell: cellOf(post, 'fine'),
    coarseCell: cellOf(post, 'coarse'),
    startsAt: new Date(post.startsAt),
    startsOn: dayIn(post.startsAt, timeZone),
    endsAt: endOf(post),
  };
}

const idInUse = () => new Refusal('id_in_use', 'Another request has this id.');

function isSamePost(earlier: RequestRow, post: NewRequest): boolean {
  const stored: Record<string, unknown> = { ...earlier, startsAt: earlier.startsAt.getTime() };
  const sent = { ...post, startsAt: new Date(post.startsAt).getTime() };
  return Object.entries(sent).every(([field, value]) => stored[field] === value);
}

async function checkDailyLimit(tx: DbClient, profileId: string, verified: boolean, now: Date) {
  const limit = LIMITS.postsPerDay[verified ? 'verified' : 'unverified'];
  const dayAgo = new Date(now.getTime() - DAY_MS);
  const oldestCounted = await nthLatestPostAt(tx, profileId, limit, dayAgo);
  if (!oldestCounted) return;
  throw new Refusal('rate_limited', `This account may post ${limit} classes in 24 hours.`, {
    retryAfterSeconds: Math.ceil((oldestCounted.getTime() - dayAgo.getTime()) / SECOND_MS),
  });
}

/** The same post sent again is answered, whatever the time rules and limits now say, and alerts nobody. */
export async function postRequest(
  services: Services,
  author: CallerProfile,
  post: NewRequest,
): Promise<{ created: boolean; request: PostedRequest }> {
  const timeZone = timeZoneAt(post);
  const { created, row, alerted, verified } = await services.database.transaction(async (tx) => {
    const verified = (await lockProfile(tx, author.id)).verificationStatus === 'verified';
    const earlier = await findRequest(tx, post.id);
    if (earlier) {
      if (earlier.requesterId !== author.id || !isSamePost(earlier, post)) throw idInUse();
      const firstRound = await alertedProfiles(tx, post.id, 1);
      return { created: false, row: earlier, alerted: firstRound.length, verified };
    }

    const now = services.now();
    const fault = startFault(post.startsAt, now);
    if (fault) throw invalidField('startsAt', fault);
    await checkDailyLimit(tx, author.id, verified, now);
    const row = await insertRequest(tx, {
      ...storedFormOf(post, timeZone),
      requesterId: author.id,
      createdAt: now,
    });
    if (!row) throw idInUse();
    await publish(tx, requestChanged(row));
    return { created: true, row, alerted: await alertNearby(tx, row, now), verified };
  });

  // Posted at chosen points, the count would let anyone with an e-mail address locate instructors' homes.
  const alertedCount = verified ? alerted : null;
  return { created, request: { ...(await detailOf(services, author, row)), alertedCount } };
}
