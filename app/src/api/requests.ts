import {
  API,
  COVER_PERIODS,
  REQUEST_SEGMENTS,
  type Card,
  type CoverPeriod,
  type NewRequest,
  type RequestDetail,
  type RequestEdit,
  type RequestSegment,
} from '@releve/core';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { callApi } from './client';
import { refreshMe } from './me';
import { queryClient } from './queryClient';
import { defineSubject, refreshQueries } from './subject';

const requests = defineSubject('requests');

export const myRequestsQuery = (segment: RequestSegment) =>
  requests.pages(API.listMyRequests, { query: { segment } });

export const myCoversQuery = (when: CoverPeriod) => requests.pages(API.listMyCovers, { query: { when } });

export type OwnList = ReturnType<typeof myRequestsQuery>;

export const listedIn = ({ queryKey }: OwnList) =>
  queryClient.getQueryData(queryKey)?.pages.flatMap(({ items }) => items) ?? [];

/** One's own lists hold whole details, so a class opens offline even if it was never opened before. */
export const listedDetailsOf = (id: string) =>
  [...COVER_PERIODS.map(myCoversQuery), ...REQUEST_SEGMENTS.map(myRequestsQuery)]
    .flatMap(listedIn)
    .filter((request) => request.id === id);

const detailKey = (id: string) => requests.query(API.readRequest, { params: { id } }).queryKey;

const detailListeners = new Set<(request: RequestDetail) => void>();

/** Hears every detail that the server answers with. */
export const onRequestDetail = (listener: (request: RequestDetail) => void) =>
  void detailListeners.add(listener);

/** Announces a detail and returns it, or the one already held if that is later: answers can cross. */
function receiveDetail(request: RequestDetail) {
  for (const listener of detailListeners) listener(request);
  const held = queryClient.getQueryState(detailKey(request.id));
  // One that was restored from the device has had no update, and gives way to any answer.
  return held?.data && held.dataUpdateCount > 0 && held.data.version > request.version ? held.data : request;
}

export const detailQuery = (id: string) =>
  queryOptions({
    queryKey: detailKey(id),
    queryFn: ({ signal }) => callApi(API.readRequest, { params: { id }, signal }).then(receiveDetail),
  });

export function rememberDetail(request: RequestDetail) {
  queryClient.setQueryData(detailKey(request.id), receiveDetail(request));
}

export const detailReadAt = (id: string) => queryClient.getQueryState(detailKey(id))?.dataUpdatedAt ?? 0;

export const refreshDetail = (id: string) => void refreshQueries({ queryKey: detailKey(id) });

/** The account lists one's commitments, so it changes with one's requests. */
export function refreshMeAndRequests() {
  void refreshMe();
  void requests.refresh();
}

/** Safe to repeat: the server knows a post by the id that the app gave it. */
export async function postRequest(body: NewRequest) {
  const posted = await callApi(API.postRequest, { body });
  refreshMeAndRequests();
  return posted;
}

/** Refused as `outdated` if the request has changed since `seen`, which is then read again. */
export const editRequest = (seen: Card, body: RequestEdit) =>
  callApi(API.editRequest, { params: { id: seen.id }, query: { version: seen.version }, body })
    .then(rememberDetail)
    .finally(refreshMeAndRequests);

const ACTIONS = {
  claim: API.claimRequest,
  withdraw: API.withdrawFromRequest,
  askRelease: API.askRelease,
  reopen: API.reopenRequest,
};
export type RequestAction = keyof typeof ACTIONS | 'cancel';

/** Whatever the answer, or the lack of one, the request and the account are then read again. */
export const useRequestAction = (action: RequestAction) =>
  useMutation({
    // The version lets the server refuse a decision that was taken before a later change.
    mutationFn: ({ id, version }: Card) =>
      action === 'cancel'
        ? callApi(API.cancelRequest, { params: { id }, query: { ifVersion: version } })
        : callApi(ACTIONS[action], { params: { id }, query: { version } }),
    onSuccess: rememberDetail,
    onSettled: refreshMeAndRequests,
  });
