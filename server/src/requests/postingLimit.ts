import { DAY_MS, LIMITS } from '@releve/core';
import { lockKey } from '../accounts/attemptRepository';
import { mailboxDigestOf } from '../accounts/mailbox';
import type { DbClient } from '../database/database';
import type { ProfileRow } from '../database/tables/profiles';
import { rateLimited, Refusal } from '../refusal';
import type { Services } from '../services';
import { deletePostsUntil, emailOf, insertPosts, nthLatestPostAt } from './postingLimitRepository';

export const POSTS_COUNTED_MS = DAY_MS;

/** Counts posts against their requester's mailbox, or refuses them all. A new account there starts from the same count. */
export async function countPosts(tx: DbClient, requester: ProfileRow, count: number, now: Date) {
  const limit = LIMITS.postsPerDay[requester.verificationStatus === 'verified' ? 'verified' : 'unverified'];
  const message = `This account may post ${limit} classes in 24 hours.`;
  if (count > limit) throw new Refusal('rate_limited', message);

  const mailboxDigest = mailboxDigestOf(await emailOf(tx, requester.accountId));
  await lockKey(tx, mailboxDigest);
  const oldestCounted = await nthLatestPostAt(tx, mailboxDigest, limit - count + 1);
  const waitMs = oldestCounted ? oldestCounted.getTime() + POSTS_COUNTED_MS - now.getTime() : 0;
  if (waitMs > 0) throw rateLimited(message, waitMs);
  await insertPosts(tx, mailboxDigest, count, now);
}

export const forgetOldPosts = ({ database, now }: Services) =>
  deletePostsUntil(database.db, new Date(now().getTime() - POSTS_COUNTED_MS));
