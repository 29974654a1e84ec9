import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { findBase } from './repository';
import { resolveAddress } from './resolve';
import { suggestPlaces } from './suggest';

export const geoRoutes: Routes = (app, { services }, done) => {
  const { db } = services.database;

  serve(app, API.suggestPlaces, async ({ caller, query }) => {
    const base = caller.profile ? await findBase(db, caller.profile.id) : undefined;
    return { items: await suggestPlaces(db, query.q, base) };
  });

  serve(app, API.resolvePlace, ({ caller, query }) =>
    resolveAddress(db, query.address, caller.profile?.base),
  );

  done();
};
