import { compareCards, SECOND_MS, type BrowsePosition, type Card, type Page } from '@releve/core';
import type { StoreApi } from 'zustand';
import {
  EMPTY_LIST,
  listedCards,
  reduceList,
  type BrowseList,
  type ListChange,
  type ListQuery,
} from './listReducer';

export interface ListState {
  list: BrowseList;
  /** The server has answered the current query at least once. */
  answered: boolean;
  /** Why the last fetch failed, until one succeeds. */
  failure: Error | null;
  /** False while changes reach the list only by polling. */
  live: boolean;
}

export const INITIAL_LIST_STATE: ListState = { list: EMPTY_LIST, answered: false, failure: null, live: true };

export type FetchPage = (query: ListQuery, cursor: string | null, signal: AbortSignal) => Promise<Page<Card>>;

export const SOCKET_WAIT_MS = 1.5 * SECOND_MS;
export const RETRY_MS = 5 * SECOND_MS;
export const POLL_MS = 30 * SECOND_MS;

/**
 * Decides when the list is fetched. A fetch that starts after the socket's `ready` for the same radius
 * misses nothing, since every later change arrives as an event. Without a socket, it polls.
 */
export function createListSync(store: StoreApi<ListState>, fetchPage: FetchPage) {
  let readyRadiusKm: number | null = null;
  let fetching = new AbortController();
  let lastFetch = Promise.resolve();
  /** Where a next page was asked for. The list asks only once, so a resync must make up for a lost fetch. */
  let wantedAfter: BrowsePosition | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const apply = (change: ListChange, rest?: Partial<ListState>) =>
    store.setState(({ list }) => ({ list: reduceList(list, change), ...rest }));

  const isSocketReady = () => readyRadiusKm === store.getState().list.query?.radiusKm;

  function resyncIn(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => void resync(), delayMs);
  }

  function abandonFetches() {
    clearTimeout(timer);
    fetching.abort();
    fetching = new AbortController();
    lastFetch = Promise.resolve();
  }

  async function settle(fetched: Promise<ListChange>, signal: AbortSignal) {
    try {
      const change = await fetched;
      if (signal.aborted) return;
      apply(change, { answered: true, failure: null });
      if (!isSocketReady()) resyncIn(POLL_MS);
    } catch (error) {
      if (signal.aborted) return;
      store.setState({ failure: error as Error });
      resyncIn(RETRY_MS);
    }
  }

  async function fetchThrough(query: ListQuery, last: BrowsePosition | undefined, signal: AbortSignal) {
    let page = await fetchPage(query, null, signal);
    const items = [...page.items];
    const fallsShort = (reached = items.at(-1)) =>
      reached &&
      ((last && compareCards(reached, last) < 0) || (wantedAfter && compareCards(reached, wantedAfter) <= 0));
    while (page.nextCursor !== null && fallsShort()) {
      page = await fetchPage(query, page.nextCursor, signal);
      items.push(...page.items);
    }
    return { type: 'resynced', page: { items, nextCursor: page.nextCursor } } as const;
  }

  /** Fetches the loaded range again and replaces it. */
  function resync(): Promise<void> {
    const { list, answered } = store.getState();
    if (!list.query) return Promise.resolve();
    abandonFetches();
    apply({ type: 'resyncBegan' }, { live: isSocketReady() });
    const last = answered ? listedCards(list, new Date()).at(-1) : undefined;
    const { signal } = fetching;
    lastFetch = settle(fetchThrough(list.query, last, signal), signal);
    return lastFetch;
  }

  function resyncOnceReady() {
    if (isSocketReady() || !store.getState().live) void resync();
    else resyncIn(SOCKET_WAIT_MS);
  }

  /** Waits its turn behind the fetch under way, and gives up if that one brought the page already. */
  function loadMore(): Promise<void> {
    const { signal } = fetching;
    const { list, answered } = store.getState();
    const wanted = list.lastLoaded;
    if (answered) wantedAfter = wanted;
    lastFetch = lastFetch.then(() => {
      const { query, nextCursor, lastLoaded } = store.getState().list;
      if (signal.aborted || !query || nextCursor === null || !wanted || !lastLoaded) return;
      if (store.getState().failure || compareCards(lastLoaded, wanted) > 0) return;
      const fetched = fetchPage(query, nextCursor, signal).then(
        (page) => ({ type: 'extended', page }) as const,
      );
      return settle(fetched, signal);
    });
    return lastFetch;
  }

  return {
    resync,
    resyncOnceReady,
    loadMore,
    apply,

    reset() {
      abandonFetches();
      readyRadiusKm = null;
      wantedAfter = null;
      store.setState(INITIAL_LIST_STATE);
    },

    setQuery(query: ListQuery) {
      abandonFetches();
      wantedAfter = null;
      apply({ type: 'filtered', query }, { answered: false, failure: null });
      resyncOnceReady();
    },

    /** A `ready` that only answers a renewed token changes nothing. */
    socketReady(radiusKm: number | null) {
      if (radiusKm === readyRadiusKm) return;
      readyRadiusKm = radiusKm;
      if (isSocketReady()) void resync();
    },

    socketLost: () => {
      if (readyRadiusKm === null) return;
      readyRadiusKm = null;
      resyncOnceReady();
    },
  };
}
