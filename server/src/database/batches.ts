import { setTimeout as pause } from 'node:timers/promises';
import type { Database, DbClient } from './database';

const BATCH_SIZE = 200;
const LOOK_FOR_MS = 2;

/**
 * Runs one step of background work, then lets callers through until the process is idle, for at most as long as the
 * step took. The embedded engine blocks the process, and one call needs many turns of the event loop.
 */
export async function inBackground<Result>(database: Database, work: (tx: DbClient) => Promise<Result>) {
  const startedAt = performance.now();
  const result = await database.transaction(work);
  const tookMs = performance.now() - startedAt;
  let isBusy;
  do {
    const before = performance.eventLoopUtilization();
    await pause(LOOK_FOR_MS);
    isBusy = performance.eventLoopUtilization(before).utilization > 0.5;
  } while (isBusy && performance.now() < startedAt + 2 * tookMs);
  return result;
}

/** Works through a backlog in short transactions. `work` handles up to `size` rows and returns them. */
export async function inBatches(
  database: Database,
  work: (tx: DbClient, size: number) => Promise<unknown[]>,
) {
  let handled;
  do {
    handled = await inBackground(database, (tx) => work(tx, BATCH_SIZE));
  } while (handled.length >= BATCH_SIZE);
}
