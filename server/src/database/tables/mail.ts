import { index, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';

/** Mail that is committed and not yet accepted by the SMTP server. */
export const queuedMails = pgTable(
  'queued_mails',
  {
    id: randomId(),
    to: text('recipient').notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    /** The lowest leaves first. */
    rank: smallint().notNull(),
    attempts: smallint().notNull().default(0),
    dueAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('queued_mails_in_order').on(table.rank, table.dueAt)],
);
export type QueuedMailRow = typeof queuedMails.$inferSelect;
