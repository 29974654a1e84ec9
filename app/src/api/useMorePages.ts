import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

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
