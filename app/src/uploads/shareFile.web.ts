import { MINUTE_MS } from '@releve/core';
import { discardCopy, keepCopy } from './localCopy';

export function shareFile(bytes: ArrayBuffer, name: string, mimeType: string) {
  const href = keepCopy(bytes, mimeType);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // A browser may ask where to save the file before it reads it.
  setTimeout(() => discardCopy(href), MINUTE_MS);
  return Promise.resolve();
}
