import { API, LIMITS } from '@releve/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { download } from './client';
import { transferTimeout } from './upload';

export const fileIdOf = (fileUrl: string) => fileUrl.slice(fileUrl.lastIndexOf('/') + 1);

/** Files need the bearer header, which an image cannot send on the web. */
async function readAsDataUrl(fileUrl: string): Promise<string> {
  const file = await download(API.readFile, 'blob', { params: { id: fileIdOf(fileUrl) } });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The file could not be read.', { cause: reader.error }));
    reader.readAsDataURL(file);
  });
}

/** A new photo gets a new path, so one that has loaded never goes stale. */
export const photoQuery = (photoUrl: string | null) =>
  queryOptions({
    queryKey: ['photo', photoUrl],
    queryFn: photoUrl === null ? skipToken : () => readAsDataUrl(photoUrl),
    staleTime: Infinity,
    // A cut download counts as going offline, so one that is always cut would be retried for ever.
    refetchOnReconnect: ({ state }) => state.errorUpdateCount < 3,
  });

export const downloadDocument = (fileUrl: string, signal: AbortSignal) =>
  download(API.readFile, 'arraybuffer', {
    params: { id: fileIdOf(fileUrl) },
    timeout: transferTimeout(LIMITS.fileBytes),
    signal,
  });
