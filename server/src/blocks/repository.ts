import type { Day } from '@releve/core';
import { and, desc, eq, gt, inArray, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedRows } from '../database/prepared';
import { blockCounts, blocks } from '../database/tables/blocks';
import { profiles } from '../database/tables/profiles';
import { requests } from '../database/tables/requests';

export type Pair = [profileId: string, profileId: string];

/** The profiles that this one has blocked, and those that have blocked it. */
export const blockedWith = (profileId: SQLWrapper) => sql`
  select blocked_id as id from blocks where blocker_id = ${profileId}
  union all select blocker_id from blocks where blocked_id = ${profileId}`;

const selectBlockedWith = preparedRows<{ profileId: string }, { id: string }>('blocked_with', (value) =>
  blockedWith(value('profileId')),
);

export const idsBlockedWith = async (db: DbClient, profileId: string) =>
  new Set((await selectBlockedWith(db, { profileId })).map(({ id }) => id));

export const areBlocked = async (db: DbClient, [one, other]: Pair) =>
  (await idsBlockedWith(db, one)).has(other);

export const blocksBy = (db: DbClient, blockerId: string) =>
  db
    .select({
      id: blocks.id,
      blockedId: blocks.blockedId,
      firstName: profiles.firstName,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt), blocks.id);

export async function partiesTo(db: DbClient, requestId: string) {
  const { id, requesterId, substituteId, coveredAt } = requests;
  return (
    await db.select({ requesterId, substituteId, coveredAt }).from(requests).where(eq(id, requestId))
  ).at(0);
}

/** Takes both profiles' locks, in the order of ids. False if either has been deleted. */
export async function lockPair(tx: DbClient, pair: Pair) {
  const { id } = profiles;
  const locked = await tx
    .select({ id })
    .from(profiles)
    .where(inArray(id, pair))
    .orderBy(id)
    .for('no key update');
  return locked.length === pair.length;
}

/** Their covered requests are locked too, or a withdrawal could reopen one unnoticed. */
export async function lockOpenRequestsOf(tx: DbClient, pair: Pair, now: Date) {
  const toCome = await tx
    .select()
    .from(requests)
    .where(
      and(inArray(requests.requesterId, pair), gt(requests.startsAt, now), ne(requests.status, 'cancelled')),
    )
    .orderBy(requests.id)
    .for('share');
  return toCome.filter(({ status }) => status === 'open');
}

export async function insertBlock(tx: DbClient, [blockerId, blockedId]: Pair, createdAt: Date) {
  await tx.insert(blocks).values({ blockerId, blockedId, createdAt });
}

export async function deleteBlock(tx: DbClient, id: string) {
  await tx.delete(blocks).where(eq(blocks.id, id));
}

/** Counts one more block, and returns the day's count. */
export async function countBlock(tx: DbClient, profileId: string, day: Day) {
  const made = sql`case when ${blockCounts.day} = ${day} then ${blockCounts.made} + 1 else 1 end`;
  const [count] = await tx
    .insert(blockCounts)
    .values({ profileId, day, made: 1 })
    .onConflictDoUpdate({ target: blockCounts.profileId, set: { day, made } })
    .returning();
  return count?.made ?? 1;
}

export async function deleteAlertsBetween(tx: DbClient, pair: Pair) {
  await tx.execute(sql`
    delete from notifications n using requests r
    where n.kind = 'new_nearby' and r.id = n.request_id and n.profile_id in ${pair} and r.requester_id in ${pair}`);
}
