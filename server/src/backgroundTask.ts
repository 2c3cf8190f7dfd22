import type { Logger } from 'pino';

export interface BackgroundTask {
  /** Resolves when the run in progress, if any, has finished. */
  stop(): Promise<void>;
}

interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
}

/** Calls `runTask` repeatedly, `intervalMs` after the previous run ends. Failures are logged. */
export function startPeriodicTask(
  { name, intervalMs, logger }: PeriodicTaskOptions,
  runTask: () => Promise<void>,
): BackgroundTask {
  let currentRun = Promise.resolve();
  const timer = setTimeout(() => {
    currentRun = runTask()
      .catch((error: unknown) => logger.error({ err: error, task: name }, 'Periodic task failed'))
      .finally(() => timer.refresh());
  }, intervalMs);

  return {
    async stop() {
      await currentRun;
      clearTimeout(timer);
    },
  };
}
