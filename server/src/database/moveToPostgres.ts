import { SECOND_MS } from '@releve/core';
import { sql } from 'drizzle-orm';
import type { Settings } from '../config/settings';
import { OperatorError } from '../operatorError';
import { foreignKeysOf, tablesOf, usedSequencesOf, type Table } from './catalog';
import { rowsOf, type DbClient } from './database';
import { readEmbedded } from './embedded';
import { openPostgres } from './postgres';

const BATCH_BYTES = 4 * 2 ** 20;
const REPORT_EVERY_MS = 2 * SECOND_MS;

const TRANSACTION_SETTINGS = {
  // Rows are copied and compared as text, so both sides must print a value alike, and in full.
  timezone: 'UTC',
  datestyle: 'ISO',
  intervalstyle: 'postgres',
  bytea_output: 'hex',
  extra_float_digits: '1',
  // Each side waits while the other reads a whole table.
  statement_timeout: '0',
  idle_in_transaction_session_timeout: '0',
};

interface Move {
  source: DbClient;
  target: DbClient;
  report: (line: string) => void;
}

async function requireEmpty(target: DbClient) {
  for (const { name } of await tablesOf(target)) {
    if ((await rowsOf(target, sql.raw(`select 1 from ${name} limit 1`))).length === 0) continue;
    throw new OperatorError(
      `The database at DATABASE_URL is not empty: ${name} already holds data. Unless the move is already done, create a new database.`,
    );
  }
}

/** The checksum adds up a hash of each row, so it does not depend on their order. */
async function summaryOf(db: DbClient, { name, columns }: Table) {
  const [summary] = await rowsOf<{ rows: number; widestBytes: number; checksum: string | null }>(
    db,
    sql.raw(`select count(*)::float8 as rows, coalesce(max(length(bytes)), 1) as "widestBytes",
        sum(('x' || encode(sha256(bytes), 'hex'))::bit(64)::bigint)::text as checksum
      from (select convert_to(row(${columns})::text, 'UTF8') as bytes from ${name} offset 0) as printed`),
  );
  if (!summary) throw new Error(`${name} could not be counted`);
  return summary;
}

async function* batchesOf(db: DbClient, { name }: Table, size: number) {
  await db.execute(`declare moving no scroll cursor for select stored::text as text from ${name} as stored`);
  for (;;) {
    const batch = await rowsOf<{ text: string }>(db, sql.raw(`fetch ${size} from moving`));
    if (batch.length === 0) break;
    yield batch.map(({ text }) => text);
  }
  await db.execute('close moving');
}

async function copyTable({ source, target, report }: Move, table: Table) {
  const [name, columns] = [sql.raw(table.name), sql.raw(table.writableColumns)];
  const original = await summaryOf(source, table);
  let copied = 0;
  let reportedAt = performance.now();
  for await (const batch of batchesOf(source, table, Math.ceil(BATCH_BYTES / original.widestBytes))) {
    await target.execute(sql`insert into ${name} (${columns}) overriding system value
      select ${columns} from unnest(${sql.param(batch)}::${name}[])`);
    copied += batch.length;
    if (performance.now() - reportedAt < REPORT_EVERY_MS) continue;
    report(`${table.name}: ${copied} of ${original.rows}`);
    reportedAt = performance.now();
  }

  const copy = await summaryOf(target, table);
  if (copy.rows !== original.rows || copy.checksum !== original.checksum) {
    throw new Error(`the copy of ${table.name} differs from the original`);
  }
  await target.execute(sql`analyze ${name}`);
  report(`${table.name}: ${copied} of ${original.rows}, checked`);
}

async function copyDatabase(move: Move) {
  const { source, target } = move;
  for (const [name, value] of Object.entries(TRANSACTION_SETTINGS)) {
    for (const db of [source, target]) await db.execute(sql`select set_config(${name}, ${value}, true)`);
  }
  const tables = await tablesOf(source);
  const names = tables.map(({ name }) => name);
  await target.execute(`lock table ${names.join(', ')}`);
  await requireEmpty(target);

  // Foreign keys come back last, as in pg_restore: rows may then refer to each other in any order.
  const keys = (await foreignKeysOf(target)).filter(({ table }) => names.includes(table));
  for (const key of keys) await target.execute(`alter table ${key.table} drop constraint ${key.name}`);
  for (const table of tables) await copyTable(move, table);
  for (const key of keys)
    await target.execute(`alter table ${key.table} add constraint ${key.name} ${key.definition}`);

  for (const { name, lastValue } of await usedSequencesOf(source)) {
    await target.execute(sql`select setval(${name}, ${lastValue})`);
  }
}

/** Copies the embedded database in one transaction, so that a move cut short leaves the target without data. */
export async function moveToPostgres(
  { dataDir, databaseUrl }: Pick<Settings, 'dataDir' | 'databaseUrl'>,
  report: Move['report'],
) {
  if (!databaseUrl)
    throw new OperatorError('DATABASE_URL must name the empty PostgreSQL database to move to.');
  await readEmbedded(dataDir, async (source) => {
    // Checked before migrating too, so that a database named by mistake is left untouched.
    const postgres = await openPostgres(databaseUrl, { beforeMigrating: requireEmpty });
    try {
      await postgres.transaction((target) => copyDatabase({ source, target, report }));
    } catch (cause) {
      if (cause instanceof OperatorError) throw cause;
      throw new OperatorError('The move failed, and can be run again. DATA_DIR is as it was.', { cause });
    } finally {
      await postgres.close();
    }
  });
  report('Moved. Start the service with this DATABASE_URL. DATA_DIR is as it was.');
}
