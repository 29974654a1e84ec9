import {
  cardBlockFor,
  daySchema,
  disciplineSchema,
  isWithinRadius,
  payCentsSchema,
  radiusKmSchema,
  type Card,
  type Claimant,
  type Day,
} from '@releve/core';
import * as z from 'zod';

/** What the list asks the server for. A new filter needs a line in `matches` and one in `includes`. */
export const listQuerySchema = z.object({
  radiusKm: radiusKmSchema,
  /** None means all of them. */
  disciplines: z.array(disciplineSchema),
  from: daySchema.optional(),
  to: daySchema.optional(),
  minPayCents: payCentsSchema.optional(),
  coverable: z.literal(true).optional(),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

const verdicts = new WeakMap<Card, { claimant: Claimant; canCover: boolean }>();

/** Cached, since every event filters the whole list again. It ignores the time: `listedCards` drops what has started. */
function canCover(card: Card, claimant: Claimant) {
  let verdict = verdicts.get(card);
  if (verdict?.claimant !== claimant) {
    verdict = { claimant, canCover: cardBlockFor(card, claimant, new Date(0)) === null };
    verdicts.set(card, verdict);
  }
  return verdict.canCover;
}

/** The server's filters, applied on the phone to live and stored cards. */
export const matches = (
  card: Card & { day: Day },
  { radiusKm, disciplines, from, to, minPayCents = 0, coverable }: ListQuery,
  claimant: Claimant | null,
) =>
  isWithinRadius(card.distanceM, radiusKm) &&
  (disciplines.length === 0 || disciplines.includes(card.discipline)) &&
  (from === undefined || card.day >= from) &&
  (to === undefined || card.day <= to) &&
  card.payCents >= minPayCents &&
  (!coverable || (claimant !== null && canCover(card, claimant)));

/** Whether every card that matches `narrow` also matches `wide`. */
export const includes = (wide: ListQuery, narrow: ListQuery) =>
  wide.radiusKm >= narrow.radiusKm &&
  (wide.disciplines.length === 0 ||
    (narrow.disciplines.length > 0 && narrow.disciplines.every((one) => wide.disciplines.includes(one)))) &&
  (wide.from === undefined || (narrow.from !== undefined && narrow.from >= wide.from)) &&
  (wide.to === undefined || (narrow.to !== undefined && narrow.to <= wide.to)) &&
  (wide.minPayCents ?? 0) <= (narrow.minPayCents ?? 0) &&
  (!wide.coverable || narrow.coverable === true);
