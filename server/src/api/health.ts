import { z } from 'zod';
import type { Routes } from '../http/routes';

export const healthRoutes: Routes = (api, { services }, done) => {
  api.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Check that the database answers and has room',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await services.database.check();
      return { ok: true };
    },
  );
  done();
};
