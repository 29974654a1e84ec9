import { DAY_MS } from '@releve/core';
import { InfiniteQueryObserver, noop } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { myCoversQuery, myRequestsQuery, ownListQueries } from './requests';

/**
 * Loads one's lists before they are opened, so that they are stored by the time the network is gone.
 * Those of classes to come are kept current, and covers whole, until the returned function is called.
 */
export function keepRequestsForOffline() {
  const covers = new InfiniteQueryObserver(queryClient, myCoversQuery('upcoming'));
  const stops = [
    covers.subscribe(({ hasNextPage, isFetching, isError }) => {
      if (hasNextPage && !isFetching && !isError) void covers.fetchNextPage();
    }),
    ...[myRequestsQuery('open'), myRequestsQuery('covered')].map((list) =>
      new InfiniteQueryObserver(queryClient, list).subscribe(noop),
    ),
  ];
  for (const list of ownListQueries())
    queryClient.infiniteQuery({ ...list, staleTime: DAY_MS, pages: 1 }).catch(noop);
  return () => stops.forEach((stop) => stop());
}
