import type { Card, Page, ServerMessage } from '@releve/core';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { startLiveUpdates } from '@/live/liveUpdates';
import { createReplayer } from './replayer';

/** Monday 14 June 2027, 10:00 in Paris. */
const MONDAY_MORNING = new Date('2027-06-14T08:00:00Z');

export const pageOf = (items: Card[], nextCursor: string | null = null): Page<Card> => ({
  items,
  nextCursor,
});

export const posted = (request: Card): ServerMessage => ({ type: 'request.new', request });
export const covered = (id: string, version = 2): ServerMessage => ({ type: 'request.covered', id, version });

/** Moves the clock, and lets whatever that sets off finish. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

let stop = () => {};

/** Starts each test of the file on Monday morning, and stops its live updates after it. */
export function stageLiveTests() {
  beforeEach(() => jest.useFakeTimers({ now: MONDAY_MORNING, doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => act(async () => stop()));
}

/** Starts the signed-in account's live updates on a replayer, which has yet to accept the connection. */
export async function startLive() {
  const socket = createReplayer();
  await act(async () => {
    stop();
    stop = startLiveUpdates(socket.openSocket);
  });
  const onAppState = jest.mocked(AppState.addEventListener).mock.calls.at(-1)[1];
  await pass();

  async function say(...messages: ServerMessage[]) {
    await act(async () => socket.replay(...messages));
    await pass(100);
  }

  /** Answers the app's last `auth` or `watch`. */
  const ready = () => say({ type: 'ready', radiusKm: socket.sent.at(-1).radiusKm });

  return {
    socket,
    say,
    ready,
    async connect() {
      socket.accept();
      await ready();
    },
    leaveForeground: () => act(async () => onAppState('background')),
    returnToForeground: () => act(async () => onAppState('active')),
  };
}
