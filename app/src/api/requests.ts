import type { Card, RequestDetail } from '@releve/core';
import { callApi } from './client';

const pathOf = (id: string) => `/requests/${encodeURIComponent(id)}`;

export const fetchRequest = (id: string, signal: AbortSignal) =>
  callApi<RequestDetail>({ url: pathOf(id), signal });

export type RequestAction = 'claim' | 'withdraw' | 'cancel';

/** The version lets the server refuse a copy that was held up on the network until after a later change. */
export const actOnRequest = ({ id, version }: Card, action: RequestAction) =>
  callApi<RequestDetail>({ method: 'POST', url: `${pathOf(id)}/${action}`, params: { version } });
