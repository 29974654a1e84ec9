import { certificationSummarySchema, type Notification } from '@releve/core';
import type { DbClient } from '../database/database';
import type { CertificationRow } from '../database/tables/certifications';
import type { RequestRow } from '../database/tables/requests';
import { publish } from '../events/events';
import { insertNotification } from './repository';
import { notificationOf } from './view';

/** A kind, with the fields that its schema adds to the common ones. */
type Facts<Each> = Each extends Notification ? Omit<Each, Exclude<keyof Notification, 'kind'>> : never;

export type RequestFacts = Facts<Extract<Notification, { request: object }>>;

/** The facts, and the row of the class or certification that the kind is about. */
type Content<Each = Notification> = Each extends Notification
  ? Facts<Each> &
      (Each['request'] extends null ? { request?: never } : { request: RequestRow }) &
      (Each['certification'] extends null ? { certification?: never } : { certification: CertificationRow })
  : never;

/** Tells one person something that concerns them: in their list, on their sockets and by mail. */
export async function notify(tx: DbClient, profileId: string, content: Content, now: Date) {
  const { kind, request = null, certification, ...facts } = content;
  const notification = await insertNotification(tx, {
    profileId,
    kind,
    requestId: request?.id ?? null,
    requestVersion: request?.version ?? null,
    certificationId: certification?.id ?? null,
    facts: { ...facts, certification: certificationSummarySchema.optional().parse(certification) },
    createdAt: now,
  });
  if (!notification) return;
  await publish(tx, {
    type: 'notification.sent',
    notification: notificationOf({ notification, request, formerCard: null }, now),
  });
}
