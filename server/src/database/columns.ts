import { sql, type SQL } from 'drizzle-orm';
import { customType, timestamp, uuid, type PgColumn } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so an instant survives a trip through `Date` and a cursor unchanged. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The condition of a check constraint on a column that holds one of a few words. */
export const isOneOf = (column: PgColumn, words: readonly string[]): SQL =>
  sql`${column} in (${sql.raw(words.map((word) => `'${word}'`).join(', '))})`;
