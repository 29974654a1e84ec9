import type { Database, DbClient } from '../database/database';
import { OperatorError } from '../operatorError';
import { readAddressFile } from './addressFile';
import type { AddressRow } from './addressRow';
import { analyseStreets, mergeStreets } from './repository';
import { streetsOf } from './streetBatch';

/** All that is held in memory at once. */
const BATCH_ROWS = 10_000;
const ROWS_BETWEEN_REPORTS = 10 * BATCH_ROWS;

type Report = (line: string) => void;

const counted = (count: number) => count.toLocaleString('en');

/** Returns the sentence that sums it up, which is only true once the transaction has committed. */
async function importFile(tx: DbClient, path: string, report: Report): Promise<string> {
  const batch: AddressRow[] = [];
  const skipped = { count: 0, firstLine: 0 };
  let loaded = 0;
  for await (const { address, line, progress } of readAddressFile(path)) {
    if (!address) {
      skipped.count += 1;
      skipped.firstLine ||= line;
      continue;
    }
    loaded += 1;
    if (batch.push(address) === BATCH_ROWS) await mergeStreets(tx, streetsOf(batch.splice(0)));
    if (loaded % ROWS_BETWEEN_REPORTS === 0) {
      report(`${path}: ${Math.floor(100 * progress)}%, ${counted(loaded)} rows read`);
    }
  }
  if (loaded === 0) throw new OperatorError(`${path}: no row has both a street and a position.`);
  await mergeStreets(tx, streetsOf(batch));

  const summary = `${path}: addresses loaded: ${counted(loaded)}.`;
  if (skipped.count === 0) return summary;
  return `${summary} Rows skipped for lack of a street or a position: ${counted(skipped.count)}, from line ${skipped.firstLine}.`;
}

/** Each file is one transaction, so one that is bad or interrupted changes nothing. */
export async function importAddresses(database: Database, paths: string[], report: Report): Promise<void> {
  for (const path of paths) {
    report(await database.transaction((tx) => importFile(tx, path, report)));
    await analyseStreets(database.db);
    await database.maintain();
  }
}
