import { useMutation } from '@tanstack/react-query';
import { postBatch } from '@/api/batches';
import { ApiError, refusalCodeOf } from '@/api/failure';
import type { ReadyPost } from '@/posting/plannedPosts';
import { useStableIds } from '@/posting/useStableIds';

/** Posts the chosen classes, and gives the ids of their requests. */
export function useBatchPosting() {
  const ids = useStableIds();
  const sending = useMutation({
    mutationFn(rows: ReadyPost[]) {
      const requests = rows.map(({ key, post }) => ({ ...post, id: ids.of(key) }));
      return postBatch({ id: ids.of(JSON.stringify(requests)), requests });
    },
    onError(error) {
      if (refusalCodeOf(error) === 'id_in_use') ids.renew();
    },
  });

  async function post(rows: ReadyPost[]): Promise<string[]> {
    const { items } = await sending.mutateAsync(rows);
    // An attempt whose answer was lost may have posted a class that has been cancelled since.
    const cancelled = rows.filter((_, index) => items[index]?.status === 'cancelled');
    if (cancelled.length > 0) ids.renew();
    const repostedIds = cancelled.length > 0 ? await post(cancelled) : [];

    // For a class that was already posted, the server answers with that request, whose pay may differ.
    const standing = items.filter(({ status }) => status !== 'cancelled');
    if (standing.some((item) => item.payCents !== rows[items.indexOf(item)]?.post.payCents))
      throw new ApiError({ kind: 'refused', code: 'id_in_use' });
    return [...standing.map(({ id }) => id), ...repostedIds];
  }

  return { ...useMutation({ mutationFn: post }), sent: sending.variables ?? [] };
}
