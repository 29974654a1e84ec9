import { cardSchema, inZone, LIMITS } from '@releve/core';
import { create } from 'zustand';
import { fetchCards } from '../api/classes';
import { listedCards } from '../live/classList';
import { createListSync, INITIAL_LIST_STATE } from '../live/listSync';
import { readForAccount, writeForAccount } from './accountStorage';

const STORED_AS = 'classes';

export const useClassList = create(() => INITIAL_LIST_STATE);

export const listSync = createListSync(useClassList, fetchCards);

// Formatting throws on a start or a zone that it cannot read.
const storedCardsSchema = cardSchema
  .refine(({ startsAt, timeZone }) => inZone(startsAt, timeZone).isValid)
  .array();

export const readStoredCards = () => readForAccount(STORED_AS, storedCardsSchema);

/** Keeps the first page for the next start. Only what the server has confirmed replaces it. */
export function storeCards() {
  const { list, answered } = useClassList.getState();
  if (answered) writeForAccount(STORED_AS, listedCards(list, new Date()).slice(0, LIMITS.pageSize.max));
}
