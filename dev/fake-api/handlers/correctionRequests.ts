import { randomUUID } from 'node:crypto';

import { ApiError } from '../../../server/src/domain/apiError.ts';
import { formatMoney, getMinorUnit } from '../../../server/src/domain/money.ts';
import { formatInstant } from '../../../server/src/domain/storeTime.ts';
import { calculateWages } from '../../../server/src/domain/wages.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import type { Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  correctionRequestBodySchema,
  correctionRequestQuerySchema,
  correctionRequestSchema,
  rejectionBodySchema,
  type CorrectionRequest,
  type CorrectionRequestDetail,
  type WageChange,
} from '../../../server/src/modules/correctionRequests/schemas.ts';
import { SEED_TIMEZONE } from '../../seed/businesses.ts';
import { buildCorrectionRequest } from '../fixtures/correctionRequests.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';
import type { FakeState } from '../state.ts';

import { buildValidShift, saveShift } from './shiftEditing.ts';

function listReadableCorrections({ state, getCaller }: FakeRequest): CorrectionRequestDetail[] {
  const caller = getCaller();
  return state.correctionRequests.filter(
    ({ memberId }) => caller.role === 'owner' || memberId === caller.memberId,
  );
}

function getRequestedCorrection(request: FakeRequest): CorrectionRequestDetail {
  return getRecord(listReadableCorrections(request), parseInput(idParamsSchema, request.params).id);
}

function getPendingCorrection(request: FakeRequest): CorrectionRequestDetail {
  const correction = getRequestedCorrection(request);
  if (correction.status === 'pending') return correction;
  throw new ApiError(
    'CORRECTION_ALREADY_REVIEWED',
    `Request (${correction.id}) is ${correction.status}`,
  );
}

function calculateWageChange(state: FakeState, correction: CorrectionRequestDetail): WageChange {
  const { hourlyRate } = getRecord(state.members, correction.memberId);
  const minorUnit = getMinorUnit(state.organisation.currency);
  const recordedMinutes = correction.before?.durationMinutes ?? 0;
  const before = calculateWages([{ hourlyRate, durationMinutes: recordedMinutes }], minorUnit);
  const after = calculateWages([{ ...correction, hourlyRate }], minorUnit);
  return {
    before: formatMoney(before),
    after: formatMoney(after),
    difference: formatMoney(after.minus(before)),
  };
}

function publishChange({ publishEvent }: FakeRequest, { id }: CorrectionRequest): void {
  publishEvent({ type: 'correctionRequest.changed', id, storeId: null });
}

function saveReview(
  request: FakeRequest,
  correction: CorrectionRequestDetail,
  decision: Partial<CorrectionRequest>,
): CorrectionRequestDetail {
  Object.assign(correction, decision, {
    reviewedByName: request.getCaller().member.displayName,
    reviewedAt: formatInstant(request.now, SEED_TIMEZONE),
  });
  publishChange(request, correction);
  return correction;
}

export const correctionRequestHandlers: FakeHandlers = {
  listCorrectionRequests(request): Page<CorrectionRequest> {
    const { status, member, shift } = parseInput(correctionRequestQuerySchema, request.query);
    const items = listReadableCorrections(request)
      .filter((correction) => !status || correction.status === status)
      .filter(({ memberId }) => !member || memberId === member)
      .filter(({ shiftId }) => !shift || shiftId === shift)
      .map((correction) => correctionRequestSchema.parse(correction));
    return { items, nextCursor: null };
  },

  getCorrectionRequest(request): CorrectionRequestDetail {
    const correction = getRequestedCorrection(request);
    const hasWageChange = correction.status === 'pending' && request.getCaller().role === 'owner';
    return {
      ...correction,
      wageChange: hasWageChange ? calculateWageChange(request.state, correction) : null,
    };
  },

  createCorrectionRequest(request): CorrectionRequest {
    const { state, now, getCaller } = request;
    const body = parseInput(correctionRequestBodySchema, request.body);
    const input = { ...body, id: body.shiftId ?? randomUUID(), memberId: getCaller().memberId };
    const correction = buildCorrectionRequest({
      requestedShift: buildValidShift(request, input),
      storedShift: body.shiftId ? getRecord(state.shifts, body.shiftId) : undefined,
      reason: body.reason,
      createdAt: formatInstant(now, SEED_TIMEZONE),
    });
    if (!body.dryRun) {
      state.correctionRequests.unshift(correction);
      publishChange(request, correction);
    }
    return correctionRequestSchema.parse(correction);
  },

  withdrawCorrectionRequest(request): void {
    const correction = getPendingCorrection(request);
    request.state.correctionRequests = request.state.correctionRequests.filter(
      (other) => other !== correction,
    );
    publishChange(request, correction);
  },

  approveCorrectionRequest(request): CorrectionRequestDetail {
    const correction = getPendingCorrection(request);
    const { shiftId, reason } = correction;
    const shift = buildValidShift(request, { ...correction, id: shiftId ?? randomUUID() });
    saveShift(request, shift, { action: shiftId ? 'edit' : 'create', reason });
    return saveReview(request, correction, { status: 'approved', shiftId: shift.id });
  },

  rejectCorrectionRequest(request): CorrectionRequestDetail {
    const { note } = parseInput(rejectionBodySchema, request.body);
    return saveReview(request, getPendingCorrection(request), {
      status: 'rejected',
      reviewNote: note,
    });
  },
};
