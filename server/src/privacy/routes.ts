import { Readable } from 'node:stream';
import { ACCOUNT_EXPORT_FILE_NAME, API } from '@releve/core';
import { admitTransfer } from '../files/turns';
import { pageLocale, sendPage } from '../http/page';
import { asDownload, serve, type Routes } from '../http/routes';
import { exportAccount, exportText } from './export';
import { privacyPage } from './page';

export const privacyRoutes: Routes = (app, { services }, done) => {
  const { operator } = services;

  serve(app, API.readPrivacyPage, async (request, reply) =>
    sendPage(reply, privacyPage(request.query.lang ?? pageLocale(request), operator)),
  );

  serve(app, API.readOperator, () => Promise.resolve(operator));

  serve(app, API.exportAccount, async ({ caller }, reply) => {
    admitTransfer(reply);
    const exported = await exportAccount(services, caller);
    reply.headers(asDownload(ACCOUNT_EXPORT_FILE_NAME)).type('application/json; charset=utf-8');
    return reply.send(Readable.from(exportText(services, caller, exported), { objectMode: false }));
  });

  done();
};
