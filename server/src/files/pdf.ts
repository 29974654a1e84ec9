import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { z } from 'zod';
import { PDF_READER } from '../packaged';

const pdfStateSchema = z.enum(['readable', 'locked', 'unreadable']);
type PdfState = z.infer<typeof pdfStateSchema>;

/** Viewers look for the header in the first kilobyte, and some programs write a blank line before it. */
export const hasPdfHeader = (content: Buffer) => content.subarray(0, 1024).includes('%PDF-');

/** A whole PDF has closing lines after its last object. Opening it is no proof: PDF.js rebuilds what it can. */
function isCutOff(pdf: Buffer) {
  const end = Math.max(...['trailer', 'startxref', '%%EOF'].map((keyword) => pdf.lastIndexOf(keyword)));
  return end === -1 || pdf.includes(' 0 obj', end);
}

async function openInReader(pdf: Buffer): Promise<PdfState> {
  const reading = promisify(execFile)(process.execPath, [PDF_READER], { env: {} });
  // A reader that dies early breaks the pipe, and `reading` reports why.
  reading.child.stdin?.on('error', () => undefined).end(pdf);
  return pdfStateSchema.parse((await reading).stdout);
}

export async function checkPdf(pdf: Buffer): Promise<PdfState> {
  if (isCutOff(pdf)) return 'unreadable';
  // With nothing to decode or decrypt, a PDF is a few lines of plain text and needs no reader.
  return pdf.includes('endstream') || pdf.includes('/Encrypt') ? openInReader(pdf) : 'readable';
}
