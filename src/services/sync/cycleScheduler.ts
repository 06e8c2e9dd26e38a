import { hasErrorKind } from '../../api/backupApiError';

export const WRITE_DEBOUNCE_MS = 2000;
export const FIRST_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = 15 * 60_000;

export interface CycleScheduler {
  /** Resolves when a cycle that started after the call has ended, successfully or not. */
  runNow(): Promise<void>;
  runAfterDebounce(): void;
  /** Runs at once if a debounced run is waiting. */
  flushDebounce(): void;
  /** Ends the scheduler for good. Resolves when the running cycle has stopped writing. */
  cancel(): Promise<void>;
}

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  const requiredSeconds = hasErrorKind(error, 'rateLimited')
    ? error.retryAfterSeconds ?? 0
    : 0;
  return Math.max(backoffMs, requiredSeconds * 1000);
}

/** Runs `runCycle` one call at a time, and retries a rejection with exponential backoff. */
export function createCycleScheduler(
  runCycle: (signal: AbortSignal) => Promise<void>,
): CycleScheduler {
  const abortController = new AbortController();
  const { signal } = abortController;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(retryTimer);
    debounceTimer = undefined;
  }

  async function startQueuedRun(): Promise<void> {
    isRunQueued = false;
    clearTimers();
    if (signal.aborted) {
      return;
    }
    try {
      await runCycle(signal);
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) {
        retryTimer = setTimeout(runNow, getRetryDelayMs(++failureCount, error));
      }
    }
  }

  function runNow(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startQueuedRun);
    }
    return lastRun;
  }

  return {
    runNow,
    runAfterDebounce() {
      clearTimeout(debounceTimer);
      if (!signal.aborted) {
        debounceTimer = setTimeout(runNow, WRITE_DEBOUNCE_MS);
      }
    },
    flushDebounce() {
      if (debounceTimer !== undefined) {
        runNow();
      }
    },
    cancel() {
      abortController.abort();
      clearTimers();
      return lastRun;
    },
  };
}
