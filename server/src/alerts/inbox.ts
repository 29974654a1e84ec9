import type { Notice, Page, PageQuery } from '@releve/core';
import { instructorOf, type Viewer } from '../accounts/viewer';
import { pageOf, positionOf } from '../paging';
import type { Services } from '../services';
import { noticeOf } from './notice';
import { notificationsOf, recordRead } from './repository';

export async function listNotices(
  { database }: Services,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Notice>> {
  const rows = await notificationsOf(
    database.queries,
    instructorOf(viewer).id,
    positionOf(cursor)?.id,
    limit + 1,
  );
  const page = pageOf(rows, limit, ({ notification }) => ({
    at: notification.createdAt,
    id: notification.id,
  }));
  return { ...page, items: page.items.map(noticeOf) };
}

/** Ids that are unknown, someone else's or already read are passed over. */
export const readNotices = ({ database, now }: Services, viewer: Viewer, ids: string[]) =>
  database.transaction((tx) => recordRead(tx, instructorOf(viewer).id, ids, now()));
