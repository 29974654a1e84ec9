import type { ClassSummary } from '@releve/core';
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
