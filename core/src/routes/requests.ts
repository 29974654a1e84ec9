import { idParamsSchema } from '../api/fields';
import { pageSchema } from '../api/lists';
import {
  browseQuerySchema,
  cancellationQuerySchema,
  cardSchema,
  editQuerySchema,
  myCoversQuerySchema,
  myRequestsQuerySchema,
  newRequestSchema,
  requestDetailSchema,
  requestEditSchema,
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
  readRequest: {
    ...oneRequest,
    method: 'GET',
    path: '/requests/:id',
    summary: 'A class, in any status',
    whileSuspended: true,
  },
  markRequestSeen: {
    method: 'POST',
    path: '/requests/:id/seen',
    summary: 'Say that I opened a class',
    params: idParamsSchema,
  },
  editRequest: {
    ...oneRequest,
    method: 'PUT',
    path: '/requests/:id',
    summary: 'Edit my request',
    query: editQuerySchema,
    body: requestEditSchema,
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
  askRelease: {
    ...oneRequest,
    method: 'POST',
    path: '/requests/:id/ask-release',
    summary: 'Ask to be released from a class that I cover',
    query: seenVersionSchema,
  },
  reopenRequest: {
    ...oneRequest,
    method: 'POST',
    path: '/requests/:id/reopen',
    summary: 'Release the substitute who asked, and offer my class again',
    query: seenVersionSchema,
  },
  cancelRequest: {
    ...oneRequest,
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel my request',
    query: cancellationQuerySchema,
  },
  listMyRequests: {
    method: 'GET',
    path: '/me/requests',
    summary: 'The classes that I posted',
    whileSuspended: true,
    query: myRequestsQuerySchema,
    response: pageSchema(requestDetailSchema),
  },
  listMyCovers: {
    method: 'GET',
    path: '/me/covers',
    summary: 'The classes that I cover',
    whileSuspended: true,
    query: myCoversQuerySchema,
    response: pageSchema(requestDetailSchema),
  },
} satisfies RouteTable;
