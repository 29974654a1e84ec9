import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { addressLine, csvOf, HEADER, useAddressFiles } from '../../test/addressFiles';
import { useTestApp } from '../../test/app';
import { streets } from '../database/tables/streets';
import { OperatorError } from '../operatorError';

const app = useTestApp();
const { folder, write, importPaths, load } = useAddressFiles(app);

const stored = () => app.database.db.select().from(streets).orderBy(streets.commune, streets.name);

const LINES = [
  addressLine('1', "Rue de l'Écluse", 'nantes', 47.21, -1.55),
  addressLine('99999', 'Les Prés', 'ambronay', 46.01, 5.36),
  addressLine('3 BIS', "Rue de l'Écluse", 'nantes', 47.23, -1.56),
];
const CLEAN = csvOf(LINES);
const STREETS = [
  {
    commune: '01007',
    city: 'Ambronay',
    postcode: '01500',
    name: 'Les Prés',
    lat: 46.01,
    lng: 5.36,
    numbers: {},
  },
  {
    commune: '44109',
    city: 'Nantes',
    postcode: '44000',
    name: "Rue de l'Écluse",
    numbers: { '1': '47.21,-1.55', '3 bis': '47.23,-1.56' },
  },
];

/** More rows than one batch holds, with every street's houses spread from the first to the last. */
const MANY = Array.from({ length: 25_000 }, (_, row) =>
  addressLine(`${1 + Math.floor(row / 500)}`, `Rue ${row % 500}`, 'nantes', 47.2, -1.5),
);

describe('a good file', () => {
  it.each([
    ['as published', CLEAN],
    ['gzipped, whatever its name', gzipSync(CLEAN)],
    ['saved on Windows', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['with commas and quotes', CLEAN.replace(/[^;\n]+/g, '"$&"').replaceAll(';', ',')],
    ['with tabs', CLEAN.replaceAll(';', '\t')],
    ['with decimal commas and no leading zeros', CLEAN.replaceAll('.', ',').replaceAll(';01', ';1')],
    ['with a title and empty rows', `Adresses;;\n\n${CLEAN.replaceAll('\n;', '\n\n;;;;;;;;;\n;')}`],
    [
      'with spaces and a header in capitals',
      CLEAN.replace(HEADER, HEADER.toUpperCase()).replaceAll(';', ' ; '),
    ],
    ['with columns in another order', CLEAN.replace(/.+/g, (line) => line.split(';').reverse().join(';'))],
    ['with whole numbers as decimals', CLEAN.replace(/;(1|44000|44109)(?=;)/g, ';$1.0')],
    ['with exponents', CLEAN.replace('47.21', '4.721E+01').replace('5.36', '536e-2')],
    ['with spaces in column names', CLEAN.replaceAll('_', ' ')],
    ['joined to another', CLEAN + CLEAN],
  ])('gives the same streets %s', async (_, content) => {
    await importPaths(write(content));
    expect(await stored()).toMatchObject(STREETS);
  });

  it('gathers a street whose rows are far apart, and changes nothing when repeated', async () => {
    expect(await load(MANY)).toEqual(['addresses.csv: addresses loaded: 25,000.']);
    const first = await stored();
    expect(first.map(({ numbers }) => Object.keys(numbers).length)).toEqual(Array(500).fill(50));
    await load(MANY);
    expect(await stored()).toEqual(first);
  });

  it('adds and moves houses, and keeps those that it does not mention', async () => {
    await load(LINES);
    await load([
      addressLine('1', "Rue de l'Écluse", 'nantes', 47.2, -1.5),
      addressLine('5', "Rue de l'Écluse", 'nantes', 47.25, -1.57),
    ]);
    expect((await stored()).map(({ numbers }) => numbers)).toEqual([
      {},
      { '1': '47.2,-1.5', '3 bis': '47.23,-1.56', '5': '47.25,-1.57' },
    ]);
  });

  it('files a merged commune under the one that it joined, and an unknown one under its own name', async () => {
    await load([';1;;Rue Haute;74600;74268;Seynod;;6.09;45.88', ';1;;Rue Haute;74000;74999;Neuve;;6.1;45.9']);
    expect(await stored()).toMatchObject([
      { commune: '74010', city: 'Seynod' },
      { commune: '74999', city: 'Neuve' },
    ]);
  });

  it('counts the rows that place nothing', async () => {
    expect(await load([...LINES, ';7;;Rue Perdue;44000;44109;Nantes;;;'])).toEqual([
      'addresses.csv: addresses loaded: 3. Rows skipped for lack of a street or a position: 1, from line 5.',
    ]);
  });
});

describe('a bad file', () => {
  const endingWith = (line: string) => csvOf([...LINES, line]);

  it.each([
    [
      endingWith(';x;;Rue A;44000;44109;Nantes;;-1.5;47.2'),
      ', line 5: numero is "x", but must be a whole number.',
    ],
    [
      endingWith(';1;;Rue A;44;44109;Nantes;;-1.5;47.2'),
      ', line 5: code_postal is "44", but must be a postcode.',
    ],
    [
      endingWith(';1;;Rue A;44000;;Nantes;;-1.5;47.2'),
      ', line 5: code_insee is "", but must be an INSEE code.',
    ],
    [
      endingWith(';1;;Rue A;44000;44109;Nantes;;-1.5;'),
      ', line 5: lat is "", but must be a number of degrees',
    ],
    [endingWith(';1;;Rue A;44000;44109;Nantes;;355000;47.2'), ', line 5: lon is "355000", but must be'],
    [endingWith(';1;;Rue\0A;44000;44109;Nantes;;-1.5;47.2'), ', line 5: nom_voie is "Rue\\u0000A"'],
    [endingWith(';1;;Rue A;44000'), ', line 5: the header has 10 columns, but this row has 5.'],
    [endingWith(';1;;"Rue A;44000;44109;Nantes;;-1.5;47.2'), 'Quote Not Closed'],
    [`Title\n${endingWith(';x;;Rue A;44000;44109;Nantes;;-1.5;47.2')}`, ', line 6: numero'],
    [
      Buffer.from(CLEAN, 'latin1'),
      ', line 2: nom_voie is "Rue de l\'\uFFFDcluse", but must be text in UTF-8.',
    ],
    [CLEAN.replace(';lat', ';y'), ', line 1: the header lacks lat.'],
    ['name,price\nmat,12\n', ': there is no header'],
    ['', ': there is no header'],
    [csvOf([]), ': no row has both a street and a position.'],
    [gzipSync(CLEAN).subarray(0, -12), 'the archive is damaged or cut short'],
    ['%PDF-1.4\n', ': this is a .pdf file'],
  ])('is refused with its line and cause (%#)', async (content, cause) => {
    const path = write(content);
    const error = await importPaths(path).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(OperatorError);
    expect(error.message).toContain(path);
    expect(error.message).toContain(cause);
    expect(await stored()).toEqual([]);
  });

  it('is named when it is missing, or a folder', async () => {
    await expect(importPaths(join(folder, 'absent.csv'))).rejects.toThrow(/absent\.csv: .*no such file/);
    await expect(importPaths(folder)).rejects.toThrow(`${folder}: this is not a file.`);
  });

  it('leaves nothing of the batches before its fault, while earlier files stay', async () => {
    const bad = write(csvOf([...MANY, 'oops']), 'bad.csv');
    await expect(importPaths(write(CLEAN), bad)).rejects.toThrow('bad.csv, line 25002');
    expect(await stored()).toMatchObject(STREETS);
  });
});
