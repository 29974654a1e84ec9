import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { accessTokens, accounts, sessions } from '../database/tables/accounts';
import { profiles } from '../database/tables/profiles';

/** Not a join, because the embedded engine plans every call and would weigh more join orders. */
const tokenAccountId = sql`(select ${sessions.accountId} from ${sessions} where ${sessions.id} = ${accessTokens.sessionId})`;

const selectTokenHolder = preparedQuery('token_holder', (db) =>
  db
    .select({
      accountId: accounts.id,
      sessionId: accessTokens.sessionId,
      email: accounts.email,
      tokenExpiresAt: accessTokens.expiresAt,
      suspendedAt: profiles.suspendedAt,
      profile: { id: profiles.id, lat: profiles.baseLat, lng: profiles.baseLng, radiusKm: profiles.radiusKm },
    })
    .from(accessTokens)
    .innerJoin(accounts, eq(accounts.id, tokenAccountId))
    .leftJoin(profiles, eq(profiles.accountId, accounts.id))
    .where(eq(accessTokens.tokenHash, sql.placeholder('tokenHash'))),
);

/** Who holds this access token, expired or not. Every call pays for this query, so it is prepared once. */
export async function findTokenHolder(db: DbClient, tokenHash: string) {
  const [holder] = await selectTokenHolder(db).execute({ tokenHash });
  return holder;
}

export async function insertSession(tx: DbClient, session: typeof sessions.$inferInsert) {
  await tx.insert(sessions).values(session);
}

export async function insertAccessToken(tx: DbClient, token: typeof accessTokens.$inferInsert) {
  await tx.insert(accessTokens).values(token);
}

export const countAccessTokens = (tx: DbClient, sessionId: string, validAt: Date) =>
  tx.$count(accessTokens, and(eq(accessTokens.sessionId, sessionId), gt(accessTokens.expiresAt, validAt)));

export async function findSession(db: DbClient, id: string) {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, id));
  return session;
}

/** Returns the session's id, unless it has ended. */
export async function extendSession(tx: DbClient, refreshTokenHash: string, now: Date, expiresAt: Date) {
  const [session] = await tx
    .update(sessions)
    .set({ expiresAt })
    .where(and(eq(sessions.refreshTokenHash, refreshTokenHash), gt(sessions.expiresAt, now)))
    .returning({ id: sessions.id });
  return session?.id;
}

export async function deleteSession(tx: DbClient, id: string) {
  await tx.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteOtherSessions(tx: DbClient, accountId: string, keptId: string) {
  await tx.delete(sessions).where(and(eq(sessions.accountId, accountId), ne(sessions.id, keptId)));
}

export async function deleteExpiredSessions(db: DbClient, now: Date) {
  await db.delete(accessTokens).where(lte(accessTokens.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
