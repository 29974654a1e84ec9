import type { Card, ClassSummary } from '@releve/core';
import type { RequestRow } from '../database/tables/requests';

export const classSummaryOf = (request: Pick<RequestRow, keyof ClassSummary>): ClassSummary => ({
  id: request.id,
  discipline: request.discipline,
  venueName: request.venueName,
  city: request.city,
  startsAt: request.startsAt.toISOString(),
  durationMin: request.durationMin,
  timeZone: request.timeZone,
  payCents: request.payCents,
});

/** The part of a card that is the same for every viewer. */
export const commonCardOf = (request: RequestRow): Omit<Card, 'distanceM' | 'mine'> => ({
  ...classSummaryOf(request),
  version: request.version,
  precision: request.precision,
  currency: request.currency,
});
