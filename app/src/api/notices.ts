import { LIMITS, type Notice, type Page } from '@releve/core';
import { callApi } from './client';
import { pagedQuery } from './pages';
import { fetchAnew } from './queryClient';
import { refreshMe } from './session';

const NOTICES_PATH = '/me/notifications';

export const noticesQuery = pagedQuery<Notice>(['notices'], NOTICES_PATH);

const sendRead = (ids: string[]) => callApi({ method: 'POST', url: `${NOTICES_PATH}/read`, data: { ids } });

/** The bell's count comes with the account. */
export const refreshNotices = () => Promise.all([refreshMe(), fetchAnew(noticesQuery.queryKey)]);

export const markNoticesRead = (ids: string[]) => sendRead(ids).then(refreshNotices);

/** Goes back in time until that many unread ones are found, since they may lie beyond the pages on show. */
async function sendAllRead(unreadCount: number, cursor: string | null) {
  const { items, nextCursor } = await callApi<Page<Notice>>({
    url: NOTICES_PATH,
    params: { cursor, limit: LIMITS.pageSize.max },
  });
  const ids = items.filter(({ readAt }) => readAt === null).map(({ id }) => id);
  if (ids.length > 0) await sendRead(ids);
  if (nextCursor !== null && ids.length < unreadCount)
    await sendAllRead(unreadCount - ids.length, nextCursor);
}

export const markEveryNoticeRead = (unreadCount: number) =>
  sendAllRead(unreadCount, null).finally(refreshNotices);
