import * as z from 'zod';
import { idParamsSchema } from '../api/fields';
import type { RouteTable } from './route';

export const SERVICE_ROUTES = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the database answers and has room',
    access: 'anyone',
    response: z.object({ ok: z.boolean() }),
  },
  readFile: {
    method: 'GET',
    path: '/files/:id',
    summary: 'A photo or a document',
    access: 'account',
    whileSuspended: true,
    params: idParamsSchema,
    produces: ['image/jpeg', 'application/pdf'],
  },
} satisfies RouteTable;
