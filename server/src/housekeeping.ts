import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@releve/core';
import { forgetOldCounts } from './alerts/round';
import { mailReviewers } from './certifications/queue';
import { dropExpiredMail } from './delivery/send';
import { forgetOldSignIns } from './accounts/expiry';
import { forgetOldNotifications } from './notifications/keeping';
import { mailNotifications } from './notifications/mailing';
import {
  queueSecondRounds,
  remindOfCovers,
  remindOfExpiries,
  remindOfOpenRequests,
} from './reminders/reminders';
import { expireStartedRequests, forgetOldFetches } from './requests/expiry';
import { forgetOldPosts } from './requests/postingLimit';
import type { Services } from './services';
import { forgetOldReports } from './staff/reports';

interface Job {
  name: string;
  everyMs: number;
  run: (services: Services) => Promise<unknown>;
}

/** Every process runs every job, so each must claim its rows in the statement that selects them. */
export const JOBS: Job[] = [
  { name: 'still-open reminders', everyMs: MINUTE_MS / 2, run: remindOfOpenRequests },
  { name: 'cover reminders', everyMs: MINUTE_MS / 2, run: remindOfCovers },
  { name: 'expired requests', everyMs: MINUTE_MS, run: expireStartedRequests },
  { name: 'certification reminders', everyMs: HOUR_MS, run: remindOfExpiries },
  { name: 'review mail', everyMs: MINUTE_MS / 6, run: mailReviewers },
  { name: 'second rounds', everyMs: MINUTE_MS / 2, run: queueSecondRounds },
  { name: 'old notifications', everyMs: HOUR_MS, run: forgetOldNotifications },
  { name: 'old reports', everyMs: HOUR_MS, run: forgetOldReports },
  { name: 'old fetches', everyMs: HOUR_MS, run: forgetOldFetches },
  { name: 'old post counts', everyMs: HOUR_MS, run: forgetOldPosts },
  { name: 'old alert counts', everyMs: HOUR_MS, run: forgetOldCounts },
  { name: 'notification mail', everyMs: SECOND_MS, run: mailNotifications },
  { name: 'old sign-ins', everyMs: 10 * MINUTE_MS, run: forgetOldSignIns },
  { name: 'expired mail', everyMs: HOUR_MS, run: dropExpiredMail },
  { name: 'database upkeep', everyMs: 10 * MINUTE_MS, run: ({ database }) => database.maintain() },
];

/** Soon after the start, so that a service that restarts often still runs its rare jobs. */
const FIRST_RUN_MS = MINUTE_MS / 2;

function repeat({ name, everyMs, run }: Job, services: Services) {
  let running: Promise<unknown> = Promise.resolve();
  let timer = setTimeout(turn, Math.min(everyMs, FIRST_RUN_MS));

  function turn() {
    running = run(services)
      .catch((err: unknown) => services.log.error({ err, job: name }, 'A job failed'))
      .finally(() => (timer = setTimeout(turn, everyMs)));
  }
  return async () => {
    clearTimeout(timer);
    await running;
    clearTimeout(timer);
  };
}

/** Runs each job at its own pace, never overlapping itself. Returns what stops them. */
export function startHousekeeping(services: Services, jobs: Job[]) {
  const stops = jobs.map((job) => repeat(job, services));
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
  };
}
