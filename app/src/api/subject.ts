import type { Page, Parsed, Route } from '@releve/core';
import { infiniteQueryOptions, queryOptions, type QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { callApi } from './client';
import { queryClient } from './queryClient';
import type { RouteInput } from './routeCall';

/** A subject's query has the key `[SUBJECTS, subject, route's path, input]`. */
export const SUBJECTS = 'subjects';

// What leaves the cache leaves the device too, and could not be shown offline.
queryClient.setQueryDefaults([SUBJECTS], { gcTime: Infinity });

/** A first fetch under way may predate the change, and invalidating alone would leave it running. */
export async function refreshQueries(filter: { queryKey: QueryKey }) {
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

export const refreshEverySubject = () => void refreshQueries({ queryKey: [SUBJECTS] });

type ListRoute = Route & { response: z.ZodType<Page<unknown>> };
type ItemOf<R extends ListRoute> = Parsed<R, 'response'> extends Page<infer Item> ? Item : never;

/** Queries that go stale together. They are refreshed after a lost connection, and stored for offline use. */
export function defineSubject(name: string) {
  const keyOf = (route: Route, input: unknown): QueryKey => [SUBJECTS, name, route.path, input];
  return {
    query: <R extends Route>(route: R, input: RouteInput<R> & object) =>
      queryOptions({
        queryKey: keyOf(route, input),
        queryFn: ({ signal }) => callApi(route, { ...input, signal }),
      }),

    /** Reads a list page by page, and shows it as one array. */
    pages: <R extends ListRoute>(route: R, input: RouteInput<R> & { query: object }) =>
      infiniteQueryOptions({
        queryKey: keyOf(route, { ...input, paged: true }),
        queryFn: ({ pageParam, signal }) => {
          const query = { ...input.query, cursor: pageParam ?? undefined };
          return callApi(route, { ...input, query, signal }) as Promise<Page<ItemOf<R>>>;
        },
        initialPageParam: null as string | null,
        getNextPageParam: (page) => page.nextCursor,
        select: ({ pages }) => pages.flatMap((page) => page.items),
      }),

    refresh: () => refreshQueries({ queryKey: [SUBJECTS, name] }),
  };
}
