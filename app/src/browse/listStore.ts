import { API, LIMITS } from '@releve/core';
import { create } from 'zustand';
import { callApi } from '@/api/client';
import { onRequestDetail } from '@/api/requests';
import { createListSync, INITIAL_LIST_STATE, type FetchPage } from './listSync';

export const useBrowseList = create(() => INITIAL_LIST_STATE);

const fetchCards: FetchPage = ({ disciplines, ...range }, cursor, signal) =>
  callApi(API.browseRequests, {
    query: { ...range, discipline: disciplines, cursor: cursor ?? undefined, limit: LIMITS.pageSize.max },
    signal,
  });

export const listSync = createListSync(useBrowseList, fetchCards);

// An answer that shows a request as closed reaches the list even while the socket is down.
onRequestDetail(({ id, version, status }) => {
  if (status !== 'open') listSync.apply({ type: 'closed', id, version });
});
