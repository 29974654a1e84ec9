import type { Certification } from '@releve/core';
import { PDF } from '../files/content';
import { fileUrlOf } from '../files/fileUrl';
import type { FiledCertification } from './repository';

export const storedFileOf = (fileId: string, mediaType: string) =>
  ({ fileUrl: fileUrlOf(fileId), fileType: mediaType === PDF ? 'pdf' : 'image' }) as const;

export const certificationOf = ({
  fileId,
  mediaType,
  announced,
  replacesFileId,
  ...row
}: FiledCertification): Certification => ({
  ...row,
  ...storedFileOf(fileId, mediaType),
  reviewedAt: row.reviewedAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});
