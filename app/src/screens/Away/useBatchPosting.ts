import { useMutation } from '@tanstack/react-query';
import { postBatch } from '@/api/batches';
import { ApiError, refusalCodeOf } from '@/api/failure';
import { loadMe } from '@/api/me';
import type { ReadyPost } from '@/posting/plannedPosts';
import { findDuplicate } from '@/posting/postForm';
import { useStableIds } from '@/posting/useStableIds';

/** Sees to it that each chosen class is posted, once. The result is the ids of their requests. */
export function useBatchPosting() {
  const ids = useStableIds();
  const sending = useMutation({
    mutationFn: (rows: ReadyPost[]) =>
      postBatch({
        id: ids.of('batch'),
        requests: rows.map(({ key, post }) => ({ ...post, id: ids.of(key) })),
      }),
  });

  async function postMissing(chosen: ReadyPost[]) {
    // Another device, or an attempt whose answer was lost, may have posted some.
    const { commitments } = await loadMe();
    const earlier = [];
    const missing = [];
    for (const row of chosen) {
      const duplicate = findDuplicate(row.post, commitments);
      if (!duplicate) missing.push(row);
      else if (duplicate.payCents === row.post.payCents) earlier.push(duplicate);
      else throw new ApiError({ kind: 'refused', code: 'outdated' });
    }
    const posted = missing.length > 0 ? (await sending.mutateAsync(missing)).items : [];
    return [...posted, ...earlier].map(({ id }) => id);
  }

  const posting = useMutation({
    mutationFn: (chosen: ReadyPost[]) =>
      postMissing(chosen).catch((error: unknown) => {
        if (refusalCodeOf(error) !== 'id_in_use') throw error;
        ids.renew();
        return postMissing(chosen);
      }),
  });

  /** A refusal names a class by its place in `sent`. */
  return { ...posting, sent: sending.variables ?? [] };
}

export type BatchPosting = ReturnType<typeof useBatchPosting>;
