import { API, LIMITS } from '@releve/core';
import { callApi } from './client';
import { currentMe, refreshMe } from './me';
import { queryClient } from './queryClient';
import { defineSubject } from './subject';

const notifications = defineSubject('notifications');

export const notificationsQuery = notifications.pages(API.listNotifications, { query: {} });

/** The bell's count comes with the account. */
export const refreshNotifications = () => Promise.all([refreshMe(), notifications.refresh()]);

const listed = () =>
  queryClient.getQueryData(notificationsQuery.queryKey)?.pages.flatMap(({ items }) => items) ?? [];

/** Fetches the list again if it shows this request, whose status has changed. */
export function refreshNotificationsAbout(id: string) {
  if (listed().some(({ requestId }) => requestId === id)) void notifications.refresh();
}

export const markNotificationsRead = (ids: string[]) =>
  callApi(API.markNotificationsRead, { body: { ids } }).then(refreshNotifications);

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

/** Up to the newest one on show: what has arrived since stays unread. */
export function markAllNotificationsRead() {
  const times = listed().map(({ createdAt }) => createdAt);
  const query = { until: times.sort().pop() };
  return callApi(API.markAllNotificationsRead, { query }).finally(refreshNotifications);
}
