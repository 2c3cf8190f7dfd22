import { sumField } from '../../domain/collections.ts';
import { formatLocalTime } from '../../domain/storeTime.ts';
import { formatHours } from '../../domain/wages.ts';
import { CsvFile, type CsvColumn, type CsvRows } from '../../http/csvFile.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { findStoredShiftPage } from '../shifts/listRepository.ts';
import type { ShiftRow } from '../shifts/repository.ts';
import { needsAttention } from '../shifts/serializer.ts';
import { listShifts } from '../shifts/service.ts';
import { getManagedStore } from '../stores/service.ts';

import { buildExportTitle, formatFlag, startBatchedExport } from './exportService.ts';
import { findAttendanceDays } from './repository.ts';
import type { AttendanceQuery, AttendanceReport } from './schemas.ts';
import { addShiftNames, loadNameIndex } from './shiftNameService.ts';

const SHIFTS_PER_BATCH = 1000;

const STATUS_LABELS: Record<ShiftRow['status'], string> = {
  open: 'Clocked in',
  closed: 'Not confirmed',
  confirmed: 'Confirmed',
  void: 'Void',
};

function buildColumns(now: Date): CsvColumn<ShiftRow>[] {
  return [
    { header: 'Date', getValue: (shift) => shift.workDate },
    { header: 'Name', getValue: (shift) => shift.memberName },
    { header: 'Store', getValue: (shift) => shift.storeName },
    { header: 'Clock-out store', getValue: (shift) => shift.clockOutStoreName },
    { header: 'Clock in', getValue: (shift) => formatLocalTime(shift.clockIn, shift.timezone) },
    { header: 'Clock out', getValue: (shift) => formatLocalTime(shift.clockOut, shift.timezone) },
    { header: 'Minutes', isNumeric: true, getValue: (shift) => shift.durationMinutes },
    {
      header: 'Hours',
      isNumeric: true,
      getValue: ({ durationMinutes }) =>
        durationMinutes === null ? null : formatHours(durationMinutes),
    },
    { header: 'Status', getValue: (shift) => STATUS_LABELS[shift.status] },
    { header: 'Confirmed by', getValue: (shift) => shift.confirmedByName },
    {
      header: 'Confirmed at',
      getValue: (shift) => formatLocalTime(shift.confirmedAt, shift.timezone),
    },
    { header: 'Needs attention', getValue: (shift) => formatFlag(needsAttention(shift, now)) },
    { header: 'Added manually', getValue: (shift) => formatFlag(shift.source === 'manual') },
    { header: 'Edited', getValue: (shift) => formatFlag(shift.edited) },
    { header: 'Own station', getValue: (shift) => formatFlag(shift.ownStation) },
  ];
}

async function startShiftExport(
  context: CallerContext,
  query: AttendanceQuery,
): Promise<CsvRows<ShiftRow>> {
  const { caller, now } = context;
  const limit = SHIFTS_PER_BATCH;
  const nameIndex = await loadNameIndex(context.db);
  return startBatchedExport<ShiftRow, AttendanceQuery['cursor']>(context, {
    async loadBatch(db, cursor) {
      const page = await findStoredShiftPage(db, caller, { ...query, cursor, limit }, now);
      const rows = await addShiftNames(db, page, nameIndex);
      // The page's extra row is exported too. If it exists, the next batch starts after it.
      return { rows, nextCursor: rows[limit] };
    },
    countRowsAfter: async (db, cursor) =>
      sumField(await findAttendanceDays(db, caller, { ...query, cursor }), 'shiftCount'),
  });
}

export async function getAttendanceReport(
  context: CallerContext,
  query: AttendanceQuery,
): Promise<AttendanceReport | CsvFile> {
  const { db, caller } = context;
  const store = query.store ? await getManagedStore(context, query.store) : undefined;
  if (query.format === 'csv') {
    const title = buildExportTitle('Attendance', query, store?.name);
    const rows = await startShiftExport(context, query);
    return new CsvFile({ title, columns: buildColumns(context.now), ...rows }, query);
  }

  const days = await findAttendanceDays(db, caller, {
    ...query,
    status: undefined,
    cursor: undefined,
  });
  return {
    ...(await listShifts(context, query)),
    totals: {
      durationMinutes: sumField(days, 'durationMinutes'),
      shiftCount: sumField(days, 'shiftCount'),
      openCount: sumField(days, 'openCount'),
      unconfirmedCount: sumField(days, 'unconfirmedCount'),
      confirmableCount: sumField(days, 'confirmableCount'),
    },
    days,
  };
}
