import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRetryingTask } from './retryingTask';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

it('doubles the retry delay, and stops when the signal aborts', async () => {
  const controller = new AbortController();
  const runTimes = [];
  const runTask = async () => {
    runTimes.push(Date.now());
    throw Object.assign(new Error('refused'), { reason: 'unreachable' });
  };
  const task = createRetryingTask({
    runTask,
    hasPendingWork: () => true,
    signal: controller.signal,
  });
  await task.runNow();
  await vi.advanceTimersByTimeAsync(15_000);
  controller.abort();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(runTimes).toEqual([0, 2000, 6000, 14_000]);
  expect(task.status.getState().failureReason).toBe('unreachable');
});

it('runs again for a change made during a run, and not without pending work', async () => {
  let pendingCount = 2;
  const runTask = vi.fn(async () => {
    pendingCount -= 1;
    task.notifyChange();
  });
  const task = createRetryingTask({
    runTask,
    hasPendingWork: () => pendingCount > 0,
    signal: new AbortController().signal,
  });
  await task.runNow();
  task.notifyChange();
  await vi.runAllTimersAsync();
  expect(runTask).toHaveBeenCalledTimes(2);
});
