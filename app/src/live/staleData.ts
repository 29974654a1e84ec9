import type { RequestDetail } from '@releve/core';
import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { refreshMe } from '../api/session';
import { listSync } from '../stores/classList';

export const detailKey = (id: string) => ['classes', 'detail', id];

/** A first fetch under way may predate the change, and invalidating alone would leave it running. */
export function refetch(queryKey: QueryKey) {
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}

export function refetchOwnAffairs() {
  void refreshMe();
  refetch(['classes']);
}

export function refetchNotices() {
  void refreshMe();
  refetch(['notices']);
}

export function refetchEverything() {
  refetchOwnAffairs();
  refetch(['notices']);
  refetch(['review']);
}

/** Tells Browse what an answer says of a class, without waiting for a socket that may be down. */
export function reflectInList(request: RequestDetail) {
  const { id, version, status } = request;
  if (status !== 'open') listSync.apply({ type: 'closed', id, version });
}

/** This detail, or the one already held if that is later: answers can cross. */
export function laterOf(request: RequestDetail) {
  const held = queryClient.getQueryData<RequestDetail>(detailKey(request.id));
  return held && held.version > request.version ? held : request;
}

export function rememberDetail(request: RequestDetail) {
  queryClient.setQueryData(detailKey(request.id), laterOf(request));
}
