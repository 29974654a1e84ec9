import * as z from 'zod';
import { cleanText, orRequired } from './api/fields';
import { LIMITS } from './limits';

export const payCentsSchema = z
  .int(orRequired('pay_not_a_number'))
  .min(0, 'pay_out_of_range')
  .max(LIMITS.maxPayCents, 'pay_out_of_range');

// The euro sign may stand before, after or in place of the decimal mark, as in "35€50".
const TYPED_AMOUNT = /^€?\s*(?<euros>-?\d+)\s*(?:[.,€]\s*(?<decimals>\d*))?\s*€?$/;

/** An amount of euros as people type it, read as whole cents without floating point. */
export const typedPaySchema = z
  .string('required')
  .transform((typed, context) => {
    const refuse = (message: string) => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const text = cleanText(typed).replace(/eur(os?)?/i, '€');
    if (text === '') return refuse('required');
    const { euros, decimals = '' } = TYPED_AMOUNT.exec(text)?.groups ?? {};
    if (euros === undefined) return refuse('pay_not_a_number');
    if (decimals.length > 2) return refuse('pay_too_precise');
    const cents = Number(euros + decimals.padEnd(2, '0'));
    return Number.isSafeInteger(cents) ? cents : refuse('pay_out_of_range');
  })
  .pipe(payCentsSchema);
