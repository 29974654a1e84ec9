import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

function cachedFile(name, size) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(size));
  return file.uri;
}

/** Has the document picker answer with this file. */
export function offerDocument({ name = 'diploma.pdf', mimeType = 'application/pdf', size = 2000 } = {}) {
  const asset = { uri: cachedFile(name, size), name, mimeType, size };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return asset;
}

/** Has the photo picker answer with this picture. Returns what the image manipulator is then asked to do. */
export function offerPhoto({
  fileName = 'IMG_1.HEIC',
  mimeType = 'image/heic',
  width = 4032,
  height = 3024,
} = {}) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cachedFile(fileName, 20 * 1024 ** 2), fileName, mimeType }],
  });
  const saveAsync = jest.fn(async ({ format }) => ({ uri: cachedFile(`shrunk.${format}`, 1000) }));
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}
