import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { inject } from 'vitest';
import { rowsOf, type Database } from '../src/database/database';
import { databaseOn } from '../src/database/embedded';
import { startPglite } from '../src/database/pglite';
import { openPostgres } from '../src/database/postgres';
import { createDatabase } from './cluster';

declare module 'vitest' {
  interface ProvidedContext {
    engine: { name: 'embedded'; template: string } | { name: 'postgres'; url: string; template: string };
  }
}

export const engine = inject('engine');

/** The URL of a new database with no tables, for the tests that run on PostgreSQL only. */
export function emptyPostgres() {
  if (engine.name !== 'postgres') throw new Error('This test needs PostgreSQL.');
  return createDatabase(engine.url);
}

/** A migrated, empty database on the engine under test. On PostgreSQL, `databaseUrl` leads to it. */
export async function freshDatabase(): Promise<{ database: Database; databaseUrl: string }> {
  if (engine.name === 'postgres') {
    const databaseUrl = await createDatabase(engine.url, engine.template);
    return { database: await openPostgres(databaseUrl), databaseUrl };
  }
  const pglite = await startPglite({ loadDataDir: new Blob([readFileSync(engine.template)]) });
  return { database: await databaseOn(pglite), databaseUrl: '' };
}

async function tableNames({ db }: Database) {
  const statement = sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`;
  return (await rowsOf<{ name: string }>(db, statement)).map(({ name }) => name);
}

export async function emptyTables(database: Database) {
  const tables = (await tableNames(database)).map((name) => sql.identifier(name));
  await database.transaction((tx) => tx.execute(sql`truncate ${sql.join(tables, sql`, `)}`));
}

/** Every row of every table, as `table: row`. */
export async function everyRow(database: Database) {
  const lines = [];
  for (const name of await tableNames(database)) {
    const statement = sql`select stored::text as text from ${sql.identifier(name)} as stored order by 1`;
    const rows = await rowsOf<{ text: string }>(database.db, statement);
    lines.push(...rows.map(({ text }) => `${name}: ${text}`));
  }
  return lines;
}
