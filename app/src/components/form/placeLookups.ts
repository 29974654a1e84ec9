import type { Place } from '@releve/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { resolvedPlaceQuery, suggestedPlacesQuery } from '@/api/places';
import { addressFaultOf, searchTextSchema } from './typedAddress';

const PAUSE_MS = 250;
const SHORTEST_SEARCH = 2;
const SUGGESTIONS_SHOWN = 5;

/** The text to search for, and the same once it has stopped changing. */
function useSearch(text: string) {
  const typed = searchTextSchema.safeParse(text).data ?? '';
  const [settled] = useDebounce(typed, PAUSE_MS);
  return { typed, settled };
}

/** Suggestions are a convenience: when they fail there are none, and the text is still resolved on submit. */
export function usePlaceSuggestions(text: string): Place[] {
  const { typed, settled } = useSearch(text);
  const enabled = Math.min(typed.length, settled.length) >= SHORTEST_SEARCH;
  const { data = [] } = useQuery({
    ...suggestedPlacesQuery(settled),
    placeholderData: keepPreviousData,
    enabled,
  });
  return enabled ? data.slice(0, SUGGESTIONS_SHOWN) : [];
}

/** Where the server places this very text, once it has answered. */
export function useResolvedPlace(text: string) {
  const { typed, settled } = useSearch(text);
  const enabled = typed !== '' && typed === settled;
  const { data, error } = useQuery({ ...resolvedPlaceQuery(settled), enabled });
  return {
    found: enabled ? data : undefined,
    fault: enabled ? addressFaultOf(error) : undefined,
  };
}
