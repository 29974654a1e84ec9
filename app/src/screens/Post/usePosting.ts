import { ERROR_STATUS, type Commitment, type NewRequest, type RequestDetail } from '@releve/core';
import { useState } from 'react';
import { refusalCodeOf } from '@/api/failure';
import { loadMe, useMe } from '@/api/me';
import { postRequest } from '@/api/requests';
import { BLANK_FORM, findDuplicate, type PostForm } from '@/posting/postForm';
import { useClassSubmission } from '@/posting/useClassSubmission';
import { useQuestion } from '@/posting/useQuestion';
import { newDraft, useDraft } from './useDraft';

/** Checks and sends the draft. Nothing typed is cleared until the server has confirmed the post. */
export function usePosting(onPosted: (request: RequestDetail, alsoPostedId?: string) => void) {
  const { form, draft, setDraft, isRestored } = useDraft();
  const me = useMe();
  const [duplicate, askToDuplicate] = useQuestion<Commitment>();
  const [resetCount, setResetCount] = useState(0);

  function resetTo(values: PostForm) {
    setDraft(newDraft());
    setResetCount((count) => count + 1);
    form.reset(values);
  }

  async function send(post: NewRequest, commitments: readonly Commitment[]): Promise<void> {
    const posted = findDuplicate(post, commitments);
    if (posted && !(await askToDuplicate(posted))) return;

    const hasDraftId = post.id === draft.id;
    const request = await postRequest(post).catch((error: unknown) => {
      if (!hasDraftId || refusalCodeOf(error) !== 'id_in_use') throw error;
    });
    if (request && request.status !== 'cancelled') {
      resetTo(BLANK_FORM);
      onPosted(request, hasDraftId ? undefined : draft.id);
      return;
    }

    // An attempt whose answer was lost did go through, and has used up the id.
    const latest = await loadMe();
    const next = newDraft();
    setDraft(next);
    return send({ ...post, id: next.id }, latest.commitments);
  }

  const submission = useClassSubmission(form, (post) =>
    send({ ...post, id: draft.id }, me.commitments).catch((error: unknown) => {
      const code = refusalCodeOf(error);
      if (code === null || ERROR_STATUS[code] >= 500) setDraft((sent) => ({ ...sent, mayBePosted: true }));
      throw error;
    }),
  );

  function startWith(values: PostForm) {
    submission.dismissFailure();
    resetTo(values);
  }

  return { form, submission, duplicate, isRestored, mayBePosted: draft.mayBePosted, resetCount, startWith };
}
