import { DAY_MS } from '@releve/core';
import { inBatches } from '../database/batches';
import type { Services } from '../services';
import { alertedRequestsEndedBy, deleteAlertsNaming, deleteOthersUntil } from './keepingRepository';

export const ALERTS_KEPT_MS = 7 * DAY_MS;
export const OTHERS_KEPT_MS = 365 * DAY_MS;

/** Alerts go a week after their class, and other notifications after a year. */
export async function forgetOldNotifications({ database, now }: Services) {
  const ago = (ms: number) => new Date(now().getTime() - ms);
  for (const { id } of await alertedRequestsEndedBy(database.db, ago(ALERTS_KEPT_MS))) {
    await inBatches(database, (tx, size) => deleteAlertsNaming(tx, id, size));
  }
  await inBatches(database, (tx, size) => deleteOthersUntil(tx, ago(OTHERS_KEPT_MS), size));
}
