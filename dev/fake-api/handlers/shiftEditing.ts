import { randomUUID } from 'node:crypto';

import { ApiError, createFieldError } from '../../../server/src/domain/apiError.ts';
import { parseRequestTime } from '../../../server/src/domain/requestTime.ts';
import { assertValidShiftTimes, isShiftStale } from '../../../server/src/domain/shiftTimes.ts';
import { formatInstant } from '../../../server/src/domain/storeTime.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  forceOutBodySchema,
  newShiftBodySchema,
  reasonBodySchema,
  shiftEditBodySchema,
  shiftStateSchema,
  type Shift,
  type ShiftAudit,
} from '../../../server/src/modules/shifts/schemas.ts';
import { buildShift } from '../fixtures/shifts.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';

import { getRequestedShift } from './shifts.ts';

type ShiftInput = Pick<Shift, 'id' | 'memberId' | 'storeId' | 'clockIn' | 'clockOut'>;

function getEndMs({ clockOut }: Shift): number {
  return clockOut ? Date.parse(clockOut) : Infinity;
}

function assertNoOverlap(shift: Shift, storedShifts: Shift[]): void {
  const otherShift = storedShifts
    .filter(
      ({ id, memberId, status }) =>
        id !== shift.id && memberId === shift.memberId && status !== 'void',
    )
    .find(
      (other) =>
        Date.parse(other.clockIn) < getEndMs(shift) && Date.parse(shift.clockIn) < getEndMs(other),
    );
  if (!otherShift) return;

  const { id, memberName, storeName, clockIn, clockOut } = otherShift;
  const details = { shiftId: id, memberName, storeName, clockIn, ...(clockOut && { clockOut }) };
  throw createFieldError('SHIFT_OVERLAP', 'clockIn', `The times overlap shift (${id})`, details);
}

/** Returns the shift that `input` describes, without storing it. */
export function buildValidShift({ state, now }: FakeRequest, input: ShiftInput): Shift {
  const member = getRecord(state.members, input.memberId);
  const store = getRecord(state.stores, input.storeId);
  const clockIn = parseRequestTime('clockIn', input.clockIn, store.timezone);
  const clockOut = input.clockOut
    ? parseRequestTime('clockOut', input.clockOut, store.timezone)
    : null;
  assertValidShiftTimes({ clockIn, clockOut }, now);

  const shift = buildShift({
    id: input.id,
    member,
    store,
    clockIn,
    clockOut: clockOut ?? undefined,
  });
  assertNoOverlap(shift, state.shifts);
  return shift;
}

/** Inserts `shift`, or replaces the stored shift that has its id, and audits the write. */
export function saveShift(
  { state, now, getCaller, publishEvent }: FakeRequest,
  shift: Shift,
  { action, reason, dryRun }: Pick<ShiftAudit, 'action' | 'reason'> & { dryRun?: boolean },
): Shift {
  if (dryRun) return shift;

  const storedShift = state.shifts.find(({ id }) => id === shift.id);
  const audit: ShiftAudit = {
    id: randomUUID(),
    action,
    reason,
    actorName: getCaller().member.displayName,
    before: storedShift ? shiftStateSchema.parse(storedShift) : null,
    after: shiftStateSchema.parse(shift),
    at: formatInstant(now, getRecord(state.stores, shift.storeId).timezone),
  };
  state.shiftAudits.unshift({ shiftId: shift.id, audit });
  if (storedShift) Object.assign(storedShift, shift, { source: storedShift.source, edited: true });
  else state.shifts.push({ ...shift, source: 'manual' });
  publishEvent({ type: 'shift.changed', id: shift.id, storeId: shift.storeId });
  return getRecord(state.shifts, shift.id);
}

export const shiftEditingHandlers: FakeHandlers = {
  createShift(request): Shift {
    const body = parseInput(newShiftBodySchema, request.body);
    const shift = buildValidShift(request, { ...body, id: randomUUID() });
    return saveShift(request, shift, { ...body, action: 'create' });
  },

  editShift(request): Shift {
    const body = parseInput(shiftEditBodySchema, request.body);
    const shift = buildValidShift(request, { ...getRequestedShift(request), ...body });
    return saveShift(request, shift, { ...body, action: 'edit' });
  },

  forceClockOut(request): Shift {
    const { state, now } = request;
    const body = parseInput(forceOutBodySchema, request.body);
    const { id, memberId, storeId, clockIn, status } = getRequestedShift(request);
    if (status !== 'open') throw new ApiError('SHIFT_NOT_OPEN', `Shift (${id}) is ${status}`);

    const shift = body.clockOut
      ? buildValidShift(request, { id, memberId, storeId, clockIn, clockOut: body.clockOut })
      : buildShift({
          id,
          member: getRecord(state.members, memberId),
          store: getRecord(state.stores, storeId),
          clockIn,
          clockOut: now,
          needsAttention: isShiftStale(new Date(clockIn), now),
        });
    return saveShift(request, shift, { ...body, action: 'force_out' });
  },

  voidShift(request): Shift {
    const { reason } = parseInput(reasonBodySchema, request.body);
    const shift: Shift = {
      ...getRequestedShift(request),
      status: 'void',
      needsAttention: false,
      confirmedByName: null,
      confirmedAt: null,
    };
    return saveShift(request, shift, { reason, action: 'void' });
  },
};
