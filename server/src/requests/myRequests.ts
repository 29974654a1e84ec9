import type { Page, PageQuery, RequestDetail } from '@releve/core';
import type { CallerProfile } from '../caller';
import { pageOf, positionOf } from '../paging';
import type { Services } from '../services';
import { detailsOf } from './detail';
import { sliceOfList, type List } from './listsRepository';

export async function listMyRequests(
  services: Services,
  caller: CallerProfile,
  list: List,
  { cursor, limit }: PageQuery,
): Promise<Page<RequestDetail>> {
  const rows = await sliceOfList(services.database.db, list, {
    profileId: caller.id,
    now: services.now(),
    after: positionOf(cursor),
    count: limit + 1,
  });
  const { items, nextCursor } = pageOf(rows, limit, ({ startsAt, id }) => ({ at: startsAt, id }));
  return { items: await detailsOf(services, caller, items), nextCursor };
}
