import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Where the pickers and the image manipulator leave their copies, within the cache. */
const LIBRARY_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
export const SHARED_FOLDER = 'Shared';
const KEPT_COPY_NAME = /^[\da-f-]{36}\.\w+$/;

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

/** Erases every document that was picked, downloaded or shared. The rest of the cache is other libraries'. */
export function discardAllCopies() {
  for (const entry of Paths.cache.list()) {
    try {
      if ([...LIBRARY_FOLDERS, SHARED_FOLDER].includes(entry.name) || KEPT_COPY_NAME.test(entry.name))
        entry.delete();
    } catch {
      // This must not stop a sign-out, and the next start tries again.
    }
  }
}
