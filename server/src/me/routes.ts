import { availabilitySchema, meSchema, preferencesSchema, profileEditSchema } from '@releve/core';
import { z } from 'zod';
import { acceptUploads, MULTIPART, fileSchema } from '../files/upload';
import type { Routes } from '../http/routes';
import { deleteAccount } from './erasure';
import { readMe } from './me';
import { saveAvailability, savePhoto, savePreferences, saveProfile } from './operations';

const response = { 200: meSchema };

export const meRoutes: Routes = (app, { services }, done) => {
  acceptUploads(app);

  app.get(
    '/me',
    { config: { access: 'account' }, schema: { summary: 'My account', response } },
    ({ caller }) => readMe(services, caller),
  );

  app.put(
    '/me/profile',
    {
      config: { access: 'account' },
      schema: { summary: 'Set up or edit my profile', body: profileEditSchema, response },
    },
    ({ caller, body }) => saveProfile(services, caller, body),
  );

  app.put(
    '/me/availability',
    { schema: { summary: 'Set my availability', body: availabilitySchema, response } },
    ({ caller, body }) => saveAvailability(services, caller, body),
  );

  app.put(
    '/me/preferences',
    { schema: { summary: 'Change my language or alerts', body: preferencesSchema, response } },
    ({ caller, body }) => savePreferences(services, caller, body),
  );

  app.put(
    '/me/photo',
    {
      schema: {
        summary: 'Replace my photo',
        consumes: MULTIPART,
        body: z.object({ file: fileSchema }),
        response,
      },
    },
    ({ caller, body }) => body.file.inTurn((file) => savePhoto(services, caller, file)),
  );

  done();
};

export const erasureRoutes: Routes = (app, { services }, done) => {
  app.delete(
    '/account',
    {
      config: { access: 'account' },
      schema: { summary: 'Delete the account and its personal data', response: { 204: z.undefined() } },
    },
    async ({ caller }, reply) => {
      await deleteAccount(services, caller);
      return reply.status(204).send();
    },
  );

  done();
};
