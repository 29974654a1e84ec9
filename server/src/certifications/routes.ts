import { API } from '@releve/core';
import { acceptUploads, withFile } from '../files/upload';
import { serve, type Routes } from '../http/routes';
import { uploadCertification } from './operations';
import { approveCertification, rejectCertification, reviewQueue } from './review';

export const certificationRoutes: Routes = (app, { services }, done) => {
  acceptUploads(app);

  serve(app, withFile(API.submitCertification), async ({ caller, body }) => ({
    items: await body.file.inTurn((file) => uploadCertification(services, caller, body, file)),
  }));

  serve(app, API.listReviewQueue, ({ caller, query }) => reviewQueue(services, caller, query));

  serve(app, API.approveCertification, ({ caller, params }) =>
    approveCertification(services, caller, params.id),
  );

  serve(app, API.rejectCertification, ({ caller, params, body }) =>
    rejectCertification(services, caller, params.id, body.reason),
  );

  done();
};
