import { setTimeout as pause } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@releve/core';
import { forgetOldSignIns } from './accounts/erasure';
import { mailNotices } from './alerts/mailing';
import { forgetOldCounts } from './alerts/nearby';
import { remindOfExpiries, remindOfOpenRequests } from './alerts/reminders';
import { dropExpiredMail } from './mail/delivery';
import { expireStartedRequests } from './requests/expiry';
import type { Services } from './services';

interface Job {
  name: string;
  everyMs: number;
  run: (services: Services) => Promise<unknown>;
}

/** Every process runs every job, so each must claim its rows in the statement that selects them. */
export const JOBS: Job[] = [
  { name: 'still-open notices', everyMs: MINUTE_MS / 2, run: remindOfOpenRequests },
  { name: 'expired requests', everyMs: MINUTE_MS, run: expireStartedRequests },
  { name: 'certification reminders', everyMs: HOUR_MS, run: remindOfExpiries },
  { name: 'old alert counts', everyMs: HOUR_MS, run: forgetOldCounts },
  { name: 'notification mail', everyMs: SECOND_MS, run: mailNotices },
  { name: 'old sign-ins', everyMs: 10 * MINUTE_MS, run: forgetOldSignIns },
  { name: 'expired mail', everyMs: HOUR_MS, run: dropExpiredMail },
  { name: 'database upkeep', everyMs: 10 * MINUTE_MS, run: ({ database }) => database.maintain() },
];

/** Soon after the start, so that a service that restarts often still runs its rare jobs. */
const FIRST_RUN_MS = MINUTE_MS / 2;

/** Runs each job at its own pace, never overlapping itself. Returns what stops them. */
export function startHousekeeping(services: Services) {
  const stopping = new AbortController();
  const waited = (ms: number) => pause(ms, true, { signal: stopping.signal }).catch(() => false);

  const loops = JOBS.map(async ({ name, everyMs, run }) => {
    for (let ms = Math.min(everyMs, FIRST_RUN_MS); await waited(ms); ms = everyMs) {
      await run(services).catch((err: unknown) => services.log.error({ err, job: name }, 'A job failed'));
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
