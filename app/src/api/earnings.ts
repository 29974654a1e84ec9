import { API, type Month, type Page, type RequestDetail } from '@releve/core';
import { useMutation, type InfiniteData } from '@tanstack/react-query';
import { callApi, download } from './client';
import { queryClient } from './queryClient';
import { defineSubject, SUBJECTS } from './subject';

// Earnings go stale with one's requests.
const SUBJECT = 'requests';
const requests = defineSubject(SUBJECT);

export const refreshEarnings = requests.refresh;

export const earningsQuery = (year: number) => requests.query(API.readEarnings, { query: { year } });

export const coversOfMonthQuery = (month: Month) => requests.pages(API.listMyCovers, { query: { month } });

export const unpaidCoversQuery = (unpaidBefore: Month) =>
  requests.pages(API.listMyCovers, { query: { unpaidBefore } });

function replaceInLists(cover: RequestDetail) {
  const replaceIn = (page: Page<RequestDetail>) => ({
    ...page,
    items: page.items.map((item) => (item.id === cover.id ? cover : item)),
  });
  queryClient.setQueriesData<InfiniteData<Page<RequestDetail>>>(
    { queryKey: [SUBJECTS, SUBJECT, API.listMyCovers.path, { paged: true }] },
    (list) => list && { ...list, pages: list.pages.map(replaceIn) },
  );
}

/** The marks of one cover take turns, so that the last tap is the one that stays. */
export const usePaidMark = (id: string, onSaved?: (cover: RequestDetail) => void) =>
  useMutation({
    scope: { id: `paid ${id}` },
    mutationFn: (paid: boolean) => callApi(API.markPaid, { params: { id }, body: { paid } }),
    onSuccess(cover) {
      replaceInLists(cover);
      onSaved?.(cover);
    },
    onSettled: () => void requests.refresh(),
  });

/** As bytes: reading it as text would drop the byte-order mark. */
export const downloadEarnings = (year: number) =>
  download(API.exportEarnings, 'arraybuffer', { query: { year } });
