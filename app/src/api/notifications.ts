import { API } from '@releve/core';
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

/** Opening a class, or a batch's list, reads one's notifications about it and counts towards "Seen by". */
const markingSeen = (route: typeof API.markRequestSeen | typeof API.markBatchSeen) => async (id: string) => {
  await callApi(route, { params: { id } });
  if (currentMe()?.unreadCount) await refreshNotifications();
};

export const markRequestSeen = markingSeen(API.markRequestSeen);
export const markBatchSeen = markingSeen(API.markBatchSeen);

/** Up to the newest one on show: what has arrived since stays unread. */
export function markAllNotificationsRead() {
  const times = listed().map(({ createdAt }) => createdAt);
  const query = { until: times.sort().pop() };
  return callApi(API.markAllNotificationsRead, { query }).finally(refreshNotifications);
}
