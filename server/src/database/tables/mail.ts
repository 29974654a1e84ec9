import { bigint, index, jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../columns';

/** A finished text, or what a mail is about: that one is written as it leaves, if it is still true. */
export type MailContent =
  | { type: 'text'; subject: string; text: string }
  | { type: 'notification'; id: string }
  | { type: 'review_queue' }
  /** An alert that has come back since has a later position, and a mail of its own. */
  | { type: 'alerts'; ids: string[]; lastPosition: number }
  /** `version` is the one that the claim gave the request. */
  | { type: 'confirmation'; requestId: string; version: number };

/** Mail that is committed and not yet accepted by the SMTP server. */
export const queuedMails = pgTable(
  'queued_mails',
  {
    id: randomId(),
    to: text('recipient').notNull(),
    content: jsonb().$type<MailContent>().notNull(),
    /** The lowest leaves first. */
    rank: smallint().notNull(),
    /** Keeps the mails of one moment in the order of queuing. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    attempts: smallint().notNull().default(0),
    dueAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('queued_mails_in_order').on(table.rank, table.dueAt, table.position)],
);
export type QueuedMailRow = typeof queuedMails.$inferSelect;
