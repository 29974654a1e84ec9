import type { Certification } from '@releve/core';
import { PDF } from '../files/content';
import { fileUrlOf } from '../files/fileUrl';
import type { FiledCertification } from './repository';

export const certificationOf = ({ fileId, mediaType, ...row }: FiledCertification): Certification => ({
  ...row,
  fileUrl: fileUrlOf(fileId),
  fileType: mediaType === PDF ? 'pdf' : 'image',
  reviewedAt: row.reviewedAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});
