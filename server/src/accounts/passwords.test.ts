import * as argon2 from '@node-rs/argon2';
import { CLOSE_UNAUTHENTICATED, MINUTE_MS } from '@releve/core';
import { describe, expect, test, vi } from 'vitest';
import { useTestApp } from '../../test/app';
import { clientWith, outcomeOf } from '../../test/client';
import { PASSWORD, statusesOf, times, visitorOf } from '../../test/signIn';
import { socketOf } from '../../test/socket';
import { findAccount } from './accountRepository';

vi.mock('@node-rs/argon2', async (original) => {
  const { hash, verify } = await original<typeof argon2>();
  return { hash: vi.fn(hash), verify: vi.fn(verify) };
});

const app = useTestApp();
const EMAIL = 'sample@example.org';
const NEW_PASSWORD = 'another sample phrase';
const from = (ip?: string) => visitorOf(app, ip);

async function accountWithPassword(password = PASSWORD) {
  const person = await app.account(EMAIL);
  expect((await person.put('/account/password', { password })).status).toBe(204);
  return person;
}

const signedInByPassword = async () => clientWith(app.url, (await from().signIn(EMAIL)).body.accessToken);

describe('signing in', () => {
  test('takes the password however its accents are composed, and stores it as Argon2id', async () => {
    await accountWithPassword('un été à la piscine'.normalize('NFC'));
    expect((await from().signIn(EMAIL, 'un été à la piscine'.normalize('NFD'))).status).toBe(200);
    expect(outcomeOf(await from().signIn(EMAIL, 'un ete a la piscine'))).toBe('401 invalid_credentials');
    expect((await findAccount(app.database.db, EMAIL))?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('runs Argon2 once whether the address has a password, has none, or is unknown', async () => {
    await accountWithPassword();
    await app.account('no-password@example.org');
    for (const email of [EMAIL, 'no-password@example.org', 'unknown@example.org']) {
      vi.clearAllMocks();
      expect((await from().signIn(email, 'not the password')).status).toBe(401);
      expect([argon2.hash, argon2.verify].flatMap((spy) => vi.mocked(spy).mock.calls)).toHaveLength(1);
    }
  });

  test('stops after 10 wrong passwords from one IP, and lets the owner in from another', async () => {
    await accountWithPassword();
    const guesses = await Promise.all(times(14, 'wrong').map((wrong) => from().signIn(EMAIL, wrong)));
    expect(guesses.map(({ status }) => status).sort()).toEqual([...times(10, 401), ...times(4, 429)]);
    expect((await from().signIn(EMAIL)).status).toBe(429);
    expect((await from('192.0.2.2').signIn(EMAIL)).status).toBe(200);
    app.clock.advance(15 * MINUTE_MS);
    expect((await from().signIn(EMAIL)).status).toBe(200);
  });

  test('stops after 30 wrong passwords from all IPs, while a code still works', async () => {
    await accountWithPassword();
    const guess = (index: number) => from(`198.51.100.${index}`).signIn(EMAIL, 'wrong');
    expect(await statusesOf(31, guess)).toEqual([...times(30, 401), 429]);
    expect((await from().verify(EMAIL, await from().receiveCode(EMAIL))).status).toBe(200);
  });

  test('does not count right passwords', async () => {
    await accountWithPassword();
    expect(await statusesOf(12, () => from().signIn(EMAIL))).toEqual(times(12, 200));
  });

  test('fails if the password changes while it is being checked', async () => {
    const owner = await accountWithPassword();
    vi.mocked(argon2.verify).mockImplementationOnce(async () => {
      await owner.put('/account/password', { password: NEW_PASSWORD });
      return true;
    });
    expect((await from().signIn(EMAIL)).status).toBe(401);
  });
});

describe('choosing a password', () => {
  test.each([
    ['eleven char', 'password_too_short'],
    ['🏊'.repeat(11), 'password_too_short'],
    ['long phrase '.repeat(11).slice(0, 129), 'too_long'],
    ['1q2w3e4r5t6y', 'password_too_common'],
    ['Password1234!', 'password_too_common'],
    ['passwordpassword', 'password_too_common'],
    ['Motdepasse2027', 'password_too_common'],
    ['123456789012', 'password_too_common'],
    ['aaaaaaaaaaaa', 'password_too_common'],
  ])('refuses %s as %s', async (password, code) => {
    const { body } = await (await app.account()).put('/account/password', { password });
    expect(body.error.fields).toEqual({ password: code });
  });

  test.each(['twelve chars', 'long phrase '.repeat(11).slice(0, 128)])('accepts %s', async (password) => {
    await accountWithPassword(password);
    expect((await from().signIn(EMAIL, password)).status).toBe(200);
  });

  test.each([
    [30 * MINUTE_MS, '204'],
    [30 * MINUTE_MS + 1, '403 fresh_code_required'],
  ])('%i ms after a code gets %s', async (ms, outcome) => {
    const { tokens } = await app.account();
    app.clock.advance(ms);
    const client = clientWith(app.url, (await from().refresh(tokens.refreshToken)).body.accessToken);
    expect(outcomeOf(await client.put('/account/password', { password: PASSWORD }))).toBe(outcome);
  });

  test('needs the current one in a session opened by password', async () => {
    await accountWithPassword();
    const client = await signedInByPassword();
    const change = (currentPassword?: string) =>
      client.put('/account/password', { password: NEW_PASSWORD, currentPassword });
    expect((await change()).body.error.fields).toEqual({ currentPassword: 'required' });
    expect((await change('wrong')).body.error.fields).toEqual({ currentPassword: 'wrong_password' });
    expect((await change(PASSWORD)).status).toBe(204);
    expect((await from().signIn(EMAIL)).status).toBe(401);
    expect((await from().signIn(EMAIL, NEW_PASSWORD)).status).toBe(200);
    expect(await statusesOf(10, () => change('wrong'))).toEqual([...times(9, 400), 429]);
  });

  test('ends the other sessions and their sockets, and keeps this one', async () => {
    const [here, elsewhere] = [await app.account(EMAIL), await app.account(EMAIL)];
    const live = await socketOf(app.url, elsewhere);
    await here.put('/account/password', { password: PASSWORD });
    expect(await live.closed).toBe(CLOSE_UNAUTHENTICATED);
    expect((await elsewhere.get('/me')).status).toBe(401);
    expect((await from().refresh(elsewhere.tokens.refreshToken)).status).toBe(401);
    expect((await here.get('/me')).body.hasPassword).toBe(true);
  });
});
