import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { signInAttempts } from '../database/tables/accounts';

type AttemptRow = typeof signInAttempts.$inferSelect;
export type AttemptKind = AttemptRow['kind'];

/** Until the transaction ends, other processes wait to count the same attempts. */
export async function lockAttempts(tx: Queries, key: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** When the `nth` latest matching attempt was made, if there are that many since `since`. */
export async function nthLatestAttempt(
  tx: Queries,
  { kind, email, network }: { kind: AttemptKind; email?: string; network?: string },
  nth: number,
  since: Date,
) {
  const [attempt] = await tx
    .select({ madeAt: signInAttempts.madeAt })
    .from(signInAttempts)
    .where(
      and(
        eq(signInAttempts.kind, kind),
        email ? eq(signInAttempts.email, email) : undefined,
        network ? eq(signInAttempts.network, network) : undefined,
        gt(signInAttempts.madeAt, since),
      ),
    )
    .orderBy(desc(signInAttempts.madeAt))
    .offset(nth - 1)
    .limit(1);
  return attempt?.madeAt;
}

export async function insertAttempt(tx: Queries, attempt: typeof signInAttempts.$inferInsert) {
  await tx.insert(signInAttempts).values(attempt);
}

export async function deleteAttempt(queries: Queries, id: string) {
  await queries.delete(signInAttempts).where(eq(signInAttempts.id, id));
}

export async function deleteAttemptsOn(tx: Queries, email: string) {
  await tx.delete(signInAttempts).where(eq(signInAttempts.email, email));
}

export async function deleteAttemptsUntil(queries: Queries, kind: AttemptKind, until: Date) {
  await queries
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.kind, kind), lte(signInAttempts.madeAt, until)));
}
