import { getBackoffDelayMs } from './backoff';

/**
 * Runs `runTask(signal)` on request, never concurrently, and again with backoff after
 * a failure. Requests that arrive during a run share one following run.
 */
export function createTaskLoop(runTask) {
  const abortController = new AbortController();
  const { signal } = abortController;
  let lastRun = Promise.resolve(null);
  let hasWaitingRun = false;
  let failureCount = 0;
  let retryTimer;

  async function executeRun() {
    hasWaitingRun = false;
    clearTimeout(retryTimer);
    if (signal.aborted) {
      return null;
    }
    try {
      await runTask(signal);
      failureCount = 0;
      return null;
    } catch (error) {
      failureCount += 1;
      if (!signal.aborted) {
        retryTimer = setTimeout(
          requestRun,
          Math.max(getBackoffDelayMs(failureCount), error.retryAfterMs ?? 0),
        );
      }
      return error;
    }
  }

  /** Resolves with the error of a run that starts after this call, or with null. */
  function requestRun() {
    if (!hasWaitingRun) {
      hasWaitingRun = true;
      lastRun = lastRun.then(executeRun);
    }
    return lastRun;
  }

  return {
    requestRun,
    /** Like `requestRun`, but rejects with the error. */
    async completeRun() {
      const error = await requestRun();
      if (error) {
        throw error;
      }
    },
    /** Aborts the current run and resolves once it has ended. */
    async stop() {
      abortController.abort();
      clearTimeout(retryTimer);
      await lastRun;
    },
  };
}
