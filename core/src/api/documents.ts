import * as z from 'zod';
import { DISCIPLINES } from '../disciplines';
import { certificationSchema, pendingCertificationSchema } from './certifications';
import { idSchema, orRequired, paragraphSchema } from './fields';

/** A document is an uploaded file, and its id ends its `fileUrl`. It backs a certification for each discipline. */
export const pendingDocumentSchema = pendingCertificationSchema
  .omit({ discipline: true, status: true, rejectReason: true, reviewedBy: true, reviewedAt: true })
  .extend({ certifications: z.array(certificationSchema.pick({ id: true, discipline: true })) });
export type PendingDocument = z.infer<typeof pendingDocumentSchema>;

const certificationIdsSchema = z.array(idSchema, orRequired()).max(DISCIPLINES.length, 'too_long');

/** Names each certification, so that one added while the reviewer was reading is not decided unseen. */
export const verdictSchema = z
  .object({
    approve: certificationIdsSchema,
    reject: certificationIdsSchema,
    reason: paragraphSchema.optional(),
  })
  .refine(({ approve, reject }) => approve.length + reject.length > 0, {
    path: ['approve'],
    error: 'required',
  })
  .refine(({ approve, reject }) => !reject.some((id) => approve.includes(id)), {
    path: ['reject'],
    error: 'invalid',
  })
  .refine(({ reject, reason }) => reject.length === 0 || Boolean(reason), {
    path: ['reason'],
    error: 'required',
  });
export type Verdict = z.infer<typeof verdictSchema>;
