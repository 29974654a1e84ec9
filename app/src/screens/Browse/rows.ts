import type { Day } from '@releve/core';
import type { ListedCard } from '@/browse/listReducer';

export interface DayRow {
  type: 'day';
  key: string;
  day: Day;
  /** One's own classes are listed, but are not work on offer. */
  count: number;
  /** This day may have more classes than are listed. */
  isPartial: boolean;
}

/** FlashList holds its first visible row still. With the head as that row, a new first card cannot scroll it away. */
export type Row = { type: 'head'; key: 'head' } | DayRow | { type: 'card'; key: string; card: ListedCard };

const HEAD: Row = { type: 'head', key: 'head' };

/** A partial answer lacks cards only at its end. Before the answer, any day may lack some. */
export function rowsOf(cards: readonly ListedCard[], isPartial: boolean, answered: boolean): Row[] {
  const rows: Row[] = [HEAD];
  let section: DayRow | undefined;
  for (const card of cards) {
    if (!section || card.day > section.day) {
      section = { type: 'day', key: card.day, day: card.day, count: 0, isPartial: isPartial && !answered };
      rows.push(section);
    }
    if (!card.mine) section.count += 1;
    rows.push({ type: 'card', key: card.id, card });
  }
  if (section) section.isPartial = isPartial;
  return rows;
}

/** The card in this row, or the first of the day that it heads. */
export const cardAt = (rows: readonly Row[], index: number) =>
  rows.slice(index, index + 2).find((row) => row.type === 'card')?.card ?? null;

export const countText = (count: number, isPartial: boolean) => `${count}${isPartial ? '+' : ''}`;
