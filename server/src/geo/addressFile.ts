import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PassThrough, pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CsvError, parse, type Info } from 'csv-parse';
import { fileTypeFromFile } from 'file-type';
import { OperatorError } from '../operatorError';
import { addressRowOf, BadContent, REQUIRED_COLUMNS, type AddressRow } from './addressRow';

interface ReadRow {
  /** Undefined when the row places no address. */
  address: AddressRow | undefined;
  line: number;
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

const LONGEST_ROW_BYTES = 1024 * 1024;

async function open(path: string) {
  const status = await stat(path);
  if (!status.isFile()) throw new BadContent('this is not a file');
  const type = await fileTypeFromFile(path);
  if (type && type.ext !== 'gz') throw new BadContent(`this is a .${type.ext} file, not CSV or gzipped CSV`);
  const file = createReadStream(path);
  // Whoever reads the last stream of a pipeline gets the errors of all.
  const text: Readable = pipeline(file, type ? createGunzip() : new PassThrough(), () => undefined);
  return { text, progress: () => file.bytesRead / status.size };
}

/** The header may come after a title, and a spreadsheet may have changed the separator. */
async function readHeader(path: string) {
  const opening = await (await open(path)).text.setEncoding('utf8').take(1).toArray();
  const lines = opening
    .join('')
    .toLowerCase()
    .split(/\r\n?|\n/);
  const index = lines.findIndex(
    (line) => REQUIRED_COLUMNS.filter((column) => line.includes(column)).length > 2,
  );
  const header = lines[index];
  if (!header)
    throw new BadContent(`there is no header in UTF-8 with the columns ${REQUIRED_COLUMNS.join(', ')}`);
  const delimiter = /[;,\t|]/.exec(header)?.[0] ?? ';';
  const columns = header.split(delimiter).map((name) => name.replaceAll('"', '').trim().replaceAll(' ', '_'));
  return { line: index + 1, delimiter, columns };
}

const isSystemError = (error: unknown): error is NodeJS.ErrnoException =>
  error instanceof Error && 'errno' in error;

function causeOf(error: unknown): string {
  if (error instanceof BadContent || error instanceof CsvError) return error.message;
  if (!isSystemError(error)) throw error;
  return error.code?.startsWith('Z_')
    ? `the archive is damaged or cut short (${error.message})`
    : error.message;
}

/** Streams a Base Adresse Nationale file, plain or gzipped. A fault is thrown with its line and cause. */
export async function* readAddressFile(path: string): AsyncGenerator<ReadRow> {
  let line = 0;
  try {
    const { columns, delimiter, line: headerLine } = await readHeader(path);
    line = headerLine;
    const missing = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
    if (missing.length > 0) throw new BadContent(`the header lacks ${missing.join(', ')}`);
    const positions = new Map(columns.map((column, position) => [column, position]));

    const { text, progress } = await open(path);
    const parser = parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: headerLine + 1,
      bom: true,
      info: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      max_record_size: LONGEST_ROW_BYTES,
    });
    const rows: AsyncIterable<{ record: string[]; info: Info }> = pipeline(text, parser, () => undefined);
    for await (const { record, info } of rows) {
      line = info.lines;
      if (record.length !== columns.length) {
        throw new BadContent(`the header has ${columns.length} columns, but this row has ${record.length}`);
      }
      const cell = (column: string) => record[positions.get(column) ?? -1]?.trim() ?? '';
      // Files joined end to end repeat their header.
      if (cell('numero') !== 'numero') yield { address: addressRowOf(cell), line, progress: progress() };
    }
  } catch (error) {
    throw new OperatorError(`${path}${line > 0 ? `, line ${line}` : ''}: ${causeOf(error)}.`);
  }
}
