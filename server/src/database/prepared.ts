import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Queries } from './database';

const dialect = new PgDialect({ casing: 'snake_case' });

/**
 * A hand-written statement for a hot path: built once, and planned once per connection. Unlike one from
 * Drizzle's `prepare`, it is tied to no connection, so it also runs inside a transaction.
 */
export function preparedRows<Values extends object, Row>(
  name: string,
  write: (value: (key: keyof Values & string) => Placeholder) => SQL,
): (queries: Queries, values: Values) => Promise<Row[]> {
  const statement = dialect.sqlToQuery(write((key) => sql.placeholder(key)));
  return async (queries, values) => {
    const prepared = queries._.session.prepareQuery(statement, undefined, name, false);
    return ((await prepared.execute(values as Record<string, unknown>)) as { rows: Row[] }).rows;
  };
}

/** The same for a query from Drizzle's builder, whose values are `sql.placeholder`s. */
export function preparedQuery<Prepared>(
  name: string,
  build: (queries: Queries) => { prepare: (name: string) => Prepared },
): (queries: Queries) => Prepared {
  // On PostgreSQL, a connection's successive transactions share one session.
  const bySession = new WeakMap<object, Prepared>();
  return (queries) => {
    const prepared = bySession.get(queries._.session) ?? build(queries).prepare(name);
    bySession.set(queries._.session, prepared);
    return prepared;
  };
}
