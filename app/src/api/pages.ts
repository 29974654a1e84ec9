import type { Page } from '@releve/core';
import { infiniteQueryOptions, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from './client';

/** The query that reads one of the API's lists page by page, and shows it as one array. */
export const pagedQuery = <Item>(queryKey: QueryKey, url: string, params?: Record<string, string>) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi<Page<Item>>({ url, params: { ...params, cursor }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

/**
 * Fetches further pages for as long as they are wanted. A refetch under way is waited for:
 * cancelling it, as the library would, leaves the rows out of date.
 */
export function useMorePages(query: UseInfiniteQueryResult, areWanted: boolean) {
  const { data, dataUpdatedAt, hasNextPage, isError, fetchNextPage } = query;
  const isDue = areWanted && hasNextPage && !isError;
  useEffect(() => {
    if (isDue) void fetchNextPage({ cancelRefetch: false });
  }, [isDue, data, dataUpdatedAt, fetchNextPage]);
}
