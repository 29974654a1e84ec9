import { and, desc, eq, gt, lte, or, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { signInAttempts } from '../database/tables/accounts';
import { mailboxOf } from './mailbox';

type AttemptRow = typeof signInAttempts.$inferSelect;
export type AttemptKind = AttemptRow['kind'];

/** Makes transactions take turns on something that has no row to lock, such as a mailbox. */
export async function lockKey(tx: DbClient, key: string) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** When the `nth` latest matching attempt was made, if there are that many since `since`. */
export async function nthLatestAttempt(
  tx: DbClient,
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

export async function insertAttempt(tx: DbClient, attempt: typeof signInAttempts.$inferInsert) {
  await tx.insert(signInAttempts).values(attempt);
}

export async function deleteAttempt(db: DbClient, id: string) {
  await db.delete(signInAttempts).where(eq(signInAttempts.id, id));
}

export async function deleteAttemptsOn(tx: DbClient, email: string) {
  const onMailbox = and(eq(signInAttempts.kind, 'mailbox'), eq(signInAttempts.email, mailboxOf(email)));
  await tx.delete(signInAttempts).where(or(eq(signInAttempts.email, email), onMailbox));
}

export async function deleteAttemptsUntil(db: DbClient, kind: AttemptKind, until: Date) {
  await db
    .delete(signInAttempts)
    .where(and(eq(signInAttempts.kind, kind), lte(signInAttempts.madeAt, until)));
}
