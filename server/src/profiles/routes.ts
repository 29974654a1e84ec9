import { availabilitySchema, meSchema, preferencesSchema, profileEditSchema } from '@releve/core';
import { z } from 'zod';
import { acceptUploads, MULTIPART, fileSchema } from '../files/upload';
import type { Routes } from '../http/routes';
import { readMe } from './me';
import { saveAvailability, savePhoto, savePreferences, saveProfile } from './operations';

const response = { 200: meSchema };

export const profileRoutes: Routes = (app, { services }, done) => {
  acceptUploads(app);

  app.get(
    '/me',
    { config: { access: 'account' }, schema: { summary: 'My account', response } },
    ({ viewer }) => readMe(services, viewer),
  );

  app.put(
    '/me/profile',
    {
      config: { access: 'account' },
      schema: { summary: 'Set up or edit my profile', body: profileEditSchema, response },
    },
    ({ viewer, body }) => saveProfile(services, viewer, body),
  );

  app.put(
    '/me/availability',
    { schema: { summary: 'Set my availability', body: availabilitySchema, response } },
    ({ viewer, body }) => saveAvailability(services, viewer, body),
  );

  app.put(
    '/me/preferences',
    { schema: { summary: 'Change my language or alerts', body: preferencesSchema, response } },
    ({ viewer, body }) => savePreferences(services, viewer, body),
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
    ({ viewer, body }) => savePhoto(services, viewer, body.file),
  );

  done();
};
