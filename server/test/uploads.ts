import sharp from 'sharp';
import { SAMPLE_PDF } from './people';

export function formWith(file: Buffer | undefined, fields: Record<string, string> = {}, name = 'upload.pdf') {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  if (file) form.append('file', new Blob([new Uint8Array(file)]), name);
  return form;
}

/** A valid body for `POST /me/certifications`. */
export const certificationForm = (
  fields: Record<string, string> = {},
  file: Buffer = SAMPLE_PDF,
  name?: string,
) =>
  formWith(
    file,
    { disciplines: 'yoga', number: 'SAMPLE-1', issuer: 'Sample issuer', expiresOn: '2028-06-30', ...fields },
    name,
  );

export const plainPicture = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background }, limitInputPixels: false });
