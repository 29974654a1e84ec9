import { API } from '@releve/core';
import { asDownload, serve, type Routes } from '../http/routes';
import { exportEarnings, markPaid, readEarnings } from './operations';

export const earningsRoutes: Routes = (app, { services }, done) => {
  serve(app, API.markPaid, ({ caller, params, body }) =>
    markPaid(services, caller.profile, params.id, body.paid),
  );

  serve(app, API.readEarnings, ({ caller, query }) => readEarnings(services, caller.profile, query.year));

  serve(app, API.exportEarnings, async ({ caller, query }, reply) => {
    const { fileName, csv } = await exportEarnings(services, caller.profile, query.year);
    reply.headers(asDownload(fileName)).type('text/csv; charset=utf-8');
    return csv;
  });

  done();
};
