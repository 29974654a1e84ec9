import { CLOSE_UNAUTHENTICATED, DAY_MS, MINUTE_MS } from '@releve/core';
import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { clientWith, outcomeOf } from '../../test/client';
import { everyRow } from '../../test/databases';
import { statusesOf, times, visitorOf } from '../../test/signIn';
import { socketOf } from '../../test/socket';

const app = useTestApp();
const refresh = (token: string) => visitorOf(app).refresh(token);
const meWith = async (token: string) => outcomeOf(await clientWith(app.url, token).get('/me'));

test('an access token lasts 15 minutes', async () => {
  const { tokens } = await app.account();
  app.clock.advance(15 * MINUTE_MS - 1);
  expect(await meWith(tokens.accessToken)).toBe('200');
  app.clock.advance(1);
  expect(await meWith(tokens.accessToken)).toBe('401 unauthenticated');
});

test('a refresh revokes nothing, so a lost or late answer signs nobody out', async () => {
  const { tokens } = await app.account();
  const answers = await Promise.all([refresh(tokens.refreshToken), refresh(tokens.refreshToken)]);
  for (const { accessToken, refreshToken } of [tokens, ...answers.map(({ body }) => body)]) {
    expect([await meWith(accessToken), refreshToken]).toEqual(['200', tokens.refreshToken]);
  }
});

test('a session gets 300 access tokens in 15 minutes, at no cost to others on its network', async () => {
  const [greedy, neighbour] = [(await app.account()).tokens, (await app.account()).tokens];
  expect(await statusesOf(300, () => refresh(greedy.refreshToken))).toEqual([...times(299, 200), 429]);
  expect((await refresh(neighbour.refreshToken)).status).toBe(200);
  app.clock.advance(15 * MINUTE_MS);
  expect((await refresh(greedy.refreshToken)).status).toBe(200);
});

test('a session lasts 60 days from its last refresh', async () => {
  const { refreshToken } = (await app.account()).tokens;
  for (const [ms, outcome] of [
    [60 * DAY_MS - 1, '200'],
    [60 * DAY_MS - 1, '200'],
    [60 * DAY_MS, '401 invalid_credentials'],
  ] as const) {
    app.clock.advance(ms - 1);
    await app.housekeep();
    app.clock.advance(1);
    expect(outcomeOf(await refresh(refreshToken))).toBe(outcome);
  }
});

test('neither token stands in for the other, and neither is stored', async () => {
  const { accessToken, refreshToken } = (await app.account()).tokens;
  expect(await meWith(refreshToken)).toBe('401 unauthenticated');
  expect((await refresh(accessToken)).status).toBe(401);
  const stored = (await everyRow(app.database)).join();
  expect([accessToken, refreshToken].filter((token) => stored.includes(token))).toEqual([]);
});

test('signing out ends this session and its socket, and no other', async () => {
  const phone = await app.account();
  const tablet = await app.account(phone.email);
  const live = await socketOf(app.url, phone);
  expect((await phone.post('/auth/signout')).status).toBe(204);
  expect(await live.closed).toBe(CLOSE_UNAUTHENTICATED);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await refresh(phone.tokens.refreshToken)).status).toBe(401);
  expect((await tablet.get('/me')).status).toBe(200);
});

test('housekeeping leaves nothing of old sign-ins but the account', async () => {
  await app.account();
  await visitorOf(app).requestCode('passer-by@example.org');
  await visitorOf(app).signIn('passer-by@example.org');
  app.clock.advance(60 * DAY_MS);
  await app.housekeep();
  expect(await everyRow(app.database)).toEqual([expect.stringMatching(/^users: /)]);
});
