import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refusalCodeOf } from '@/api/failure';
import { detailQuery } from '@/api/requests';
import { useBrowseList } from '@/browse/listStore';
import { RETRY_MS } from '@/browse/listSync';

/** An address that names no class: an old link, or a mistyped one. */
export const isUnknownRequest = (error: unknown) =>
  ['not_found', 'invalid'].includes(refusalCodeOf(error) ?? '');

/** A class's detail, kept current, with its card from the list standing in until the detail arrives. */
export function useKnownRequest(id: string) {
  const [card] = useState(() => useBrowseList.getState().list.known.find((listed) => listed.id === id));
  const query = useQuery({
    ...detailQuery(id),
    refetchInterval: ({ state: { error } }) => (error && !isUnknownRequest(error) ? RETRY_MS : false),
  });
  return { request: query.data ?? card, query };
}
