import { assertCanManageStore } from '../../domain/access.ts';
import { ApiError } from '../../domain/apiError.ts';
import { canConfirmShift, findConfirmationErrorCode } from '../../domain/shiftConfirmation.ts';
import { getStartOfLocalDay } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { getManagedStore } from '../stores/service.ts';

import {
  findClosedShifts,
  lockShifts,
  markShiftsConfirmed,
  type ConfirmationRow,
} from './confirmationRepository.ts';
import { findAttendanceShifts } from './listRepository.ts';
import { getShift } from './repository.ts';
import type { ConfirmationResult, DayConfirmationBody, Shift } from './schemas.ts';
import { serializeShift } from './serializer.ts';
import { publishShiftChanges } from './service.ts';

/** Confirms those of `shifts` that the caller may confirm, and skips the others. */
async function confirmPermittedShifts(
  context: CallerContext,
  shifts: ConfirmationRow[],
): Promise<ConfirmationResult> {
  const { db, caller, now } = context;
  const isPermitted = (shift: ConfirmationRow): boolean => canConfirmShift(caller, shift);
  const lockedShifts = await lockShifts(db, shifts.filter(isPermitted), caller.memberId);
  const permittedShifts = lockedShifts.filter(isPermitted);

  if (permittedShifts.length > 0) {
    await markShiftsConfirmed(db, permittedShifts, caller.memberId, now);
    await publishShiftChanges(context, permittedShifts);
  }
  return { confirmedCount: permittedShifts.length };
}

/** Confirming a confirmed shift succeeds and keeps the first confirmation. */
export async function confirmShift(context: CallerContext, shiftId: string): Promise<Shift> {
  const { db, caller } = context;
  await confirmPermittedShifts(context, [await getShift(db, shiftId)]);

  const shift = await getShift(db, shiftId);
  assertCanManageStore(caller, shift.storeId);
  if (shift.status !== 'confirmed') {
    throw new ApiError(
      findConfirmationErrorCode(caller, shift) ?? 'SHIFT_NOT_CLOSED',
      `Member (${caller.memberId}) may not confirm shift (${shiftId}) with status (${shift.status})`,
    );
  }
  return serializeShift(shift, context);
}

export async function confirmDay(
  context: CallerContext,
  { date, storeId }: DayConfirmationBody,
): Promise<ConfirmationResult> {
  if (storeId) await getManagedStore(context, storeId);
  return confirmPermittedShifts(context, await findClosedShifts(context.db, date, storeId));
}

export async function confirmAttendance(
  context: CallerContext,
  storeId: string,
): Promise<ConfirmationResult> {
  const { timezone } = await getManagedStore(context, storeId);
  const dayStart = getStartOfLocalDay(context.now, timezone);
  return confirmPermittedShifts(context, await findAttendanceShifts(context.db, storeId, dayStart));
}
