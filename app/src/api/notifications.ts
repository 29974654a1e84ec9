import { API, LIMITS } from '@releve/core';
import { callApi } from './client';
import { currentMe, refreshMe } from './me';
import { defineSubject } from './subject';

const notifications = defineSubject('notifications');

export const notificationsQuery = notifications.pages(API.listNotifications, { query: {} });

/** The bell's count comes with the account. */
export const refreshNotifications = () => Promise.all([refreshMe(), notifications.refresh()]);

const sendRead = (ids: string[]) => callApi(API.markNotificationsRead, { body: { ids } });

export const markNotificationsRead = (ids: string[]) => sendRead(ids).then(refreshNotifications);

/** Opening a class reads one's notifications about it, and counts towards its author's "Seen by". */
export async function markRequestSeen(id: string) {
  await callApi(API.markRequestSeen, { params: { id } });
  if (currentMe()?.unreadCount) await refreshNotifications();
}

/** A mailed link opens a batch without a tap on its alert. */
export async function markBatchAlertsRead(batchId: string) {
  const { items } = await callApi(API.listNotifications, { query: { limit: LIMITS.pageSize.max } });
  const unread = items.filter(
    (item) => item.readAt === null && 'batchId' in item && item.batchId === batchId,
  );
  if (unread.length > 0) await markNotificationsRead(unread.map(({ id }) => id));
}

/** Goes back in time until that many unread ones are found, since they may lie beyond the pages on show. */
async function sendAllRead(unreadCount: number, cursor?: string) {
  const query = { cursor, limit: LIMITS.pageSize.max };
  const { items, nextCursor } = await callApi(API.listNotifications, { query });
  const ids = items.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  if (ids.length > 0) await sendRead(ids);
  if (nextCursor !== null && ids.length < unreadCount)
    await sendAllRead(unreadCount - ids.length, nextCursor);
}

export const markEveryNotificationRead = (unreadCount: number) =>
  sendAllRead(unreadCount).finally(refreshNotifications);
