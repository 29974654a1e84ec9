import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { resolveAddress } from './resolve';
import { suggestPlaces } from './suggest';

export const geoRoutes: Routes = (app, { services }, done) => {
  const { db } = services.database;

  serve(app, API.suggestPlaces, async ({ caller, query }) => ({
    items: await suggestPlaces(db, query.q, caller.profile?.base),
  }));

  serve(app, API.resolvePlace, ({ caller, query }) =>
    resolveAddress(db, query.address, caller.profile?.base),
  );

  done();
};
