import { LIMITS, type FieldCode } from '@releve/core';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions, type SharpOptions } from 'sharp';
import { Refusal } from '../refusal';
import { checkPdf, hasPdfHeader } from './pdf';

export interface FileContent {
  mediaType: string;
  content: Buffer;
}

export const PDF = 'application/pdf';
export const JPEG = 'image/jpeg';
const PICTURE_TYPES = [JPEG, 'image/png', 'image/webp'];

const PHOTO_SIZE: ResizeOptions = { width: 512, height: 512, fit: 'cover' };
/** An A4 page at about 200 dots per inch: its small print stays legible. */
const DOCUMENT_SIZE: ResizeOptions = { width: 2400, height: 2400, fit: 'inside' };

const JPEG_END = Buffer.from([0xff, 0xd9]);

/** Above this, a picture can take hundreds of megabytes to decode, so only one is decoded at a time. */
const LARGE_PIXELS = 13_000_000;
const largePictureQueue = pLimit(1);

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

const unsupported = (cause: FieldCode, message: string) =>
  new Refusal('unsupported_file', message, { fields: { file: cause } });

function refuseDamaged(): never {
  throw unsupported('file_unreadable', 'The file is damaged or incomplete.');
}

/** Judges by the bytes, since a file's name and declared type can be wrong. */
async function mediaTypeAmong(accepted: string[], upload: Buffer): Promise<string> {
  if (upload.length === 0) throw unsupported('file_empty', 'The file is empty.');
  const { mime = hasPdfHeader(upload) ? PDF : '' } =
    (await fileTypeFromBuffer(upload).catch(refuseDamaged)) ?? {};
  if (accepted.includes(mime)) return mime;
  if (/^image\/hei[cf]/.test(mime)) throw unsupported('file_heic', 'HEIC cannot be read: send a JPEG.');
  throw unsupported('file_wrong_type', `The file must be one of ${accepted.join(', ')}.`);
}

async function countPixels(picture: Buffer): Promise<number> {
  const { width, height, isProgressive } = await sharp(picture, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  // A progressive picture is held whole in memory, where others are decoded a strip at a time.
  const limit = isProgressive ? LIMITS.progressiveFilePixels : LIMITS.filePixels;
  if (width * height > limit || Math.max(width, height) > LIMITS.fileSidePixels) {
    throw new Refusal(
      'too_large',
      `The picture is over ${limit / 1e6} megapixels, or ${LIMITS.fileSidePixels} pixels a side.`,
      {
        fields: { file: 'file_too_many_pixels' },
      },
    );
  }
  return width * height;
}

const toJpeg = (picture: Buffer, size: ResizeOptions, failOn: SharpOptions['failOn']) =>
  sharp(picture, { failOn, autoOrient: true })
    .resize({ ...size, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();

/** Saving the picture again drops its metadata, which may tell where it was taken. */
async function redraw(picture: Buffer, mediaType: string, size: ResizeOptions): Promise<FileContent> {
  async function draw() {
    try {
      // Some phones write JPEGs that draw well but raise a warning.
      return await toJpeg(picture, size, 'error');
    } catch {
      if (mediaType !== JPEG) refuseDamaged();
      // Perhaps only the end marker is missing. If pixels are missing too, that raises a warning.
      return toJpeg(Buffer.concat([picture, JPEG_END]), size, 'warning').catch(refuseDamaged);
    }
  }
  const isLarge = (await countPixels(picture)) > LARGE_PIXELS;
  return { mediaType: JPEG, content: await (isLarge ? largePictureQueue(draw) : draw()) };
}

export async function preparePhoto(upload: Buffer): Promise<FileContent> {
  return redraw(upload, await mediaTypeAmong(PICTURE_TYPES, upload), PHOTO_SIZE);
}

export async function prepareDocument(upload: Buffer): Promise<FileContent> {
  const mediaType = await mediaTypeAmong([...PICTURE_TYPES, PDF], upload);
  if (mediaType !== PDF) return redraw(upload, mediaType, DOCUMENT_SIZE);
  const state = await checkPdf(upload);
  if (state === 'locked')
    throw unsupported('file_locked', 'The PDF needs a password: send a copy without one.');
  if (state === 'unreadable') refuseDamaged();
  return { mediaType, content: upload };
}
