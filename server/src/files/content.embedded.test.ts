import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { encryptedPdf, onePagePdf } from '../../test/pdfs';
import { SAMPLE_PDF } from '../../test/people';
import { plainPicture } from '../../test/uploads';
import { prepareDocument } from './content';

const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const firstHalf = (file) => file.subarray(0, file.length / 2);
const refusalOf = (file) => prepareDocument(file).catch((refusal) => refusal.details.fields.file);

describe('a PDF', () => {
  it.each([
    ['forbids editing', encryptedPdf('')],
    ['has a blank line before its header', joined('\r\n', onePagePdf())],
    ['is padded after its end', joined(onePagePdf(), Buffer.alloc(5000))],
    ['lacks only its end marker', onePagePdf().subarray(0, -6)],
    ['was written by hand', SAMPLE_PDF],
  ])('that %s is kept as it came', async (_, content) => {
    expect(await prepareDocument(content)).toEqual({ mediaType: 'application/pdf', content });
  });

  it.each([
    ['is cut off halfway', firstHalf(onePagePdf())],
    ['is cut off after a first page that opens', joined(onePagePdf(), '5 0 obj\n<</Length 900>>\nstream\nq')],
    ['has lost its pages', Buffer.from(onePagePdf()).fill(' ', 60, 180)],
  ])('that %s is unreadable', async (_, content) => {
    expect(await refusalOf(content)).toBe('file_unreadable');
  });

  it('is given up on once it unpacks to too much', async () => {
    const paddedWith = (spaces) => {
      const objects = joined('2 0 ', Buffer.alloc(spaces, ' '), '<</Type/Pages/Kids[3 0 R]/Count 1>>');
      const packed = deflateSync(deflateSync(objects, { level: 1 }));
      const body = joined(
        '%PDF-1.5\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n3 0 obj<</Type/Page/Parent 2 0 R>>endobj\n',
        `4 0 obj<</Type/ObjStm/N 1/First 4/Filter[/FlateDecode/FlateDecode]/Length ${packed.length}>>stream\n`,
        packed,
        '\nendstream endobj\n',
      );
      const entry = (id) => [1, body.indexOf(`${id} 0 obj`), 0];
      return joined(
        body,
        '5 0 obj<</Type/XRef/Root 1 0 R/Size 5/Index[1 4]/W[1 1 1]/Length 12>>stream\n',
        [...entry(1), 2, 4, 0, ...entry(3), ...entry(4)],
        `\nendstream endobj\nstartxref\n${body.length}\n%%EOF\n`,
      );
    };
    expect(await prepareDocument(paddedWith(1000))).toMatchObject({ mediaType: 'application/pdf' });
    expect(await refusalOf(paddedWith(270e6))).toBe('file_unreadable');
  });
});

describe.each([false, true])('a JPEG (progressive: %s)', (progressive) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const scan = () =>
    sharp({ create: { width: 300, height: 200, channels: 3, background: 'white', noise } })
      .jpeg({ progressive })
      .toBuffer();

  it('that lacks only its end marker gives the same picture', async () => {
    const whole = await scan();
    expect(await prepareDocument(whole.subarray(0, -2))).toEqual(await prepareDocument(whole));
  });

  it('from a phone’s 50 megapixel camera is shrunk', async () => {
    const { content } = await prepareDocument(
      await plainPicture(8192, 6144).jpeg({ progressive }).toBuffer(),
    );
    expect(await sharp(content).metadata()).toMatchObject({ width: 2400, height: 1800 });
  });

  it('that is cut off halfway is unreadable', async () => {
    expect(await refusalOf(firstHalf(await scan()))).toBe('file_unreadable');
  });
});

it.each([
  ['progressive and over 51 megapixels', plainPicture(8500, 6001).jpeg({ progressive: true })],
  ['too wide', plainPicture(16_385, 1).png()],
])('refuses a picture that is %s', async (_, picture) => {
  expect(await refusalOf(await picture.toBuffer())).toBe('file_too_many_pixels');
});
