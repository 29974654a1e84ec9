import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { cleanText } from './fields';

/**
 * Overseas numbers are written like mainland ones, and only their first digits tell the country code.
 * The library cannot choose it: its small data set checks little more than length.
 */
const OVERSEAS_PREFIXES = {
  '262': /^(26[239]|268[89]|639(?!98)|69[23]|7092|7093[5-9])/, // Réunion and Mayotte; 06 39 98 is for fiction
  '508': /^(508|708[45])/, // Saint-Pierre-et-Miquelon
  '590': /^(590|5987|69[01]|7090)/, // Guadeloupe, Saint-Barthélemy and Saint-Martin
  '594': /^(594|5988|694|7093[0-4])/, // Guyane
  '596': /^(596|5989|69[67]|7091)/, // Martinique
};

function withCountryCode(nineDigits: string) {
  const [code = '33'] = Object.entries(OVERSEAS_PREFIXES).find(([, prefix]) => prefix.test(nineDigits)) ?? [];
  // Saint-Pierre's 0508 is its country code already.
  return `+${code}${nineDigits.replace(/^508/, '')}`;
}

function internationalForm(typed: string): string | undefined {
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'FR', extract: false });
  if (!phone) return undefined;
  const { countryCallingCode: code, nationalNumber, number } = phone;
  const hasNineDigits = /^[1-9]\d{8}$/.test(nationalNumber);
  if (code === '33' && hasNineDigits) return withCountryCode(nationalNumber);
  // An overseas range may be newer than the library's data.
  return (code in OVERSEAS_PREFIXES && hasNineDigits) || phone.isValid() ? number : undefined;
}

/** A phone number however it is spelled, as E.164; blank means none. */
export const phoneSchema = z
  .string('invalid_phone')
  .overwrite((typed) => cleanText(typed).replace(/\s/g, ' '))
  .max(40, 'invalid_phone')
  .nullish()
  .transform((typed, context): string | null => {
    if (!typed) return null;
    const number = internationalForm(typed);
    if (number === undefined) context.addIssue({ code: 'custom', message: 'invalid_phone' });
    return number ?? null;
  });

/** A stored number, spaced for reading. */
export const phoneText = (number: string) =>
  parsePhoneNumberFromString(number)?.formatInternational() ?? number;
