import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@releve/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app';
import { bearer, outcomeOf } from '../../test/client';
import { encryptedPdf } from '../../test/pdfs';
import { SAMPLE_PDF } from '../../test/people';
import { certificationForm, formWith, plainPicture } from '../../test/uploads';
import { files } from '../database/tables/files';

const app = useTestApp();

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x08meta', 'latin1');
const smallPicture = () => plainPicture(40, 40).png().toBuffer();
const pdfOfSize = (bytes: number) => Buffer.concat([SAMPLE_PDF], bytes);

const sendDocument = (person, file: Buffer, name?: string) =>
  person.post('/me/certifications', certificationForm({}, file, name));
const sendPhoto = (person, file: Buffer) => person.put('/me/photo', formWith(file, {}, 'me.jpg'));

async function storedDocument(file: Buffer) {
  const person = await app.instructor();
  return (await person.get((await sendDocument(person, file)).body.items[0].fileUrl)).body;
}

async function colourAt(picture: Buffer, left: number, top: number) {
  const pixel = await sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((level) => Math.round(level / 255));
}

describe('a picture', () => {
  it('taken sideways with GPS data comes back upright, smaller and bare', async () => {
    const sideways = await plainPicture(3000, 1500)
      .composite([{ input: await plainPicture(1500, 1500, 'blue').png().toBuffer(), left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' } })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

    const stored = await storedDocument(sideways);
    const { width, height, exif, xmp, icc } = await sharp(stored).metadata();
    expect({ width, height, exif, xmp, icc }).toEqual({ width: 1200, height: 2400 });
    expect([await colourAt(stored, 600, 100), await colourAt(stored, 600, 2300)]).toEqual([
      [0, 0, 1],
      [1, 0, 0],
    ]);
  });

  it.each(['png', 'webp'])(
    'in %s gets white where it was transparent, and is not enlarged',
    async (format) => {
      const stored = await storedDocument(await plainPicture(40, 30, '#0000').toFormat(format).toBuffer());
      expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
      expect(await colourAt(stored, 5, 5)).toEqual([1, 1, 1]);
    },
  );
});

describe('a photo', () => {
  it('is squared, and seen by any account', async () => {
    const { body } = await sendPhoto(await app.instructor(), await plainPicture(2000, 1000).png().toBuffer());
    const seen = await (await app.account()).get(body.profile.photoUrl);
    expect(seen.headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(seen.body).metadata()).toMatchObject({ width: 512, height: 512 });
    expect(outcomeOf(await app.nobody.get(body.profile.photoUrl))).toBe('401 unauthenticated');
  });

  it('is deleted when replaced, even by several at once', async () => {
    const [person, picture] = [await app.instructor(), await smallPicture()];
    const { photoUrl } = (await sendPhoto(person, picture)).body.profile;
    await Promise.all([1, 2, 3].map(() => sendPhoto(person, picture)));
    expect(outcomeOf(await person.get(photoUrl))).toBe('404 not_found');
    expect(await app.database.db.$count(files)).toBe(1);
  });

  it('cannot be a PDF, and the old one stays', async () => {
    const person = await app.instructor();
    const { photoUrl } = (await sendPhoto(person, await smallPicture())).body.profile;
    expect((await sendPhoto(person, SAMPLE_PDF)).body.error.fields).toEqual({ file: 'file_wrong_type' });
    expect((await person.get('/me')).body.profile.photoUrl).toBe(photoUrl);
  });
});

describe('a document', () => {
  it('opens for its owner and reviewers only, as a download that is not cached', async () => {
    const owner = await app.instructor();
    const { fileUrl } = (await sendDocument(owner, SAMPLE_PDF, 'scan.html')).body.items[0];
    const opened = await owner.get(fileUrl);
    expect(opened.body).toEqual(SAMPLE_PDF);
    expect(Object.fromEntries(opened.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment; filename="document.pdf"',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect(outcomeOf(await (await app.reviewer()).get(fileUrl))).toBe('200');
    expect(outcomeOf(await (await app.verified()).get(fileUrl))).toBe('403 forbidden');
    expect(outcomeOf(await owner.get(`/files/${randomUUID()}`))).toBe('404 not_found');
  });

  it.each([
    ['HEIC named .jpg', () => HEIC, 'scan.jpg', 'file_heic'],
    ['HTML named .pdf', () => Buffer.from('<html><script>1</script></html>'), 'scan.pdf', 'file_wrong_type'],
    [
      'SVG named .png',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
      'a.png',
      'file_wrong_type',
    ],
    ['a PDF that needs a password', () => encryptedPdf('secret'), 'scan.pdf', 'file_locked'],
    ['nothing', () => Buffer.alloc(0), 'scan.pdf', 'file_empty'],
    [
      'half a JPEG',
      async () => (await plainPicture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      'a.jpg',
      'file_unreadable',
    ],
  ])('that is %s is refused with the cause', async (_, content, name, cause) => {
    const answer = await sendDocument(await app.instructor(), await content(), name);
    expect([outcomeOf(answer), answer.body.error.fields]).toEqual(['415 unsupported_file', { file: cause }]);
    expect(await app.database.db.$count(files)).toBe(0);
  });
});

describe('limits', () => {
  it('keep a file of exactly 15 MB whole, and refuse one more byte', async () => {
    const largest = pdfOfSize(LIMITS.fileBytes);
    expect(largest.equals(await storedDocument(largest))).toBe(true);
    const answer = await sendDocument(await app.instructor(), pdfOfSize(LIMITS.fileBytes + 1));
    expect(outcomeOf(answer)).toBe('413 too_large');
  });

  it('refuse a file announced as too large before it is sent', async () => {
    const upload = request(`${app.url}/me/photo`, {
      method: 'PUT',
      headers: {
        ...bearer(await (await app.instructor()).token()),
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 2 * LIMITS.fileBytes,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
  });

  it('take 100 megapixels, and refuse one more row', async () => {
    const person = await app.instructor();
    const ofHeight = (height: number) =>
      plainPicture(10_000, height).jpeg({ optimiseCoding: false }).toBuffer();
    expect(outcomeOf(await sendPhoto(person, await ofHeight(10_000)))).toBe('200');
    const answer = await sendPhoto(person, await ofHeight(10_001));
    expect([outcomeOf(answer), answer.body.error.fields]).toEqual([
      '413 too_large',
      { file: 'file_too_many_pixels' },
    ]);
  });

  it('take one file at a time', async () => {
    const form = formWith(await smallPicture());
    form.append('file', new Blob(['second']), 'second.png');
    expect(outcomeOf(await (await app.instructor()).put('/me/photo', form))).toBe('413 too_large');
  });
});

describe('a body that is not a whole form', () => {
  it.each([
    ['application/json', '{"file":"abc"}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    ],
    [
      'multipart/form-data; boundary=x',
      '--x\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--x--\r\n',
    ],
  ])('is a plain refusal (%#)', async (type, body) => {
    const headers = { ...bearer(await (await app.instructor()).token()), 'content-type': type };
    const response = await fetch(`${app.url}/me/photo`, { method: 'PUT', headers, body });
    expect([response.status, (await response.json()).error.code]).toEqual([400, 'invalid']);
  });
});
