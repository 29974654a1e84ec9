import type { Place } from '@releve/core';
import { callApi } from './client';

export const suggestPlaces = (q: string, signal: AbortSignal) =>
  callApi<{ items: Place[] }>({ url: '/geo/suggest', params: { q }, signal }).then(({ items }) => items);

export const resolvePlace = (address: string) => callApi<Place>({ url: '/geo/resolve', params: { address } });
