import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestApp } from '../../test/app';
import { clientOf, outcomeOf } from '../../test/client';
import { freePort, queryOnce, startCluster, type Cluster } from '../../test/cluster';
import { sampleRequest } from '../../test/people';
import { spawnCommand, spawnServer } from '../../test/processes';
import { times } from '../../test/signIn';
import { MIGRATIONS_FOLDER } from '../packaged';
import { isOutage, rootCauseOf } from './failures';
import { openPostgres } from './postgres';

const WAIT_MS = 30_000;

let cluster: Cluster;
beforeAll(async () => void (cluster = await startCluster()));
afterAll(() => cluster.destroy());

async function opened(url: string) {
  const database = await openPostgres(url);
  onTestFinished(database.close);
  return database;
}

/** A link to the database whose open connections can be made to go quiet, as when a router forgets them. */
async function linkTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = Number(url.port);
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(target, '127.0.0.1');
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  url.port = String(await freePort());
  await once(relay.listen(Number(url.port), '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  return { url: url.href, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('processes that start together on an empty database migrate it once, and stop cleanly', async () => {
  const DATABASE_URL = await cluster.createDatabase();
  const [servers] = await Promise.all([
    Promise.all(times(3, { DATABASE_URL }).map((settings) => spawnServer(settings))),
    Promise.all(times(4, DATABASE_URL).map(opened)),
  ]);
  const health = await Promise.all(servers.map(({ url }) => clientOf(url).get('/health')));
  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0, 0]);
  expect(health.map(outcomeOf)).toEqual(times(3, '200'));
  expect(await queryOnce(DATABASE_URL, 'select from drizzle.__drizzle_migrations')).toHaveLength(
    readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).length,
  );
});

test('a database that cannot hold every character is refused', async () => {
  await queryOnce(cluster.url, "create database latin encoding 'LATIN1' template template0");
  const error = await openPostgres(new URL('latin', cluster.url).href).catch((thrown) => thrown);
  expect(rootCauseOf(error).message).toContain('UTF8');
});

test("a deadlock's victim is run again", async () => {
  const database = await opened(await cluster.createDatabase());
  let firstLocks = 0;
  const lockBoth = (first: number, second: number) =>
    database.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${first})`);
      firstLocks++;
      await vi.waitUntil(() => firstLocks >= 2, WAIT_MS);
      await tx.execute(sql`select pg_advisory_xact_lock(${second})`);
    });
  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
  expect(firstLocks).toBe(3);
});

test('connections lost in mid-transaction are outages, and do not use up the pool', async () => {
  const database = await opened(await cluster.createDatabase());
  for (let count = 0; count < 15; count++) {
    const cut = database.transaction((tx) => tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`));
    expect(isOutage(await cut.catch((thrown) => thrown))).toBe(true);
  }
  expect(await database.transaction(async () => 'committed')).toBe('committed');
});

test.each(['fast', 'immediate'] as const)(
  'after a %s stop, calls get 503, then service returns',
  async (mode) => {
    const databaseUrl = await cluster.createDatabase();
    const app = await startTestApp({ database: await openPostgres(databaseUrl), databaseUrl });
    onTestFinished(app.close);
    const person = await app.verified();
    const callAll = () =>
      Promise.all([
        app.nobody.get('/health'),
        person.get('/requests'),
        app.nobody.post('/auth/refresh', person.tokens),
      ]);
    await callAll();

    await cluster.stop(mode);
    const refused = await callAll();
    await cluster.start();
    expect(refused.map(outcomeOf)).toEqual(times(3, '503 database_unavailable'));
    expect((await callAll()).map(outcomeOf)).toEqual(times(3, '200'));
  },
);

test.each([
  ['barred', 'alter user barred nologin'],
  ['dropped', 'drop database dropped (force)'],
])('a server that is up and refuses connections (%s) gives 503 too', async (name, statement) => {
  await queryOnce(cluster.url, `create user ${name}`);
  await queryOnce(cluster.url, `create database ${name} owner ${name}`);
  const databaseUrl = Object.assign(new URL(name, cluster.url), { username: name }).href;
  const app = await startTestApp({ database: await openPostgres(databaseUrl), databaseUrl });
  onTestFinished(app.close);

  await queryOnce(cluster.url, statement);
  await queryOnce(
    cluster.url,
    `select pg_terminate_backend(pid, ${WAIT_MS}) from pg_stat_activity where usename = '${name}'`,
  );
  expect(outcomeOf(await app.nobody.get('/health'))).toBe('503 database_unavailable');
  expect(outcomeOf(await app.nobody.get('/health'))).toBe('503 database_unavailable');
});

test('on a full disk, writes and /health get 503 and a start says so, until space is freed', async () => {
  const databaseUrl = await cluster.createDatabase();
  const app = await startTestApp({ database: await openPostgres(databaseUrl), databaseUrl });
  onTestFinished(app.close);
  const person = await app.verified();
  const post = async () => (await person.post('/requests', sampleRequest(app.clock.now()))).status;
  const get = async (path: string) => (await person.get(path)).status;

  // Filling a real disk takes privileges, so triggers raise the error that PostgreSQL would.
  const raise = "language plpgsql as 'begin raise disk_full; end'";
  await queryOnce(
    databaseUrl,
    `create function no_row() returns trigger ${raise};
     create function no_table() returns event_trigger ${raise};
     create trigger no_row before insert on requests execute function no_row();
     create event trigger no_table on ddl_command_start when tag in ('CREATE TABLE AS') execute function no_table()`,
  );
  expect([await post(), await get('/me'), await get('/health')]).toEqual([503, 200, 503]);
  const start = spawnCommand(['serve'], { DATABASE_URL: databaseUrl });
  onTestFinished(async () => void (await start.stop('SIGKILL')));
  expect([await start.exited, start.output()]).toEqual([1, expect.stringContaining('disk full')]);

  await queryOnce(databaseUrl, 'drop function no_row, no_table cascade');
  expect([await get('/health'), await post()]).toEqual([200, 201]);
});

test('a link that goes quiet is noticed: waiting queries fail, and listening resumes', async () => {
  const link = await linkTo(await cluster.createDatabase());
  const { listen, db } = await opened(link.url);
  const events: string[] = [];
  await listen('sample', {
    onMessage: (payload) => events.push(payload),
    onListening: () => events.push('listening'),
    onLost: () => events.push('lost'),
  });
  await db.execute(sql`select`);

  link.silence();
  expect(isOutage(await db.execute(sql`select`).catch((thrown) => thrown))).toBe(true);
  await vi.waitUntil(() => events.length === 3, WAIT_MS);
  await db.execute(sql`notify sample, 'heard'`);
  await vi.waitFor(() => expect(events).toEqual(['listening', 'lost', 'listening', 'heard']), WAIT_MS);
});
