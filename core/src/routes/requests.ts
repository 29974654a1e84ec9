import { idParamsSchema } from '../api/fields';
import { pageSchema } from '../api/lists';
import {
  browseQuerySchema,
  cardSchema,
  myCoversQuerySchema,
  myRequestsQuerySchema,
  newRequestSchema,
  requestDetailSchema,
  seenVersionSchema,
} from '../api/requests';
import type { RouteTable } from './route';

const oneRequest = { params: idParamsSchema, response: requestDetailSchema };

export const REQUEST_ROUTES = {
  browseRequests: {
    method: 'GET',
    path: '/requests',
    summary: 'Open classes near my base',
    query: browseQuerySchema,
    response: pageSchema(cardSchema),
  },
  postRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Post a class that needs cover',
    body: newRequestSchema,
    response: requestDetailSchema,
    statuses: [201, 200],
  },
  readRequest: { ...oneRequest, method: 'GET', path: '/requests/:id', summary: 'A class, in any status' },
  markRequestSeen: {
    method: 'POST',
    path: '/requests/:id/seen',
    summary: 'Say that I opened a class',
    params: idParamsSchema,
  },
  claimRequest: {
    ...oneRequest,
    method: 'POST',
    path: '/requests/:id/claim',
    summary: 'Cover a class',
    query: seenVersionSchema,
  },
  withdrawFromRequest: {
    ...oneRequest,
    method: 'POST',
    path: '/requests/:id/withdraw',
    summary: 'Withdraw from a class that I cover',
    query: seenVersionSchema,
  },
  cancelRequest: {
    ...oneRequest,
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel my request',
    query: seenVersionSchema,
  },
  listMyRequests: {
    method: 'GET',
    path: '/me/requests',
    summary: 'The classes that I posted',
    query: myRequestsQuerySchema,
    response: pageSchema(requestDetailSchema),
  },
  listMyCovers: {
    method: 'GET',
    path: '/me/covers',
    summary: 'The classes that I cover',
    query: myCoversQuerySchema,
    response: pageSchema(requestDetailSchema),
  },
} satisfies RouteTable;
