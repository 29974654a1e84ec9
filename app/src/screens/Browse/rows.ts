import type { Day } from '@releve/core';
import type { ListedCard } from '@/browse/listReducer';

export interface DayRow {
  type: 'day';
  key: string;
  day: Day;
  count: number;
  /** The next page may hold more of this day. */
  isPartial: boolean;
}

/** The head is a row too: the list keeps its first visible row in place, and at the top that must be the head. */
export type Row = { type: 'head'; key: 'head' } | DayRow | { type: 'card'; key: string; card: ListedCard };

const HEAD: Row = { type: 'head', key: 'head' };

export function rowsOf(cards: readonly ListedCard[], hasMore: boolean): Row[] {
  const rows: Row[] = [HEAD];
  let section: DayRow | undefined;
  for (const card of cards) {
    if (!section || card.day > section.day) {
      section = { type: 'day', key: card.day, day: card.day, count: 0, isPartial: false };
      rows.push(section);
    }
    section.count += 1;
    rows.push({ type: 'card', key: card.id, card });
  }
  if (section) section.isPartial = hasMore;
  return rows;
}

/** The card in this row, or the first of the day that it heads. */
export const cardAt = (rows: readonly Row[], index: number) =>
  rows.slice(index, index + 2).find((row) => row.type === 'card')?.card ?? null;

export const countText = (count: number, isPartial: boolean) => `${count}${isPartial ? '+' : ''}`;
