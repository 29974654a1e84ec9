import { expect, onTestFinished, test, vi } from 'vitest';
import { inBackground } from './batches';
import type { Database } from './database';

const database = { transaction: (work) => work(undefined as never) } as Database;

test('background work gives busy callers as long as its step took, and then goes on', async () => {
  let clockMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => clockMs);
  vi.spyOn(performance, 'eventLoopUtilization').mockImplementation((since) => {
    if (since) clockMs += 10;
    return { idle: 0, active: 10, utilization: 1 };
  });
  onTestFinished(() => void vi.restoreAllMocks());

  await inBackground(database, async () => (clockMs += 100));

  expect(clockMs).toBe(200);
});
