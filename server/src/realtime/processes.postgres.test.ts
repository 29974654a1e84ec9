import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { queryOnce } from '../../test/cluster';
import { spawnServer, type ServerProcess } from '../../test/processes';
import { openSocket, socketOf } from '../../test/socket';

const app = useTestApp();
let other: ServerProcess;

beforeEach(async () => {
  app.clock.set(new Date());
  other = await spawnServer({ DATABASE_URL: app.databaseUrl });
});
afterEach(() => other.stop());

it('carries a class, its alert and a sign-out to a socket on another process', async () => {
  const caller = await app.verified();
  const live = await socketOf(other.url, caller);

  const { id } = await app.postRequest(await app.verified());
  expect((await live.next('request.new')).request.id).toBe(id);
  expect((await live.next('notification.new')).notification).toMatchObject({
    kind: 'new_nearby',
    requestId: id,
  });

  await caller.post('/auth/signout');
  expect(await live.closed).toBe(4401);
});

it('closes its sockets when it stops hearing the database, and takes none until it hears again', async () => {
  const [caller, author] = [await app.instructor(), await app.verified()];
  const live = await socketOf(other.url, caller);
  const database = new URL(app.databaseUrl).pathname.slice(1);
  const administer = (statement: string) => queryOnce(new URL('postgres', app.databaseUrl).href, statement);

  // The pools keep their connections, so only listening is out of order.
  await administer(`alter database ${database} allow_connections false`);
  await administer(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${database}' and query ~ '^(listen |select$)'`);

  expect(await live.closed).toBe(1013);
  expect((await caller.at(other.url).get('/requests')).status).toBe(200);
  expect(await (await openSocket(other.url)).closed).toBe(1013);

  await administer(`alter database ${database} allow_connections true`);
  const again = await vi.waitFor(() => socketOf(other.url, caller), 30_000);
  const { id } = await app.postRequest(author);
  expect((await again.next('request.new')).request.id).toBe(id);
});

it('closes its sockets as going away on SIGTERM, and exits cleanly', async () => {
  const live = await socketOf(other.url, await app.instructor());
  expect(await other.stop()).toBe(0);
  expect(await live.closed).toBe(1001);
});
