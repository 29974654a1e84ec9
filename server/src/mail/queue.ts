import { DAY_MS } from '@releve/core';
import type { DbClient } from '../database/database';
import type { Mail } from '../mailers/mailer';
import { insertMails } from './repository';

const PRIORITIES = ['code', 'news', 'alert'] as const;
const KEPT_MS = 3 * DAY_MS;

export interface OutgoingMail extends Mail {
  /** Codes leave first, then news of one's own classes and certifications, then alerts. */
  priority: (typeof PRIORITIES)[number];
  /** When the mail is no longer worth sending. */
  expiresAt?: Date;
}

/** Queues mail with the change that causes it. It leaves once `tx` commits, and never otherwise. */
export const queueMail = (tx: DbClient, mails: OutgoingMail[], now: Date) =>
  insertMails(
    tx,
    mails.map(({ priority, expiresAt = new Date(now.getTime() + KEPT_MS), ...mail }) => ({
      ...mail,
      rank: PRIORITIES.indexOf(priority),
      dueAt: now,
      expiresAt,
    })),
  );
