import { earningsSchema, paidMarkSchema, yearQuerySchema } from '../api/earnings';
import { idParamsSchema } from '../api/fields';
import { requestDetailSchema } from '../api/requests';
import type { RouteTable } from './route';

export const EARNINGS_ROUTES = {
  markPaid: {
    method: 'PUT',
    path: '/requests/:id/paid',
    summary: 'Mark a cover of mine as paid, or as not paid',
    params: idParamsSchema,
    body: paidMarkSchema,
    response: requestDetailSchema,
  },
  readEarnings: {
    method: 'GET',
    path: '/me/earnings',
    summary: 'My earnings in each month of a year',
    whileSuspended: true,
    query: yearQuerySchema,
    response: earningsSchema,
  },
  exportEarnings: {
    method: 'GET',
    path: '/me/earnings.csv',
    summary: 'My covers of a year, for a spreadsheet',
    whileSuspended: true,
    query: yearQuerySchema,
    produces: ['text/csv'],
  },
} satisfies RouteTable;
