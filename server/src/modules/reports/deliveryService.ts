import { groupByKey } from '../../domain/collections.ts';
import { formatLocalTime } from '../../domain/storeTime.ts';
import { CsvFile, type CsvColumn, type CsvRows } from '../../http/csvFile.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { findLinesOfDeliveries } from '../deliveries/lineRepository.ts';
import { findDeliveryPage } from '../deliveries/listRepository.ts';
import type { DeliveryRow } from '../deliveries/repository.ts';
import type { DeliveryLine } from '../deliveries/schemas.ts';
import { serializeDeliveryLine } from '../deliveries/serializer.ts';
import { listDeliveries } from '../deliveries/service.ts';
import { getManagedStore } from '../stores/service.ts';

import { buildExportTitle, formatFlag, startBatchedExport } from './exportService.ts';
import { getDeliveryTotals } from './repository.ts';
import type { DeliveryReport, DeliveryReportQuery } from './schemas.ts';

interface LineRecord {
  delivery: DeliveryRow;
  submittedAt: string | null;
  verifiedAt: string | null;
  line: DeliveryLine;
}

const DELIVERIES_PER_BATCH = 200;
const LINES_PER_BATCH = 2000;

const STATUS_LABELS: Record<DeliveryRow['status'], string> = {
  submitted: 'Submitted',
  verified: 'Verified',
  discrepancy: 'Discrepancy',
};

const COLUMNS: CsvColumn<LineRecord>[] = [
  { header: 'Delivery', isNumeric: true, getValue: ({ delivery }) => delivery.number },
  { header: 'Store', getValue: ({ delivery }) => delivery.storeName },
  { header: 'Status', getValue: ({ delivery }) => STATUS_LABELS[delivery.status] },
  { header: 'Submitted by', getValue: ({ delivery }) => delivery.createdByName },
  { header: 'Submitted at', getValue: ({ submittedAt }) => submittedAt },
  { header: 'Verified by', getValue: ({ delivery }) => delivery.verifiedByName },
  { header: 'Verified at', getValue: ({ verifiedAt }) => verifiedAt },
  { header: 'Barcode', getValue: ({ line }) => line.barcode },
  { header: 'Product', getValue: ({ line }) => line.productName },
  { header: 'Unit', getValue: ({ line }) => line.unit },
  { header: 'Sent', isNumeric: true, getValue: ({ line }) => line.qtySent },
  { header: 'Received', isNumeric: true, getValue: ({ line }) => line.qtyReceived },
  { header: 'Difference', isNumeric: true, getValue: ({ line }) => line.qtyDifference },
  { header: 'Flagged', getValue: ({ line }) => formatFlag(line.flagged) },
  { header: 'Line note', getValue: ({ line }) => line.flagNote },
  { header: 'Delivery note', getValue: ({ delivery }) => delivery.note },
];

/** Returns the first of `deliveries`, up to the one with which the batch has enough lines. */
function limitBatchLines(deliveries: DeliveryRow[]): DeliveryRow[] {
  let lineCount = 0;
  const lastIndex = deliveries.findIndex((delivery) => {
    lineCount += delivery.lineCount;
    return lineCount >= LINES_PER_BATCH;
  });
  return lastIndex === -1 ? deliveries : deliveries.slice(0, lastIndex + 1);
}

function startLineExport(
  context: CallerContext,
  query: DeliveryReportQuery,
): Promise<CsvRows<LineRecord>> {
  const { caller } = context;
  const limit = DELIVERIES_PER_BATCH;
  return startBatchedExport<LineRecord, DeliveryReportQuery['cursor']>(context, {
    async loadBatch(db, cursor) {
      const page = await findDeliveryPage(db, caller, { ...query, cursor, limit });
      const deliveries = limitBatchLines(page);
      const lines = await findLinesOfDeliveries(db, deliveries);
      const linesByDeliveryId = groupByKey(lines, (line) => line.deliveryId);
      const rows = deliveries.flatMap((delivery) => {
        const submittedAt = formatLocalTime(delivery.submittedAt, delivery.timezone);
        const verifiedAt = formatLocalTime(delivery.verifiedAt, delivery.timezone);
        const deliveryLines = linesByDeliveryId.get(delivery.id) ?? [];
        return deliveryLines.map((line) => ({
          delivery,
          submittedAt,
          verifiedAt,
          line: serializeDeliveryLine(line),
        }));
      });
      const isLastBatch = page.length <= limit && deliveries.length === page.length;
      return { rows, nextCursor: isLastBatch ? undefined : deliveries.at(-1) };
    },
    countRowsAfter: async (db, cursor) =>
      (await getDeliveryTotals(db, caller, { ...query, cursor })).lineCount,
  });
}

export async function getDeliveryReport(
  context: CallerContext,
  query: DeliveryReportQuery,
): Promise<DeliveryReport | CsvFile> {
  const { db, caller } = context;
  const store = query.store ? await getManagedStore(context, query.store) : undefined;
  if (query.format === 'csv') {
    const title = buildExportTitle('Deliveries', query, store?.name);
    const rows = await startLineExport(context, query);
    return new CsvFile({ title, columns: COLUMNS, ...rows }, query);
  }

  return {
    ...(await listDeliveries(context, query)),
    totals: await getDeliveryTotals(db, caller, { ...query, status: undefined, cursor: undefined }),
  };
}
