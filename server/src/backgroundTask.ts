import { setTimeout as waitForDelay } from 'node:timers/promises';

import type { Logger } from 'pino';

/** Keeps a frequent task from flooding the log while the database is down. */
const MIN_DELAY_AFTER_FAILURE_MS = 1000;

export interface BackgroundTask {
  /** Resolves when the run in progress, if any, has finished. */
  stop(): Promise<void>;
}

interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
}

/**
 * Calls `runTask` now, and again `intervalMs` after each run ends. Failures are logged.
 * A long run must end early when `stopSignal` is aborted.
 */
export function startPeriodicTask(
  { name, intervalMs, logger }: PeriodicTaskOptions,
  runTask: (stopSignal: AbortSignal) => Promise<void>,
): BackgroundTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask(): Promise<void> {
    while (!signal.aborted) {
      let delayMs = intervalMs;
      try {
        await runTask(signal);
      } catch (error) {
        logger.error({ err: error, task: name }, 'Periodic task failed');
        delayMs = Math.max(intervalMs, MIN_DELAY_AFTER_FAILURE_MS);
      }
      // The delay rejects when the task is stopped.
      await waitForDelay(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = repeatTask();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
