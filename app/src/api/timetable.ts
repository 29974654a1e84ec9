import { API, MINUTE_MS, type TimetableEdit, type TimetableEntry } from '@releve/core';
import { queryOptions } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient } from './queryClient';
import { defineSubject } from './subject';

const timetable = defineSubject('timetable');

export const timetableQuery = queryOptions({
  ...timetable.query(API.readTimetable, {}),
  select: ({ items }) => items,
  // Every class that is opened asks for it, and only its owner changes it.
  staleTime: MINUTE_MS,
});

/** Past posts as weekly classes, which therefore go stale with one's requests. */
export const suggestedEntriesQuery = queryOptions({
  ...defineSubject('requests').query(API.suggestTimetableEntries, {}),
  select: ({ items }) => items,
});

function replaceEntry(id: string, replacement: TimetableEntry[]) {
  queryClient.setQueryData(
    timetableQuery.queryKey,
    (held) => held && { items: [...held.items.filter((entry) => entry.id !== id), ...replacement] },
  );
}

const refresh = () => void timetable.refresh();

export const saveEntry = (id: string, body: TimetableEdit) =>
  callApi(API.saveTimetableEntry, { params: { id }, body })
    .then((entry) => replaceEntry(id, [entry]))
    .finally(refresh);

export const deleteEntry = (id: string) =>
  callApi(API.deleteTimetableEntry, { params: { id } })
    .then(() => replaceEntry(id, []))
    .finally(refresh);
