import {
  certificationSchema,
  certificationUploadSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  pendingCertificationSchema,
  rejectionSchema,
} from '@releve/core';
import { z } from 'zod';
import { acceptUploads, MULTIPART, fileSchema } from '../files/upload';
import type { Routes } from '../http/routes';
import { uploadCertification } from './operations';
import { approveCertification, rejectCertification, reviewQueue } from './review';

const config = { access: 'reviewer' } as const;
const decision = { params: idParamsSchema, response: { 200: certificationSchema } };

export const certificationRoutes: Routes = (app, { services }, done) => {
  acceptUploads(app);

  app.post(
    '/me/certifications',
    {
      schema: {
        summary: 'Submit a certification for review',
        consumes: MULTIPART,
        body: certificationUploadSchema.extend({ file: fileSchema }),
        response: { 201: z.object({ items: z.array(certificationSchema) }) },
      },
    },
    async ({ caller, body }, reply) =>
      reply
        .code(201)
        .send({ items: await body.file.inTurn((file) => uploadCertification(services, caller, body, file)) }),
  );

  app.get(
    '/review/certifications',
    {
      config,
      schema: {
        summary: 'Certifications awaiting review, oldest first',
        querystring: pageQuerySchema,
        response: { 200: pageSchema(pendingCertificationSchema) },
      },
    },
    ({ caller, query }) => reviewQueue(services, caller, query),
  );

  app.post(
    '/review/certifications/:id/approve',
    { config, schema: { summary: 'Approve a certification', ...decision } },
    ({ caller, params }) => approveCertification(services, caller, params.id),
  );

  app.post(
    '/review/certifications/:id/reject',
    { config, schema: { summary: 'Reject a certification', ...decision, body: rejectionSchema } },
    ({ caller, params, body }) => rejectCertification(services, caller, params.id, body.reason),
  );

  done();
};
