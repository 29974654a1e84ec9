import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { queuedMails } from '../database/tables/mail';

export const MAIL_CHANNEL = 'releve_mail';

const ROWS_PER_INSERT = 1000;

export async function insertMails(tx: DbClient, rows: (typeof queuedMails.$inferInsert)[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.insert(queuedMails).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
  if (rows.length > 0) await tx.execute(sql`select pg_notify(${MAIL_CHANNEL}, '')`);
}

/** Takes the most urgent mail that is due, and hides it from other senders until `until`. */
export async function leaseNextMail(db: DbClient, now: Date, until: Date) {
  const next = db
    .select({ id: queuedMails.id })
    .from(queuedMails)
    .where(and(lte(queuedMails.dueAt, now), gt(queuedMails.expiresAt, now)))
    .orderBy(queuedMails.rank, queuedMails.dueAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [mail] = await db
    .update(queuedMails)
    .set({ dueAt: until, attempts: sql`${queuedMails.attempts} + 1` })
    .where(eq(queuedMails.id, next))
    .returning();
  return mail;
}

export async function postponeMail(db: DbClient, id: string, dueAt: Date) {
  await db.update(queuedMails).set({ dueAt }).where(eq(queuedMails.id, id));
}

export async function deleteMail(db: DbClient, id: string) {
  await db.delete(queuedMails).where(eq(queuedMails.id, id));
}

export async function deleteMailsTo(db: DbClient, email: string) {
  await db.delete(queuedMails).where(eq(queuedMails.to, email));
}

/** Returns how many mails were given up. */
export async function deleteExpiredMails(db: DbClient, now: Date) {
  const deleted = await db
    .delete(queuedMails)
    .where(lte(queuedMails.expiresAt, now))
    .returning({ id: queuedMails.id });
  return deleted.length;
}
