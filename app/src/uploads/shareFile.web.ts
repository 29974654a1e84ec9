import { MINUTE_MS } from '@releve/core';
import { send } from '@/api/transport';
import { discardCopy, keepCopy } from './localCopy';

export function shareFile(bytes: ArrayBuffer, name: string, mimeType: string) {
  const href = keepCopy(bytes, mimeType);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // A browser may ask where to save the file before it reads it.
  setTimeout(() => discardCopy(href), MINUTE_MS);
  return Promise.resolve();
}

export async function downloadToShare(
  url: string,
  headers: Record<string, string>,
  name: string,
  mimeType: string,
) {
  const bytes = await send<ArrayBuffer>({ url, headers, responseType: 'arraybuffer', timeout: 0 });
  return () => shareFile(bytes, name, mimeType);
}
