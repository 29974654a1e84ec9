import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refusalCodeOf } from '../../api/failure';
import { RETRY_MS } from '../../live/listSync';
import { detailQuery } from '../../live/staleData';
import { useClassList } from '../../stores/classList';

/** An address that names no class: an old link, or a mistyped one. */
export const isUnknownClass = (error: unknown) =>
  ['not_found', 'invalid'].includes(refusalCodeOf(error) ?? '');

/** A class's detail, kept current, with its card from the list standing in until the detail arrives. */
export function useKnownClass(id: string) {
  const [card] = useState(() => useClassList.getState().list.known.find((listed) => listed.id === id));
  const query = useQuery({
    ...detailQuery(id),
    refetchInterval: ({ state: { error } }) => (error && !isUnknownClass(error) ? RETRY_MS : false),
  });
  return { lesson: query.data ?? card, query };
}
