import { expect, onTestFinished, test, vi } from 'vitest';
import { startHousekeeping } from './housekeeping';
import type { Services } from './services';

function started(run: () => Promise<unknown>) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const log = { error: vi.fn() };
  const stop = startHousekeeping({ log } as unknown as Services, [{ name: 'sample', everyMs: 60_000, run }]);
  return { log, stop };
}

test('a job runs soon after the start, then at its pace, also after failing', async () => {
  const run = vi.fn().mockRejectedValue(new Error('Failed'));
  const { log, stop } = started(run);
  await vi.advanceTimersByTimeAsync(30_000 + 2 * 60_000);
  expect([run.mock.calls.length, log.error.mock.calls.length]).toEqual([3, 3]);
  await stop();
  expect(vi.getTimerCount()).toBe(0);
});

test('a slow job never overlaps itself, and stopping waits for it', async () => {
  const run = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 600_000)));
  const { stop } = started(run);
  await vi.advanceTimersByTimeAsync(300_000);
  const onStopped = vi.fn();
  void stop().then(onStopped);
  await vi.advanceTimersByTimeAsync(300_000);
  expect(onStopped).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(600_000);
  expect([run.mock.calls.length, onStopped.mock.calls.length]).toEqual([1, 1]);
});
