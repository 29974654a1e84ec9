import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { queuedMails } from '../database/tables/mail';

export const MAIL_CHANNEL = 'releve_mail';

const ROWS_PER_INSERT = 1000;

export async function insertMails(tx: Queries, rows: (typeof queuedMails.$inferInsert)[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.insert(queuedMails).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
  if (rows.length > 0) await tx.execute(sql`select pg_notify(${MAIL_CHANNEL}, '')`);
}

/** Takes the most urgent mail that is due, and hides it from other senders until `until`. */
export async function leaseNextMail(queries: Queries, now: Date, until: Date) {
  const next = queries
    .select({ id: queuedMails.id })
    .from(queuedMails)
    .where(and(lte(queuedMails.dueAt, now), gt(queuedMails.expiresAt, now)))
    .orderBy(queuedMails.rank, queuedMails.dueAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [mail] = await queries
    .update(queuedMails)
    .set({ dueAt: until, attempts: sql`${queuedMails.attempts} + 1` })
    .where(eq(queuedMails.id, next))
    .returning();
  return mail;
}

export async function postponeMail(queries: Queries, id: string, dueAt: Date) {
  await queries.update(queuedMails).set({ dueAt }).where(eq(queuedMails.id, id));
}

export async function deleteMail(queries: Queries, id: string) {
  await queries.delete(queuedMails).where(eq(queuedMails.id, id));
}

export async function deleteMailsTo(queries: Queries, email: string) {
  await queries.delete(queuedMails).where(eq(queuedMails.to, email));
}

/** Returns how many mails were given up. */
export async function deleteExpiredMails(queries: Queries, now: Date) {
  const deleted = await queries
    .delete(queuedMails)
    .where(lte(queuedMails.expiresAt, now))
    .returning({ id: queuedMails.id });
  return deleted.length;
}
