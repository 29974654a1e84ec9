import { zodResolver } from '@hookform/resolvers/zod';
import type { PostedRequest } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { refusalCodeOf } from '@/api/failure';
import { postRequest } from '@/api/requests';
import { showRefusedFields } from '@/components/form/refusedFields';
import { addressFaultOf, placeOf, searchTextSchema } from '@/components/form/typedAddress';
import { BLANK_FORM, FIELD_OF, postFormSchema, type CheckedPost, type PostForm } from './postForm';

/** A request keeps its id through every attempt to post it, so that a lost answer cannot make two. */
const newDraft = () => ({ id: randomUUID(), mayBePosted: false });

/** The form and the sending of it. Nothing typed is cleared until the server has confirmed the post. */
export function usePosting(onPosted: (request: PostedRequest) => void) {
  const [draft, setDraft] = useState(newDraft);
  /** A request that turned out to be posted as it was before the form's latest changes. */
  const [firstVersionId, setFirstVersionId] = useState<string | null>(null);
  /** Counts the times that the form has started afresh. */
  const [round, setRound] = useState(0);
  const form = useForm<PostForm, unknown, CheckedPost>({
    resolver: zodResolver(postFormSchema(draft)),
    defaultValues: BLANK_FORM,
    mode: 'onTouched',
  });

  // The day, the time and the venue's zone make the start together, so a change to one checks it afresh.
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

  function startWith(values: PostForm) {
    setDraft(newDraft());
    setRound((count) => count + 1);
    form.reset(values);
  }

  /** The venue's zone comes from its address, which must therefore be found before the start can be checked. */
  async function placeVenue() {
    const address = form.getValues('address');
    if (!searchTextSchema.safeParse(address.text).success) return;
    const outcome = await placeOf(address).then(
      (place) => ({ place }),
      (error: unknown) => {
        const fault = addressFaultOf(error);
        if (!fault) throw error;
        return { fault };
      },
    );
    if (form.getValues('address.text') === address.text) form.setValue('address', { ...address, ...outcome });
  }

  async function send(post: CheckedPost) {
    try {
      const posted = await postRequest({ ...post, id: draft.id });
      startWith(BLANK_FORM);
      onPosted(posted);
    } catch (error) {
      const code = refusalCodeOf(error);
      if (code === 'id_in_use') {
        setFirstVersionId(draft.id);
        setDraft(newDraft());
        return;
      }
      if (code === null || code === 'internal' || code === 'database_unavailable')
        setDraft({ ...draft, mayBePosted: true });
      if (!showRefusedFields(form, error, FIELD_OF)) throw error;
    }
  }

  const submission = useMutation({
    mutationFn: async () => {
      await placeVenue();
      await form.handleSubmit(send)();
    },
  });

  return {
    form,
    round,
    startWith: (values: PostForm) => {
      submission.reset();
      startWith(values);
    },
    submit: () => submission.mutate(),
    isSending: submission.isPending,
    error: submission.error,
    mayBePosted: draft.mayBePosted,
    firstVersionId,
    dismissFirstVersion: () => setFirstVersionId(null),
  };
}
