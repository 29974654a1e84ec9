import { callApi } from './client';

/** Files need the bearer header, which an image or a frame cannot send on the web. */
export async function readFileAsDataUrl(path: string): Promise<string> {
  const file = await callApi<Blob>({ url: path, responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The file could not be read.', { cause: reader.error }));
    reader.readAsDataURL(file);
  });
}
