import { dayIn, endOf, epochMs, MINUTE_MS, type RequestDetail } from '@releve/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useMe } from '@/api/me';
import type { myRequestsQuery } from '@/api/requests';
import { useDayName } from '@/requests/useDayName';
import { useClock } from '@/stores/clock';

/** A phone's clock may run ahead of the server's, which would then still list the class as upcoming. */
const CLOCK_LEAD_MS = MINUTE_MS;

/** A list of one's own requests or covers, fetched again when one starts or ends: the server sends no event then. */
export function useOwnRequests(options: ReturnType<typeof myRequestsQuery>) {
  const query = useInfiniteQuery(options);
  const { commitments } = useMe();

  const onTick = useEffectEvent((now: Date) => {
    const moments = [...commitments, ...(query.data ?? [])].flatMap((request) => [
      epochMs(request.startsAt),
      epochMs(endOf(request)),
    ]);
    const readAt = query.dataUpdatedAt - CLOCK_LEAD_MS;
    if (moments.some((moment) => readAt < moment && moment <= now.getTime())) void query.refetch();
  });
  useEffect(() => useClock.subscribe(({ now }) => onTick(now)), []);

  return query;
}

export function useDayTitle() {
  const dayName = useDayName();
  return ({ startsAt, timeZone }: RequestDetail) => dayName(dayIn(startsAt, timeZone));
}
