import { sql } from 'drizzle-orm';
import { rowsOf, type DbClient } from './database';

// What a database says of its own schema. Names come back quoted, ready to go into a statement.

export interface Table {
  name: string;
  /** Separated by commas. */
  columns: string;
  /** The same, without those that PostgreSQL computes. */
  writableColumns: string;
}

/** Every table but PostgreSQL's own, its extensions' and the journal of migrations. */
export const tablesOf = (db: DbClient) =>
  rowsOf<Table>(
    db,
    sql`select format('%I.%I', nspname, relname) as name,
        string_agg(quote_ident(attname), ', ' order by attnum) as columns,
        string_agg(quote_ident(attname), ', ' order by attnum) filter (where attgenerated = '') as "writableColumns"
      from pg_class
        join pg_namespace on pg_namespace.oid = relnamespace
        join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
      where relkind = 'r' and nspname !~ '^pg_' and nspname not in ('information_schema', 'drizzle')
        and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
      group by 1 order by 1`,
  );

export const foreignKeysOf = (db: DbClient) =>
  rowsOf<{ table: string; name: string; definition: string }>(
    db,
    sql`select format('%s.%I', relnamespace::regnamespace, relname) as "table", quote_ident(conname) as name,
        pg_get_constraintdef(pg_constraint.oid) as definition
      from pg_constraint join pg_class on pg_class.oid = conrelid
      where contype = 'f' order by pg_constraint.oid`,
  );

export const usedSequencesOf = (db: DbClient) =>
  rowsOf<{ name: string; lastValue: string }>(
    db,
    sql`select format('%I.%I', schemaname, sequencename) as name, last_value::text as "lastValue"
      from pg_sequences where schemaname <> 'drizzle' and last_value is not null`,
  );
