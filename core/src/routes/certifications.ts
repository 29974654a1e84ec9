import * as z from 'zod';
import {
  certificationSchema,
  certificationUploadSchema,
  pendingCertificationSchema,
} from '../api/certifications';
import { idParamsSchema, reasonSchema } from '../api/fields';
import { pageQuerySchema, pageSchema } from '../api/lists';
import type { RouteTable } from './route';

const decision = {
  method: 'POST',
  access: 'reviewer',
  params: idParamsSchema,
  response: certificationSchema,
} as const;

export const CERTIFICATION_ROUTES = {
  submitCertification: {
    method: 'POST',
    path: '/me/certifications',
    summary: 'Submit a certification for review',
    body: certificationUploadSchema,
    upload: true,
    response: z.object({ items: z.array(certificationSchema) }),
    statuses: [201],
  },
  listReviewQueue: {
    method: 'GET',
    path: '/review/certifications',
    summary: 'Certifications awaiting review, oldest first',
    access: 'reviewer',
    query: pageQuerySchema,
    response: pageSchema(pendingCertificationSchema),
  },
  approveCertification: {
    ...decision,
    path: '/review/certifications/:id/approve',
    summary: 'Approve a certification',
  },
  rejectCertification: {
    ...decision,
    path: '/review/certifications/:id/reject',
    summary: 'Reject a certification',
    body: reasonSchema,
  },
} satisfies RouteTable;
