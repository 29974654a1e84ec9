import { setImmediate } from 'node:timers/promises';
import type { Database, DbClient } from './database';

const BATCH_SIZE = 200;

/** Works through a backlog in short transactions. `work` handles up to `size` rows and returns them. */
export async function inBatches(
  database: Database,
  work: (tx: DbClient, size: number) => Promise<unknown[]>,
) {
  let handled;
  do {
    handled = await database.transaction((tx) => work(tx, BATCH_SIZE));
    // The embedded engine answers without yielding, so a backlog would keep callers waiting.
    await setImmediate();
  } while (handled.length >= BATCH_SIZE);
}
