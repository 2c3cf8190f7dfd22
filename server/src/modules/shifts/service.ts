import { canReadRecord } from '../../domain/access.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { formatInstant, getLocalDate, getStartOfLocalDay } from '../../domain/storeTime.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { insertLiveEvents } from '../../live/repository.ts';
import type { CallerContext, OrgContext } from '../auth/callerService.ts';
import { getManagedStore } from '../stores/service.ts';

import { findShiftAudits } from './auditRepository.ts';
import { findAttendanceShifts, findShiftPage, findWorkDays } from './listRepository.ts';
import { getShift, type ShiftRow } from './repository.ts';
import type {
  Attendance,
  Shift,
  ShiftDetail,
  ShiftQuery,
  WorkDay,
  WorkDayQuery,
} from './schemas.ts';
import { serializeShift } from './serializer.ts';

export async function listShifts(context: CallerContext, query: ShiftQuery): Promise<Page<Shift>> {
  return buildPage(
    await findShiftPage(context.db, context.caller, query, context.now),
    query.limit,
    ({ workDate, clockIn, id }) => ({ workDate, clockIn, id }),
    (shift) => serializeShift(shift, context),
  );
}

export async function getShiftDetail(
  context: CallerContext,
  shiftId: string,
): Promise<ShiftDetail> {
  const { db, caller } = context;
  const shift = await getShift(db, shiftId);
  const { memberId, storeId, clockOutStoreId, timezone } = shift;
  if (!canReadRecord(caller, { memberId, storeIds: [storeId, clockOutStoreId] })) {
    throw createNotFoundError('Shift', shiftId);
  }

  const audits = await findShiftAudits(db, shiftId);
  return {
    ...serializeShift(shift, context),
    audits: audits.map((audit) => ({ ...audit, at: formatInstant(audit.at, timezone) })),
  };
}

export async function getAttendance(context: CallerContext, storeId: string): Promise<Attendance> {
  const { db, now } = context;
  const { timezone } = await getManagedStore(context, storeId);
  const shifts = await findAttendanceShifts(db, storeId, getStartOfLocalDay(now, timezone));
  return {
    date: getLocalDate(now, timezone),
    shifts: shifts.map((shift) => serializeShift(shift, context)),
  };
}

export async function listOwnWorkDays(
  { db, caller }: CallerContext,
  range: WorkDayQuery,
): Promise<{ days: WorkDay[] }> {
  return { days: await findWorkDays(db, caller.memberId, range) };
}

/** Must be the last write of its transaction; see `insertLiveEvents`. */
export function publishShiftChanges(
  { db, now }: OrgContext,
  shifts: Pick<ShiftRow, 'id' | 'memberId' | 'storeId' | 'clockOutStoreId'>[],
): Promise<void> {
  return insertLiveEvents(
    db,
    shifts.map(({ id, memberId, storeId, clockOutStoreId }) => ({
      type: 'shift.changed',
      id,
      memberId,
      storeId,
      secondStoreId: clockOutStoreId,
    })),
    now,
  );
}
