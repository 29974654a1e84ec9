import * as z from 'zod';
import { batchCancellationSchema, batchProgressSchema, newBatchSchema } from '../api/batches';
import { idParamsSchema } from '../api/fields';
import { requestDetailSchema } from '../api/requests';
import { LIMITS } from '../limits';
import type { RouteTable } from './route';

export const BATCH_ROUTES = {
  postBatch: {
    method: 'POST',
    path: '/requests/batch',
    summary: 'Post several classes, all or none',
    body: newBatchSchema,
    bodyBytes: LIMITS.batchBytes,
    response: z.object({ items: z.array(requestDetailSchema) }),
    statuses: [201, 200],
  },
  markBatchSeen: {
    method: 'POST',
    path: '/requests/batch/:id/seen',
    summary: "Say that I opened a batch's list",
    params: idParamsSchema,
  },
  listMyBatches: {
    method: 'GET',
    path: '/me/batches',
    summary: 'The progress of my batches that have a class to come',
    response: z.object({ items: z.array(batchProgressSchema) }),
  },
  cancelBatch: {
    method: 'POST',
    path: '/me/batches/:id/cancel',
    summary: 'Cancel those of these classes that are still open',
    params: idParamsSchema,
    body: batchCancellationSchema,
  },
} satisfies RouteTable;
