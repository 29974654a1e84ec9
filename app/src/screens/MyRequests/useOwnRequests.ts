import { epochMs, hasStarted, MINUTE_MS, type TimeSpan } from '@releve/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useMe } from '@/api/me';
import type { myRequestsQuery } from '@/api/requests';
import { useClock } from '@/stores/clock';

/** A phone's clock may run ahead of the server's, which would then still list the class as upcoming. */
const CLOCK_LEAD_MS = MINUTE_MS;

/** A list of one's own classes. No event says that a class has started and moved to Past, so the clock does. */
export function useOwnRequests(options: ReturnType<typeof myRequestsQuery>) {
  const query = useInfiniteQuery(options);
  const { commitments } = useMe();

  const onTick = useEffectEvent((now: Date) => {
    const startedSinceRead = (request: TimeSpan) =>
      hasStarted(request, now) && epochMs(request.startsAt) > query.dataUpdatedAt - CLOCK_LEAD_MS;
    if ([...commitments, ...(query.data ?? [])].some(startedSinceRead)) void query.refetch();
  });
  useEffect(() => useClock.subscribe(({ now }) => onTick(now)), []);

  return query;
}
