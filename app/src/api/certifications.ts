import { API, type CertificationUpload, type Verdict } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { callApi } from './client';
import { refreshMe, useFromMe } from './me';
import { defineSubject } from './subject';
import { attach, type ProgressListener, type Upload } from './upload';

export const submitCertification = (body: CertificationUpload, file: Upload, onProgress: ProgressListener) =>
  callApi(API.submitCertification, { body, ...attach(file, onProgress) }).then(refreshMe);

export const deleteDocument = (id: string) => callApi(API.deleteDocument, { params: { id } }).then(refreshMe);

const reviewQueue = defineSubject('reviewQueue');

export const usualWaitQuery = reviewQueue.query(API.readUsualWait, {});
export const reviewQueueQuery = reviewQueue.pages(API.listPendingDocuments, { query: {} });
const reviewCountQuery = reviewQueue.query(API.countPendingDocuments, {});

/** How many documents await the account's review: none, unless it is a reviewer's. */
export function useReviewCount() {
  const enabled = useFromMe((me) => me?.role === 'reviewer');
  const { data } = useQuery({ ...reviewCountQuery, enabled });
  return enabled && data ? data.count : 0;
}

export const refreshReviewQueue = () => void reviewQueue.refresh();

export const reviewDocument = (id: string, body: Verdict) =>
  callApi(API.reviewDocument, { params: { id }, body }).then(refreshReviewQueue);
