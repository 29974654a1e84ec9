import { z } from 'zod';
import { pingDatabase } from './healthRepository';
import type { Routes } from './routes';

export const healthRoutes: Routes = (api, { services }, done) => {
  api.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await pingDatabase(services.database.queries);
      return { ok: true };
    },
  );
  done();
};
