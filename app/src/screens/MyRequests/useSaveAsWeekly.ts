import { entryFrom, entryKeyOf, type RequestDetail, type TimetableEntry } from '@releve/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/api/failure';
import { saveEntry, timetableQuery } from '@/api/timetable';

/** The offer to put a request in the timetable, unless it is there, and then what came of it. */
export function useSaveAsWeekly(request: RequestDetail | undefined) {
  const { t } = useTranslation();
  const { data: timetable } = useQuery(timetableQuery);
  // The entry takes the request's id, so a second tap saves the same one.
  const saving = useMutation({
    mutationFn: ({ id, timeZone, ...edit }: TimetableEntry) => saveEntry(id, edit),
  });

  if (saving.isSuccess) return { outcome: t('timetable.savedAsWeekly') };
  if (!request || !timetable) return {};
  const entry = entryFrom(request);
  if (timetable.map(entryKeyOf).includes(entryKeyOf(entry))) return {};
  return {
    outcome: saving.error ? failureText(saving.error) : undefined,
    action: {
      label: t(saving.isPending ? 'timetable.saving' : 'timetable.saveAsWeekly'),
      onPress: () => saving.mutate(entry),
    },
  };
}
