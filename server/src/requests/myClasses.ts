import type { Page, PageQuery, RequestDetail } from '@releve/core';
import type { Instructor } from '../accounts/viewer';
import { pageOf, positionOf } from '../paging';
import type { Services } from '../services';
import { detailsOf } from './detail';
import { sliceOfList, type ListName } from './listsRepository';

export async function listMyClasses(
  services: Services,
  viewer: Instructor,
  list: ListName,
  { cursor, limit }: PageQuery,
): Promise<Page<RequestDetail>> {
  const rows = await sliceOfList(services.database.queries, list, {
    profileId: viewer.id,
    now: services.now(),
    after: positionOf(cursor),
    count: limit + 1,
  });
  const { items, nextCursor } = pageOf(rows, limit, ({ startsAt, id }) => ({ at: startsAt, id }));
  return { items: await detailsOf(services, viewer, items), nextCursor };
}
