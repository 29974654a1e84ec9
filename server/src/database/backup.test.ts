import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, findPostgres, queryOnce } from '../../test/cluster';
import { engine } from '../../test/databases';
import { signUpAndPost } from '../../test/firstAccount';
import { scratchFolder, spawnServer } from '../../test/processes';

const MANUAL = readFileSync(new URL('../../../docs/operating.md', import.meta.url), 'utf8');
const SUBJECT = engine.name === 'postgres' ? 'PostgreSQL' : 'the embedded database';

/** Runs the commands that the manual gives under this heading. */
function follow(heading: string, cwd: string, settings: Record<string, string>) {
  const commands = MANUAL.split(`### ${heading}\n`)[1].split(/```(?:sh)?/)[1];
  const PATH = [findPostgres(), process.env.PATH].filter(Boolean).join(delimiter);
  execFileSync('sh', ['-ec', commands], { cwd, env: { PATH, ...settings } });
}

/** The settings of a place that holds no data yet. On PostgreSQL, its owner is not a superuser. */
async function emptyPlace(folder: string, name: string): Promise<Record<string, string>> {
  const DATA_DIR = join(folder, name);
  if (engine.name === 'embedded') return { DATA_DIR };
  const url = new URL(await createDatabase(engine.url));
  url.username = url.pathname.slice(1);
  await queryOnce(engine.url, `create user ${url.username}`);
  await queryOnce(engine.url, `alter database ${url.username} owner to ${url.username}`);
  return { DATA_DIR, DATABASE_URL: url.href };
}

async function served(settings: Record<string, string>) {
  const server = await spawnServer(settings);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

test(`the manual's commands back up and restore ${SUBJECT}`, { timeout: 180_000 }, async () => {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [original, copy] = [await emptyPlace(folder, 'original'), await emptyPlace(folder, 'copy')];
  const server = await served(original);
  const readPostOn = await signUpAndPost(server);
  const post = await readPostOn(server);

  if (engine.name === 'embedded') await server.stop();
  follow(`Back up ${SUBJECT}`, folder, original);
  follow(`Restore ${SUBJECT}`, folder, copy);

  expect(await readPostOn(await served(copy))).toEqual({ ...post, status: 'open' });
});
