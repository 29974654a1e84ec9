import { ERROR_STATUS, type Commitment, type NewRequest, type RequestDetail } from '@releve/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refusalCodeOf } from '@/api/failure';
import { loadMe, useMe } from '@/api/me';
import { postRequest } from '@/api/requests';
import { showRefusedFields } from '@/components/form/refusedFields';
import { placeVenue } from '@/posting/placeVenue';
import { BLANK_FORM, FIELD_OF, findDuplicate, type PostForm } from '@/posting/postForm';
import { newDraft, useDraft } from './useDraft';

/** Checks and sends the draft. Nothing typed is cleared until the server has confirmed the post. */
export function usePosting(onPosted: (request: RequestDetail, alsoPostedId?: string) => void) {
  const { form, draft, setDraft, isRestored } = useDraft();
  const me = useMe();
  const [duplicate, setDuplicate] = useState<Commitment>();
  const [resetCount, setResetCount] = useState(0);

  function startWith(values: PostForm) {
    setDraft(newDraft());
    setResetCount((count) => count + 1);
    form.reset(values);
  }

  /** Sends a post, unless it repeats one of `posted`. */
  async function send(post: NewRequest, posted: readonly Commitment[]): Promise<void> {
    const repeated = findDuplicate(post, posted);
    if (repeated) {
      setDuplicate(repeated);
      return;
    }

    const hasDraftId = post.id === draft.id;
    const request = await postRequest(post).catch((error: unknown) => {
      if (!hasDraftId || refusalCodeOf(error) !== 'id_in_use') throw error;
    });
    if (request && request.status !== 'cancelled') {
      startWith(BLANK_FORM);
      onPosted(request, hasDraftId ? undefined : draft.id);
      return;
    }

    // An attempt whose answer was lost did go through, and has used up the id.
    const { commitments } = await loadMe();
    const next = newDraft();
    setDraft(next);
    return send({ ...post, id: next.id }, commitments);
  }

  function showFailure(error: unknown) {
    const code = refusalCodeOf(error);
    if (code === null || ERROR_STATUS[code] >= 500) setDraft((sent) => ({ ...sent, mayBePosted: true }));
    if (!showRefusedFields(form, error, FIELD_OF)) throw error;
  }

  const submission = useMutation({
    mutationFn: async (posted: readonly Commitment[]) => {
      setDuplicate(undefined);
      await placeVenue(form);
      await form.handleSubmit((post) => send({ ...post, id: draft.id }, posted).catch(showFailure))();
    },
  });

  return {
    form,
    isRestored,
    resetCount,
    startWith: (values: PostForm) => {
      submission.reset();
      startWith(values);
    },
    submit: () => submission.mutate(me.commitments),
    isSending: submission.isPending,
    error: submission.error,
    mayBePosted: draft.mayBePosted,
    /** The request that the form would repeat, until the instructor has decided. */
    duplicate,
    submitDuplicate: () => submission.mutate([]),
    dismissDuplicate: () => setDuplicate(undefined),
  };
}
