import { getErrorReason, MINUTE_MS } from '@alun/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
/**
 * The runs that changes may start before a retry is due. A failing run also writes, so without a
 * limit two failing tasks would notify each other with no backoff.
 */
const MAX_EARLY_RUN_COUNT = 3;

export interface TaskStatus {
  isRunning: boolean;
  /** The reason of the last run's failure; null when it succeeded. */
  failureReason: string | null;
}

export interface RetryingTask {
  status: StoreApi<TaskStatus>;
  /** Resolves after a run that started after this call. Failures go to `status`. */
  runNow(): Promise<void>;
  /** Runs only when there is pending work, so it is safe to call on every change. */
  notifyChange(): void;
}

interface TaskOptions {
  runTask: () => Promise<void>;
  hasPendingWork: () => boolean;
  signal: AbortSignal;
}

/** Runs `runTask` one at a time, and retries a failure with exponential backoff until `signal` aborts. */
export function createRetryingTask({ runTask, hasPendingWork, signal }: TaskOptions): RetryingTask {
  const status = createStore<TaskStatus>(() => ({ isRunning: false, failureReason: null }));
  let activeRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let earlyRunCount = 0;
  let isRequested = false;
  let hasChanged = false;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function runUntilIdle(): Promise<void> {
    let failureReason: string | null = null;
    status.setState({ isRunning: true });
    while (
      !signal.aborted &&
      (isRequested || (hasChanged && failureReason === null && hasPendingWork()))
    ) {
      isRequested = false;
      hasChanged = false;
      failureReason = await runTask().then(
        () => null,
        (error: unknown) => getErrorReason(error) ?? 'unknown',
      );
    }
    activeRun = null;
    if (failureReason === null) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      earlyRunCount = 0;
    } else if (!signal.aborted) {
      retryTimer = setTimeout(runNow, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    status.setState({ isRunning: false, failureReason });
  }

  function requestRun(): Promise<void> {
    clearTimeout(retryTimer);
    isRequested = true;
    activeRun ??= Promise.resolve().then(runUntilIdle);
    return activeRun;
  }

  function runNow(): Promise<void> {
    earlyRunCount = 0;
    return requestRun();
  }

  function notifyChange(): void {
    if (activeRun !== null) {
      hasChanged = true;
    } else if (earlyRunCount < MAX_EARLY_RUN_COUNT && hasPendingWork()) {
      earlyRunCount += 1;
      void requestRun();
    }
  }

  return { status, runNow, notifyChange };
}
