import { eq } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { accounts } from '../database/tables/accounts';
import { profiles } from '../database/tables/profiles';
import { suspendedMailboxes } from '../database/tables/staff';
import { mailboxDigestOf } from './mailbox';

/** The id of the account with this address, which is created if there is none. */
export async function ensureAccount(tx: DbClient, email: string, now: Date) {
  const [account] = await tx
    .insert(accounts)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  if (!account) throw new Error('The account was neither created nor found.');
  return account.id;
}

export async function findAccount(db: DbClient, email: string) {
  const [account] = await db
    .select({
      id: accounts.id,
      passwordHash: accounts.passwordHash,
      profileId: profiles.id,
      locale: profiles.locale,
    })
    .from(accounts)
    .leftJoin(profiles, eq(profiles.accountId, accounts.id))
    .where(eq(accounts.email, email));
  return account;
}

export const isMailboxSuspended = async (db: DbClient, email: string) =>
  (await db.$count(suspendedMailboxes, eq(suspendedMailboxes.mailboxDigest, mailboxDigestOf(email)))) > 0;

/** Sign-ins and changes of password take turns on this lock. */
export async function lockAccount(tx: DbClient, id: string) {
  const [account] = await tx.select().from(accounts).where(eq(accounts.id, id)).for('no key update');
  return account;
}

export async function savePasswordHash(tx: DbClient, id: string, passwordHash: string) {
  await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, id));
}

/** The profile, sessions, files and all else that is the account's own follow by cascade. */
export async function deleteAccountRow(tx: DbClient, id: string) {
  await tx.delete(accounts).where(eq(accounts.id, id));
}
