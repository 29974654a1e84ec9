import { hasStarted, type RequestSummary } from '@releve/core';
import type { CommonCard, RequestRow } from '../database/tables/requests';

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

export const commonCardOf = (request: RequestRow): CommonCard => ({
  ...requestSummaryOf(request),
  version: request.version,
  title: request.title,
  batchId: request.batchId,
  precision: request.precision,
  currency: request.currency,
});

/** An open class expires as it starts, a little before its row says so. */
export const statusAt = (request: RequestRow, now: Date) =>
  request.status === 'open' && hasStarted(request, now) ? 'expired' : request.status;
