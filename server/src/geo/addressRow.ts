import type { Point } from '@releve/core';
import type { HouseNumber } from './streetPhrase';

export const REQUIRED_COLUMNS = [
  'numero',
  'rep',
  'nom_voie',
  'code_postal',
  'code_insee',
  'nom_commune',
  'lon',
  'lat',
] as const;
type Column = (typeof REQUIRED_COLUMNS)[number] | 'code_insee_ancienne_commune';

/** One row of the Base Adresse Nationale. */
export interface AddressRow extends Point {
  /** Undefined for a street that has no numbered house. */
  number: HouseNumber | undefined;
  street: string;
  postcode: string;
  townCode: string;
  townName: string;
  formerTownCode: string;
}

/** What is wrong with a file's content. Whoever catches it knows where. */
export class BadContent extends Error {}

const NO_NUMBER = 99999;
const LONGEST_NAME = 200;

const bad = (column: Column, value: string, expected: string) =>
  new BadContent(`${column} is ${JSON.stringify(value.slice(0, 40))}, but must be ${expected}`);

/** Undefined for a row without a street or a position, which the official files contain. */
export function addressRowOf(cell: (column: Column) => string): AddressRow | undefined {
  function matching(column: Column, pattern: RegExp, expected: string): string {
    // A data-analysis tool may have written 12 as 12.0.
    const value = cell(column).replace(/\.0$/, '');
    if (!pattern.test(value)) throw bad(column, value, expected);
    return value;
  }
  function name(column: Column): string {
    const value = cell(column).replace(/\s+/g, ' ');
    if (/[\p{Cc}\uFFFD]/u.test(value)) throw bad(column, value, 'text in UTF-8');
    if (value.length > LONGEST_NAME) throw bad(column, value, `at most ${LONGEST_NAME} characters`);
    return value;
  }
  function degrees(column: Column, limit: number): number {
    const expected = `a number of degrees from -${limit} to ${limit}`;
    const value = Number(matching(column, /^[-+]?\d*[.,]?\d+(e[-+]?\d+)?$/i, expected).replace(',', '.'));
    if (Math.abs(value) > limit) throw bad(column, cell(column), expected);
    return value;
  }
  // A spreadsheet drops the zero of 01400.
  const padded = (code: string) => code && code.toUpperCase().padStart(5, '0');

  const street = name('nom_voie');
  if (street === '' || (cell('lon') === '' && cell('lat') === '')) return undefined;
  const digits = Number(matching('numero', /^\d{1,5}$/, 'a whole number'));
  return {
    number: digits === NO_NUMBER ? undefined : { digits, suffix: name('rep').toLowerCase() },
    street,
    postcode: padded(matching('code_postal', /^(\d{4,5})?$/, 'a postcode')),
    townCode: padded(matching('code_insee', /^(\d\d?|2[ab])\d{3}$/i, 'an INSEE code')),
    townName: name('nom_commune'),
    formerTownCode: padded(cell('code_insee_ancienne_commune')),
    lat: degrees('lat', 90),
    lng: degrees('lon', 180),
  };
}
