import { placeSchema, resolveQuerySchema, suggestionsSchema, suggestQuerySchema } from '@releve/core';
import type { Routes } from '../http/routes';
import { resolveAddress } from './resolve';
import { suggestPlaces } from './suggest';

const config = { access: 'account' } as const;

export const geoRoutes: Routes = (app, { services }, done) => {
  const { db } = services.database;

  app.get(
    '/geo/suggest',
    {
      config,
      schema: {
        summary: 'Places for an address being typed',
        querystring: suggestQuerySchema,
        response: { 200: suggestionsSchema },
      },
    },
    async ({ caller, query }) => ({ items: await suggestPlaces(db, query.q, caller.profile?.base) }),
  );

  app.get(
    '/geo/resolve',
    {
      config,
      schema: {
        summary: 'The place of an address',
        querystring: resolveQuerySchema,
        response: { 200: placeSchema },
      },
    },
    ({ caller, query }) => resolveAddress(db, query.address, caller.profile?.base),
  );

  done();
};
