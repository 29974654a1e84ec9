import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { signUpAndPost } from '../../test/firstUser';
import { scratchFolder, spawnCommand, spawnServer } from '../../test/processes';
import { rowsOf } from './database';
import { openEmbedded } from './embedded';

const DATA_DIR = scratchFolder();
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true }));

async function opened() {
  const database = await openEmbedded(DATA_DIR);
  onTestFinished(database.close);
  return database;
}

async function served() {
  const server = await spawnServer({ DATA_DIR });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test('a first start that was cut short is begun again, in a folder closed to others', async () => {
  fs.chmodSync(DATA_DIR, 0o755);
  fs.mkdirSync(join(DATA_DIR, 'database.new'));
  fs.writeFileSync(join(DATA_DIR, 'database.new', 'PG_VERSION'), '');
  await opened();
  expect(fs.readdirSync(DATA_DIR).sort()).toEqual(['database', 'lock']);
  expect(fs.statSync(DATA_DIR).mode & 0o777).toBe(0o700);
});

test('each commit is flushed to the disk, and a read is not', async () => {
  const database = await opened();
  await database.db.execute(sql`create table flushed (n int)`);
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());

  for (let count = 1; count <= 20; count++) {
    await database.transaction((tx) => tx.execute(sql`insert into flushed values (1)`));
    await database.db.execute(sql`select count(*) from flushed`);
    expect(fsync).toHaveBeenCalledTimes(count);
  }
});

test('a disk that fails stops the process with the cause, before the commit is acknowledged', async () => {
  const entry = fileURLToPath(new URL('../../test/failingDisk.ts', import.meta.url));
  const command = spawnCommand([DATA_DIR], {}, entry);
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  expect(await command.exited).toBe(1);
  expect(command.output()).toMatch(/Check the disk[^]*could not fsync/);
  expect(command.output()).not.toContain('Committed');
});

test('upkeep reuses the space of dead rows, gathers statistics and makes a checkpoint', async () => {
  const database = await opened();
  const { db } = database;
  await db.execute(sql`create table churned as select generate_series(1, 5000) as n`);
  const state = sql`select pg_relation_size('churned') as bytes, reltuples as estimate, checkpoint_lsn as checkpoint
    from pg_class, pg_control_checkpoint() where relname = 'churned'`;
  const [before] = await rowsOf<{ bytes: number; estimate: number; checkpoint: string }>(db, state);

  for (let round = 0; round < 8; round++) {
    await db.execute(sql`update churned set n = n + 1`);
    await database.maintain();
  }
  const [after] = await rowsOf<typeof before>(db, state);
  expect(after.bytes).toBeLessThan(2.5 * before.bytes);
  expect(after.estimate).toBe(5000);
  expect(after.checkpoint).not.toBe(before.checkpoint);
});

test.each(['global/pg_control', 'PG_VERSION', 'pg_wal'])(
  'a copy that lacks %s stops the start in two lines, and is not replaced',
  async (lost) => {
    const copy = scratchFolder();
    onTestFinished(() => fs.rmSync(copy, { recursive: true }));
    fs.cpSync(DATA_DIR, copy, {
      recursive: true,
      filter: (path) => path !== join(DATA_DIR, 'database', lost),
    });
    const tableFiles = () => fs.readdirSync(join(copy, 'database/base'), { recursive: true });
    const before = tableFiles();

    const command = spawnCommand(['serve'], { DATA_DIR: copy });
    onTestFinished(async () => void (await command.stop('SIGKILL')));
    expect([await command.exited, command.output()]).toEqual([
      1,
      expect.stringMatching(/^The database in DATA_DIR .*\n.*\n$/),
    ]);
    expect(tableFiles()).toEqual(before);
  },
);

test('a second start or an import is refused, even while the owner is too busy to run a timer', async () => {
  const owner = await served();
  owner.child.kill('SIGSTOP');
  for (const args of [['serve'], ['import-addresses', 'addresses.csv']]) {
    const second = spawnCommand(args, { DATA_DIR });
    expect([await second.exited, second.output()]).toEqual([
      1,
      expect.stringMatching(/^DATA_DIR .* is in use/),
    ]);
  }
  owner.child.kill('SIGCONT');
  expect((await fetch(`${owner.url}/health`)).status).toBe(200);
  expect(await owner.stop('SIGTERM')).toBe(0);
});

test('after kill -9, the service starts unaided, the post is there and its author is still signed in', async () => {
  const killed = await served();
  const readPostOn = await signUpAndPost(killed);
  await killed.stop('SIGKILL');
  expect(await readPostOn(await served())).toMatchObject({ status: 'open', mine: true });
});
