import { notificationSchema, pageQuerySchema, pageSchema, readNotificationsSchema } from '@releve/core';
import type { Routes } from '../http/routes';
import { listNotifications, readNotifications } from './inbox';

export const notificationRoutes: Routes = (app, { services }, done) => {
  app.get(
    '/me/notifications',
    {
      schema: {
        summary: 'My notifications, newest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(notificationSchema) },
      },
    },
    ({ caller, query }) => listNotifications(services, caller, query),
  );

  app.post(
    '/me/notifications/read',
    { schema: { summary: 'Mark notifications as read', body: readNotificationsSchema } },
    async ({ caller, body }, reply) => {
      await readNotifications(services, caller, body.ids);
      return reply.code(204).send();
    },
  );

  done();
};
