import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../test/client';
import { freshDatabase } from '../test/databases';
import { peopleOf } from '../test/people';
import { scratchFolder } from '../test/processes';
import { statusesOf } from '../test/signIn';
import { socketOf } from '../test/socket';
import { readSettings } from './config/settings';
import type { Database } from './database/database';
import { JOBS } from './housekeeping';
import { localMailer } from './mailers/mailer';
import { startService } from './serve';

afterEach(() => void vi.useRealTimers());

async function serviceWith(variables = {}, given?: Database) {
  const database = given ?? (await freshDatabase()).database;
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'warn', ...variables });
  const service = await startService(settings, { database, mailer: localMailer(() => {}) });
  onTestFinished(service.close);
  return service;
}

test('closing finishes the call under way, tells sockets to come back, and takes no new call', async () => {
  const { url, services, close } = await serviceWith();
  const live = await socketOf(url, await peopleOf(services, url).instructor());
  const call = request(`${url}/auth/code/request`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(call, 'continue');

  const closed = close();
  expect(await live.closed).toBe(1001);
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 5000);
  call.end('{"email":"sample@example.org"}');
  const [answer] = await once(call, 'response');
  expect(answer.resume().statusCode).toBe(202);
  await closed;
});

test('however slow the start, no job runs before the address for mailed links is known', async () => {
  const { database } = await freshDatabase();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const seen: string[] = [];
  JOBS.push({ name: 'sample', everyMs: 1, run: async ({ publicUrl }) => seen.push(publicUrl()) });
  onTestFinished(() => void JOBS.pop());
  const listen = async () => void (await vi.advanceTimersByTimeAsync(1));

  const { url } = await serviceWith({}, { ...database, listen });
  await vi.advanceTimersByTimeAsync(1);
  expect(seen).toEqual([url]);
});

test.each([
  ['is ignored by default', {}, 429],
  ["counts when it is the trusted proxy's", { TRUST_PROXY: 'true' }, 202],
])('X-Forwarded-For %s', async (_, variables, sixth) => {
  const client = clientOf((await serviceWith(variables)).url);
  const ask = (forwardedFor: string) =>
    client.call(
      'POST',
      '/auth/code/request',
      { email: 'sample@example.org' },
      { 'x-forwarded-for': forwardedFor },
    );
  await statusesOf(5, () => ask('192.0.2.1'));
  expect((await ask('192.0.2.2')).status).toBe(sixth);
  // The caller wrote the first address, and the proxy added the second.
  expect((await ask('192.0.2.3, 192.0.2.1')).status).toBe(429);
});

test('serves HTTPS with TLS_CERT and TLS_KEY', async () => {
  const folder = scratchFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', `${selfSigned} -out cert -keyout key`.split(' '), { cwd: folder, stdio: 'ignore' });

  const { url } = await serviceWith({ TLS_CERT: join(folder, 'cert'), TLS_KEY: join(folder, 'key') });
  const [answer] = await once(get(`${url}/health`, { ca: readFileSync(join(folder, 'cert')) }), 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(answer.headers['strict-transport-security']).toContain('max-age');
});
