import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedAsset, Upload } from '@/api/upload';
import { discardCopy } from './localCopy';

/** Enough to read the small print of an A4 page. */
const LONGEST_SIDE = 2400;
const JPEG_QUALITY = 0.85;

// JPEG would turn a transparent background black, under black text.
const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif)$/;

/** Phones shoot HEIC, which the server cannot decode, at sizes that a gym's network cannot carry. */
async function shrinkPicture({ uri, mimeType = '' }: PickedAsset) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  original.release();
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }

  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const shrunk = await context.renderAsync();
  const saved = await shrunk.saveAsync({ format, compress: JPEG_QUALITY });
  shrunk.release();
  context.release();
  return { uri: saved.uri, type: `image/${format}` };
}

export async function prepareUpload(asset: PickedAsset): Promise<Upload> {
  const { name, mimeType = 'application/octet-stream' } = asset;
  const { uri, type } = mimeType.startsWith('image/')
    ? await shrinkPicture(asset).finally(() => discardCopy(asset.uri))
    : { uri: asset.uri, type: mimeType };
  return { name, uri, size: new File(uri).size, part: { uri, name, type }, transfer: new AbortController() };
}
