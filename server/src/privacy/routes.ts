import { ACCOUNT_EXPORT_FILE_NAME, API } from '@releve/core';
import { pageLocale, sendPage } from '../http/page';
import { asDownload, serve, type Routes } from '../http/routes';
import { exportAccount } from './export';
import { privacyPage } from './page';

export const privacyRoutes: Routes = (app, { services }, done) => {
  const { operator } = services;

  serve(app, API.readPrivacyPage, async (request, reply) =>
    sendPage(reply, privacyPage(request.query.lang ?? pageLocale(request), operator)),
  );

  serve(app, API.readOperator, () => Promise.resolve(operator));

  serve(app, API.exportAccount, async ({ caller }, reply) => {
    const exported = await exportAccount(services, caller);
    reply.headers(asDownload(ACCOUNT_EXPORT_FILE_NAME)).type('application/json; charset=utf-8');
    // Indented, since a person may read it.
    return JSON.stringify(exported, null, 2);
  });

  done();
};
