import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, if they are installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const folders = versions.map((version) => join(DEBIAN_FOLDER, version, 'bin'));
  return [...folders, ...(process.env.PATH ?? '').split(delimiter)].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs one statement on a connection of its own. */
export async function queryOnce(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database in the cluster at `clusterUrl`, and returns its URL. */
export async function createDatabase(clusterUrl: string, template = 'template0') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(clusterUrl, `create database ${name} template ${template}`);
  return new URL(name, clusterUrl).href;
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Starts a throw-away PostgreSQL on the loopback. `settings` are those of postgresql.conf. */
export async function startCluster(settings: Record<string, string | number> = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed: initdb was not found.');
  const owner = clusterOwner();
  const folder = mkdtempSync(join(tmpdir(), 'releve-postgres-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', folder, ...args], { ...owner, cwd: folder });

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    fsync: 'off',
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options.join(' '));
  /** `immediate` is a crash: the next start replays the log. */
  const stop = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url,
    start,
    stop,
    createDatabase: () => createDatabase(url),
    async destroy() {
      if (existsSync(join(folder, 'postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;
