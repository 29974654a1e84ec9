import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { listNotifications, readAllNotifications, readNotifications } from './operations';

export const notificationRoutes: Routes = (app, { services }, done) => {
  serve(app, API.listNotifications, ({ caller, query }) =>
    listNotifications(services, caller.profile, query),
  );

  serve(app, API.markNotificationsRead, ({ caller, body }) =>
    readNotifications(services, caller.profile, body.ids),
  );

  serve(app, API.markAllNotificationsRead, ({ caller, query }) =>
    readAllNotifications(services, caller.profile, query.until),
  );

  done();
};
