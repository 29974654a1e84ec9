import { DAY_MS } from '@releve/core';
import type { DbClient } from '../database/database';
import type { MailContent } from '../database/tables/mail';
import { insertMails } from './repository';

/** Codes leave first, then news of one's own classes and certifications, then alerts. */
const PRIORITIES = ['code', 'news', 'alert'] as const;
export type Priority = (typeof PRIORITIES)[number];
export const rankOf = (priority: Priority) => PRIORITIES.indexOf(priority);

export const MAIL_KEPT_MS = 3 * DAY_MS;

export interface OutgoingMail {
  to: string;
  content: MailContent;
  priority: Priority;
  /** When the mail is no longer worth sending. */
  expiresAt?: Date;
}

/** Queues mail with the change that causes it. It leaves once `tx` commits, and never otherwise. */
export const queueMail = (tx: DbClient, mails: OutgoingMail[], now: Date) =>
  insertMails(
    tx,
    mails.map(({ priority, expiresAt = new Date(now.getTime() + MAIL_KEPT_MS), ...mail }) => ({
      ...mail,
      rank: rankOf(priority),
      dueAt: now,
      expiresAt,
    })),
  );
