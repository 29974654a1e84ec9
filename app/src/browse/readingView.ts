import { compareCards, SECOND_MS } from '@releve/core';
import throttle from 'lodash.throttle';
import { createStore, type StoreApi } from 'zustand';
import type { ListQuery } from './listQuery';
import { isPartial, listedCards, type BrowseList, type ListedCard } from './listReducer';
import type { ListState } from './listSync';

interface ReadingState {
  query: ListQuery | null;
  /** Whether `shown` comes from the server's answer to the query. */
  answered: boolean;
  isPartial: boolean;
  shown: readonly ListedCard[];
  /** New cards held back because they would push down what the reader is looking at. */
  waiting: readonly ListedCard[];
  /** The ids of the cards marked as new. */
  marked: ReadonlySet<string>;
}

const REDRAW_MS = 100;
/** A second tap often follows the first, and must find the list where it was. */
export const TOUCH_GRACE_MS = 300;
/** The end of a touch can go unreported, and the list must not stay frozen. */
export const LONGEST_TOUCH_MS = 10 * SECOND_MS;
export const MARK_MS = 8 * SECOND_MS;

const sameCards = (a: readonly ListedCard[], b: readonly ListedCard[]) =>
  a.length === b.length && a.every((card, index) => card === b[index]);

/** The list on screen. It delays changes that would move cards under a finger or a scrolled reader. */
export function createReadingView(source: StoreApi<ListState>, onArrival: (cards: ListedCard[]) => void) {
  const store = createStore<ReadingState>(() => ({
    query: null,
    answered: false,
    isPartial: true,
    shown: [],
    waiting: [],
    marked: new Set(),
  }));
  const markTimers = new Set<ReturnType<typeof setTimeout>>();
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let touching = false;
  let lastInView: ListedCard | null = null;

  function unmarkLater(ids: ReadonlySet<string>) {
    const timer = setTimeout(() => {
      markTimers.delete(timer);
      store.setState(({ marked }) => ({ marked: new Set([...marked].filter((id) => !ids.has(id))) }));
    }, MARK_MS);
    markTimers.add(timer);
  }

  function redraw() {
    const { list } = source.getState();
    const { query, answered, shown } = store.getState();
    if (list.query !== query) {
      lastInView = null;
      showWhole(list);
    } else if (!touching || shown.length === 0) {
      if (list.answered && !answered) showWhole(list);
      else showChanges(list);
    }
  }

  /** A new query, and its first answer, are another list: none of their cards is an arrival. */
  function showWhole(list: BrowseList) {
    const { query, answered } = list;
    store.setState({
      query,
      answered,
      isPartial: isPartial(list),
      shown: listedCards(list, new Date()),
      waiting: [],
      marked: new Set(),
    });
  }

  function showChanges(list: BrowseList) {
    const cards = listedCards(list, new Date());
    const before = store.getState();
    const shownIds = new Set(before.shown.map(({ id }) => id));
    const mustWait = (card: ListedCard) =>
      lastInView !== null && !shownIds.has(card.id) && compareCards(card, lastInView) < 0;
    const waiting = cards.filter(mustWait);
    const shown = cards.filter((card) => !mustWait(card));
    const isSame = sameCards(shown, before.shown) && sameCards(waiting, before.waiting);
    if (isSame && isPartial(list) === before.isPartial) return;

    const wasWaiting = new Set(before.waiting.map(({ id }) => id));
    const arrived = cards.filter(
      (card) => card.arrivedLive && !shownIds.has(card.id) && !wasWaiting.has(card.id),
    );
    const entering = new Set(
      shown
        .filter((card) => !shownIds.has(card.id) && (card.arrivedLive || wasWaiting.has(card.id)))
        .map(({ id }) => id),
    );
    store.setState({
      isPartial: isPartial(list),
      shown: sameCards(shown, before.shown) ? before.shown : shown,
      waiting,
      marked: entering.size > 0 ? new Set([...before.marked, ...entering]) : before.marked,
    });
    if (entering.size > 0) unmarkLater(entering);
    if (arrived.length > 0) onArrival(arrived);
  }

  function holdFor(durationMs: number) {
    touching = true;
    clearTimeout(holdTimer);
    holdTimer = setTimeout(() => {
      touching = false;
      redraw();
    }, durationMs);
  }

  const redrawSoon = throttle(redraw, REDRAW_MS);

  return {
    store,
    redraw: redrawSoon,

    /** Follows the list until the returned function is called. */
    follow() {
      redraw();
      const unsubscribe = source.subscribe(({ list }, before) => {
        if (list.query !== before.list.query || list.answered !== before.list.answered) redraw();
        else redrawSoon();
      });
      return () => {
        unsubscribe();
        redrawSoon.cancel();
        for (const timer of [holdTimer, ...markTimers]) clearTimeout(timer);
      };
    },

    hold: () => holdFor(LONGEST_TOUCH_MS),
    release: () => holdFor(TOUCH_GRACE_MS),

    /** The lowest card on the screen of a reader who has scrolled; null at the top, where new cards come straight in. */
    readDownTo(card: ListedCard | null) {
      if (card === lastInView) return;
      lastInView = card;
      if (card === null) redraw();
    },
  };
}

export type ReadingView = ReturnType<typeof createReadingView>;
