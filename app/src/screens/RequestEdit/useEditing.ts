import { zodResolver } from '@hookform/resolvers/zod';
import { dayIn, hasNewTerms, type RequestDetail, type RequestEdit } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { editRequest } from '@/api/requests';
import { showRefusedFields } from '@/components/form/refusedFields';
import { placeVenue } from '@/posting/placeVenue';
import { FIELD_OF, formRepeating, postFormSchema, type PostForm } from '@/posting/postForm';
import { useLocale } from '@/stores/language';

/** An edit, with the request as it stood when the edit was decided. */
interface Decision {
  seen: RequestDetail;
  edit: RequestEdit;
}

/** The form of a posted request. Fields that were not touched follow the request if it changes meanwhile. */
export function useEditing(request: RequestDetail) {
  const saved = { ...formRepeating(request, useLocale()), day: dayIn(request.startsAt, request.timeZone) };
  const form = useForm<PostForm, unknown, RequestEdit>({
    // A start that stays may be as near as it likes. The server checks one that moves.
    resolver: zodResolver(postFormSchema({ mayBePosted: true })),
    values: saved,
    resetOptions: { keepDirtyValues: true },
    mode: 'onTouched',
  });
  const { dirtyFields, errors, isSubmitted } = form.formState;
  const [reopening, setReopening] = useState<Decision | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  const saving = useMutation({
    mutationFn: ({ seen, edit }: Decision) => editRequest(seen, edit),
    onError: (error) => setFailure(showRefusedFields(form, error, FIELD_OF) ? null : error),
    onSettled: () => setReopening(null),
  });

  function decide(checked: RequestEdit) {
    const { day, minute, address } = form.getValues();
    // The form holds neither seconds nor which of an autumn night's two 02:30 is meant.
    const isSameStart =
      day === saved.day && minute === saved.minute && address.place?.timeZone === request.timeZone;
    const edit = isSameStart ? { ...checked, startsAt: request.startsAt } : checked;
    if (request.status === 'covered' && hasNewTerms(request, edit)) setReopening({ seen: request, edit });
    else saving.mutate({ seen: request, edit });
  }

  const checking = useMutation({
    async mutationFn() {
      setFailure(null);
      // An address typed back as it was must not be placed a few metres away, which would be new terms.
      if (form.getValues('address.text').trim() === request.venueAddress)
        form.setValue('address', saved.address);
      else await placeVenue(form);
      await form.handleSubmit(decide)();
    },
    onError: setFailure,
  });

  return {
    form,
    submission: {
      submit: () => checking.mutate(),
      isSaving: checking.isPending || saving.isPending,
      isSaved: saving.isSuccess,
      isDirty: Object.keys(dirtyFields).length > 0,
      hasRefusedFields: isSubmitted && Object.keys(errors).length > 0,
      failure,
      dismissFailure: () => setFailure(null),
      sentShare: null,
    },
    /** The edit that would take the class from its substitute, until the requester has confirmed it. */
    reopening,
    confirm: saving.mutate,
    dismissReopening: () => setReopening(null),
  };
}
