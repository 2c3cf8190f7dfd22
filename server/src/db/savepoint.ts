import type { Database } from './database.ts';

/** Runs `callback` inside the transaction of `db`, undoes its writes and returns its result. */
export async function runAndRollBack<Result>(
  db: Database,
  callback: () => Promise<Result>,
): Promise<Result> {
  await db.executeWrite('SAVEPOINT dry_run');
  const result = await callback();
  await db.executeWrite('ROLLBACK TO SAVEPOINT dry_run');
  return result;
}
