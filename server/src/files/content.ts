import { LIMITS, type FieldCode } from '@releve/core';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type ResizeOptions } from 'sharp';
import { Refusal } from '../refusal';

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

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

const unsupported = (cause: FieldCode, message: string) =>
  new Refusal('unsupported_file', message, { fields: { file: cause } });

function refuseDamaged(): never {
  throw unsupported('file_unreadable', 'The file is damaged or incomplete.');
}

/** The name and the declared type are the sender's word, so only the bytes count. */
async function mediaTypeAmong(accepted: string[], upload: Buffer): Promise<string> {
  if (upload.length === 0) throw unsupported('file_empty', 'The file is empty.');
  const { mime = '' } = (await fileTypeFromBuffer(upload).catch(refuseDamaged)) ?? {};
  if (accepted.includes(mime)) return mime;
  if (/^image\/hei[cf]/.test(mime)) throw unsupported('file_heic', 'HEIC cannot be read: send a JPEG.');
  throw unsupported('file_wrong_type', `The file must be one of ${accepted.join(', ')}.`);
}

/** Drawing the picture anew leaves behind its metadata, with the place where it was taken. */
async function redraw(upload: Buffer, size: ResizeOptions): Promise<FileContent> {
  // Some phones write JPEGs that draw well but raise a warning, which sharp refuses by default.
  const picture = sharp(upload, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const { width, height } = await picture.metadata().catch(refuseDamaged);
  if (width * height > LIMITS.filePixels) {
    throw new Refusal('too_large', `The picture is over ${LIMITS.filePixels / 1e6} megapixels.`, {
      fields: { file: 'file_too_many_pixels' },
    });
  }
  const content = await picture
    .resize({ ...size, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseDamaged);
  return { mediaType: JPEG, content };
}

export async function preparePhoto(upload: Buffer): Promise<FileContent> {
  await mediaTypeAmong(PICTURE_TYPES, upload);
  return redraw(upload, PHOTO_SIZE);
}

export async function prepareDocument(upload: Buffer): Promise<FileContent> {
  const mediaType = await mediaTypeAmong([...PICTURE_TYPES, PDF], upload);
  return mediaType === PDF ? { mediaType, content: upload } : redraw(upload, DOCUMENT_SIZE);
}
