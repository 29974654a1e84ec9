import { API } from '@releve/core';
import { acceptUploads, withFile } from '../files/upload';
import { serve, type Routes } from '../http/routes';
import { deleteAccount } from './erasure';
import { readMe } from './me';
import { deletePhoto, saveAvailability, savePhoto, savePreferences, saveProfile } from './operations';

export const meRoutes: Routes = (app, { services }, done) => {
  acceptUploads(app);

  serve(app, API.readMe, ({ caller }) => readMe(services, caller));

  serve(app, API.saveProfile, ({ caller, body }) => saveProfile(services, caller, body));

  serve(app, API.saveAvailability, ({ caller, body }) => saveAvailability(services, caller, body));

  serve(app, API.savePreferences, ({ caller, body }) => savePreferences(services, caller, body));

  serve(app, withFile(API.savePhoto), ({ caller, body }) =>
    body.file.inTurn((file) => savePhoto(services, caller, file)),
  );

  serve(app, API.deletePhoto, ({ caller }) => deletePhoto(services, caller));

  serve(app, API.deleteAccount, ({ caller }) => deleteAccount(services, caller));

  done();
};
