import { SECOND_MS } from '@releve/core';
import type { CallOptions } from './routeCall';

/** What a system picker hands over. Only browsers give a `file`. */
export interface PickedAsset {
  uri: string;
  name: string;
  mimeType: string | undefined;
  file: File | undefined;
}

/** A file ready to be sent. */
export interface Upload {
  name: string;
  size: number;
  /** Where it can be previewed. */
  uri: string;
  /** The multipart value: phones stream a file from its address, browsers take a blob. */
  part: Blob | { uri: string; name: string; type: string };
  /** Stops its sending. */
  transfer: AbortController;
}

const SLOWEST_BYTES_PER_SECOND = 20_000;
const PROCESSING_SECONDS = 30;

/** How long a file of this size may take on a weak mobile network. */
export const transferTimeout = (bytes: number) =>
  Math.ceil(PROCESSING_SECONDS + bytes / SLOWEST_BYTES_PER_SECOND) * SECOND_MS;

/** Hears the share of the file that has been sent, from 0 to 1. */
export type ProgressListener = (share: number) => void;

/** The options that make a call carry this file. */
export const attach = (upload: Upload, onProgress: ProgressListener): CallOptions => ({
  file: upload.part,
  signal: upload.transfer.signal,
  timeout: transferTimeout(upload.size),
  onUploadProgress: ({ progress = 0 }) => onProgress(progress),
});
