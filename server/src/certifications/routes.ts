import { API } from '@releve/core';
import { acceptUploads, withFile } from '../files/upload';
import { serve, type Routes } from '../http/routes';
import { deleteCertification, deleteDocument } from './deletion';
import { uploadCertification } from './operations';
import { certificationQueue, documentQueue, queueLength, usualWaitMinutes } from './queue';
import { approveCertification, giveVerdict, rejectCertification } from './review';

export const certificationRoutes: Routes = (app, { services }, done) => {
  acceptUploads(app);

  serve(app, withFile(API.submitCertification), async ({ caller, body }) => ({
    items: await body.file.inTurn((file) => uploadCertification(services, caller, body, file)),
  }));

  serve(app, API.deleteCertification, ({ caller, params }) =>
    deleteCertification(services, caller, params.id),
  );

  serve(app, API.deleteDocument, ({ caller, params }) => deleteDocument(services, caller, params.id));

  serve(app, API.readUsualWait, async () => ({ usualMinutes: await usualWaitMinutes(services) }));

  serve(app, API.listPendingDocuments, ({ caller, query }) => documentQueue(services, caller, query));

  serve(app, API.countPendingDocuments, async ({ caller }) => ({
    count: await queueLength(services, caller.email),
  }));

  serve(app, API.reviewDocument, async ({ caller, params, body }) => ({
    items: await giveVerdict(services, caller, body, params.id),
  }));

  serve(app, API.listReviewQueue, ({ caller, query }) => certificationQueue(services, caller, query));

  serve(app, API.approveCertification, ({ caller, params }) =>
    approveCertification(services, caller, params.id),
  );

  serve(app, API.rejectCertification, ({ caller, params, body }) =>
    rejectCertification(services, caller, params.id, body.reason),
  );

  done();
};
