import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestApp } from '../../test/app';
import { clientWith } from '../../test/client';
import { queryOnce } from '../../test/cluster';
import { emptyPostgres, everyRow } from '../../test/databases';
import { SAMPLE_PDF } from '../../test/people';
import { scratchFolder, spawnCommand } from '../../test/processes';
import { releasedDataDir } from '../../test/releases/dataDir';
import { visitorOf } from '../../test/signIn';
import { rowsOf } from './database';
import { openEmbedded } from './embedded';
import { lockFolder } from './embeddedFolder';
import { rootCauseOf } from './failures';
import { moveToPostgres } from './moveToPostgres';
import { startPglite } from './pglite';
import { openPostgres } from './postgres';

const released = releasedDataDir('0.1.0');
afterAll(() => rmSync(released, { recursive: true }));

const move = (databaseUrl?: string, dataDir = released) => moveToPostgres({ dataDir, databaseUrl }, () => {});

async function migratedTarget() {
  const url = await emptyPostgres();
  const target = await openPostgres(url);
  onTestFinished(target.close);
  return { url, target };
}

test('a killed move is run again: sessions and documents arrive, and the source stays on its release', async () => {
  const { url, target } = await migratedTarget();
  const run = () => spawnCommand(['move-to-postgres'], { DATA_DIR: released, DATABASE_URL: url });
  // Holds the move at a late table until it has been killed.
  await queryOnce(
    url,
    `create function wait() returns trigger language plpgsql as 'begin perform pg_advisory_xact_lock(1); return null; end';
     create trigger wait before insert on users execute function wait()`,
  );
  await target.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(1)`);
    const killed = run();
    killed.child.stdout.on('data', () => {
      if (killed.output().includes('public.sessions')) void killed.stop('SIGKILL');
    });
    expect(await killed.exited, killed.output()).toBeNull();
  });
  expect(await everyRow(target)).toEqual([]);

  const command = run();
  expect([await command.exited, command.output()]).toEqual([
    0,
    expect.stringMatching(/files: (\d+) of \1, checked[^]*Moved/),
  ]);

  const app = await startTestApp({ database: await openPostgres(url), databaseUrl: url });
  onTestFinished(app.close);
  expect((await visitorOf(app).refresh('sample-refresh-token')).status).toBe(200);
  const substitute = clientWith(
    app.url,
    (await visitorOf(app).signIn('substitute@example.org')).body.accessToken,
  );
  const [{ fileUrl }] = (await substitute.get('/me')).body.certifications;
  expect((await substitute.get(fileUrl)).body).toEqual(SAMPLE_PDF);

  const source = await startPglite({ dataDir: join(released, 'database') });
  onTestFinished(() => source.close());
  expect((await source.query('select id from drizzle.__drizzle_migrations')).rows).toHaveLength(2);
}, 180_000);

test('every row arrives unchanged, even in tables that this code has never heard of', async () => {
  const dataDir = releasedDataDir('0.1.0');
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const { url, target } = await migratedTarget();
  const source = await openEmbedded(dataDir);
  for (const { db } of [source, target]) {
    await db.execute(`create table "Odd one" (id int primary key generated always as identity,
      next int references "Odd one", twice int generated always as (id * 2) stored,
      "order" text[], nothing jsonb, ratio float8, span interval, content bytea, words text)`);
  }
  // Rows of 2 MB as text, in a circle that spans batches.
  await source.db.execute(sql`insert into "Odd one" (next, "order", nothing, ratio, span, content, words)
    select n % 7 + 1, array['', null, 'NULL', '{a,b}'], 'null', 0.1::float8 * n, '-1 day 2 hours',
      decode(repeat('00ff', 500000), 'hex'), ${'("l’été", \\N)\t\n🧘'} from generate_series(1, 7) as n`);
  await source.db.execute(`select setval(pg_get_serial_sequence('"Odd one"', 'id'), 41)`);
  const original = await everyRow(source);
  await source.close();
  const constraints = sql`select conname, pg_get_constraintdef(oid) from pg_constraint order by 1, 2`;
  const constraintsBefore = await rowsOf(target.db, constraints);

  await move(url, dataDir);
  expect((await everyRow(target)).sort()).toEqual(original.sort());
  expect(await rowsOf(target.db, constraints)).toEqual(constraintsBefore);
  expect(await queryOnce(url, 'insert into "Odd one" default values returning id')).toEqual([{ id: 42 }]);
});

test('a copy that differs is not kept', async () => {
  const { url, target } = await migratedTarget();
  await queryOnce(url, 'alter table streets alter lat type numeric(3)');
  expect(rootCauseOf(await move(url).catch((thrown) => thrown)).message).toContain('streets differs');
  expect(await everyRow(target)).toEqual([]);
});

test('a target that holds data is refused untouched, and accepted once empty', async () => {
  const url = await emptyPostgres();
  await queryOnce(url, 'create table invoices as select 1');
  await expect(move(url)).rejects.toThrow('invoices already holds data');
  expect(await queryOnce(url, "select to_regclass('users') as found")).toEqual([{ found: null }]);

  await queryOnce(url, 'drop table invoices');
  await move(url);
  expect(await queryOnce(url, 'select email from users')).toContainEqual({ email: 'requester@example.org' });
});

test('a missing target, a missing source and a source in use are refused', async () => {
  const [url, empty] = [await emptyPostgres(), scratchFolder()];
  onTestFinished(() => rmSync(empty, { recursive: true }));
  await expect(move()).rejects.toThrow('DATABASE_URL must name');
  await expect(move(url, empty)).rejects.toThrow('holds no embedded database');
  expect(readdirSync(empty)).toEqual([]);

  onTestFinished(lockFolder(released));
  await expect(move(url)).rejects.toThrow('is in use');
});
