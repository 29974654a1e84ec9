import {
  compareCards,
  DAY_MS,
  dayIn,
  hasStarted,
  type BrowsePosition,
  type Card,
  type Claimant,
  type Day,
  type Page,
} from '@releve/core';
import { includes, matches, type ListQuery } from './listQuery';

export interface ListedCard extends Card {
  /** The venue's day, worked out once because zone arithmetic is slow. */
  day: Day;
  arrivedLive: boolean;
}

/** A query whose pages were loaded to the end, so that `known` holds all of its cards. */
interface CompleteLoad {
  query: ListQuery;
  atMs: number;
}

export interface BrowseList {
  query: ListQuery | null;
  /** The reader, by whom `coverable` is judged. */
  claimant: Claimant | null;
  /** The server has answered this query. Until then, the list is made of what earlier ones loaded. */
  answered: boolean;
  /** Every card believed open, in order, whichever query or event brought it. */
  known: readonly ListedCard[];
  completeLoads: readonly CompleteLoad[];
  /** The last card of the last page; null when the pages reach the end. */
  lastLoaded: BrowsePosition | null;
  nextCursor: string | null;
  /** The version at which each class closed, so that a late page or event cannot bring it back. */
  closed: ReadonlyMap<string, number>;
  /** Classes opened since the resync began, which its pages may predate. */
  openedMeanwhile: ReadonlySet<string>;
  /** Likewise those removed, with their version. They are still open, so a later resync may find them again. */
  removedMeanwhile: ReadonlyMap<string, number>;
}

export type ListChange =
  | { type: 'restored'; known: ListedCard[]; completeLoads: CompleteLoad[] }
  | { type: 'baseMoved' }
  | { type: 'claimantChanged'; claimant: Claimant }
  | { type: 'filtered'; query: ListQuery }
  | { type: 'resyncBegan' }
  | { type: 'resynced'; page: Page<Card>; now: Date }
  | { type: 'extended'; page: Page<Card>; now: Date }
  | { type: 'opened'; card: Card }
  | { type: 'closed' | 'removed'; id: string; version: number };

export const EMPTY_LIST: BrowseList = {
  query: null,
  claimant: null,
  answered: false,
  known: [],
  completeLoads: [],
  lastLoaded: null,
  nextCursor: null,
  closed: new Map(),
  openedMeanwhile: new Set(),
  removedMeanwhile: new Map(),
};

/** Far more than can close while one answer is on its way. */
const REMEMBERED_CLOSINGS = 2000;
/** After a day spent on other queries, too many classes are missing to call an old load complete. */
const COMPLETE_FOR_MS = DAY_MS;

const isBetween = (card: Card, after: BrowsePosition | null, through: BrowsePosition | null) =>
  (!after || compareCards(card, after) > 0) && (!through || compareCards(card, through) <= 0);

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

/** A page replaces the query's cards between `after` and its own end. The others are kept for use offline. */
function withPage(
  list: BrowseList,
  after: BrowsePosition | null,
  { items, nextCursor }: Page<Card>,
  now: Date,
): BrowseList {
  const { query } = list;
  if (!query) return list;
  const lastLoaded = nextCursor === null ? null : (items.at(-1) ?? after);

  const isReplaced = (card: ListedCard) =>
    matches(card, query, list.claimant) &&
    isBetween(card, after, lastLoaded) &&
    !list.openedMeanwhile.has(card.id);
  const kept = list.known.filter((card) => !isReplaced(card) && !hasStarted(card, now));
  const notRemoved = items.filter(({ id, version }) => version > (list.removedMeanwhile.get(id) ?? -1));

  // A card that a complete load should have held shows that it has gaps by now.
  const known = byId(list.known);
  const hasGaps = (load: CompleteLoad) =>
    includes(load.query, query) && items.some(({ id }) => !known.has(id));
  const isSuperseded = (load: CompleteLoad) => !lastLoaded && includes(query, load.query);
  const completeLoads = list.completeLoads
    .filter(({ atMs }) => now.getTime() - atMs < COMPLETE_FOR_MS)
    .filter((load) => !hasGaps(load) && !isSuperseded(load));
  if (!lastLoaded) completeLoads.push({ query, atMs: now.getTime() });

  return {
    ...list,
    answered: true,
    known: merge(list, kept, notRemoved, false),
    completeLoads,
    lastLoaded,
    nextCursor,
  };
}

export function reduceList(list: BrowseList, change: ListChange): BrowseList {
  switch (change.type) {
    case 'restored':
      return { ...list, known: change.known, completeLoads: change.completeLoads };
    case 'baseMoved':
      return { ...EMPTY_LIST, claimant: list.claimant, closed: list.closed };
    case 'claimantChanged': {
      // A page that the server judged by the new claimant, and the list by the old, may have dropped open cards.
      const stillComplete = list.query?.coverable
        ? []
        : list.completeLoads.filter(({ query }) => !query.coverable);
      return {
        ...list,
        claimant: change.claimant,
        completeLoads: list.claimant ? stillComplete : list.completeLoads,
      };
    }
    case 'filtered':
      return { ...list, query: change.query, answered: false, lastLoaded: null, nextCursor: null };
    case 'resyncBegan':
      return { ...list, openedMeanwhile: new Set(), removedMeanwhile: new Map() };
    case 'resynced':
      return withPage(list, null, change.page, change.now);
    case 'extended':
      return withPage(list, list.lastLoaded, change.page, change.now);
    case 'opened':
      return {
        ...list,
        known: merge(list, list.known, [change.card], true),
        openedMeanwhile: new Set(list.openedMeanwhile).add(change.card.id),
      };
    case 'removed': {
      const { id, version } = change;
      return {
        ...reduceList(list, { type: 'closed', id, version: version - 1 }),
        known: list.known.filter((card) => card.id !== id || card.version > version),
        removedMeanwhile: new Map(list.removedMeanwhile).set(id, version),
      };
    }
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

/** What Browse lists. A card beyond the last page waits for paging to reach it, or it would hide a gap. */
export function listedCards({ query, claimant, known, lastLoaded }: BrowseList, now: Date): ListedCard[] {
  if (!query) return [];
  return known.filter(
    (card) => matches(card, query, claimant) && !hasStarted(card, now) && isBetween(card, null, lastLoaded),
  );
}

/** Whether the query may have cards that are not listed. */
export function isPartial({ query, answered, lastLoaded, completeLoads }: BrowseList) {
  if (answered) return lastLoaded !== null;
  return !query || !completeLoads.some((load) => includes(load.query, query));
}
