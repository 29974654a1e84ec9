import type { Database, DbClient } from './database';

const BATCH_SIZE = 200;

/** Works through a backlog in short transactions. `work` handles up to `size` rows and returns them. */
export async function inBatches(
  database: Database,
  work: (tx: DbClient, size: number) => Promise<unknown[]>,
) {
  let handled;
  do handled = await database.transaction((tx) => work(tx, BATCH_SIZE));
  while (handled.length >= BATCH_SIZE);
}
