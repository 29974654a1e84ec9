import { cardSchema, inZone } from '@releve/core';
import * as z from 'zod';
import { readForAccount, writeForAccount } from '@/stores/accountStorage';
import { listQuerySchema, matches } from './listQuery';
import type { BrowseList } from './listReducer';

const STORED_AS = 'classes';
/** About 350 KB. Android cannot read back a value of over 2 MB. */
export const STORED_CARDS = 1000;

// Formatting throws on a start or a zone that it cannot read.
const storedCardSchema = cardSchema.extend({ startsAt: z.iso.datetime(), day: z.iso.date() });
const storedCardsSchema = storedCardSchema
  .array()
  .refine((cards) =>
    [...new Set(cards.map(({ timeZone }) => timeZone))].every((zone) => inZone(new Date(), zone).isValid),
  )
  .transform((cards) => cards.map((card) => ({ ...card, arrivedLive: false })));

const storedListSchema = z.union([
  z.object({
    known: storedCardsSchema,
    completeLoads: z.object({ query: listQuerySchema, atMs: z.number() }).array(),
  }),
  // Release 0.1 stored a first page alone.
  storedCardsSchema.transform((known) => ({ known, completeLoads: [] })),
]);

export const readStoredList = () => readForAccount(STORED_AS, storedListSchema);

/** Keeps what has been loaded for the next start. If that is too much, the current query's first cards. */
export function storeList({ query, claimant, known, completeLoads }: BrowseList) {
  if (!query) return;
  writeForAccount(
    STORED_AS,
    known.length <= STORED_CARDS
      ? { known, completeLoads }
      : {
          known: known.filter((card) => matches(card, query, claimant)).slice(0, STORED_CARDS),
          completeLoads: [],
        },
  );
}
