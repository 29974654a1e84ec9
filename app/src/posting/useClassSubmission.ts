import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { addressFaultOf, placeOf, searchTextSchema } from '@/components/form/typedAddress';
import { useSubmission, type Submission } from '@/components/form/useSubmission';
import type { PostForm } from './postForm';

/** The form's field for each of the API's that has another name. */
const FIELD_OF = {
  venueAddress: 'address',
  city: 'address',
  lat: 'address',
  lng: 'address',
  discipline: 'disciplines',
  startsAt: 'minute',
} as const;

async function placeVenue(form: Pick<UseFormReturn<PostForm>, 'getValues' | 'setValue'>) {
  const address = form.getValues('address');
  if (!searchTextSchema.safeParse(address.text).success) return;
  const outcome = await placeOf(address).then(
    (place) => ({ place }),
    (error: unknown) => {
      const fault = addressFaultOf(error);
      if (!fault) throw error;
      return { place: null, fault };
    },
  );
  if (form.getValues('address.text') === address.text)
    form.setValue('address', { text: address.text, ...outcome });
  else await placeVenue(form);
}

/** Checks and saves a class's form. Its venue is placed first, since the start is read in the venue's zone. */
export function useClassSubmission<Checked>(
  form: UseFormReturn<PostForm, unknown, Checked>,
  save: (checked: Checked) => Promise<unknown>,
): Submission {
  const saving = useSubmission(form, save, FIELD_OF);
  const placing = useMutation({ mutationFn: () => placeVenue(form), onSuccess: saving.submit });

  // The day, the time and the venue make the start together, so a change to one checks it afresh.
  useEffect(
    () =>
      form.subscribe({
        name: ['address', 'day', 'minute'],
        formState: { values: true },
        callback: ({ values: { day, minute } }) => {
          if (day !== '' && minute !== null) void form.trigger(['day', 'minute']);
        },
      }),
    [form],
  );

  return {
    ...saving,
    submit: () => placing.mutate(),
    isSaving: placing.isPending || saving.isSaving,
    failure: placing.error ?? saving.failure,
    dismissFailure: () => {
      placing.reset();
      saving.dismissFailure();
    },
  };
}
