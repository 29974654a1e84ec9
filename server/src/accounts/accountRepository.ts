import { eq } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { users } from '../database/tables/accounts';
import { profiles } from '../database/tables/profiles';

/** The id of the account with this address, which is created if there is none. */
export async function ensureAccount(tx: DbClient, email: string, now: Date) {
  const [account] = await tx
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  if (!account) throw new Error('The account was neither created nor found.');
  return account.id;
}

export async function findAccount(db: DbClient, email: string) {
  const [account] = await db
    .select({
      id: users.id,
      passwordHash: users.passwordHash,
      profileId: profiles.id,
      locale: profiles.locale,
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.email, email));
  return account;
}

/** Sign-ins and changes of password take turns on this lock. */
export async function lockAccount(tx: DbClient, id: string) {
  const [account] = await tx.select().from(users).where(eq(users.id, id)).for('no key update');
  return account;
}

export async function savePasswordHash(tx: DbClient, id: string, passwordHash: string) {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, id));
}

/** The profile, sessions, files and all else that is the account's own follow by cascade. */
export async function deleteAccountRow(tx: DbClient, id: string) {
  await tx.delete(users).where(eq(users.id, id));
}
