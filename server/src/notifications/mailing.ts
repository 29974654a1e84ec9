import { hasStarted } from '@releve/core';
import { inBatches } from '../database/batches';
import type { RequestRow } from '../database/tables/requests';
import { queueMail, type OutgoingMail } from '../mail/queue';
import type { Services } from '../services';
import { requestSummaryOf } from '../views/requestSummary';
import { takeDueForMail, type DueForMail } from './mailingRepository';
import { alertsMail, notificationMail, type Addressee } from './mails';
import { notificationOf } from './view';

/** The class of an alert that is unread, still wanted and still true. */
function requestWorthMailing({ notification, request, reader }: DueForMail, now: Date) {
  const wanted = reader.alertEmails && reader.available && !notification.readAt;
  // A class that was reopened since has a newer alert.
  const unchanged = request?.status === 'open' && request.alertRound === notification.alertRound;
  return wanted && unchanged && !hasStarted(request, now) ? request : undefined;
}

function mailsFor(due: DueForMail[], publicUrl: string, now: Date): OutgoingMail[] {
  const news: OutgoingMail[] = [];
  const alerts = new Map<string, { to: Addressee; requests: RequestRow[] }>();
  for (const row of due) {
    const to = { ...row.reader, publicUrl };
    if (row.notification.kind !== 'new_nearby') {
      news.push({ ...notificationMail(notificationOf(row, now), to), priority: 'news' });
      continue;
    }
    const request = requestWorthMailing(row, now);
    if (request) alerts.set(to.email, { to, requests: [...(alerts.get(to.email)?.requests ?? []), request] });
  }
  const digests = [...alerts.values()].map(({ to, requests }): OutgoingMail => {
    const lastStart = Math.max(...requests.map(({ startsAt }) => startsAt.getTime()));
    return {
      ...alertsMail(requests.map(requestSummaryOf), to),
      priority: 'alert',
      expiresAt: new Date(lastStart),
    };
  });
  return [...news, ...digests];
}

/** Turns the notifications that are due into queued mail, since a closed app hears nothing else. */
export const mailNotifications = ({ database, now, publicUrl }: Services) =>
  inBatches(database, async (tx, size) => {
    const due = await takeDueForMail(tx, now(), size);
    await queueMail(tx, mailsFor(due, publicUrl(), now()), now());
    return due;
  });
