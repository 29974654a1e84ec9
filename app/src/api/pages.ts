import type { Page } from '@releve/core';
import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';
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
