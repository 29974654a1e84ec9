import { DAY_MS, MINUTE_MS } from '@releve/core';
import { describe, expect, test } from 'vitest';
import { useTestApp } from '../../test/app';
import { clientWith, outcomeOf } from '../../test/client';
import { codesIn, statusesOf, times, visitorOf } from '../../test/signIn';

const app = useTestApp();
const EMAIL = 'lea@example.fr';
const from = (ip?: string) => visitorOf(app, ip);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('a one-time code', () => {
  test('creates the account, then finds it again however the address and code are typed', async () => {
    const first = await from().verify(EMAIL, await from().receiveCode(EMAIL));
    const me = await clientWith(app.url, first.body.accessToken).get('/me');
    expect(me.body).toMatchObject({ email: EMAIL, role: 'instructor', profile: null });

    const code = await from().receiveCode(' Lea@Example.FR ');
    const second = await from().verify('LEA@example.fr', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect((await clientWith(app.url, second.body.accessToken).get('/me')).body.userId).toBe(me.body.userId);
  });

  test.each([
    ['the language asked for', 'fr', 'en', 'Your sign-in code'],
    ["the profile's language", 'en', undefined, 'Your sign-in code'],
    ['French', null, undefined, 'Votre code de connexion'],
  ] as const)('is mailed in %s, as the only six-digit number', async (_, profileLocale, locale, words) => {
    if (profileLocale) await app.instructor({ email: EMAIL, locale: profileLocale });
    expect((await from().post('/auth/code/request', { email: EMAIL, locale })).status).toBe(202);
    const mails = await app.takeMails();
    expect(mails).toMatchObject([{ to: EMAIL, text: expect.stringContaining(words) }]);
    expect(codesIn(mails[0])).toHaveLength(1);
  });

  test('works once, even when sent several times at once', async () => {
    const code = await from().receiveCode(EMAIL);
    const answers = await Promise.all(times(4, code).map((same) => from().verify(EMAIL, same)));
    expect(answers.map(outcomeOf).sort()).toEqual(['200', ...times(3, '401 invalid_credentials')]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('after %i ms gets %i', async (ms, status) => {
    const code = await from().receiveCode(EMAIL);
    app.clock.advance(ms);
    expect((await from().verify(EMAIL, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gets %i', async (count, status) => {
    const code = await from().receiveCode(EMAIL);
    await Promise.all(times(count, otherThan(code)).map((wrong) => from().verify(EMAIL, wrong)));
    expect((await from().verify(EMAIL, code)).status).toBe(status);
  });

  test.each([0, 1])('asked for twice, accepts code %i and then neither', async (index) => {
    const codes = [await from().receiveCode(EMAIL), await from().receiveCode(EMAIL)];
    expect((await from().verify(EMAIL, codes[index])).status).toBe(200);
    expect(await statusesOf(2, (other) => from().verify(EMAIL, codes[other]))).toEqual([401, 401]);
  });

  test('asked for twice, counts a wrong try against both', async () => {
    const codes = [await from().receiveCode(EMAIL), await from().receiveCode(EMAIL)];
    const wrong = ['000000', '000001', '000002'].find((code) => !codes.includes(code));
    await statusesOf(5, () => from().verify(EMAIL, wrong));
    expect(await statusesOf(2, (index) => from().verify(EMAIL, codes[index]))).toEqual([401, 401]);
  });

  test('opens no other address', async () => {
    expect((await from().verify('other@example.org', await from().receiveCode(EMAIL))).status).toBe(401);
  });

  test('can be typed after the phone has changed network', async () => {
    expect((await from('198.51.100.7').verify(EMAIL, await from().receiveCode(EMAIL))).status).toBe(200);
  });

  test('survives a stranger who asks for other codes and guesses', async () => {
    const code = await from().receiveCode(EMAIL);
    const stranger = from('198.51.100.7');
    await statusesOf(6, () => stranger.requestCode(EMAIL));
    await statusesOf(10, () => stranger.verify(EMAIL, otherThan(code)));
    expect((await from().verify(EMAIL, code)).status).toBe(200);
  });

  test('gives strangers two tries between them', async () => {
    const code = await from().receiveCode(EMAIL);
    await statusesOf(2, (index) => from(`198.51.100.${index}`).verify(EMAIL, otherThan(code)));
    expect((await from('198.51.100.9').verify(EMAIL, code)).status).toBe(401);
  });
});

describe('limits', () => {
  test('one address from one IP gets 5 codes in 15 minutes and 10 a day, however it is spelt', async () => {
    const ask = (index: number) => from().requestCode(index % 2 ? ' Lea@Example.FR ' : EMAIL);
    expect(await statusesOf(6, ask)).toEqual([...times(5, 202), 429]);
    app.clock.advance(5 * MINUTE_MS);
    expect((await ask(0)).headers.get('retry-after')).toBe('600');

    app.clock.advance(10 * MINUTE_MS);
    expect(await statusesOf(5, ask)).toEqual(times(5, 202));
    app.clock.advance(DAY_MS - 16 * MINUTE_MS);
    await app.housekeep();
    const refused = await ask(0);
    expect([outcomeOf(refused), refused.headers.get('retry-after')]).toEqual(['429 rate_limited', '60']);
    app.clock.advance(MINUTE_MS);
    expect((await ask(0)).status).toBe(202);
  });

  test('one address from all IPs gets three times as many', async () => {
    const ask = (index: number) => from(`198.51.100.${index}`).requestCode(EMAIL);
    expect(await statusesOf(16, ask)).toEqual([...times(15, 202), 429]);
    app.clock.advance(15 * MINUTE_MS);
    expect(await statusesOf(15, ask)).toEqual(times(15, 202));
    app.clock.advance(15 * MINUTE_MS);
    expect((await ask(99)).status).toBe(429);
    expect((await from().requestCode('other@example.org')).status).toBe(202);
  });

  test.each([
    ['plus-addresses', (index: number) => `lea+${index}@example.fr`],
    [
      'dotted Gmail addresses',
      (index: number) => `${'a'.repeat(index + 1)}.${'a'.repeat(20 - index)}@gmail.com`,
    ],
  ])('hold for a mailbox across %s', async (_, addressOf) => {
    const answers = await Promise.all(
      times(20, null).map((_, index) => from().requestCode(addressOf(index))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([...times(15, 202), ...times(5, 429)]);
    expect(await app.takeMails()).toHaveLength(15);
  });

  test('hold under simultaneous requests, and a refusal sends no mail', async () => {
    const answers = await Promise.all(times(12, EMAIL).map(from().requestCode));
    expect(answers.filter(({ status }) => status === 202)).toHaveLength(5);
    expect(await app.takeMails()).toHaveLength(5);
  });

  test.each([
    ['an IPv6 /64', (index: number) => `2001:db8:1:2:${index}::1`],
    ['an IPv4 address, mapped or not', (index: number) => (index % 2 ? '::ffff:192.0.2.1' : '192.0.2.1')],
  ])('count %s as one IP', async (_, ipOf) => {
    expect(await statusesOf(6, (index) => from(ipOf(index)).requestCode(EMAIL))).toEqual([
      ...times(5, 202),
      429,
    ]);
  });

  test('one IP gets 300 sign-in calls in 15 minutes, and valid refreshes beyond them', async () => {
    const { tokens } = await app.account();
    expect(await statusesOf(300, () => from().refresh('unknown'))).toEqual(times(300, 401));
    for (const path of ['/auth/code/request', '/auth/code/verify', '/auth/signin']) {
      expect(outcomeOf(await from().post(path, {}))).toBe('429 rate_limited');
    }
    expect(outcomeOf(await from().refresh('unknown'))).toBe('429 rate_limited');
    expect(outcomeOf(await from().refresh(tokens.refreshToken))).toBe('200');
    expect((await from('192.0.2.2').requestCode(EMAIL)).status).toBe(202);
    app.clock.advance(15 * MINUTE_MS);
    expect((await from().requestCode(EMAIL)).status).toBe(202);
  });
});

test('no answer tells an address that has an account from one that has none', async () => {
  await (await app.account(EMAIL)).put('/account/password', { password: 'sample long passphrase' });
  const answersFor = async (email: string) =>
    [
      await from().verify(email, '123456'),
      await from().signIn(email, 'not the password'),
      await from().requestCode(email),
    ].map(({ status, body, headers }) => [status, body, [...headers.keys()]]);
  expect(await answersFor('nobody@example.org')).toEqual(await answersFor(EMAIL));
});
