import {
  daySchema,
  disciplineSchema,
  payCentsSchema,
  radiusKmSchema,
  shiftDay,
  weekPositionIn,
  type Day,
} from '@releve/core';
import * as z from 'zod';
import type { ListQuery } from './listQuery';

export const NAMED_PERIODS = ['any', 'today', 'tomorrow', 'week'] as const;

export const filtersSchema = z.object({
  /** Null follows the profile's radius. */
  radiusKm: radiusKmSchema.nullable(),
  /** The profile's radius when last seen, to notice a change made while the app was closed. */
  profileRadiusKm: radiusKmSchema.optional(),
  disciplines: z.array(disciplineSchema),
  /** A named period moves with the calendar; chosen days stay until they are past. */
  period: z.union([z.enum(NAMED_PERIODS), z.object({ from: daySchema, to: daySchema })]),
  minPayCents: payCentsSchema.default(0),
  coverable: z.boolean().default(false),
});
export type Filters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: Filters = {
  radiusKm: null,
  disciplines: [],
  period: 'any',
  minPayCents: 0,
  coverable: false,
};

export const hasFilters = ({ radiusKm, disciplines, period, minPayCents, coverable }: Filters) =>
  radiusKm !== null || disciplines.length > 0 || period !== 'any' || minPayCents > 0 || coverable;

/** What must change in filters that the calendar or the profile has overtaken; null when nothing must. */
export function overdueChange(filters: Filters, profileRadiusKm: number, today: Day) {
  const { period } = filters;
  const change: Partial<Filters> = {};
  if (typeof period !== 'string' && period.from < today) {
    change.period = period.to < today ? 'any' : { from: today, to: period.to };
  }
  if (filters.profileRadiusKm !== profileRadiusKm) {
    change.profileRadiusKm = profileRadiusKm;
    if (filters.profileRadiusKm !== undefined) change.radiusKm = null;
  }
  return Object.keys(change).length > 0 ? change : null;
}

function daysOf(period: Filters['period'], today: Day): Pick<ListQuery, 'from' | 'to'> {
  switch (period) {
    case 'any':
      return {};
    case 'today':
      return { from: today, to: today };
    case 'tomorrow':
      return { from: shiftDay(today, 1), to: shiftDay(today, 1) };
    case 'week': {
      const daysToSunday = (7 - weekPositionIn(today, 'UTC').weekday) % 7;
      return { from: today, to: shiftDay(today, daysToSunday) };
    }
    default:
      return period;
  }
}

export const queryFor = (filters: Filters, profileRadiusKm: number, today: Day): ListQuery => ({
  radiusKm: filters.radiusKm ?? profileRadiusKm,
  disciplines: filters.disciplines,
  ...daysOf(filters.period, today),
  ...(filters.minPayCents > 0 && { minPayCents: filters.minPayCents }),
  ...(filters.coverable && { coverable: true }),
});
