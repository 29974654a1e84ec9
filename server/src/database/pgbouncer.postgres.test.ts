import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { startTestApp } from '../../test/app';
import { freePort, queryOnce } from '../../test/cluster';
import { emptyPostgres } from '../../test/databases';
import { sampleRequest } from '../../test/people';
import { scratchFolder } from '../../test/processes';
import { rowsOf } from './database';
import { openPostgres } from './postgres';

const WAIT_MS = 30_000;
const PATH = [process.env.PATH, '/usr/sbin'].join(delimiter);
const canSkip = !process.env.CI && !which.sync('pgbouncer', { path: PATH, nothrow: true });

/** Starts PgBouncer in session mode in front of this database, and returns the URL that goes through it. */
async function throughPgBouncer(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  const settings = [
    '[databases]',
    `* = host=127.0.0.1 port=${url.port} user=${url.username}`,
    '[pgbouncer]',
    'pool_mode = session',
    'auth_type = any',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    // It refuses to run as root.
    process.getuid?.() === 0 ? 'user = postgres' : '',
  ];
  writeFileSync(join(folder, 'settings.ini'), settings.join('\n'));
  const pooler = spawn('pgbouncer', ['settings.ini'], { cwd: folder, env: { PATH }, stdio: 'ignore' });
  const closed = once(pooler, 'close');
  onTestFinished(async () => {
    pooler.kill('SIGKILL');
    await closed;
    rmSync(folder, { recursive: true });
  });
  url.port = String(port);
  await vi.waitFor(() => queryOnce(url.href, 'select'), WAIT_MS);
  return url.href;
}

test.skipIf(canSkip)('the service works through PgBouncer in session mode', async () => {
  const databaseUrl = await throughPgBouncer(await emptyPostgres());
  // The second start inherits the first one's connections, with any lock or prepared statement left on them.
  for (const start of ['first', 'second']) {
    const app = await startTestApp({ database: await openPostgres(databaseUrl), databaseUrl });
    try {
      await app.reset();
      const [requester, substitute] = [await app.verified(), await app.verified()];
      const { id } = (await requester.post('/requests', sampleRequest(app.clock.now()))).body;
      expect((await substitute.post(`/requests/${id}/claim`)).body).toMatchObject({ status: 'covered' });

      const { db, listen } = app.database;
      const onMessage = vi.fn();
      await listen('sample', { onMessage, onListening() {}, onLost() {} });
      await db.execute(sql`select pg_notify('sample', ${start})`);
      await vi.waitFor(() => expect(onMessage).toHaveBeenCalledWith(start), WAIT_MS);

      const settings = sql`select current_setting('jit') as jit, current_setting('timezone') as zone,
        current_setting('idle_in_transaction_session_timeout') as idle`;
      expect(await rowsOf(db, settings)).toEqual([{ jit: 'off', zone: 'UTC', idle: '1min' }]);
    } finally {
      await app.close();
    }
  }
});
