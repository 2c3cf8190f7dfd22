import type { OrgDatabase } from '../../db/database.ts';
import { runInOrgTransaction } from '../../db/transaction.ts';
import type { DateRange } from '../../domain/dateRange.ts';
import type { CsvRows } from '../../http/csvFile.ts';
import type { CallerContext } from '../auth/callerService.ts';

interface Batch<Row, Cursor> {
  rows: Row[];
  /** Undefined after the last batch. */
  nextCursor: Cursor | undefined;
}

interface BatchSource<Row, Cursor> {
  loadBatch(db: OrgDatabase, cursor: Cursor | undefined): Promise<Batch<Row, Cursor>>;
  countRowsAfter(db: OrgDatabase, cursor: Cursor): Promise<number>;
}

/**
 * Loads the first batch now and each later one in a transaction of its own, so a slow client holds
 * no database connection. Rows are newest first and counted from the first batch's end, so records
 * that staff create during the download change neither the rows nor their count.
 */
export async function startBatchedExport<Row, Cursor>(
  { db, dependencies }: CallerContext,
  source: BatchSource<Row, Cursor>,
): Promise<CsvRows<Row>> {
  const { rows, nextCursor } = await source.loadBatch(db, undefined);
  const remainingRowCount = nextCursor ? await source.countRowsAfter(db, nextCursor) : 0;

  /** MySQL reads the next batch while this process formats the current one. */
  function prefetchBatch(cursor: Cursor | undefined): Promise<Batch<Row, Cursor>> | undefined {
    if (!cursor) return undefined;
    const batch = runInOrgTransaction(dependencies.pool, db.orgId, (batchDb) =>
      source.loadBatch(batchDb, cursor),
    );
    // A failure is thrown where the batch is awaited, which never happens after a cancellation.
    batch.catch(() => undefined);
    return batch;
  }

  async function* generateBatches(): AsyncGenerator<Row[]> {
    let batch: Batch<Row, Cursor> | undefined = { rows, nextCursor };
    while (batch) {
      const nextBatch = prefetchBatch(batch.nextCursor);
      yield batch.rows;
      batch = await nextBatch;
    }
  }
  return { rowCount: rows.length + remainingRowCount, batches: generateBatches() };
}

/** The store name is last, because a long file name is truncated. */
export function buildExportTitle(
  reportName: string,
  { from, to }: DateRange,
  storeName = '',
): string {
  return `${reportName} ${from} to ${to} ${storeName}`;
}

export function formatFlag(isSet: boolean): string {
  return isSet ? 'Yes' : 'No';
}
