import {
  buildExportTitle,
  formatFlag,
  formatLocalTime,
  startBatchedExport,
} from './exportService.ts';
import { getDeliveryTotals } from './repository.ts';
import type { DeliveryReport, DeliveryReportQuery } from './schemas.ts';
import { groupByKey } from '../../domain/collections.ts';
import { CsvFile, type CsvColumn, type CsvRows } from '../../http/csvFile.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { findLinesOfDeliveries } from '../deliveries/lineRepository.ts';
import { findDeliveryPage } from '../deliveries/listRepository.ts';
import type { DeliveryLine, DeliverySummary } from '../deliveries/schemas.ts';
import { serializeDeliveryLine, serializeDeliverySummary } from '../deliveries/serializer.ts';
import { listDeliveries } from '../deliveries/service.ts';
import { getManagedStore } from '../stores/service.ts';

interface LineRecord {
  delivery: DeliverySummary;
  line: DeliveryLine;
}

const DELIVERIES_PER_BATCH = 50;

const STATUS_LABELS: Record<DeliverySummary['status'], string> = {
  submitted: 'Submitted',
  verified: 'Verified',
  discrepancy: 'Discrepancy',
};

const COLUMNS: CsvColumn<LineRecord>[] = [
  { header: 'Delivery', isNumeric: true, getValue: ({ delivery }) => delivery.number },
  { header: 'Store', getValue: ({ delivery }) => delivery.storeName },
  { header: 'Status', getValue: ({ delivery }) => STATUS_LABELS[delivery.status] },
  { header: 'Submitted by', getValue: ({ delivery }) => delivery.createdByName },
  { header: 'Submitted at', getValue: ({ delivery }) => formatLocalTime(delivery.submittedAt) },
  { header: 'Verified by', getValue: ({ delivery }) => delivery.verifiedByName },
  { header: 'Verified at', getValue: ({ delivery }) => formatLocalTime(delivery.verifiedAt) },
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

function startLineExport(
  context: CallerContext,
  query: DeliveryReportQuery,
): Promise<CsvRows<LineRecord>> {
  const { caller } = context;
  const limit = DELIVERIES_PER_BATCH;
  return startBatchedExport<LineRecord, DeliveryReportQuery['cursor']>(context, {
    async loadBatch(db, cursor) {
      const deliveries = await findDeliveryPage(db, caller, { ...query, cursor, limit });
      const lines = await findLinesOfDeliveries(db, deliveries);
      const linesByDeliveryId = groupByKey(lines, (line) => line.deliveryId);
      const rows = deliveries.flatMap((deliveryRow) => {
        const delivery = serializeDeliverySummary(deliveryRow, caller);
        const deliveryLines = linesByDeliveryId.get(delivery.id) ?? [];
        return deliveryLines.map((line) => ({ delivery, line: serializeDeliveryLine(line) }));
      });
      return { rows, nextCursor: deliveries[limit] };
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
