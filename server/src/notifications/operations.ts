import type { Notification, Page, PageQuery } from '@releve/core';
import type { CallerProfile } from '../caller';
import { pageOf, positionOf } from '../paging';
import type { Services } from '../services';
import { notificationsOf, recordAllRead, recordRead } from './repository';
import { notificationOf } from './view';

export async function listNotifications(
  { database, now }: Services,
  caller: CallerProfile,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await notificationsOf(database.db, caller.id, positionOf(cursor), limit + 1);
  const page = pageOf(rows, limit, ({ notification }) => ({
    at: notification.createdAt,
    id: notification.id,
  }));
  return { ...page, items: page.items.map((row) => notificationOf(row, now())) };
}

/** Ids that are unknown, someone else's or already read are passed over. */
export const readNotifications = ({ database, now }: Services, caller: CallerProfile, ids: string[]) =>
  database.transaction((tx) => recordRead(tx, caller.id, ids, now()));

export const readAllNotifications = ({ database, now }: Services, caller: CallerProfile, until?: string) =>
  database.transaction((tx) => recordAllRead(tx, caller.id, new Date(until ?? now()), now()));
