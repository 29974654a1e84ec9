import type { Place } from '@releve/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { resolvedPlaceQuery, suggestedPlacesQuery } from '@/api/places';
import { addressFaultOf, searchTextSchema } from './typedAddress';

const PAUSE_MS = 250;
const SHORTEST_SEARCH = 2;

const searchTextOf = (text: string) => searchTextSchema.safeParse(text).data ?? '';

/** The text to search for, and the same once it has stopped changing. */
function useSearch(text: string) {
  const typed = searchTextOf(text);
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
  return enabled ? data : [];
}

/** Where the server places this very text. It is asked only once the text `isFinished`. */
export function useResolvedPlace(text: string, isFinished: boolean) {
  const { typed, settled } = useSearch(isFinished ? text : '');
  const enabled = typed !== '' && typed === settled;
  const { data, error } = useQuery({ ...resolvedPlaceQuery(searchTextOf(text)), enabled });
  return {
    found: enabled && !data?.corrections ? data : undefined,
    // The question stays open while the text does not change, wherever the focus goes.
    unconfirmed: data?.corrections && data,
    fault: enabled ? addressFaultOf(error) : undefined,
  };
}
