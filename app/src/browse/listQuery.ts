import {
  daySchema,
  disciplineSchema,
  isWithinRadius,
  radiusKmSchema,
  type Card,
  type Day,
} from '@releve/core';
import { z } from 'zod';

/** What the list asks the server for. A new filter needs a line in `matches` and one in `includes`. */
export const listQuerySchema = z.object({
  radiusKm: radiusKmSchema,
  /** None means all of them. */
  disciplines: z.array(disciplineSchema),
  from: daySchema.optional(),
  to: daySchema.optional(),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

export const queryKeyOf = (query: ListQuery | null) => JSON.stringify(query);

/** The server's filters, applied on the phone to live and stored cards. */
export const matches = (card: Card & { day: Day }, { radiusKm, disciplines, from, to }: ListQuery) =>
  isWithinRadius(card.distanceM, radiusKm) &&
  (disciplines.length === 0 || disciplines.includes(card.discipline)) &&
  (from === undefined || card.day >= from) &&
  (to === undefined || card.day <= to);

/** Whether every card that matches `narrow` also matches `wide`. */
export const includes = (wide: ListQuery, narrow: ListQuery) =>
  wide.radiusKm >= narrow.radiusKm &&
  (wide.disciplines.length === 0 ||
    (narrow.disciplines.length > 0 && narrow.disciplines.every((one) => wide.disciplines.includes(one)))) &&
  (wide.from === undefined || (narrow.from !== undefined && narrow.from >= wide.from)) &&
  (wide.to === undefined || (narrow.to !== undefined && narrow.to <= wide.to));
