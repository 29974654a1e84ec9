import { zodResolver } from '@hookform/resolvers/zod';
import { dayIn, hasNewTerms, type RequestDetail, type RequestEdit } from '@releve/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { editRequest } from '@/api/requests';
import { formRepeating, postFormSchema, type PostForm } from '@/posting/postForm';
import { useClassSubmission } from '@/posting/useClassSubmission';
import { useQuestion } from '@/posting/useQuestion';
import { useLocale } from '@/stores/language';

/** The form of a posted request. Fields that were not touched follow the request if it changes meanwhile. */
export function useEditing(request: RequestDetail) {
  const saved = { ...formRepeating(request, useLocale()), day: dayIn(request.startsAt, request.timeZone) };
  const keepsStart = ({ day, minute, address }: PostForm) =>
    day === saved.day &&
    minute === saved.minute &&
    (address.place?.timeZone ?? request.timeZone) === request.timeZone;
  const form = useForm<PostForm, unknown, RequestEdit>({
    resolver: zodResolver(postFormSchema(keepsStart)),
    values: saved,
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
  });
  const [reopening, askToReopen] = useQuestion<{ seen: RequestDetail; edit: RequestEdit }>();
  const [isSaved, setSaved] = useState(false);

  const saving = useClassSubmission(form, async (checked) => {
    // The form holds neither seconds nor which of an autumn night's two 02:30 is meant.
    const edit = keepsStart(form.getValues()) ? { ...checked, startsAt: request.startsAt } : checked;
    const reopens = request.status === 'covered' && hasNewTerms(request, edit);
    if (reopens && !(await askToReopen({ seen: request, edit }))) return;
    await editRequest(request, edit);
    setSaved(true);
  });

  function submit() {
    // An address typed back as it was must not be placed a few metres away, which would be new terms.
    if (form.getValues('address.text').trim() === request.venueAddress)
      form.setValue('address', saved.address);
    saving.submit();
  }

  const isDirty = Object.keys(form.formState.dirtyFields).length > 0;
  return { form, submission: { ...saving, submit, isSaved, isDirty }, reopening };
}
