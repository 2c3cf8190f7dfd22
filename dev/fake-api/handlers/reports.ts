import { groupByKey, sumField } from '../../../server/src/domain/collections.ts';
import { CsvFile, csvOptionsSchema } from '../../../server/src/http/csvFile.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  attendanceQuerySchema,
  deliveryReportQuerySchema,
  type AttendanceReport,
  type DeliveryReport,
} from '../../../server/src/modules/reports/schemas.ts';
import type { Shift } from '../../../server/src/modules/shifts/schemas.ts';
import { sumDurationMinutes } from '../fixtures/shifts.ts';
import type { FakeHandlers, FakeRequest } from '../handler.ts';

import { filterDeliveries } from './deliveries.ts';
import { filterShifts } from './shifts.ts';

/** Has the server's encoding and headers, but only the columns `fieldNames`. */
export function buildCsvFile<FieldName extends string>(
  { query }: FakeRequest,
  rows: Record<NoInfer<FieldName>, string | number | null>[],
  fieldNames: FieldName[],
): CsvFile {
  const columns = fieldNames.map((fieldName) => ({
    header: fieldName,
    getValue: (row: (typeof rows)[number]) => row[fieldName],
  }));
  return new CsvFile(
    { title: 'Report', columns, rowCount: rows.length, batches: [rows] },
    parseInput(csvOptionsSchema, query),
  );
}

function countByStatus<Status>(records: { status: Status }[], status: Status): number {
  return records.filter((record) => record.status === status).length;
}

/** Each report is returned as one page. */
export const reportHandlers: FakeHandlers = {
  getAttendanceReport(request): AttendanceReport | CsvFile {
    const query = parseInput(attendanceQuerySchema, request.query);
    const items = filterShifts(request, query);
    if (query.format === 'csv') {
      return buildCsvFile(request, items, ['workDate', 'memberName', 'durationMinutes', 'status']);
    }

    const isConfirmable = (shift: Shift): boolean =>
      shift.storeId === (query.store ?? shift.storeId) && shift.canConfirm;
    const sumShifts = (shifts: Shift[]): AttendanceReport['totals'] => ({
      durationMinutes: sumDurationMinutes(shifts),
      shiftCount: shifts.length,
      openCount: countByStatus(shifts, 'open'),
      unconfirmedCount: countByStatus(shifts, 'closed'),
      confirmableCount: shifts.filter(isConfirmable).length,
    });
    const allShifts = filterShifts(request, { ...query, status: undefined });
    const days = Array.from(
      groupByKey(allShifts, ({ workDate }) => workDate),
      ([workDate, shifts]) => ({ workDate, ...sumShifts(shifts) }),
    );
    return { items, nextCursor: null, totals: sumShifts(allShifts), days };
  },

  getDeliveryReport(request): DeliveryReport | CsvFile {
    const query = parseInput(deliveryReportQuerySchema, request.query);
    const items = filterDeliveries(request, query);
    if (query.format === 'csv') {
      return buildCsvFile(request, items, ['number', 'storeName', 'status', 'verifiedByName']);
    }

    const deliveries = filterDeliveries(request, { ...query, status: undefined });
    const totals = {
      deliveryCount: deliveries.length,
      submittedCount: countByStatus(deliveries, 'submitted'),
      verifiedCount: countByStatus(deliveries, 'verified'),
      discrepancyCount: countByStatus(deliveries, 'discrepancy'),
      lineCount: sumField(deliveries, 'lineCount'),
    };
    return { items, nextCursor: null, totals };
  },
};
