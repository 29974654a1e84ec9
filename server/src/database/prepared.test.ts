import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { engine } from '../../test/databases';
import { rowsOf, type DbClient } from './database';
import { preparedQuery, preparedRows } from './prepared';
import { accounts } from './tables/accounts';

const app = useTestApp();

test('a hand-written statement runs inside the transaction given, and PostgreSQL keeps it by name', async () => {
  const email = 'sample@example.org';
  const find = preparedRows<{ email: string }, unknown>(
    'sample_rows',
    (value) => sql`select email from users where email = ${value('email')}`,
  );
  await app.database.transaction(async (tx) => {
    await tx.insert(accounts).values({ email, createdAt: app.clock.now() });
    expect(await find(tx, { email })).toEqual([{ email }]);
    const kept = await rowsOf(tx, sql`select 1 from pg_prepared_statements where name = 'sample_rows'`);
    expect(kept).toHaveLength(engine.name === 'postgres' ? 1 : 0);
  });
});

test('repeated placeholders and fixed values each keep their place', async () => {
  const select = preparedRows<{ a: number; b: number }, unknown>(
    'sample_repeats',
    (value) => sql`select array[${value('a')}, ${7}, ${value('a')}, ${value('b')}, ${8}]::int[] as list`,
  );
  expect(await select(app.database.db, { a: 1, b: 2 })).toEqual([{ list: [1, 7, 1, 2, 8] }]);
});

test.runIf(engine.name === 'postgres')(
  "a query is built once for all of a connection's transactions",
  async () => {
    const build = vi.fn((db: DbClient) =>
      db.select({ pid: sql`pg_backend_pid()` }).from(sql`(select) as one`),
    );
    const query = preparedQuery('sample_query', build);
    const connections = new Set();
    for (let count = 0; count < 20; count++) {
      const [{ pid }] = await app.database.transaction((tx) => query(tx).execute());
      connections.add(pid);
    }
    expect(build).toHaveBeenCalledTimes(connections.size);
  },
);
