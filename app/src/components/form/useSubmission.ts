import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { ProgressListener } from '@/api/upload';
import { showRefusedFields } from './refusedFields';

/** Checks a form and saves it. Whatever fails, its values stay as they were typed. */
export function useSubmission<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed, onProgress: ProgressListener) => Promise<unknown>,
  renamedFields?: Record<string, FieldPath<NoInfer<Values>>>,
) {
  const [failure, setFailure] = useState<unknown>(null);
  const [sentShare, setSentShare] = useState<number | null>(null);
  // Set at once, whereas `isPending` waits for the checks and a render.
  const isSubmitting = useRef(false);
  const saving = useMutation({
    mutationFn: (values: Parsed) => save(values, setSentShare),
    onError: (error) => setFailure(showRefusedFields(form, error, renamedFields) ? null : error),
    onSettled: () => setSentShare(null),
  });
  const { isDirty, isSubmitted, errors } = form.formState;
  const dismissFailure = () => setFailure(null);

  return {
    submit: () => {
      if (isSubmitting.current) return;
      isSubmitting.current = true;
      dismissFailure();
      void form
        .handleSubmit((values) => saving.mutateAsync(values).catch(() => undefined))()
        .finally(() => (isSubmitting.current = false));
    },
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    isDirty,
    hasRefusedFields: isSubmitted && Object.keys(errors).length > 0,
    /** A failure that belongs to no field. */
    failure,
    dismissFailure,
    /** How much of a file has left, while one is being sent. */
    sentShare,
  };
}

export type Submission = ReturnType<typeof useSubmission>;
