import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { signInCodes } from '../database/tables/accounts';

export async function insertCode(
  tx: DbClient,
  code: { email: string; network: string; codeHash: string; expiresAt: Date },
) {
  await tx.insert(signInCodes).values({ ...code, tries: 0, triesFromElsewhere: 0 });
}

/** Spends a try on each of the address's codes that still allows one from `network`, and returns their hashes. */
export async function spendTry(
  tx: DbClient,
  { email, network }: { email: string; network: string },
  allowed: { tries: number; triesFromElsewhere: number },
  now: Date,
) {
  const askedHere = eq(signInCodes.network, network);
  const codes = await tx
    .update(signInCodes)
    .set({
      tries: sql`${signInCodes.tries} + 1`,
      triesFromElsewhere: sql`${signInCodes.triesFromElsewhere} + case when ${askedHere} then 0 else 1 end`,
    })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.tries, allowed.tries),
        or(askedHere, lt(signInCodes.triesFromElsewhere, allowed.triesFromElsewhere)),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  return codes.map(({ codeHash }) => codeHash);
}

export async function deleteCodesOf(tx: DbClient, email: string) {
  await tx.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpiredCodes(db: DbClient, now: Date) {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
