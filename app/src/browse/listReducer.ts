import {
  compareCards,
  dayIn,
  hasStarted,
  isWithinRadius,
  type BrowsePosition,
  type Card,
  type Day,
  type Discipline,
  type Page,
} from '@releve/core';

/** What the list asks the server for. No discipline means all of them. */
export interface ListQuery {
  radiusKm: number;
  disciplines: readonly Discipline[];
  from?: Day;
  to?: Day;
}

export interface ListedCard extends Card {
  /** The venue's day, worked out once because zone arithmetic is slow. */
  day: Day;
  arrivedLive: boolean;
}

export interface BrowseList {
  query: ListQuery | null;
  /** Every class believed open, in order, whether or not the query and the pages reach it. */
  known: readonly ListedCard[];
  /** The last card of the last page; null when the pages reach the end. */
  lastLoaded: BrowsePosition | null;
  nextCursor: string | null;
  /** The version at which each class closed, so that a late page or event cannot bring it back. */
  closed: ReadonlyMap<string, number>;
  /** Classes opened since the resync began, which its pages may predate. */
  openedMeanwhile: ReadonlySet<string>;
}

export type ListChange =
  | { type: 'filtered'; query: ListQuery }
  | { type: 'resyncBegan' }
  | { type: 'resynced'; page: Page<Card> }
  | { type: 'extended'; page: Page<Card> }
  | { type: 'opened'; card: Card }
  | { type: 'closed'; id: string; version: number };

export const EMPTY_LIST: BrowseList = {
  query: null,
  known: [],
  lastLoaded: null,
  nextCursor: null,
  closed: new Map(),
  openedMeanwhile: new Set(),
};

/** Far more than can close while one answer is on its way. */
const REMEMBERED_CLOSINGS = 2000;

const byId = (cards: readonly ListedCard[]) => new Map(cards.map((card) => [card.id, card]));

/** The higher version wins and a closing wins a tie. An unchanged card keeps its identity, so it is not redrawn. */
function merge(
  list: BrowseList,
  kept: readonly ListedCard[],
  incoming: readonly Card[],
  arrivedLive: boolean,
) {
  const known = byId(list.known);
  const merged = byId(kept);
  for (const card of incoming) {
    if (card.version <= (list.closed.get(card.id) ?? -1)) continue;
    const held = known.get(card.id);
    const isCurrent =
      held &&
      (held.version > card.version || (held.version === card.version && held.distanceM === card.distanceM));
    merged.set(
      card.id,
      isCurrent ? held : { ...card, day: dayIn(card.startsAt, card.timeZone), arrivedLive },
    );
  }
  return [...merged.values()].sort(compareCards);
}

function withPage(
  list: BrowseList,
  kept: readonly ListedCard[],
  { items, nextCursor }: Page<Card>,
): BrowseList {
  const lastLoaded = nextCursor === null ? null : (items.at(-1) ?? list.lastLoaded);
  return { ...list, known: merge(list, kept, items, false), lastLoaded, nextCursor };
}

export function reduceList(list: BrowseList, change: ListChange): BrowseList {
  switch (change.type) {
    case 'filtered':
      return { ...list, query: change.query, nextCursor: null };
    case 'resyncBegan':
      return { ...list, openedMeanwhile: new Set() };
    case 'resynced': {
      const newerThanPages = list.known.filter(({ id }) => list.openedMeanwhile.has(id));
      return withPage(list, newerThanPages, change.page);
    }
    case 'extended':
      return withPage(list, list.known, change.page);
    case 'opened':
      return {
        ...list,
        known: merge(list, list.known, [change.card], true),
        openedMeanwhile: new Set(list.openedMeanwhile).add(change.card.id),
      };
    case 'closed': {
      const { id, version } = change;
      if (version <= (list.closed.get(id) ?? -1)) return list;
      return {
        ...list,
        known: list.known.filter((card) => card.id !== id || card.version > version),
        closed: new Map([...list.closed, [id, version] as const].slice(-REMEMBERED_CLOSINGS)),
      };
    }
  }
}

const matches = (card: ListedCard, { radiusKm, disciplines, from, to }: ListQuery) =>
  isWithinRadius(card.distanceM, radiusKm) &&
  (disciplines.length === 0 || disciplines.includes(card.discipline)) &&
  (from === undefined || card.day >= from) &&
  (to === undefined || card.day <= to);

/** What Browse lists. A card beyond the last page waits for paging to reach it, or it would hide a gap. */
export function listedCards({ query, known, lastLoaded }: BrowseList, now: Date): ListedCard[] {
  if (!query) return [];
  return known.filter(
    (card) =>
      matches(card, query) && !hasStarted(card, now) && (!lastLoaded || compareCards(card, lastLoaded) <= 0),
  );
}
