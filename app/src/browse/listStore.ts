import { LIMITS, type Card, type Page } from '@releve/core';
import { create } from 'zustand';
import { callApi } from '@/api/client';
import { createListSync, INITIAL_LIST_STATE, type FetchPage } from './listSync';

export const useBrowseList = create(() => INITIAL_LIST_STATE);

const fetchCards: FetchPage = ({ disciplines, ...range }, cursor, signal) =>
  callApi<Page<Card>>({
    url: '/requests',
    params: { ...range, discipline: disciplines.join(',') || undefined, cursor, limit: LIMITS.pageSize.max },
    signal,
  });

export const listSync = createListSync(useBrowseList, fetchCards);
