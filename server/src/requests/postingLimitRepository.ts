import { desc, eq, lte } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { accounts } from '../database/tables/accounts';
import { recentPosts } from '../database/tables/requests';

export async function emailOf(db: DbClient, accountId: string) {
  const [account] = await db
    .select({ email: accounts.email })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  if (!account) throw new Error('A profile has no account.');
  return account.email;
}

export async function nthLatestPostAt(db: DbClient, mailboxDigest: string, nth: number) {
  const [post] = await db
    .select({ postedAt: recentPosts.postedAt })
    .from(recentPosts)
    .where(eq(recentPosts.mailboxDigest, mailboxDigest))
    .orderBy(desc(recentPosts.postedAt))
    .offset(nth - 1)
    .limit(1);
  return post?.postedAt;
}

export async function insertPosts(tx: DbClient, mailboxDigest: string, count: number, postedAt: Date) {
  await tx.insert(recentPosts).values(Array.from({ length: count }, () => ({ mailboxDigest, postedAt })));
}

export async function deletePostsUntil(db: DbClient, moment: Date) {
  await db.delete(recentPosts).where(lte(recentPosts.postedAt, moment));
}
