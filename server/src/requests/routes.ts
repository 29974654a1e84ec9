import {
  browseQuerySchema,
  cardSchema,
  idParamsSchema,
  myCoversQuerySchema,
  myRequestsQuerySchema,
  newRequestSchema,
  pageSchema,
  postedRequestSchema,
  requestDetailSchema,
  seenVersionSchema,
} from '@releve/core';
import { requireProfile } from '../caller';
import type { Routes } from '../http/routes';
import { browseRequests } from './browse';
import { claimRequest } from './claim';
import { showRequest } from './detail';
import { listMyRequests } from './myRequests';
import { postRequest } from './post';
import { cancelRequest, withdrawFromRequest } from './release';

const oneRequest = { params: idParamsSchema, response: { 200: requestDetailSchema } };
const oneRequestAsSeen = { ...oneRequest, querystring: seenVersionSchema };
const manyRequests = { response: { 200: pageSchema(requestDetailSchema) } };

export const requestRoutes: Routes = (app, { services }, done) => {
  app.get(
    '/requests',
    {
      schema: {
        summary: 'Open classes near my base',
        querystring: browseQuerySchema,
        response: { 200: pageSchema(cardSchema) },
      },
    },
    ({ caller, query }) => browseRequests(services, requireProfile(caller), query),
  );

  app.post(
    '/requests',
    {
      schema: {
        summary: 'Post a class that needs cover',
        body: newRequestSchema,
        response: { 200: postedRequestSchema, 201: postedRequestSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const { created, request } = await postRequest(services, requireProfile(caller), body);
      return reply.code(created ? 201 : 200).send(request);
    },
  );

  app.get(
    '/requests/:id',
    { schema: { summary: 'A class, in any status', ...oneRequest } },
    ({ caller, params }) => showRequest(services, requireProfile(caller), params.id),
  );

  app.post(
    '/requests/:id/claim',
    { schema: { summary: 'Cover a class', ...oneRequestAsSeen } },
    ({ caller, params, query }) => claimRequest(services, requireProfile(caller), params.id, query.version),
  );

  app.post(
    '/requests/:id/withdraw',
    { schema: { summary: 'Withdraw from a class that I cover', ...oneRequestAsSeen } },
    ({ caller, params, query }) =>
      withdrawFromRequest(services, requireProfile(caller), params.id, query.version),
  );

  app.post(
    '/requests/:id/cancel',
    { schema: { summary: 'Cancel my request', ...oneRequest } },
    ({ caller, params }) => cancelRequest(services, requireProfile(caller), params.id),
  );

  app.get(
    '/me/requests',
    { schema: { summary: 'The classes that I posted', querystring: myRequestsQuerySchema, ...manyRequests } },
    ({ caller, query }) =>
      listMyRequests(services, requireProfile(caller), `${query.segment} requests`, query),
  );

  app.get(
    '/me/covers',
    { schema: { summary: 'The classes that I cover', querystring: myCoversQuerySchema, ...manyRequests } },
    ({ caller, query }) => listMyRequests(services, requireProfile(caller), `${query.when} covers`, query),
  );

  done();
};
