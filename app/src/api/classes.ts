import { LIMITS, type Card, type Page, type RequestDetail } from '@releve/core';
import type { FetchPage } from '../live/listSync';
import { callApi } from './client';

export const fetchCards: FetchPage = ({ disciplines, ...range }, cursor, signal) =>
  callApi<Page<Card>>({
    url: '/requests',
    params: { ...range, discipline: disciplines.join(',') || undefined, cursor, limit: LIMITS.pageSize.max },
    signal,
  });

const pathOf = (id: string) => `/requests/${encodeURIComponent(id)}`;

export const fetchClass = (id: string, signal: AbortSignal) =>
  callApi<RequestDetail>({ url: pathOf(id), signal });

export type ClassAction = 'claim' | 'withdraw' | 'cancel';

/** The version lets the server refuse a copy that was held up on the network until after a later change. */
export const actOnClass = ({ id, version }: Card, action: ClassAction) =>
  callApi<RequestDetail>({ method: 'POST', url: `${pathOf(id)}/${action}`, params: { version } });
