import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { setOnline, useConnection } from '@/stores/connection';
import { server, unreachable } from '../../test/fakeServer';
import { signInAs } from '../../test/render';
import { watchConnection } from './reachability';
import { signOut } from './session';

const isOnline = () => useConnection.getState().online;
let stopWatching;

beforeEach(() => {
  stopWatching = watchConnection();
});

afterEach(() => stopWatching());

it('finds the server again without a gesture, then stops asking', async () => {
  server.on('GET /health', unreachable());
  setOnline(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(isOnline()).toBe(false);
  // After 1, 3, 7 and 15 seconds, then every 10.
  expect(server.calls('GET /health')).toHaveLength(8);

  server.on('GET /health', { ok: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(isOnline()).toBe(true);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.calls('GET /health')).toHaveLength(9);
});

it.each([
  ['answers', { ok: true }, true],
  ['does not', unreachable(), false],
])('asks the server when the radio goes off, and believes it when it %s', async (_, answer, online) => {
  server.on('GET /health', answer);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.calls('GET /health')).toHaveLength(1);
  expect(isOnline()).toBe(online);
});

it.each([
  ['the radio comes back', () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true })],
  ['the app is opened again', () => AppState.addEventListener.mock.lastCall[1]('active')],
])('finishes a sign-out with no timer when %s', async (_, happen) => {
  signInAs();
  server.on('POST /auth/signout', unreachable());
  signOut();
  await jest.advanceTimersByTimeAsync(0);
  server.on('POST /auth/signout', undefined);
  happen();
  await jest.advanceTimersByTimeAsync(0);
  expect(server.calls('POST /auth/signout')).toHaveLength(2);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.calls('POST /auth/signout')).toHaveLength(2);
});
