import type { Card } from '../api/requests';
import { epochMs } from '../time';

export type BrowsePosition = Pick<Card, 'startsAt' | 'distanceM' | 'id'>;

/** The order of Browse, the same as the server's: start, then distance, then id. */
export function compareCards(a: BrowsePosition, b: BrowsePosition): number {
  return (
    epochMs(a.startsAt) - epochMs(b.startsAt) ||
    a.distanceM - b.distanceM ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}
