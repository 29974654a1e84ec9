// Not a subject: what someone searches for is neither stored nor refreshed.
import { API } from '@releve/core';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient } from './queryClient';

export const suggestedPlacesQuery = (q: string) =>
  queryOptions({
    queryKey: ['places', 'suggested', q],
    queryFn: async ({ signal }) => (await callApi(API.suggestPlaces, { query: { q }, signal })).items,
  });

export const resolvedPlaceQuery = (address: string) =>
  queryOptions({
    queryKey: ['places', 'resolved', address],
    queryFn: () => callApi(API.resolvePlace, { query: { address } }),
  });

/** Through the cache, where the address field finds the answer's corrections. */
export const resolvePlace = (address: string) => queryClient.query(resolvedPlaceQuery(address));
