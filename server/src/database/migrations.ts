import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operatorError';
import { MIGRATIONS_FOLDER } from '../packaged';
import { rowsOf, type DbClient } from './database';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_FOLDER };

/** Drizzle identifies a migration by the time at which it was written. */
async function appliedMigrations(db: DbClient) {
  const journal = await rowsOf(
    db,
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.length === 0) return [];
  const rows = await rowsOf<{ writtenAt: number }>(
    db,
    sql`select created_at::float8 as "writtenAt" from drizzle.__drizzle_migrations`,
  );
  return rows.map(({ writtenAt }) => writtenAt);
}

export async function pendingMigrations(db: DbClient) {
  const applied = await appliedMigrations(db);
  return readMigrationFiles(MIGRATIONS).filter(({ folderMillis }) => !applied.includes(folderMillis));
}

/** Drizzle's migrator ignores migrations that it does not know, and this code would then misread the tables. */
export async function refuseLaterRelease(db: DbClient) {
  const known = readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis);
  if ((await appliedMigrations(db)).every((writtenAt) => known.includes(writtenAt))) return;
  throw new OperatorError(
    'The database was migrated by a later release of Relève. ' +
      'Install that newer version again, or restore the backup taken before the upgrade.',
  );
}
