import type { Notification, NotificationKind } from '@releve/core';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../src/database/database';
import { notifications } from '../src/database/tables/notifications';
import type { Client } from './client';

/** A person's latest hundred notifications of one kind, newest first. */
export async function notificationsOf(
  person: Pick<Client, 'get'>,
  kind: NotificationKind,
): Promise<Notification[]> {
  const { body } = await person.get('/me/notifications?limit=100');
  return body.items.filter((notification: Notification) => notification.kind === kind);
}

/** The profiles that hold an alert naming this request, in the order of writing. */
export async function alertedTo({ database }: { database: Database }, { id }: { id: string }) {
  const rows = await database.db
    .select()
    .from(notifications)
    .where(and(eq(notifications.kind, 'new_nearby'), eq(notifications.requestId, id)))
    .orderBy(notifications.position);
  return rows.map(({ profileId }) => profileId);
}
