import { zodResolver } from '@hookform/resolvers/zod';
import { entryKeyOf, LIMITS, type TimetableEntry } from '@releve/core';
import { useForm } from 'react-hook-form';
import { ApiError } from '@/api/failure';
import { deleteEntry, saveEntry } from '@/api/timetable';
import {
  BLANK_FORM,
  entryFormSchema,
  formOfEntry,
  type CheckedEntry,
  type PostForm,
} from '@/posting/postForm';
import { useClassSubmission } from '@/posting/useClassSubmission';
import { useStableIds } from '@/posting/useStableIds';
import { currentLocale } from '@/stores/language';

/** Saves one entry for each weekday. One that the timetable already has is replaced, not doubled. */
export function useEntryForm(timetable: TimetableEntry[], edited: TimetableEntry | undefined) {
  const ids = useStableIds();
  const form = useForm<PostForm, unknown, CheckedEntry>({
    resolver: zodResolver(entryFormSchema),
    defaultValues: edited ? formOfEntry(edited, currentLocale()) : BLANK_FORM,
    mode: 'onTouched',
  });

  const submission = useClassSubmission(form, async ({ weekdays, ...fields }) => {
    const editedWeekday = edited && (weekdays.includes(edited.weekday) ? edited.weekday : weekdays[0]);
    const writes = weekdays.map((weekday) => {
      const edit = { ...fields, weekday };
      const same = timetable.find((entry) => entryKeyOf(entry) === entryKeyOf(edit));
      const replaced = same ?? (weekday === editedWeekday ? edited : undefined);
      return { id: replaced?.id ?? ids.of(String(weekday)), edit };
    });
    // The server would refuse only the last few, and leave the class saved for some of its days.
    if (new Set([...timetable, ...writes].map(({ id }) => id)).size > LIMITS.timetableEntries)
      throw new ApiError({ kind: 'refused', code: 'timetable_full' });

    for (const { id, edit } of writes) await saveEntry(id, edit);
    if (edited && !writes.some(({ id }) => id === edited.id)) await deleteEntry(edited.id);
  });

  return { form, submission };
}
