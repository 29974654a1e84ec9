import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Keeps downloaded bytes where a viewer can open them, and gives their address. */
export function keepCopy(bytes: ArrayBuffer, mimeType: string): string {
  // iOS tells a file's type from its extension.
  const copy = new File(Paths.cache, `${randomUUID()}.${mimeType.replace(/^.*\//, '')}`);
  copy.write(new Uint8Array(bytes));
  return copy.uri;
}

export function discardCopy(uri: string) {
  const copy = new File(uri);
  // The system may have emptied the cache meanwhile.
  if (copy.exists) copy.delete();
}
