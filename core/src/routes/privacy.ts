import * as z from 'zod';
import { localeSchema } from '../api/fields';
import type { RouteTable } from './route';

export const PRIVACY_ROUTES = {
  readPrivacyPage: {
    method: 'GET',
    path: '/privacy',
    summary: "The privacy page, in `lang` or else the browser's language",
    access: 'anyone',
    query: z.object({ lang: localeSchema.optional() }),
    produces: ['text/html'],
  },
  readOperator: {
    method: 'GET',
    path: '/operator',
    summary: 'Who answers for the service',
    access: 'anyone',
    response: z.object({ name: z.string().nullable(), email: z.string().nullable() }),
  },
  exportAccount: {
    method: 'GET',
    path: '/account/export',
    summary: 'Everything that is held about me',
    access: 'account',
    whileSuspended: true,
    produces: ['application/json'],
  },
} satisfies RouteTable;
