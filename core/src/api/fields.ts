import * as z from 'zod';
import { DISCIPLINES } from '../disciplines';
import { LIMITS } from '../limits';
import { LOCALES } from '../locales';
import type { FieldCode } from './errors';

/** A schema's error option: `required` for a missing value, and `code` for a wrong one. */
export const orRequired = (code: FieldCode = 'invalid') => ({
  error: ({ input }: { input?: unknown }) => (input == null || input === '' ? 'required' : code),
});

/** Counts code points, where `length` would count a simple emoji as two. */
export const characterCount = (text: string) => Array.from(text).length;

// Control characters, halves of a surrogate pair and Unicode's own line breaks.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;
const VISIBLE = /[^\s\p{Cf}\p{M}]/u;
// The soft hyphen, zero-width spaces, and the marks that change the direction of writing.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
// Hangul's fillers and the empty Braille cell look like spaces, but Unicode does not class them so.
const FALSE_SPACES = /[\u115f\u1160\u2800\u3164\uffa0]/g;
// Joiners shape emoji and scripts such as Persian. After a space or a Latin character they join nothing.
const STRAY_JOINERS = /(^|[\s!-\u024f])[\u200c\u200d]+/g;

/** Trims a text, and drops the unseen characters that come along when it is pasted. */
export const cleanText = (text: string) =>
  text.replace(INVISIBLE, '').replace(FALSE_SPACES, ' ').replace(STRAY_JOINERS, '$1').trim();

/** One line of text that is not blank. */
export const lineSchema = (maxLength: number = LIMITS.nameLength) =>
  z
    .string(orRequired())
    .overwrite(cleanText)
    .refine((text) => VISIBLE.test(text), 'required')
    .refine((text) => !UNPRINTABLE.test(text), 'forbidden_character')
    .refine((text) => characterCount(text) <= maxLength, 'too_long');

/** One line that may be left out. Blank means none. */
export const optionalLineSchema = (maxLength: number) =>
  z
    .string()
    .nullish()
    .transform((text) => (text && VISIBLE.test(cleanText(text)) ? text : null))
    .pipe(lineSchema(maxLength).nullable());

/** Free text of several lines, possibly empty. */
export const paragraphSchema = z
  .string(orRequired())
  .overwrite((text) => cleanText(text).replace(/\r\n?|[\u2028\u2029]/g, '\n'))
  .refine((text) => !UNPRINTABLE.test(text.replace(/[\n\t]/g, '')), 'forbidden_character')
  .refine((text) => characterCount(text) <= LIMITS.notesLength, 'too_long');

export const reasonSchema = z.object({ reason: paragraphSchema.min(1, 'required') });

export const integerSchema = ({ min, max }: { min: number; max: number }, code: FieldCode = 'out_of_range') =>
  z.int(orRequired()).min(min, code).max(max, code);

/** A whole number in a query string. `1e1`, `0x10` and blanks are refused rather than coerced. */
export const queryInteger = (schema: z.ZodType<number, number>) =>
  z.string().regex(/^\d+$/).transform(Number).pipe(schema);

export const idSchema = z.guid(orRequired()).toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** 1900 to 2999, which PostgreSQL reads at any offset. */
const PLAUSIBLE_YEAR = /^(19|2\d)/;

export const daySchema = z.iso.date(orRequired('invalid_day')).regex(PLAUSIBLE_YEAR, 'invalid_day');
export const monthSchema = z.string(orRequired()).regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/);
export const instantSchema = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], orRequired())
  .pipe(z.string().regex(PLAUSIBLE_YEAR, 'invalid_day'));

const degreesSchema = (limit: number) =>
  z
    .number(orRequired())
    .min(-limit, 'out_of_range')
    .max(limit, 'out_of_range')
    // PostgreSQL raises an error when haversine squares a number as small as 1e-200.
    .overwrite((degrees) => (Math.abs(degrees) < 1e-9 ? 0 : degrees));
export const latitudeSchema = degreesSchema(90);
export const longitudeSchema = degreesSchema(180);
export const radiusKmSchema = integerSchema(LIMITS.radiusKm);
export const localeSchema = z.enum(LOCALES, orRequired());

export const disciplineSchema = z.enum(DISCIPLINES, orRequired());
export const disciplinesSchema = z
  .array(disciplineSchema, orRequired())
  .min(1, 'required')
  .overwrite((chosen) => [...new Set(chosen)]);
export const commaSeparatedDisciplinesSchema = z
  .string(orRequired())
  .trim()
  .min(1, 'required')
  .transform((text) => text.split(',').map((name) => name.trim()))
  .pipe(disciplinesSchema);
