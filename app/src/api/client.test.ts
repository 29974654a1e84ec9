import AsyncStorage from '@react-native-async-storage/async-storage';
import { API } from '@releve/core';
import { waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { readForAccount, writeForAccount } from '@/stores/accountStorage';
import { useConnection } from '@/stores/connection';
import { setTokens, useSession } from '@/stores/session';
import { heldAnswer, httpError, refusal, server, timedOut, unreachable } from '../../test/fakeServer';
import { signInAs } from '../../test/render';
import { lastPage, sampleMe, sampleTokens } from '../../test/samples';
import { callApi } from './client';
import { failureOf } from './failure';
import { currentMe, refreshMe, setMe } from './me';
import { queryClient } from './queryClient';
import { signOut } from './session';
import { http } from './transport';

const RENEWED = { ...sampleTokens, accessToken: 'access-2' };
const unlessExpired = (answer) => (call) =>
  call.token === RENEWED.accessToken ? answer : refusal('unauthenticated');

const LIST = lastPage();
const fetchList = () => callApi(API.browseRequests, { query: {} });
const fiveTogether = () => Promise.all(Array.from({ length: 5 }, () => fetchList().catch(failureOf)));
const tokens = () => useSession.getState().tokens;

beforeEach(() => signInAs());

describe('an expired access token', () => {
  beforeEach(() => server.on('GET /requests', unlessExpired(LIST)));

  it('costs five calls one refresh and five retries', async () => {
    server.on('POST /auth/refresh', RENEWED);

    expect(await fiveTogether()).toEqual(Array(5).fill(LIST));
    expect(server.calls('POST /auth/refresh')).toMatchObject([{ body: { refreshToken: 'refresh-1' } }]);
    expect(server.calls('GET /requests')).toHaveLength(10);
    expect(JSON.parse(await getItemAsync('tokens'))).toEqual(RENEWED);
  });

  it('is not refreshed again for a refusal that arrives after the refresh', async () => {
    const late = heldAnswer();
    server.on('POST /auth/refresh', RENEWED);
    server.on('GET /me', ({ token }) => (token === RENEWED.accessToken ? sampleMe() : late.answer));
    const slow = callApi(API.readMe, {});
    await fetchList();
    late.give(refusal('unauthenticated'));

    expect(await slow).toEqual(sampleMe());
    expect(server.calls('POST /auth/refresh')).toHaveLength(1);
  });

  it.each([
    ['times out', timedOut(), { kind: 'timeout' }],
    ['gets no answer', unreachable(), { kind: 'offline' }],
    ['meets a database outage', refusal('database_unavailable'), { code: 'database_unavailable' }],
    ['is rate-limited', refusal('rate_limited'), { code: 'rate_limited' }],
  ])('keeps the session when the refresh %s, and refreshes at the next call', async (_, answer, failure) => {
    server.on('POST /auth/refresh', answer);
    expect(await fiveTogether()).toMatchObject(Array(5).fill(failure));
    expect(tokens()).toEqual(sampleTokens);

    server.on('POST /auth/refresh', RENEWED);
    expect(await fetchList()).toBe(LIST);
  });

  it('ends the session when the refresh is refused', async () => {
    server.on('POST /auth/refresh', refusal('invalid_credentials'));
    await fiveTogether();

    expect(tokens()).toBeNull();
    expect(await getItemAsync('tokens')).toBeNull();
    expect(server.calls('POST /auth/refresh')).toHaveLength(1);
  });

  it('ends the session when the new token is refused too', async () => {
    server.on('POST /auth/refresh', { ...sampleTokens, accessToken: 'refused-too' });
    await fetchList().catch(failureOf);

    expect(tokens()).toBeNull();
    expect(server.calls('GET /requests')).toHaveLength(2);
  });
});

describe('a failed call', () => {
  it.each([
    [unreachable(), { kind: 'offline' }, false],
    [httpError(502, '<h1>Bad gateway</h1>'), { kind: 'offline' }, false],
    [timedOut(), { kind: 'timeout' }, true],
    [httpError(413, '<h1>Too large</h1>'), { kind: 'refused', code: 'too_large' }, true],
    [refusal('database_unavailable'), { kind: 'refused', code: 'database_unavailable' }, true],
    [
      refusal('invalid', { notes: 'too_long' }),
      { kind: 'refused', code: 'invalid', fields: { notes: 'too_long' } },
      true,
    ],
  ])('is told apart (%#)', async (answer, failure, online) => {
    server.on('GET /requests', answer);

    expect(await fetchList().catch(failureOf)).toEqual(failure);
    expect(useConnection.getState().online).toBe(online);
  });

  it('is given up after 15 seconds', () => {
    expect(http.defaults.timeout).toBe(15_000);
  });
});

describe('signing out', () => {
  const B_TOKENS = { accessToken: 'access-b', refreshToken: 'refresh-b' };
  const B = sampleMe({ userId: 'user-b', email: 'sample-b@example.org' });
  function handOverToB() {
    signOut();
    setTokens(B_TOKENS);
  }

  it('leaves nothing of the account, even from an answer still on its way', async () => {
    const late = heldAnswer();
    server.on('GET /me', late.answer);
    writeForAccount('list', ['a card']);
    queryClient.setQueryData(['requests'], ['a class']);
    const inFlight = refreshMe();

    handOverToB();
    late.give(sampleMe());
    await inFlight;

    expect(currentMe()).toBeUndefined();
    expect(queryClient.getQueryData(['requests'])).toBeUndefined();
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('never hands a stored value to the next account', async () => {
    writeForAccount('list', 'of A');
    const reading = readForAccount('list', { parse: (value) => value });
    handOverToB();
    setMe(B);

    expect(await reading).toBeNull();
  });

  it.each([
    ['succeeds', RENEWED],
    ['is refused', refusal('invalid_credentials')],
  ])('spares the next account a refresh that %s late', async (_, outcome) => {
    const late = heldAnswer();
    server.on('GET /requests', unlessExpired(LIST));
    server.on('POST /auth/refresh', late.answer);
    const inFlight = fetchList().catch(failureOf);
    await waitFor(() => expect(server.calls('POST /auth/refresh')).toHaveLength(1));

    handOverToB();
    late.give(outcome);

    expect(await inFlight).toEqual({ kind: 'abandoned' });
    expect(tokens()).toEqual(B_TOKENS);
  });
});
