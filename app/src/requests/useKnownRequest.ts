import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { refusalCodeOf } from '@/api/failure';
import { detailQuery, listedDetailsOf } from '@/api/requests';
import { useBrowseList } from '@/browse/listStore';
import { RETRY_MS } from '@/browse/listSync';
import type { KnownRequest } from './shownStatus';

/** The link is old or mistyped. */
export const isUnknownRequest = (error: unknown) =>
  ['not_found', 'invalid'].includes(refusalCodeOf(error) ?? '');

const listedCopiesOf = (id: string): KnownRequest[] => [
  ...listedDetailsOf(id),
  ...useBrowseList.getState().list.known.filter((card) => card.id === id),
];

/** A request's detail, kept current. Until it arrives, the latest copy in any list stands in. */
export function useKnownRequest(id: string) {
  const listed = useMemo(() => listedCopiesOf(id), [id]);
  const query = useQuery({
    ...detailQuery(id),
    refetchInterval: ({ state: { error } }) => (error && !isUnknownRequest(error) ? RETRY_MS : false),
  });
  const copies = query.data ? [query.data, ...listed] : [...listed];
  const [request] = copies.sort((a, b) => b.version - a.version);
  // A list may still hold a request that a block has since hidden.
  return { request: isUnknownRequest(query.error) ? undefined : request, query };
}
