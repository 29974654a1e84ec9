import { API, LIMITS, type BatchProgress, type Card, type NewBatch, type Page } from '@releve/core';
import { callApi } from './client';
import { queryClient } from './queryClient';
import { refreshMeAndRequests, rememberDetail } from './requests';
import { defineSubject, refreshQueries } from './subject';

// A batch is made of requests, and goes stale with them.
const requests = defineSubject('requests');

export const myBatchesQuery = requests.query(API.listMyBatches, {});

/** A batch's open classes within one's radius. One page holds them all. */
export const batchCardsQuery = (batchId: string) => ({
  ...requests.query(API.browseRequests, { query: { batchId, limit: LIMITS.batchSize } }),
  meta: { batchId },
});

/** Fetches again the batch that lists this request, or now should. */
export function refreshBatchOf({ id, batchId }: { id: string; batchId?: string | null }) {
  for (const { meta, state, queryKey } of queryClient.getQueryCache().getAll()) {
    if (!meta?.batchId) continue;
    const isListed = (state.data as Page<Card> | undefined)?.items.some((card) => card.id === id) ?? false;
    if (isListed || meta.batchId === batchId) void refreshQueries({ queryKey });
  }
}

export const postBatch = (body: NewBatch) => callApi(API.postBatch, { body }).finally(refreshMeAndRequests);

export const cancelOpenRequests = ({ id, openIds }: BatchProgress) =>
  callApi(API.cancelBatch, { params: { id }, body: { requestIds: openIds } }).finally(refreshMeAndRequests);

/** An ordinary claim, on the terms that the card showed. */
export const claimCard = ({ id, version }: Card) =>
  callApi(API.claimRequest, { params: { id }, query: { version } }).then(rememberDetail);
