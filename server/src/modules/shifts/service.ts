import { findAttendanceShifts, findShiftPage, findWorkDays } from './listRepository.ts';
import type { ShiftRow } from './repository.ts';
import type { Attendance, Shift, ShiftQuery, WorkDay, WorkDayQuery } from './schemas.ts';
import { serializeShift } from './serializer.ts';
import { getLocalDate, getStartOfLocalDay } from '../../domain/storeTime.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import { insertLiveEvent } from '../../live/repository.ts';
import type { CallerContext, OrgContext } from '../auth/callerService.ts';
import { getManagedStore } from '../stores/service.ts';

export async function listShifts(context: CallerContext, query: ShiftQuery): Promise<Page<Shift>> {
  return buildPage(
    await findShiftPage(context.db, context.caller, query),
    query.limit,
    ({ workDate, clockIn, id }) => ({ workDate, clockIn, id }),
    (shift) => serializeShift(shift, context),
  );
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

/** Must be the last write of its transaction; see `insertLiveEvent`. */
export function publishShiftChange({ db, now }: OrgContext, shift: ShiftRow): Promise<void> {
  const { id, memberId, storeId, clockOutStoreId } = shift;
  return insertLiveEvent(
    db,
    { type: 'shift.changed', id, memberId, storeId, secondStoreId: clockOutStoreId },
    now,
  );
}
