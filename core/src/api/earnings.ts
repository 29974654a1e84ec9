import * as z from 'zod';
import { integerSchema, orRequired, queryInteger } from './fields';

export const paidMarkSchema = z.object({ paid: z.boolean(orRequired()) });

/** The default is this year, at the caller's base. */
export const yearQuerySchema = z.object({
  year: queryInteger(integerSchema({ min: 1900, max: 2999 })).optional(),
});

const monthEarningsSchema = z.object({
  month: z.string(),
  classCount: z.number(),
  /** Covers that have ended. */
  earnedCents: z.number(),
  /** Covers marked as paid, even in advance. */
  paidCents: z.number(),
  /** Covers that have ended and are not marked as paid. */
  unpaidCents: z.number(),
  upcomingCents: z.number(),
});
export type MonthEarnings = z.infer<typeof monthEarningsSchema>;

export const earningsSchema = z.object({ months: z.array(monthEarningsSchema) });

export const earningsFileName = (year: number) => `releve-${year}.csv`;
