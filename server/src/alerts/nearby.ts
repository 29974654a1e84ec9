import { dayIn, HOUR_MS, MINUTE_MS, shiftDay } from '@releve/core';
import type { DbClient } from '../database/database';
import type { RequestRow } from '../database/tables/requests';
import { publish } from '../events/events';
import type { Services } from '../services';
import { requestSummaryOf } from '../views/requestSummary';
import { deleteCountsBefore, insertAlerts } from './nearbyRepository';

const URGENT_WITHIN_MS = 12 * HOUR_MS;
/** Time for those with the app open to read the alert, or take the class, before anyone is mailed. */
const MAIL_DELAY_MS = 2 * MINUTE_MS;

/** Alerts everyone who could cover a class just posted or reopened, and says how many they are. */
export async function alertNearby(tx: DbClient, request: RequestRow, now: Date, withdrawnBy?: string | null) {
  const urgent = request.startsAt.getTime() - now.getTime() <= URGENT_WITHIN_MS;
  const alerted = await insertAlerts(tx, {
    request,
    exceptId: withdrawnBy ?? null,
    countedOn: dayIn(now, request.timeZone),
    mailDueAt: urgent ? now : new Date(now.getTime() + MAIL_DELAY_MS),
    createdAt: now,
  });
  if (alerted > 0) {
    await publish(tx, {
      type: 'alerts.sent',
      request: { ...requestSummaryOf(request), status: request.status, precision: request.precision },
      requestVersion: request.version,
      createdAt: now.toISOString(),
    });
  }
  return alerted;
}

/** No zone is still on the day before UTC's yesterday. */
export const forgetOldCounts = ({ database, now }: Services) =>
  deleteCountsBefore(database.db, shiftDay(dayIn(now(), 'UTC'), -1));
