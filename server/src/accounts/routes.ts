import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordChangeSchema,
  passwordSignInSchema,
  refreshSchema,
  tokensSchema,
} from '@releve/core';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { countCall, networkOf } from './attempts';
import { requestCode, verifyCode } from './codes';
import { changePassword, signIn } from './passwords';
import { refreshSession, signOut } from './sessions';

export const signInRoutes: Routes = (app, { services }, done) => {
  const config = { access: 'anyone' } as const;
  const response = { 200: tokensSchema };

  // A refresh is counted later, once its token has proved wrong.
  app.addHook('onRequest', async ({ ip, routeOptions }) => {
    if (routeOptions.url !== '/auth/refresh') await countCall(services, networkOf(ip));
  });

  app.post(
    '/auth/code/request',
    {
      config,
      schema: { summary: 'Mail a one-time code', body: codeRequestSchema, response: { 202: z.object({}) } },
    },
    async ({ body, ip }, reply) => {
      await requestCode(services, body, networkOf(ip));
      return reply.status(202).send({});
    },
  );
  app.post(
    '/auth/code/verify',
    {
      config,
      schema: { summary: 'Sign in, or sign up, with a code', body: codeVerificationSchema, response },
    },
    ({ body, ip }) => verifyCode(services, body, networkOf(ip)),
  );
  app.post(
    '/auth/signin',
    { config, schema: { summary: 'Sign in with a password', body: passwordSignInSchema, response } },
    ({ body, ip }) => signIn(services, body, networkOf(ip)),
  );
  app.post(
    '/auth/refresh',
    { config, schema: { summary: 'Get a new access token', body: refreshSchema, response } },
    ({ body, ip }) => refreshSession(services, body.refreshToken, networkOf(ip)),
  );
  done();
};

export const accountRoutes: Routes = (app, { services }, done) => {
  const config = { access: 'account' } as const;
  const response = { 204: z.undefined() };

  app.post(
    '/auth/signout',
    { config, schema: { summary: 'End this session', response } },
    async ({ caller }, reply) => {
      await signOut(services, caller);
      return reply.status(204).send();
    },
  );
  app.put(
    '/account/password',
    {
      config,
      schema: { summary: 'Set the password, and end other sessions', body: passwordChangeSchema, response },
    },
    async ({ caller, body, ip }, reply) => {
      await changePassword(services, caller, body, networkOf(ip));
      return reply.status(204).send();
    },
  );
  done();
};
