import { DAY_MS, type Commitment } from '@releve/core';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { currentMe, onMeChange } from './me';
import { queryClient } from './queryClient';
import { listedIn, myCoversQuery, myRequestsQuery, type OwnList } from './requests';

const versionsOf = (requests: Pick<Commitment, 'id' | 'version'>[]) =>
  requests
    .map(({ id, version }) => `${id} ${version}`)
    .sort()
    .join();

/** Whether these lists hold anything other than the account's commitments of this kind, at their versions. */
function differ(lists: OwnList[], kind: Commitment['kind']) {
  const listed = lists.flatMap(listedIn).filter(({ status }) => status !== 'cancelled');
  const held = currentMe()?.commitments.filter((commitment) => commitment.kind === kind) ?? [];
  return versionsOf(listed) !== versionsOf(held);
}

/** Fetches a list that no screen shows, when it is behind or a day old. Returns what stops it. */
function keep(list: OwnList, { isBehind = (): boolean => false, whole = false } = {}) {
  const ageMs = () => Date.now() - (queryClient.getQueryState(list.queryKey)?.dataUpdatedAt ?? 0);
  const enabled = () => ageMs() > DAY_MS || isBehind();
  const observer = new InfiniteQueryObserver(queryClient, { ...list, enabled });
  return [
    observer.subscribe(({ hasNextPage, isFetching, isError }) => {
      if (whole && hasNextPage && !isFetching && !isError) void observer.fetchNextPage();
    }),
    onMeChange((me) => {
      if (me && enabled()) void observer.refetch({ cancelRefetch: false });
    }),
  ];
}

/** Keeps one's lists stored for when the network is gone, until the returned function is called. */
export function keepRequestsForOffline() {
  const covers = myCoversQuery('upcoming');
  const requests = [myRequestsQuery('open'), myRequestsQuery('covered')];
  const history = [myCoversQuery('past'), myRequestsQuery('past'), myRequestsQuery('cancelled')];
  const stops = [
    ...keep(covers, { isBehind: () => differ([covers], 'cover'), whole: true }),
    ...requests.flatMap((list) => keep(list, { isBehind: () => differ(requests, 'request') })),
    ...history.flatMap((list) => keep(list)),
  ];
  return () => stops.forEach((stop) => stop());
}
