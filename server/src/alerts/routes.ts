import { noticeSchema, pageQuerySchema, pageSchema, readNoticesSchema } from '@releve/core';
import type { Routes } from '../http/routes';
import { listNotices, readNotices } from './inbox';

export const alertRoutes: Routes = (app, { services }, done) => {
  app.get(
    '/me/notifications',
    {
      schema: {
        summary: 'My notifications, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(noticeSchema) },
      },
    },
    ({ viewer, query }) => listNotices(services, viewer, query),
  );

  app.post(
    '/me/notifications/read',
    { schema: { summary: 'Mark notifications as read', body: readNoticesSchema } },
    async ({ viewer, body }, reply) => {
      await readNotices(services, viewer, body.ids);
      return reply.code(204).send();
    },
  );

  done();
};
