import type { OrgDatabase } from '../../db/database.ts';
import { runAndRollBack } from '../../db/savepoint.ts';
import { ApiError, createFieldError } from '../../domain/apiError.ts';
import {
  assertClockOutAfterClockIn,
  calculateDurationMinutes,
  isShiftStale,
} from '../../domain/shiftTimes.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { lockMember } from '../members/repository.ts';

import { insertShiftAudit } from './auditRepository.ts';
import {
  getShift,
  insertShift,
  updateShift,
  type ShiftChanges,
  type ShiftRow,
} from './repository.ts';
import type { ForceOutBody, NewShiftBody, Shift, ShiftAudit, ShiftEditBody } from './schemas.ts';
import { serializeShift, serializeShiftState } from './serializer.ts';
import { publishShiftChanges } from './service.ts';
import { assertShiftEditable, validateShift } from './validationService.ts';

interface WriteOptions extends Pick<ShiftAudit, 'action' | 'reason'> {
  dryRun?: boolean;
}

/** Runs `writeShift`, audits it and publishes the change. A dry run only returns its result. */
async function saveShift(
  context: CallerContext,
  { action, reason, dryRun }: WriteOptions,
  previousShift: ShiftRow | null,
  writeShift: () => Promise<ShiftRow>,
): Promise<Shift> {
  const { db, caller, now } = context;
  if (dryRun) return serializeShift(await runAndRollBack(db, writeShift), context);

  const shift = await writeShift();
  await insertShiftAudit(db, {
    shiftId: shift.id,
    actorId: caller.memberId,
    action,
    reason,
    before: previousShift && serializeShiftState(previousShift),
    after: serializeShiftState(shift),
    at: now,
  });
  // The managers of the previous store must see the shift leave their lists.
  const hasMoved = previousShift !== null && previousShift.storeId !== shift.storeId;
  await publishShiftChanges(context, hasMoved ? [previousShift, shift] : [shift]);
  return serializeShift(shift, context);
}

/** An owner's change withdraws the confirmation, and counts as their review of a stale shift. */
function saveShiftChanges(
  context: CallerContext,
  options: WriteOptions,
  shift: ShiftRow,
  changes: ShiftChanges,
): Promise<Shift> {
  return saveShift(context, options, shift, () =>
    updateShift(context.db, shift, {
      edited: true,
      closedStale: false,
      confirmedBy: null,
      confirmedAt: null,
      ...changes,
    }),
  );
}

/** Takes the member lock and returns the shift as the previous lock holder left it. */
async function lockEditableShift(db: OrgDatabase, shiftId: string): Promise<ShiftRow> {
  const { memberId } = await getShift(db, shiftId);
  await lockMember(db, memberId);
  const shift = await getShift(db, shiftId);
  await assertShiftEditable(db, shift);
  return shift;
}

export async function createShift(context: CallerContext, body: NewShiftBody): Promise<Shift> {
  const { db } = context;
  const { memberId } = body;
  await lockMember(db, memberId);
  const fields = await validateShift(context, body);
  return saveShift(context, { ...body, action: 'create' }, null, () =>
    insertShift(db, { ...fields, memberId, source: 'manual', status: 'closed' }),
  );
}

export async function editShift(
  context: CallerContext,
  shiftId: string,
  body: ShiftEditBody,
): Promise<Shift> {
  const shift = await lockEditableShift(context.db, shiftId);
  if (body.memberId && body.memberId !== shift.memberId) {
    const message = `memberId (${body.memberId}) must be the shift's member (${shift.memberId})`;
    throw createFieldError('VALIDATION_FAILED', 'memberId', message);
  }

  const fields = await validateShift(context, { ...shift, ...body }, shift);
  return saveShiftChanges(context, { ...body, action: 'edit' }, shift, {
    ...fields,
    status: fields.clockOut ? 'closed' : 'open',
    clockOutStoreId: shift.clockOutStoreId === fields.storeId ? null : shift.clockOutStoreId,
  });
}

/**
 * An emergency clock-out must work at any age of the shift. The current time is then not the real
 * end of a stale shift, which therefore still needs attention, as it does after a scan.
 */
function buildImmediateClockOut({ clockIn }: ShiftRow, now: Date): ShiftChanges {
  assertClockOutAfterClockIn(clockIn, now);
  return {
    clockOut: now,
    durationMinutes: calculateDurationMinutes(clockIn, now),
    closedStale: isShiftStale(clockIn, now),
  };
}

export async function forceClockOut(
  context: CallerContext,
  shiftId: string,
  body: ForceOutBody,
): Promise<Shift> {
  const shift = await lockEditableShift(context.db, shiftId);
  if (shift.status !== 'open') {
    throw new ApiError(
      'SHIFT_NOT_OPEN',
      `status (${shift.status}) of shift (${shiftId}) must be open`,
    );
  }

  const fields = body.clockOut
    ? await validateShift(context, { ...shift, clockOut: body.clockOut }, shift)
    : buildImmediateClockOut(shift, context.now);
  return saveShiftChanges(context, { ...body, action: 'force_out' }, shift, {
    ...fields,
    status: 'closed',
  });
}

export async function voidShift(
  context: CallerContext,
  shiftId: string,
  reason: string,
): Promise<Shift> {
  const shift = await lockEditableShift(context.db, shiftId);
  return saveShiftChanges(context, { action: 'void', reason }, shift, { status: 'void' });
}
