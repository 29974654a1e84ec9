import { earningsFileName, inZone, shiftMonth } from '@releve/core';
import { requireVisible } from '../blocks/operations';
import type { CallerProfile } from '../caller';
import { publish } from '../events/events';
import { timeZoneAt } from '../geo/timeZone';
import { localeOf, lockProfile } from '../profiles/repository';
import { Refusal } from '../refusal';
import { detailOf } from '../requests/detail';
import { lockRequest } from '../requests/repository';
import type { Services } from '../services';
import { coversOfYear, savePaidAt, totalsByMonth } from './repository';
import { spreadsheetOf } from './spreadsheet';

const NO_COVERS = { classCount: 0, earnedCents: 0, paidCents: 0, unpaidCents: 0, upcomingCents: 0 };

/** Not a move: a new version or an event would tell the requester of a private mark. */
export async function markPaid(services: Services, caller: CallerProfile, id: string, paid: boolean) {
  const marked = await services.database.transaction(async (tx) => {
    const { accountId } = await lockProfile(tx, caller.id);
    const request = await lockRequest(tx, id);
    await requireVisible(tx, request, caller.id);
    if (request.substituteId !== caller.id) throw new Refusal('forbidden', 'You do not cover this class.');
    if (paid === (request.paidAt !== null)) return request;
    if (paid && request.status !== 'covered') throw new Refusal('request_closed', 'The class was cancelled.');
    const paidAt = paid ? services.now() : null;
    await savePaidAt(tx, id, paidAt);
    await publish(tx, { type: 'account.changed', accountId });
    return { ...request, paidAt };
  });
  return detailOf(services, caller, marked);
}

const thisYear = ({ now }: Services, { base }: CallerProfile) => inZone(now(), timeZoneAt(base)).year;

export async function readEarnings(
  services: Services,
  caller: CallerProfile,
  year = thisYear(services, caller),
) {
  const totals = await totalsByMonth(services.database.db, caller.id, year, services.now());
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  return {
    months: months.map((month) => totals.find((row) => row.month === month) ?? { month, ...NO_COVERS }),
  };
}

export async function exportEarnings(
  services: Services,
  caller: CallerProfile,
  year = thisYear(services, caller),
) {
  const { db } = services.database;
  const covers = await coversOfYear(db, caller.id, year);
  return {
    fileName: earningsFileName(year),
    csv: spreadsheetOf(covers, await localeOf(db, caller.id), timeZoneAt(caller.base)),
  };
}
