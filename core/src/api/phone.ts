import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

// Overseas numbers are written like mainland ones but have their own country codes. The 09 range is shared.
const OVERSEAS_THEN_MAINLAND = ['RE', 'GP', 'MQ', 'GF', 'YT', 'FR'] as const;
const plansFor = (typed: string) => (typed.startsWith('09') ? (['FR'] as const) : OVERSEAS_THEN_MAINLAND);

const internationalForm = (typed: string) =>
  plansFor(typed)
    .map((plan) => parsePhoneNumberFromString(typed, { defaultCountry: plan, extract: false }))
    .find((phone) => phone?.isValid())?.number;

/** A phone number however it is spelled, as E.164; blank means none. */
export const phoneSchema = z
  .string('invalid_phone')
  .trim()
  .max(40, 'invalid_phone')
  .nullish()
  .transform((typed, context): string | null => {
    if (!typed) return null;
    const number = internationalForm(typed);
    if (number === undefined) context.addIssue({ code: 'custom', message: 'invalid_phone' });
    return number ?? null;
  });

/** A stored number in the groups in which people read it. */
export const phoneText = (number: string) =>
  parsePhoneNumberFromString(number)?.formatInternational() ?? number;
