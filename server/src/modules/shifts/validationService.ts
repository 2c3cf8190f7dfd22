import type { OrgDatabase } from '../../db/database.ts';
import { ApiError, createFieldError } from '../../domain/apiError.ts';
import { parseRequestTime } from '../../domain/requestTime.ts';
import {
  assertValidShiftTimes,
  calculateDurationMinutes,
  isWithinMinute,
  type ShiftTimes,
} from '../../domain/shiftTimes.ts';
import { assertStoreNotArchived } from '../../domain/storeStatus.ts';
import { formatInstant, getLocalDate } from '../../domain/storeTime.ts';
import type { OrgContext } from '../auth/callerService.ts';
import { getHourlyRate } from '../members/payRateRepository.ts';
import { assertPayPeriodOpen } from '../payPeriods/guardService.ts';
import { getStore } from '../stores/repository.ts';

import { findNextShift, type ShiftFields, type ShiftRow } from './repository.ts';

/** A time is the text of a request field, or a stored instant that the request leaves unchanged. */
interface ShiftInput {
  memberId: string;
  storeId: string;
  clockIn: string | Date;
  clockOut: string | Date | null;
}

export type ValidatedShift = ShiftTimes &
  Pick<ShiftFields, 'storeId' | 'workDate' | 'durationMinutes' | 'hourlyRate'>;

function parseShiftTimes({ clockIn, clockOut }: ShiftInput, timezone: string): ShiftTimes {
  return {
    clockIn: typeof clockIn === 'string' ? parseRequestTime('clockIn', clockIn, timezone) : clockIn,
    clockOut:
      typeof clockOut === 'string' ? parseRequestTime('clockOut', clockOut, timezone) : clockOut,
  };
}

function createOverlapError(times: ShiftTimes, otherShift: ShiftRow): ApiError {
  const { id, memberName, storeName, clockIn, clockOut, timezone } = otherShift;
  const path = times.clockOut && times.clockIn < clockIn ? 'clockOut' : 'clockIn';
  return createFieldError('SHIFT_OVERLAP', path, `${path} causes an overlap with shift (${id})`, {
    shiftId: id,
    memberName,
    storeName,
    clockIn: formatInstant(clockIn, timezone),
    ...(clockOut && { clockOut: formatInstant(clockOut, timezone) }),
  });
}

/** Requires the member lock, and a `shift` that was read after the lock was taken. */
export async function assertShiftEditable(db: OrgDatabase, shift: ShiftRow): Promise<void> {
  if (shift.status === 'void') throw new ApiError('SHIFT_VOID', `Shift (${shift.id}) is void`);
  await assertPayPeriodOpen(db, shift.workDate);
}

/**
 * Checks a new shift, or new values for `storedShift`, and returns the fields to store.
 * Requires the member lock.
 */
export async function validateShift(
  context: OrgContext,
  input: ShiftInput,
  storedShift?: ShiftRow,
): Promise<ValidatedShift> {
  const { db, now } = context;
  const { memberId, storeId } = input;
  const { archived, timezone } = await getStore(db, storeId);
  const isSameStore = storeId === storedShift?.storeId;
  if (!isSameStore) assertStoreNotArchived({ id: storeId, archived });

  const times = parseShiftTimes(input, timezone);
  const { clockIn, clockOut } = times;
  assertValidShiftTimes(times, now);

  const nextShift = await findNextShift(db, memberId, clockIn, storedShift?.id);
  if (nextShift?.clockOut && isWithinMinute(nextShift.clockOut, clockIn)) {
    // A scan at 17:00:37 is displayed as 17:00, so a clockIn of 17:00 means that the shifts touch.
    return validateShift(context, { ...input, clockIn: nextShift.clockOut }, storedShift);
  }
  if (nextShift && (!clockOut || nextShift.clockIn < clockOut)) {
    throw createOverlapError(times, nextShift);
  }

  // The store's zone may have changed since the stored work date was calculated.
  const isSameStart = isSameStore && clockIn.getTime() === storedShift.clockIn.getTime();
  const workDate = isSameStart ? storedShift.workDate : getLocalDate(clockIn, timezone);
  await assertPayPeriodOpen(db, workDate, 'clockIn');
  return {
    ...times,
    storeId,
    workDate,
    durationMinutes: clockOut && calculateDurationMinutes(clockIn, clockOut),
    hourlyRate: await getHourlyRate(db, memberId, workDate),
  };
}
