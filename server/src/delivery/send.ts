import { MINUTE_MS, SECOND_MS } from '@releve/core';
import type { QueuedMailRow } from '../database/tables/mail';
import { rankOf, type Priority } from '../mail/queue';
import { deleteExpiredMails, deleteMails, leaseMails, postponeMail } from '../mail/repository';
import { MailRefused, type Message } from '../mailers/mailer';
import type { Services } from '../services';
import { alertsWriter } from './alertsMail';
import { confirmationMail } from './confirmationMail';
import { newsMail } from './newsMail';
import { reviewQueueMail } from './reviewQueueMail';

/** How long a mail is hidden from other senders. If its sender dies, another takes it after this. */
const LEASE_MS = 2 * MINUTE_MS;
const FIRST_RETRY_MS = 5 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;

const leaseEnd = (now: Date) => new Date(now.getTime() + LEASE_MS);

/** Gives null when there is no longer anything to say. */
type Writer = (mail: QueuedMailRow) => Promise<Message | null>;

function writerFor(services: Services, mails: QueuedMailRow[]): Writer {
  const alertIds = mails.flatMap(({ content }) => (content.type === 'alerts' ? content.ids : []));
  let alerts: ReturnType<typeof alertsWriter> | undefined;
  return async ({ to, content }) => {
    switch (content.type) {
      case 'text':
        return { subject: content.subject, text: content.text };
      case 'notification':
        return newsMail(services, content.id);
      case 'review_queue':
        return reviewQueueMail(services, to);
      case 'confirmation':
        return confirmationMail(services, content);
      case 'alerts':
        alerts ??= alertsWriter(services, alertIds);
        return (await alerts)(content);
    }
  };
}

/** Renews the mail's lease for as long as the mail server takes. */
async function sendUnderLease(
  { database, mailer, log, now }: Services,
  { id, to }: QueuedMailRow,
  message: Message,
) {
  let renewal = Promise.resolve();
  const renewals = setInterval(() => {
    renewal = postponeMail(database.db, id, leaseEnd(now())).catch((err: unknown) =>
      log.warn({ err }, 'The lease of a mail could not be renewed'),
    );
  }, LEASE_MS / 4);
  try {
    await mailer.send({
      to,
      ...message,
      headers: { 'Auto-Submitted': 'auto-generated', ...message.headers },
    });
  } finally {
    clearInterval(renewals);
    await renewal;
  }
}

/** Returns the mail's id if it can leave the queue. */
async function send(services: Services, mail: QueuedMailRow, write: Writer) {
  const { database, log, now } = services;
  const { id, attempts } = mail;
  try {
    const message = await write(mail);
    if (message) await sendUnderLease(services, mail, message);
  } catch (err) {
    if (!(err instanceof MailRefused) || attempts < err.maxAttempts) {
      log.warn({ err, attempts }, 'A mail could not be sent, and will be tried again');
      const delayMs = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
      await postponeMail(database.db, id, new Date(now().getTime() + delayMs));
      return null;
    }
    log.warn({ err }, 'A mail was refused for good');
  }
  return id;
}

/** Starts the most urgent mails that are due, down to the priority `lowest`. Returns the sends under way. */
export async function startSends(services: Services, lowest: Priority, count: number) {
  const now = services.now();
  const mails = await leaseMails(
    services.database.db,
    { lastRank: rankOf(lowest), count },
    now,
    leaseEnd(now),
  );
  const write = writerFor(services, mails);
  return mails.map((mail) => send(services, mail, write));
}

/** Tries the most urgent mail that is due. Returns false when there is none. */
export async function sendNextMail(services: Services) {
  const sends = await startSends(services, 'alert', 1);
  const [finishedId] = await Promise.all(sends);
  if (finishedId) await deleteMails(services.database.db, [finishedId]);
  return sends.length > 0;
}

export async function dropExpiredMail({ database, log, now }: Services) {
  const count = await deleteExpiredMails(database.db, now());
  if (count > 0) log.warn({ count }, 'Mail expired before it could be sent');
}
