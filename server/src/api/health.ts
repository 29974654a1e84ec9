import { z } from 'zod';
import type { Routes } from '../http/routes';
import { pingDatabase } from './healthRepository';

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
      await pingDatabase(services.database.db);
      return { ok: true };
    },
  );
  done();
};
