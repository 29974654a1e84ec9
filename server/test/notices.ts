import type { Notice, NotificationKind } from '@releve/core';
import type { Client } from './client';

/** A person's latest hundred notifications of one kind, newest first. */
export async function noticesOf(person: Pick<Client, 'get'>, kind: NotificationKind): Promise<Notice[]> {
  const { body } = await person.get('/me/notifications?limit=100');
  return body.items.filter((notice: Notice) => notice.kind === kind);
}
