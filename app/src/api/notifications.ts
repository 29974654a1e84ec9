import { LIMITS, type Notification, type Page } from '@releve/core';
import { callApi } from './client';
import { pagedQuery } from './pages';
import { fetchAnew } from './queryClient';
import { refreshMe } from './session';

const NOTIFICATIONS_PATH = '/me/notifications';

export const notificationsQuery = pagedQuery<Notification>(['notifications'], NOTIFICATIONS_PATH);

const sendRead = (ids: string[]) =>
  callApi({ method: 'POST', url: `${NOTIFICATIONS_PATH}/read`, data: { ids } });

/** The bell's count comes with the account. */
export const refreshNotifications = () => Promise.all([refreshMe(), fetchAnew(notificationsQuery.queryKey)]);

export const markNotificationsRead = (ids: string[]) => sendRead(ids).then(refreshNotifications);

/** Goes back in time until that many unread ones are found, since they may lie beyond the pages on show. */
async function sendAllRead(unreadCount: number, cursor: string | null) {
  const { items, nextCursor } = await callApi<Page<Notification>>({
    url: NOTIFICATIONS_PATH,
    params: { cursor, limit: LIMITS.pageSize.max },
  });
  const ids = items.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  if (ids.length > 0) await sendRead(ids);
  if (nextCursor !== null && ids.length < unreadCount)
    await sendAllRead(unreadCount - ids.length, nextCursor);
}

export const markEveryNotificationRead = (unreadCount: number) =>
  sendAllRead(unreadCount, null).finally(refreshNotifications);
