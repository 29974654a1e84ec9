import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARED_FOLDER } from './localCopy';

/** The copy stays until the next start: on Android it is read after the share sheet closes. */
function copyNamed(name: string) {
  new Directory(Paths.cache, SHARED_FOLDER).create({ idempotent: true });
  return new File(Paths.cache, SHARED_FOLDER, name);
}

export async function shareFile(bytes: ArrayBuffer, name: string, mimeType: string) {
  const file = copyNamed(name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}

/** For a file that may not fit in a phone's memory. Returns what shares it. */
export async function downloadToShare(
  url: string,
  headers: Record<string, string>,
  name: string,
  mimeType: string,
) {
  const { uri } = await File.downloadFileAsync(url, copyNamed(name), { headers, idempotent: true });
  return () => shareAsync(uri, { mimeType });
}
