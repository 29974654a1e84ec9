import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { useTestApp } from '../test/app';
import { bearer } from '../test/client';
import { callRoute, stageEveryRoute } from '../test/everyRoute';
import { SAMPLE_PROFILE } from '../test/people';
import { PASSWORD, visitorOf } from '../test/signIn';
import { buildServer } from './api/server';

const app = useTestApp();
const STREET = 'Hiddenstreet';

const logged = () => app.logLines.join('');
const leaked = (...secrets: string[]) => secrets.filter((secret) => logged().includes(secret));

test('a call of any route is logged without its token, password or addresses', async () => {
  const { calls, requester } = await stageEveryRoute(app);
  for (const [route, call] of Object.entries(calls)) {
    const person = await app.account(requester.email);
    await callRoute(person, route, call);
    expect(logged()).toContain(`"route":"${route.split(' ')[1]}"`);
    expect(leaked(...Object.values(person.tokens))).toEqual([]);
  }
  const code = await visitorOf(app).receiveCode('visitor@example.org');
  await visitorOf(app).verify('visitor@example.org', code);
  await app.nobody.get(`/nothing?q=${STREET}`);
  expect(leaked('example.org', `"${code}"`, PASSWORD, 'Rivoli', 'Lyon', STREET, '192.0.2.1')).toEqual([]);
});

test('a refused statement is logged with its constraint and without its values', async () => {
  const person = await app.account();
  const alter = (change: string) => app.database.db.execute(sql.raw(`alter table profiles ${change}`));
  await alter('add constraint refuse_all check (false)');
  onTestFinished(async () => void (await alter('drop constraint refuse_all')));

  const { body } = await person.put('/me/profile', { ...SAMPLE_PROFILE, baseLabel: STREET });
  expect(body).toEqual({ error: { code: 'internal', message: 'Something went wrong on the server.' } });
  expect(logged()).toContain('refuse_all');
  expect(leaked(STREET)).toEqual([]);
});

test.each([
  ['after a colon', () => app.database.db.execute(sql`select ${STREET}::text::uuid`)],
  ['in mid-sentence', () => app.database.db.execute(sql`select now() at time zone ${STREET}`)],
  ['from JSON', async () => JSON.parse(STREET)],
])('an error that quotes a value %s is logged without it', async (_, fail) => {
  await fail().catch((err) => app.services.log.error({ err }));
  expect(logged()).toContain('"stack"');
  expect(leaked(STREET)).toEqual([]);
});

test("the libraries' own lines hold no URL", async () => {
  const person = await app.account();
  const url = `${app.url.replace('http', 'ws')}/geo/suggest?q=${STREET}`;
  await once(new WebSocket(url, { headers: bearer(person.tokens.accessToken) }), 'close');

  const server = await buildServer(app.services, {});
  onTestFinished(() => server.close());
  server.get('/twice', async (_, reply) => {
    await reply.send('first');
    return 'second';
  });
  await server.inject(`/twice?q=${STREET}`);

  await expect.poll(logged).toMatch(/no websocket handler[^]*already sent/);
  expect(leaked(STREET)).toEqual([]);
});
