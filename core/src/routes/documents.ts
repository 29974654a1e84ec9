import * as z from 'zod';
import { certificationSchema } from '../api/certifications';
import { pendingDocumentSchema, verdictSchema } from '../api/documents';
import { idParamsSchema } from '../api/fields';
import { pageQuerySchema, pageSchema } from '../api/lists';
import type { RouteTable } from './route';

const deletion = { method: 'DELETE', params: idParamsSchema } as const;

export const DOCUMENT_ROUTES = {
  deleteCertification: {
    ...deletion,
    path: '/me/certifications/:id',
    summary: 'Delete a certification of mine',
  },
  deleteDocument: {
    ...deletion,
    path: '/me/documents/:id',
    summary: 'Delete a document of mine, with its certifications',
  },
  readUsualWait: {
    method: 'GET',
    path: '/me/documents/wait',
    summary: 'How long reviews have taken lately',
    response: z.object({ usualMinutes: z.number().nullable() }),
  },
  listPendingDocuments: {
    method: 'GET',
    path: '/review/documents',
    summary: 'Documents awaiting review, oldest first',
    access: 'reviewer',
    query: pageQuerySchema,
    response: pageSchema(pendingDocumentSchema),
  },
  countPendingDocuments: {
    method: 'GET',
    path: '/review/documents/count',
    summary: 'How many documents await review',
    access: 'reviewer',
    response: z.object({ count: z.number() }),
  },
  reviewDocument: {
    method: 'POST',
    path: '/review/documents/:id/verdict',
    summary: 'Approve or reject the certifications of a document',
    access: 'reviewer',
    params: idParamsSchema,
    body: verdictSchema,
    response: z.object({ items: z.array(certificationSchema) }),
  },
} satisfies RouteTable;
