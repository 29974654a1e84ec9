import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { readForAccount, writeForAccount } from '@/stores/accountStorage';
import {
  BLANK_FORM,
  postFormSchema,
  typedFormSchema,
  type CheckedPost,
  type PostForm,
} from '@/posting/postForm';

const STORED_AS = 'postDraft';
const storedSchema = z.object({
  id: z.string(),
  mayBePosted: z.boolean(),
  values: typedFormSchema.partial(),
});

/** A request keeps its id through every attempt to post it, so that a lost answer cannot make two. */
export const newDraft = () => ({ id: randomUUID(), mayBePosted: false });

/** The post being typed. It is stored at every change, and comes back after a restart. */
export function useDraft() {
  const [draft, setDraft] = useState(newDraft);
  const [isRestored, setRestored] = useState(false);
  const form = useForm<PostForm, unknown, CheckedPost>({
    resolver: zodResolver(postFormSchema(() => draft.mayBePosted)),
    defaultValues: BLANK_FORM,
    mode: 'onTouched',
  });

  useEffect(() => {
    void readForAccount(STORED_AS, storedSchema).then((stored) => {
      if (stored) {
        setDraft({ id: stored.id, mayBePosted: stored.mayBePosted });
        // An update may have added a field since.
        form.reset({ ...BLANK_FORM, ...stored.values }, { keepDefaultValues: true });
      }
      setRestored(true);
    });
  }, [form]);

  useEffect(() => {
    if (!isRestored) return;
    const store = (values: PostForm) => writeForAccount(STORED_AS, { ...draft, values });
    store(form.getValues());
    return form.subscribe({ formState: { values: true }, callback: ({ values }) => store(values) });
  }, [form, draft, isRestored]);

  return { form, draft, setDraft, isRestored };
}
