import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';

export const healthRoutes: Routes = (api, { services }, done) => {
  serve(api, API.checkHealth, async () => {
    await services.database.check();
    return { ok: true };
  });
  done();
};
