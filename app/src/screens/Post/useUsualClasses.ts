import { distinctEntries } from '@releve/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { suggestedEntriesQuery, timetableQuery } from '@/api/timetable';

const ENOUGH_ENTRIES = 3;

/** The timetable, filled out with past posts while it holds only a few classes. A newcomer has none. */
export function useUsualClasses() {
  const { data: timetable } = useQuery(timetableQuery);
  const isSparse = timetable !== undefined && timetable.length < ENOUGH_ENTRIES;
  const { data: suggested } = useQuery({ ...suggestedEntriesQuery, enabled: isSparse });
  return useMemo(
    () => distinctEntries([...(timetable ?? []), ...(isSparse && suggested ? suggested : [])]),
    [timetable, isSparse, suggested],
  );
}
