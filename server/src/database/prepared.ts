import { is, Placeholder, sql, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { DbClient } from './database';

// `db._.session` is internal to Drizzle, whose version is therefore pinned. Its public API cannot prepare
// hand-written SQL or reuse a query across transactions, which halves Browse's speed and takes a third off claims'.

const dialect = new PgDialect({ casing: 'snake_case' });

/** Drizzle binds each use of a placeholder apart. Bound once, a value has the same SQL type in all its uses. */
function bindingEachOnce({ sql: text, params }: Query): Query {
  const keys = params.map((param, index) => (is(param, Placeholder) ? param.name : index));
  const distinct = [...new Set(keys)];
  return {
    sql: text.replace(
      /\$(\d+)/g,
      (_, position) => `$${distinct.findIndex((key) => key === keys[Number(position) - 1]) + 1}`,
    ),
    params: distinct.map((key) => params[keys.indexOf(key)]),
  };
}

/**
 * A hand-written statement for a hot path: built once, and planned once per connection. Unlike one from
 * Drizzle's `prepare`, it is tied to no connection, so it also runs inside a transaction.
 */
export function preparedRows<Values extends object, Row>(
  name: string,
  write: (value: (key: keyof Values & string) => Placeholder) => SQL,
): (db: DbClient, values: Values) => Promise<Row[]> {
  const statement = bindingEachOnce(dialect.sqlToQuery(write((key) => sql.placeholder(key))));
  return async (db, values) => {
    const prepared = db._.session.prepareQuery(statement, undefined, name, false);
    return ((await prepared.execute(values as Record<string, unknown>)) as { rows: Row[] }).rows;
  };
}

/** The same for a query from Drizzle's builder, whose values are `sql.placeholder`s. */
export function preparedQuery<Prepared>(
  name: string,
  build: (db: DbClient) => { prepare: (name: string) => Prepared },
): (db: DbClient) => Prepared {
  // On PostgreSQL, a connection's successive transactions share one session.
  const bySession = new WeakMap<object, Prepared>();
  return (db) => {
    const prepared = bySession.get(db._.session) ?? build(db).prepare(name);
    bySession.set(db._.session, prepared);
    return prepared;
  };
}
