import { API } from '@releve/core';
import type { Caller } from '../caller';
import { serve, type Routes } from '../http/routes';
import { findBase } from './repository';
import { resolveAddress } from './resolve';
import { suggestPlaces } from './suggest';

export const geoRoutes: Routes = (app, { services }, done) => {
  const { db } = services.database;
  const baseOf = async ({ profile }: Caller) => (profile ? findBase(db, profile.id) : undefined);

  serve(app, API.suggestPlaces, async ({ caller, query }) => ({
    items: await suggestPlaces(db, query.q, await baseOf(caller)),
  }));

  serve(app, API.resolvePlace, async ({ caller, query }) =>
    resolveAddress(db, query.address, await baseOf(caller)),
  );

  done();
};
