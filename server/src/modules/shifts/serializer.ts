import type { ShiftRow } from './repository.ts';
import type { Shift } from './schemas.ts';
import { findConfirmationErrorCode } from '../../domain/shiftConfirmation.ts';
import { isShiftStale } from '../../domain/shiftTimes.ts';
import { formatInstant } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';

/** Lists each field, because the row also holds the hourly rate, which only owners may read. */
export function serializeShift(shift: ShiftRow, { caller, now }: CallerContext): Shift {
  const { timezone } = shift;
  return {
    id: shift.id,
    memberId: shift.memberId,
    memberName: shift.memberName,
    storeId: shift.storeId,
    storeName: shift.storeName,
    clockOutStoreId: shift.clockOutStoreId,
    clockOutStoreName: shift.clockOutStoreName,
    clockIn: formatInstant(shift.clockIn, timezone),
    clockOut: shift.clockOut && formatInstant(shift.clockOut, timezone),
    workDate: shift.workDate,
    durationMinutes: shift.durationMinutes,
    source: shift.source,
    status: shift.status,
    needsAttention: shift.status === 'open' ? isShiftStale(shift.clockIn, now) : shift.closedStale,
    canConfirm: findConfirmationErrorCode(caller, shift) === undefined,
    ownStation: shift.ownStation,
    edited: shift.edited,
    confirmedByName: shift.confirmedByName,
    confirmedAt: shift.confirmedAt && formatInstant(shift.confirmedAt, timezone),
  };
}
