import type { RequestDetail } from '@releve/core';
import { queryOptions } from '@tanstack/react-query';
import { fetchClass } from '../api/classes';
import { fetchAnew, queryClient } from '../api/queryClient';
import { refreshMe } from '../api/session';
import { listSync } from '../stores/classList';

export const detailKey = (id: string) => ['classes', 'detail', id];

export function refetchOwnAffairs() {
  void refreshMe();
  void fetchAnew(['classes']);
}

export function refetchEverything() {
  refetchOwnAffairs();
  void fetchAnew(['notices']);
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
      const request = await fetchClass(id, signal);
      reflectInList(request);
      return laterOf(request);
    },
  });

export function rememberDetail(request: RequestDetail) {
  queryClient.setQueryData(detailKey(request.id), laterOf(request));
}
