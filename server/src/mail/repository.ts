import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { DbClient } from '../database/database';
import { preparedQuery } from '../database/prepared';
import { queuedMails, type MailContent } from '../database/tables/mail';

export const MAIL_CHANNEL = 'releve_mail';

const ROWS_PER_INSERT = 1000;

export async function insertMails(tx: DbClient, rows: (typeof queuedMails.$inferInsert)[]) {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.insert(queuedMails).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
  if (rows.length > 0) await tx.execute(sql`select pg_notify(${MAIL_CHANNEL}, '')`);
}

const lease = preparedQuery('lease_mail', (db) => {
  const { id, rank, dueAt, expiresAt, position, attempts } = queuedMails;
  const now = sql`${sql.placeholder('now')}::timestamptz`;
  const next = db
    .select({ id })
    .from(queuedMails)
    .where(and(lte(rank, sql.placeholder('lastRank')), lte(dueAt, now), gt(expiresAt, now)))
    .orderBy(rank, dueAt, position)
    .limit(sql.placeholder('count'))
    .for('update', { skipLocked: true });
  return db
    .update(queuedMails)
    .set({ dueAt: sql`${sql.placeholder('until')}::timestamptz`, attempts: sql`${attempts} + 1` })
    .where(sql`${id} = any(array${next})`)
    .returning();
});

/** Takes the most urgent mails that are due, and hides them from other senders until `until`. */
export async function leaseMails(
  db: DbClient,
  wanted: { lastRank: number; count: number },
  now: Date,
  until: Date,
) {
  const mails = await lease(db).execute({ ...wanted, now: now.toISOString(), until: until.toISOString() });
  return mails.sort((a, b) => a.rank - b.rank || a.position - b.position);
}

export async function postponeMail(db: DbClient, id: string, dueAt: Date) {
  await db.update(queuedMails).set({ dueAt }).where(eq(queuedMails.id, id));
}

export async function deleteMails(db: DbClient, ids: string[]) {
  if (ids.length > 0) await db.delete(queuedMails).where(inArray(queuedMails.id, ids));
}

export async function deleteMailsTo(db: DbClient, email: string) {
  await db.delete(queuedMails).where(eq(queuedMails.to, email));
}

export async function deleteMailsOfType(db: DbClient, type: MailContent['type']) {
  await db.delete(queuedMails).where(sql`${queuedMails.content} ->> 'type' = ${type}`);
}

/** Returns how many mails were given up. */
export async function deleteExpiredMails(db: DbClient, now: Date) {
  const deleted = await db
    .delete(queuedMails)
    .where(lte(queuedMails.expiresAt, now))
    .returning({ id: queuedMails.id });
  return deleted.length;
}
