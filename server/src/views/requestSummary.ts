import type { Card, RequestSummary } from '@releve/core';
import type { RequestRow } from '../database/tables/requests';

export const requestSummaryOf = (request: Pick<RequestRow, keyof RequestSummary>): RequestSummary => ({
  id: request.id,
  discipline: request.discipline,
  venueName: request.venueName,
  city: request.city,
  startsAt: request.startsAt.toISOString(),
  durationMin: request.durationMin,
  timeZone: request.timeZone,
  payCents: request.payCents,
});

/** The part of a card that is the same for every caller. */
export const commonCardOf = (request: RequestRow): Omit<Card, 'distanceM' | 'mine'> => ({
  ...requestSummaryOf(request),
  version: request.version,
  precision: request.precision,
  currency: request.currency,
});
