import type { RequestDetail } from '@releve/core';
import { queryOptions } from '@tanstack/react-query';
import { fetchAnew, queryClient } from '@/api/queryClient';
import { fetchRequest } from '@/api/requests';
import { refreshMe } from '@/api/session';
import { listSync } from '@/browse/listStore';

export const detailKey = (id: string) => ['requests', 'detail', id];

export function refetchMeAndRequests() {
  void refreshMe();
  void fetchAnew(['requests']);
}

export function refetchEverything() {
  refetchMeAndRequests();
  void fetchAnew(['notifications']);
  void fetchAnew(['review']);
}

/** Tells Browse what an answer says of a class, without waiting for a socket that may be down. */
export function reflectInList(request: RequestDetail) {
  const { id, version, status } = request;
  if (status !== 'open') listSync.apply({ type: 'closed', id, version });
}

/** This detail, or the one already held if that is later: answers can cross. */
function laterOf(request: RequestDetail) {
  const held = queryClient.getQueryData<RequestDetail>(detailKey(request.id));
  return held && held.version > request.version ? held : request;
}

export const detailQuery = (id: string) =>
  queryOptions({
    queryKey: detailKey(id),
    async queryFn({ signal }) {
      const request = await fetchRequest(id, signal);
      reflectInList(request);
      return laterOf(request);
    },
  });

export function rememberDetail(request: RequestDetail) {
  queryClient.setQueryData(detailKey(request.id), laterOf(request));
}
