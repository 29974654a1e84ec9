import { API } from '@releve/core';
import { serve, type Routes } from '../http/routes';
import { countCall, networkOf } from './attempts';
import { requestCode, verifyCode } from './codes';
import { changePassword, signIn } from './passwords';
import { refreshSession, signOut } from './sessions';

export const signInRoutes: Routes = (app, { services }, done) => {
  // A refresh is counted later, once its token has proved wrong.
  app.addHook('onRequest', async ({ ip, routeOptions }) => {
    if (routeOptions.url !== API.refreshSession.path) await countCall(services, networkOf(ip));
  });

  serve(app, API.requestCode, async ({ body, ip }) => {
    await requestCode(services, body, networkOf(ip));
    return {};
  });
  serve(app, API.verifyCode, ({ body, ip }) => verifyCode(services, body, networkOf(ip)));
  serve(app, API.signIn, ({ body, ip }) => signIn(services, body, networkOf(ip)));
  serve(app, API.refreshSession, ({ body, ip }) =>
    refreshSession(services, body.refreshToken, networkOf(ip)),
  );
  done();
};

export const accountRoutes: Routes = (app, { services }, done) => {
  serve(app, API.signOut, ({ caller }) => signOut(services, caller));
  serve(app, API.changePassword, ({ caller, body, ip }) =>
    changePassword(services, caller, body, networkOf(ip)),
  );
  done();
};
