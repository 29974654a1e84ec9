import * as z from 'zod';
import { idParamsSchema } from '../api/fields';
import { pageSchema } from '../api/lists';
import { seenCoverSchema } from '../api/requests';
import type { RouteTable } from './route';

export const BLOCK_ROUTES = {
  block: {
    method: 'POST',
    path: '/requests/:id/block',
    summary: "Block a class's requester or, for its requester, the substitute",
    params: idParamsSchema,
    query: seenCoverSchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people whom I have blocked, latest first, in one page',
    response: pageSchema(z.object({ id: z.string(), firstName: z.string(), createdAt: z.string() })),
  },
  unblock: { method: 'DELETE', path: '/me/blocks/:id', summary: 'Lift a block', params: idParamsSchema },
} satisfies RouteTable;
