import { inBatches } from '../database/batches';
import { queueMail, type OutgoingMail } from '../mail/queue';
import type { Services } from '../services';
import { takeDueForMail, type DueForMail } from './mailingRepository';

function mailsFor(due: DueForMail[]): OutgoingMail[] {
  const mails: OutgoingMail[] = [];
  const alerts = new Map<string, DueForMail[]>();
  for (const notification of due) {
    const { id, kind, to, substituteEmail, requestId, version } = notification;
    if (kind === 'new_nearby') alerts.set(to, [...(alerts.get(to) ?? []), notification]);
    else mails.push({ to, priority: 'news', content: { type: 'notification', id } });
    // Queued from the requester's notification, so that it costs the claim nothing.
    if (kind === 'covered' && substituteEmail && requestId && version)
      mails.push({
        to: substituteEmail,
        priority: 'news',
        content: { type: 'confirmation', requestId, version },
      });
  }
  for (const [to, own] of alerts) {
    const lastPosition = Math.max(...own.map(({ position }) => position));
    mails.push({
      to,
      priority: 'alert',
      content: { type: 'alerts', ids: own.map(({ id }) => id), lastPosition },
    });
  }
  return mails;
}

/** Queues mail for the notifications that are due, since a closed app hears nothing else. */
export const mailNotifications = ({ database, now }: Services) =>
  inBatches(database, async (tx, size) => {
    const due = await takeDueForMail(tx, now(), size);
    await queueMail(tx, mailsFor(due), now());
    return due;
  });
