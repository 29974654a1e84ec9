import type { Place } from '@releve/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { suggestPlaces } from '../../api/places';
import { searchTextSchema } from './typedAddress';

const TYPING_PAUSE_MS = 200;
const SHORTEST_SEARCH = 2;

/** Suggestions are a convenience: when they fail there are none, and the text is still resolved on submit. */
export function usePlaceSuggestions(text: string): Place[] {
  const typed = searchTextSchema.safeParse(text).data ?? '';
  const [search, setSearch] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const enabled = Math.min(typed.length, search.length) >= SHORTEST_SEARCH;
  const { data = [] } = useQuery({
    queryKey: ['places', search],
    queryFn: ({ signal }) => suggestPlaces(search, signal),
    placeholderData: keepPreviousData,
    enabled,
  });
  return enabled ? data : [];
}
