import * as z from 'zod';
import { commaSeparatedDisciplinesSchema, daySchema, disciplineSchema, idSchema, lineSchema } from './fields';

export const CERTIFICATION_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type CertificationStatus = (typeof CERTIFICATION_STATUSES)[number];

export const certificationSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  discipline: disciplineSchema,
  number: z.string(),
  issuer: z.string(),
  expiresOn: z.string(),
  fileUrl: z.string(),
  fileType: z.enum(['image', 'pdf']),
  status: z.enum(CERTIFICATION_STATUSES),
  rejectReason: z.string().nullable(),
  reviewedBy: z.string().nullable(),
  reviewedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type Certification = z.infer<typeof certificationSchema>;

/** The text parts of the multipart upload; the document travels beside them as `file`. */
export const certificationUploadSchema = z.object({
  disciplines: commaSeparatedDisciplinesSchema,
  number: lineSchema(),
  issuer: lineSchema(),
  expiresOn: daySchema,
  /** A document of one's own, which is deleted. What was approved of it stays until this one is approved. */
  replaces: idSchema.optional(),
});
export type CertificationUpload = z.infer<typeof certificationUploadSchema>;

export const pendingCertificationSchema = certificationSchema.extend({
  applicant: z.object({ firstName: z.string(), lastName: z.string() }),
});
export type PendingCertification = z.infer<typeof pendingCertificationSchema>;
