import { cardSchema, inZone, LIMITS, type Card, type Page } from '@releve/core';
import { create } from 'zustand';
import { callApi } from '@/api/client';
import { readForAccount, writeForAccount } from '@/stores/accountStorage';
import { listedCards } from './listReducer';
import { createListSync, INITIAL_LIST_STATE, type FetchPage } from './listSync';

const STORED_AS = 'classes';

export const useBrowseList = create(() => INITIAL_LIST_STATE);

const fetchCards: FetchPage = ({ disciplines, ...range }, cursor, signal) =>
  callApi<Page<Card>>({
    url: '/requests',
    params: { ...range, discipline: disciplines.join(',') || undefined, cursor, limit: LIMITS.pageSize.max },
    signal,
  });

export const listSync = createListSync(useBrowseList, fetchCards);

// Formatting throws on a start or a zone that it cannot read.
const storedCardsSchema = cardSchema
  .refine(({ startsAt, timeZone }) => inZone(startsAt, timeZone).isValid)
  .array();

export const readStoredCards = () => readForAccount(STORED_AS, storedCardsSchema);

/** Keeps the first page for the next start. Only what the server has confirmed replaces it. */
export function storeCards() {
  const { list, answered } = useBrowseList.getState();
  if (answered) writeForAccount(STORED_AS, listedCards(list, new Date()).slice(0, LIMITS.pageSize.max));
}
