import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARED_FOLDER } from './localCopy';

/** Opens the share sheet on a file. The copy stays until the next start: on Android it is read after the sheet closes. */
export async function shareFile(bytes: ArrayBuffer, name: string, mimeType: string) {
  new Directory(Paths.cache, SHARED_FOLDER).create({ idempotent: true });
  const file = new File(Paths.cache, SHARED_FOLDER, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
