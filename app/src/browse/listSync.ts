import {
  compareCards,
  SECOND_MS,
  type BrowsePosition,
  type Card,
  type Claimant,
  type Page,
} from '@releve/core';
import type { StoreApi } from 'zustand';
import type { ListQuery } from './listQuery';
import { EMPTY_LIST, listedCards, reduceList, type BrowseList, type ListChange } from './listReducer';

export interface ListState {
  list: BrowseList;
  /** Why the last fetch failed, until one succeeds. */
  failure: Error | null;
  /** False while changes reach the list only by polling. */
  live: boolean;
}

export const INITIAL_LIST_STATE: ListState = { list: EMPTY_LIST, failure: null, live: true };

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
  let lastInView: BrowsePosition | null = null;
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
      apply(change, { failure: null });
      if (!isSocketReady()) resyncIn(POLL_MS);
    } catch (error) {
      if (signal.aborted) return;
      store.setState({ failure: error as Error });
      resyncIn(RETRY_MS);
    }
  }

  /** Whether a resync that has brought these cards needs another page to replace the list as it was. */
  function needsMore(before: BrowseList, items: Card[]) {
    const reached = items.at(-1);
    if (!reached) return false;
    const listed = listedCards(before, new Date());
    const hasPassed = (place: BrowsePosition | null) => !place || compareCards(reached, place) > 0;
    // A first answer goes down to where the reader scrolled offline, but stops once it is longer than that list.
    if (!before.answered) return !hasPassed(lastInView) && items.length <= listed.length;
    return compareCards(reached, listed.at(-1) ?? reached) < 0 || !hasPassed(wantedAfter);
  }

  async function fetchAgain(query: ListQuery, before: BrowseList, signal: AbortSignal): Promise<ListChange> {
    let page = await fetchPage(query, null, signal);
    const items = [...page.items];
    while (page.nextCursor !== null && needsMore(before, items)) {
      page = await fetchPage(query, page.nextCursor, signal);
      items.push(...page.items);
    }
    return { type: 'resynced', page: { items, nextCursor: page.nextCursor }, now: new Date() };
  }

  /** Fetches the loaded range again and replaces it. */
  function resync(): Promise<void> {
    const { list } = store.getState();
    if (!list.query) return Promise.resolve();
    abandonFetches();
    apply({ type: 'resyncBegan' }, { live: isSocketReady() });
    const { signal } = fetching;
    lastFetch = settle(fetchAgain(list.query, list, signal), signal);
    return lastFetch;
  }

  function resyncOnceReady() {
    if (isSocketReady() || !store.getState().live) void resync();
    else resyncIn(SOCKET_WAIT_MS);
  }

  /** What one can cover depends on the account, so the server may now have other cards to give. */
  function accountChanged() {
    if (store.getState().list.query?.coverable) resyncOnceReady();
  }

  /** Waits its turn behind the fetch under way, and gives up if that one brought the page already. */
  function loadMore(): Promise<void> {
    const { signal } = fetching;
    const { list } = store.getState();
    const wanted = list.lastLoaded;
    if (list.answered) wantedAfter = wanted;
    lastFetch = lastFetch.then(() => {
      const { query, nextCursor, lastLoaded } = store.getState().list;
      if (signal.aborted || !query || nextCursor === null || !wanted || !lastLoaded) return;
      if (store.getState().failure || compareCards(lastLoaded, wanted) > 0) return;
      const fetched = fetchPage(query, nextCursor, signal).then(
        (page) => ({ type: 'extended', page, now: new Date() }) as const,
      );
      return settle(fetched, signal);
    });
    return lastFetch;
  }

  return {
    resync,
    resyncOnceReady,
    accountChanged,
    loadMore,
    apply,

    setClaimant(claimant: Claimant) {
      if (JSON.stringify(claimant) === JSON.stringify(store.getState().list.claimant)) return;
      apply({ type: 'claimantChanged', claimant });
      accountChanged();
    },

    /** The lowest card on the screen of a reader who has scrolled; null at the top. */
    readDownTo(card: BrowsePosition | null) {
      lastInView = card;
    },

    reset() {
      abandonFetches();
      readyRadiusKm = null;
      wantedAfter = lastInView = null;
      store.setState(INITIAL_LIST_STATE);
    },

    /** For a new base, from which every distance differs. The list then waits for `setQuery`. */
    forgetCards() {
      abandonFetches();
      apply({ type: 'baseMoved' });
    },

    setQuery(query: ListQuery) {
      abandonFetches();
      wantedAfter = lastInView = null;
      apply({ type: 'filtered', query }, { failure: null });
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
