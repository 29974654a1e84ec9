import { API, type CertificationUpload } from '@releve/core';
import { callApi } from './client';
import { refreshMe } from './me';
import { defineSubject } from './subject';
import { attach, type ProgressListener, type Upload } from './upload';

export const submitCertification = (body: CertificationUpload, file: Upload, onProgress: ProgressListener) =>
  callApi(API.submitCertification, { body, ...attach(file, onProgress) }).then(refreshMe);

const reviewQueue = defineSubject('reviewQueue');

export const reviewQueueQuery = reviewQueue.pages(API.listReviewQueue, { query: {} });

export const refreshReviewQueue = () => void reviewQueue.refresh();

export const approveCertification = (id: string) =>
  callApi(API.approveCertification, { params: { id } }).then(refreshReviewQueue);

export const rejectCertification = (id: string, reason: string) =>
  callApi(API.rejectCertification, { params: { id }, body: { reason } }).then(refreshReviewQueue);
