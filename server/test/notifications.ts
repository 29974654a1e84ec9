import type { Notification, NotificationKind } from '@releve/core';
import type { Client } from './client';

/** A person's latest hundred notifications of one kind, newest first. */
export async function notificationsOf(
  person: Pick<Client, 'get'>,
  kind: NotificationKind,
): Promise<Notification[]> {
  const { body } = await person.get('/me/notifications?limit=100');
  return body.items.filter((notification: Notification) => notification.kind === kind);
}
