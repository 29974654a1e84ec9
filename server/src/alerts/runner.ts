import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@releve/core';
import { inBackground } from '../database/batches';
import type { AlertJob } from '../database/tables/notifications';
import type { Services } from '../services';
import { ALERT_CHANNEL, recordFailure, takeNextJob } from './jobRepository';
import { runJob } from './round';

/** How soon a job that failed is tried again. */
const LOOK_EVERY_MS = 2 * SECOND_MS;

/** Runs alert jobs, a transaction each, until none is left or `stop` is aborted. */
export async function sendAlerts({ database, now }: Pick<Services, 'database' | 'now'>, stop?: AbortSignal) {
  let job: AlertJob | undefined;
  let turn = 0;
  // The embedded engine blocks the process, so the requester is answered first.
  await setImmediate();
  do {
    // By turns, so that a large round holds up no new one, and a stream of new ones starves none.
    const first = turn++ % 2 === 0 ? 'nearest' : 'oldest';
    try {
      await inBackground(database, async (tx) => {
        job = await takeNextJob(tx, first);
        if (job) await runJob(tx, job, now());
      });
    } catch (error) {
      if (job) await recordFailure(database.db, job);
      throw error;
    }
  } while (job && !stop?.aborted);
}

/** Runs each round as it is committed, by any process, and those that a crash left. Returns what stops it. */
export async function startAlertRounds(services: Services) {
  const stop = new AbortController();
  let running = Promise.resolve();
  let isQueued = false;

  function wake() {
    if (isQueued) return;
    isQueued = true;
    running = running
      .then(() => {
        isQueued = false;
        return stop.signal.aborted ? undefined : sendAlerts(services, stop.signal);
      })
      .catch((err: unknown) =>
        services.log.error({ err }, 'A round of alerts failed, and will be tried again'),
      );
  }

  await services.database.listen(ALERT_CHANNEL, {
    onMessage: wake,
    onListening: wake,
    onLost: () => undefined,
  });
  const timer = setInterval(wake, LOOK_EVERY_MS);
  return async () => {
    stop.abort();
    clearInterval(timer);
    await running;
  };
}
