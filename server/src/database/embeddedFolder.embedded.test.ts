import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestApp } from '../../test/app';
import { signUpAndPost } from '../../test/firstAccount';
import { sampleRequest } from '../../test/people';
import { scratchFolder, spawnCommand, spawnServer } from '../../test/processes';
import { rowsOf } from './database';
import { openEmbedded } from './embedded';
import { ensureDatabase } from './embeddedFolder';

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

test('a first start killed on an empty volume is begun again, in a folder closed to others', async () => {
  const volume = join(DATA_DIR, 'database');
  fs.mkdirSync(join(volume, 'lost+found'), { recursive: true });
  const { ino } = fs.statSync(volume);
  const killed = spawnCommand(['serve'], { DATA_DIR });
  onTestFinished(async () => void (await killed.stop('SIGKILL')));
  const hasBegun = () => ['draft/base', 'base'].some((path) => fs.existsSync(join(volume, path)));
  await vi.waitUntil(hasBegun, { timeout: 90_000, interval: 2 });
  await killed.stop('SIGKILL');

  fs.chmodSync(DATA_DIR, 0o755);
  await opened();
  expect(fs.readdirSync(volume).filter((name) => /draft|lost/.test(name))).toEqual(['lost+found']);
  expect([fs.statSync(volume).ino, fs.statSync(DATA_DIR).mode & 0o777]).toEqual([ino, 0o700]);
}, 180_000);

test.each([
  ['files half moved out of a draft are replaced', ['base', 'draft/PG_VERSION'], 'new'],
  ['a backup restored beside a draft is kept', ['base', 'PG_VERSION', 'draft/base'], 'old'],
])('%s', async (_, present, content) => {
  const folder = scratchFolder();
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  fs.mkdirSync(join(folder, 'draft'));
  for (const path of present) fs.writeFileSync(join(folder, path), 'old');
  await ensureDatabase(folder, async (draft) => {
    fs.mkdirSync(draft);
    for (const name of ['PG_VERSION', 'base']) fs.writeFileSync(join(draft, name), 'new');
  });
  expect(fs.readdirSync(folder).map((name) => fs.readFileSync(join(folder, name), 'utf8'))).toEqual([
    content,
    content,
  ]);
});

test('on a full disk, writes and /health get 503 and reads go on, until space is freed', async () => {
  const app = await startTestApp({ database: await openEmbedded(DATA_DIR), databaseUrl: '' });
  onTestFinished(async () => {
    await app.reset();
    await app.close();
  });
  const person = await app.verified();
  const outcomes = async () =>
    [
      await person.post('/requests', sampleRequest(app.clock.now())),
      await app.nobody.get('/health'),
      await person.get('/requests'),
      await person.get('/me'),
    ].map(({ status }) => status);

  const full = { ...fs.statfsSync(DATA_DIR), bavail: 0 };
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue(full);
  onTestFinished(() => statfs.mockRestore());
  expect(await outcomes()).toEqual([503, 503, 200, 200]);
  statfs.mockRestore();
  expect(await outcomes()).toEqual([201, 200, 200, 200]);
});

test('a start on a full disk says so, and does not advise a restore', async () => {
  const entry = fileURLToPath(new URL('../../test/fullDisk.ts', import.meta.url));
  const command = spawnCommand(['serve'], { DATA_DIR }, entry);
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  expect([await command.exited, command.output()]).toEqual([1, expect.stringContaining('disk full')]);
  expect(command.output()).not.toContain('backup');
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
