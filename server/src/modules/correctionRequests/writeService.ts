import { runAndRollBack } from '../../db/savepoint.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/apiError.ts';
import { isWithinMinute } from '../../domain/shiftTimes.ts';
import { insertLiveEvent } from '../../live/repository.ts';
import type { CallerContext, OrgContext } from '../auth/callerService.ts';
import { lockMember } from '../members/repository.ts';
import { createShift, editShift } from '../shifts/editService.ts';
import { getShift } from '../shifts/repository.ts';
import type { Shift } from '../shifts/schemas.ts';
import { serializeShiftState } from '../shifts/serializer.ts';
import {
  assertShiftEditable,
  validateShift,
  type ValidatedShift,
} from '../shifts/validationService.ts';

import {
  deleteCorrectionRequest,
  findConflictingRequest,
  getCorrectionRequest,
  insertCorrectionRequest,
  markRequestReviewed,
  type CorrectionRequestRow,
  type CorrectionReview,
  type NewCorrectionRequest,
} from './repository.ts';
import type {
  CorrectionRequest,
  CorrectionRequestBody,
  CorrectionRequestDetail,
} from './schemas.ts';
import { serializeCorrectionRequest } from './serializer.ts';
import { getCorrectionRequestDetail, getReadableRequest } from './service.ts';

/** The event names no store, so it reaches only the owners and the requester. */
function publishRequestChange(
  { db, now }: OrgContext,
  { id, memberId }: CorrectionRequestRow,
): Promise<void> {
  return insertLiveEvent(
    db,
    { type: 'correctionRequest.changed', id, memberId, storeId: null, secondStoreId: null },
    now,
  );
}

/** A form sends an unchanged time either as it is stored or as it is displayed, without seconds. */
function isTimeUnchanged(storedTime: Date | null, requestedTime: Date | null): boolean {
  if (!storedTime || !requestedTime) return false;
  return (
    storedTime.getTime() === requestedTime.getTime() || isWithinMinute(storedTime, requestedTime)
  );
}

async function validateRequestedShift(
  context: CallerContext,
  body: CorrectionRequestBody,
): Promise<ValidatedShift> {
  const { db, caller } = context;
  const input = { ...body, memberId: caller.memberId };
  if (!body.shiftId) return validateShift(context, input);

  const shift = await getShift(db, body.shiftId);
  if (shift.memberId !== caller.memberId) throw createNotFoundError('Shift', shift.id);
  await assertShiftEditable(db, shift);

  const fields = await validateShift(context, input, shift);
  if (
    fields.storeId === shift.storeId &&
    isTimeUnchanged(shift.clockIn, fields.clockIn) &&
    isTimeUnchanged(shift.clockOut, fields.clockOut)
  ) {
    const message = `storeId, clockIn or clockOut must differ from shift (${shift.id})`;
    throw createFieldError('CORRECTION_UNCHANGED', 'clockOut', message);
  }
  return fields;
}

export async function createCorrectionRequest(
  context: CallerContext,
  body: CorrectionRequestBody,
): Promise<CorrectionRequest> {
  const { db, caller, now } = context;
  await lockMember(db, caller.memberId);
  const newRequest: NewCorrectionRequest = {
    ...(await validateRequestedShift(context, body)),
    kind: body.shiftId ? 'shift_edit' : 'missed_shift',
    shiftId: body.shiftId ?? null,
    memberId: caller.memberId,
    reason: body.reason,
    createdAt: now,
  };

  const conflictingRequest = await findConflictingRequest(db, newRequest);
  if (conflictingRequest) {
    const requestId = conflictingRequest.id;
    const message = `Correction request (${requestId}) is pending for the same shift or times`;
    throw new ApiError('CORRECTION_ALREADY_PENDING', message, { details: { requestId } });
  }

  const insertRequest = (): Promise<CorrectionRequestRow> =>
    insertCorrectionRequest(db, newRequest);
  if (body.dryRun) return serializeCorrectionRequest(await runAndRollBack(db, insertRequest));

  const request = await insertRequest();
  await publishRequestChange(context, request);
  return serializeCorrectionRequest(request);
}

/** Takes the requester's member lock, so that a request is reviewed or withdrawn only once. */
async function lockPendingRequest(
  context: CallerContext,
  requestId: string,
): Promise<CorrectionRequestRow> {
  const { memberId } = await getReadableRequest(context, requestId);
  await lockMember(context.db, memberId);

  const request = await getCorrectionRequest(context.db, requestId);
  const { status } = request;
  if (status !== 'pending') {
    const message = `status (${status}) of correction request (${requestId}) must be pending`;
    throw new ApiError('CORRECTION_ALREADY_REVIEWED', message, { details: { status } });
  }
  return request;
}

function applyRequest(context: CallerContext, request: CorrectionRequestRow): Promise<Shift> {
  const { shiftId, memberId, storeId, clockIn, clockOut, reason } =
    serializeCorrectionRequest(request);
  const body = { memberId, storeId, clockIn, clockOut, reason };
  return shiftId ? editShift(context, shiftId, body) : createShift(context, body);
}

export async function reviewCorrectionRequest(
  context: CallerContext,
  requestId: string,
  decision: Pick<CorrectionReview, 'status' | 'reviewNote'>,
): Promise<CorrectionRequestDetail> {
  const { db, caller, now } = context;
  const request = await lockPendingRequest(context, requestId);
  const before = request.shiftId ? serializeShiftState(await getShift(db, request.shiftId)) : null;
  const shift = decision.status === 'approved' ? await applyRequest(context, request) : undefined;

  await markRequestReviewed(db, requestId, {
    ...decision,
    shiftId: shift?.id ?? request.shiftId,
    before,
    reviewedBy: caller.memberId,
    reviewedAt: now,
  });
  await publishRequestChange(context, request);
  return getCorrectionRequestDetail(context, requestId);
}

export async function withdrawCorrectionRequest(
  context: CallerContext,
  requestId: string,
): Promise<void> {
  const request = await lockPendingRequest(context, requestId);
  if (request.memberId !== context.caller.memberId) {
    throw new ApiError('FORBIDDEN', `Only the requester may withdraw request (${requestId})`);
  }
  await deleteCorrectionRequest(context.db, requestId);
  await publishRequestChange(context, request);
}
