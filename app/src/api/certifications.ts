import { LIMITS, type CertificationUpload, type PendingCertification } from '@releve/core';
import { callApi } from './client';
import { pagedQuery } from './pages';
import { sendUpload, transferTimeout, type ProgressListener } from './sendUpload';
import { refreshMe } from './session';
import type { Upload } from './upload';

export function submitCertification(
  details: CertificationUpload,
  file: Upload,
  onProgress: ProgressListener,
) {
  const fields = { ...details, disciplines: details.disciplines.join(',') };
  return sendUpload({ method: 'POST', url: '/me/certifications', fields }, file, onProgress).then(refreshMe);
}

export const downloadDocument = (fileUrl: string, signal: AbortSignal) =>
  callApi<ArrayBuffer>({
    url: fileUrl,
    responseType: 'arraybuffer',
    timeout: transferTimeout(LIMITS.fileBytes),
    signal,
  });

const REVIEW_PATH = '/review/certifications';

export const reviewQueueQuery = pagedQuery<PendingCertification>(['review'], REVIEW_PATH);

export const approveCertification = (id: string) =>
  callApi({ method: 'POST', url: `${REVIEW_PATH}/${id}/approve` });

export const rejectCertification = (id: string, reason: string) =>
  callApi({ method: 'POST', url: `${REVIEW_PATH}/${id}/reject`, data: { reason } });
