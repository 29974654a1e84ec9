import { and, eq, gt, lte, ne, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { accessTokens, sessions, users } from '../database/tables/accounts';
import { profiles } from '../database/tables/profiles';

const bearerQuery = preparedQuery('bearer', (queries) =>
  queries
    .select({
      userId: users.id,
      sessionId: accessTokens.sessionId,
      email: users.email,
      tokenExpiresAt: accessTokens.expiresAt,
      profile: { id: profiles.id, lat: profiles.baseLat, lng: profiles.baseLng, radiusKm: profiles.radiusKm },
    })
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.id, accessTokens.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(accessTokens.tokenHash, sql.placeholder('tokenHash'))),
);

/** Who holds this access token, expired or not. Every call pays for this query, so it is prepared once. */
export async function findBearer(queries: Queries, tokenHash: string) {
  const [bearer] = await bearerQuery(queries).execute({ tokenHash });
  return bearer;
}

export async function insertSession(tx: Queries, session: typeof sessions.$inferInsert) {
  await tx.insert(sessions).values(session);
}

export async function insertAccessToken(tx: Queries, token: typeof accessTokens.$inferInsert) {
  await tx.insert(accessTokens).values(token);
}

export async function findSession(queries: Queries, id: string) {
  const [session] = await queries.select().from(sessions).where(eq(sessions.id, id));
  return session;
}

/** Returns the session's id, unless it has ended. */
export async function extendSession(tx: Queries, refreshTokenHash: string, now: Date, expiresAt: Date) {
  const [session] = await tx
    .update(sessions)
    .set({ expiresAt })
    .where(and(eq(sessions.refreshTokenHash, refreshTokenHash), gt(sessions.expiresAt, now)))
    .returning({ id: sessions.id });
  return session?.id;
}

export async function deleteSession(tx: Queries, id: string) {
  await tx.delete(sessions).where(eq(sessions.id, id));
}

export async function deleteOtherSessions(tx: Queries, userId: string, keptId: string) {
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, keptId)));
}

export async function deleteExpiredSessions(queries: Queries, now: Date) {
  await queries.delete(accessTokens).where(lte(accessTokens.expiresAt, now));
  await queries.delete(sessions).where(lte(sessions.expiresAt, now));
}
