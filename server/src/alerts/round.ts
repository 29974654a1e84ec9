import { randomUUID } from 'node:crypto';
import { dayIn, HOUR_MS, LIMITS, SECOND_MS, shiftDay } from '@releve/core';
import type { DbClient } from '../database/database';
import type { AlertJob } from '../database/tables/notifications';
import { publishAll, RECIPIENTS_PER_EVENT, type AlertsSent } from '../events/events';
import type { Services } from '../services';
import { requestSummaryOf } from '../views/requestSummary';
import { candidatesFor, lockMatchesAmong, type Match } from './audienceRepository';
import { offersOf, queueSlices, type Offer } from './jobRepository';
import {
  deleteCountsBefore,
  earlierAlerts,
  insertAlerts,
  reviveAlerts,
  type Alert,
  type AlertHeading,
  type EarlierAlert,
} from './repository';

/** In pairs of a person and a request. The first is quick; a later one is as long as callers can wait for it. */
const PAIRS_PER_SLICE = { first: 500, later: 1000 };
const MIN_PEOPLE_PER_SLICE = 50;

const MAIL_AT_ONCE_WITHIN_MS = 12 * HOUR_MS;
/** Time for those with the app open to read the alert, or take the class, before anyone is mailed. */
const MAIL_DELAY_MS = 20 * SECOND_MS;

/** The alerts of a slice that name one request. */
interface Group extends AlertHeading {
  fresh: Alert[];
  revived: Alert[];
}

const chunksOf = <Item>(items: Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

function emptyGroupFor(request: Offer, now: Date): Group {
  const leadMs = request.startsAt.getTime() - now.getTime();
  const mayUseReserve = request.requesterIsVerified && leadMs <= LIMITS.alertReserve.withinHours * HOUR_MS;
  return {
    request,
    now,
    day: dayIn(now, request.timeZone),
    cap: LIMITS.alertsPerDay - (mayUseReserve ? 0 : LIMITS.alertReserve.alerts),
    mailDueAt: leadMs <= MAIL_AT_ONCE_WITHIN_MS ? now : new Date(now.getTime() + MAIL_DELAY_MS),
    fresh: [],
    revived: [],
  };
}

/** The alerts, by person, that make a new one about this request needless. */
function alertsInForce({ request, day }: Group, cause: AlertJob['cause'], earlier: EarlierAlert[]) {
  const bringsNews = cause === 'reopened' || cause === 'new_terms';
  const inForce = earlier
    .filter((alert) => alert.requestId === request.id || alert.otherRequestIds?.includes(request.id))
    .filter((alert) => !bringsNews || alert.alertedOn === day);
  return new Map(inForce.map((alert) => [alert.profileId, alert]));
}

/** Gives each person at most one new alert, which names the soonest request that they have not been told of. */
function fillGroups(groups: Group[], cause: AlertJob['cause'], matches: Match[], earlier: EarlierAlert[]) {
  const freshByProfile = new Map<string, Alert>();
  for (const group of groups) {
    const { request } = group;
    const inForce = alertsInForce(group, cause, earlier);
    for (const { requestId, ...match } of matches.filter(({ requestId }) => requestId === request.id)) {
      const told = inForce.get(match.profileId);
      const fresh = freshByProfile.get(match.profileId);
      if (told) {
        const isOfThisRound = told.requestId === requestId && told.alertRound === request.alertRound;
        if (cause === 'reopened' && !isOfThisRound)
          group.revived.push({ ...match, id: told.id, otherRequestIds: [] });
      } else if (fresh) {
        fresh.otherRequestIds.push(requestId);
      } else {
        const alert = { ...match, id: randomUUID(), otherRequestIds: [] };
        freshByProfile.set(match.profileId, alert);
        group.fresh.push(alert);
      }
    }
  }
}

async function send(tx: DbClient, group: Group) {
  const { request, fresh, revived, now } = group;
  const recipients = [
    ...(fresh.length > 0 ? await insertAlerts(tx, group, fresh) : []),
    ...(revived.length > 0 ? await reviveAlerts(tx, group, revived) : []),
  ];
  const shared = {
    request: { ...requestSummaryOf(request), status: request.status, precision: request.precision },
    batchId: request.batchId,
    createdAt: now.toISOString(),
  };
  await publishAll(
    tx,
    chunksOf(recipients, RECIPIENTS_PER_EVENT).map((some): AlertsSent => ({
      type: 'alerts.sent',
      shared,
      recipients: some,
    })),
  );
}

/** Returns the nearest slice of a new round, and queues the others. */
async function sliceRound(tx: DbClient, job: AlertJob, offers: Offer[]) {
  const candidates = (await candidatesFor(tx, offers)).filter((id) => id !== job.exceptId);
  const sizeFor = (pairs: number) => Math.max(MIN_PEOPLE_PER_SLICE, Math.floor(pairs / offers.length));
  const nearest = candidates.splice(0, sizeFor(PAIRS_PER_SLICE.first));
  await queueSlices(tx, job, chunksOf(candidates, sizeFor(PAIRS_PER_SLICE.later)));
  return nearest;
}

/** Alerts the people of one slice, judging by the rows as they are now. */
export async function runJob(tx: DbClient, job: AlertJob, now: Date) {
  const offers = await offersOf(tx, job, now);
  if (offers.length === 0) return;
  const profileIds = job.profileIds ?? (await sliceRound(tx, job, offers));
  if (profileIds.length === 0) return;

  const groups = offers.map((request) => emptyGroupFor(request, now));
  const matches = await lockMatchesAmong(tx, profileIds, offers, now);
  fillGroups(groups, job.cause, matches, await earlierAlerts(tx, profileIds, offers));
  for (const group of groups) await send(tx, group);
}

/** Keeps UTC's yesterday, which is still today in the west. */
export const forgetOldCounts = ({ database, now }: Services) =>
  deleteCountsBefore(database.db, shiftDay(dayIn(now(), 'UTC'), -1));
