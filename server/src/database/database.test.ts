import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import type { DbClient } from './database';
import { isOutage, sqlStateOf } from './failures';
import { accounts } from './tables/accounts';

const app = useTestApp();

const addAccount = (tx: DbClient) =>
  tx.insert(accounts).values({ email: 'sample@example.org', createdAt: app.clock.now() });
const announce = (tx: DbClient, payload: string) => tx.execute(sql`select pg_notify('sample', ${payload})`);

test('a failed transaction keeps nothing, tells nobody and is not run again', async () => {
  const heard: string[] = [];
  await app.database.listen('sample', {
    onMessage: (text) => heard.push(text),
    onListening() {},
    onLost() {},
  });
  const work = vi.fn(async (tx: DbClient) => {
    await announce(tx, 'rolled back');
    await addAccount(tx);
    await addAccount(tx);
  });
  const error = await app.database.transaction(work).catch((thrown) => thrown);
  expect([sqlStateOf(error), isOutage(error), work.mock.calls.length]).toEqual(['23505', false, 1]);

  await app.database.transaction((tx) => announce(tx, 'committed'));
  await vi.waitFor(() => expect(heard).toEqual(['committed']), 10_000);
  expect(await app.database.db.$count(accounts)).toBe(0);
});
