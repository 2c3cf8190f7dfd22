import { canConfirmShift } from '../../domain/shiftConfirmation.ts';
import { isShiftStale } from '../../domain/shiftTimes.ts';
import { formatInstant } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';

import type { ShiftRow } from './repository.ts';
import type { Shift, ShiftState } from './schemas.ts';

export function needsAttention(shift: ShiftRow, now: Date): boolean {
  return shift.status === 'open' ? isShiftStale(shift.clockIn, now) : shift.closedStale;
}

export function serializeShiftState(shift: ShiftRow): ShiftState {
  return {
    storeId: shift.storeId,
    storeName: shift.storeName,
    clockIn: formatInstant(shift.clockIn, shift.timezone),
    clockOut: shift.clockOut && formatInstant(shift.clockOut, shift.timezone),
    durationMinutes: shift.durationMinutes,
    status: shift.status,
  };
}

/** Lists each field, because the row also holds the hourly rate, which only owners may read. */
export function serializeShift(shift: ShiftRow, { caller, now }: CallerContext): Shift {
  return {
    id: shift.id,
    memberId: shift.memberId,
    memberName: shift.memberName,
    ...serializeShiftState(shift),
    clockOutStoreId: shift.clockOutStoreId,
    clockOutStoreName: shift.clockOutStoreName,
    workDate: shift.workDate,
    source: shift.source,
    needsAttention: needsAttention(shift, now),
    canConfirm: canConfirmShift(caller, shift),
    ownStation: shift.ownStation,
    edited: shift.edited,
    confirmedByName: shift.confirmedByName,
    confirmedAt: shift.confirmedAt && formatInstant(shift.confirmedAt, shift.timezone),
  };
}
