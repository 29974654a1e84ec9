import { SECOND_MS } from '@releve/core';
import { callApi } from './client';
import type { Upload } from './upload';

const SLOWEST_BYTES_PER_SECOND = 20_000;
const PROCESSING_SECONDS = 30;

/** How long a file of this size may take on a weak mobile network. */
export const transferTimeout = (bytes: number) =>
  Math.ceil(PROCESSING_SECONDS + bytes / SLOWEST_BYTES_PER_SECOND) * SECOND_MS;

/** Hears the share of the file that has left, from 0 to 1. */
export type ProgressListener = (share: number) => void;

interface Destination {
  method: 'POST' | 'PUT';
  url: string;
  fields?: Record<string, string>;
}

export const sendUpload = <Answer>(
  { method, url, fields }: Destination,
  upload: Upload,
  onProgress: ProgressListener,
) =>
  callApi<Answer>({
    method,
    url,
    headers: { 'Content-Type': 'multipart/form-data' },
    data: { ...fields, file: upload.part },
    timeout: transferTimeout(upload.size),
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
