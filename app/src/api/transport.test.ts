import { SECOND_MS } from '@releve/core';
import { setSocketUnanswered, useConnection } from '@/stores/connection';
import { heldAnswer, server, timedOut, unreachable } from '../../test/fakeServer';
import { failureOf } from './failure';
import { send } from './transport';

const isOnline = () => useConnection.getState().online;

async function callHeldFor(seconds: number, config = {}) {
  const { answer, give } = heldAnswer();
  server.on('GET /requests', answer);
  const call = send({ url: '/requests', ...config }).catch(failureOf);
  await jest.advanceTimersByTimeAsync(0);
  // The clock moves but no timer fires, as in the background on Android.
  jest.setSystemTime(Date.now() + seconds * SECOND_MS);
  return (outcome) => {
    give(outcome);
    return call;
  };
}

afterEach(() => setSocketUnanswered(false));

it.each([
  [15, {}, 'timeout', true],
  [14, {}, 'offline', false],
  [20, { timeout: 60 * SECOND_MS }, 'offline', false],
])("takes Android's network error after %d s of %j for: %s", async (seconds, config, kind, online) => {
  const endWith = await callHeldFor(seconds, config);
  expect([await endWith(unreachable()), isOnline()]).toEqual([{ kind }, online]);
});

it('stays online when a call times out after a later one was answered', async () => {
  setSocketUnanswered(true);
  const endWith = await callHeldFor(15);
  await send({ url: '/health' });
  expect([await endWith(timedOut()), isOnline()]).toEqual([{ kind: 'timeout' }, true]);
});
