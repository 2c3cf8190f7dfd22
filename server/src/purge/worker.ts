import { startPeriodicTask, type BackgroundTask } from '../backgroundTask.ts';
import { createDatabase } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { MS_PER_HOUR } from '../domain/timeUnits.ts';

import { deleteExpiredBatch } from './repository.ts';

const PURGE_INTERVAL_MS = MS_PER_HOUR;

/** Deletes expired credentials, finished mail and old live events. It deletes no business records. */
export function startPurgeWorker({ pool, timeSource, logger }: Dependencies): BackgroundTask {
  const db = createDatabase(pool);
  return startPeriodicTask(
    { name: 'purge', intervalMs: PURGE_INTERVAL_MS, logger },
    async (stopSignal) => {
      let deletedRowCount: number;
      do {
        deletedRowCount = await deleteExpiredBatch(db, timeSource.getCurrentTime());
      } while (deletedRowCount > 0 && !stopSignal.aborted);
    },
  );
}
