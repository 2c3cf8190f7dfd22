import { assertCanManageStore, canReadRecord } from '../../../server/src/domain/access.ts';
import { ApiError } from '../../../server/src/domain/apiError.ts';
import { groupByKey } from '../../../server/src/domain/collections.ts';
import { canConfirmShift } from '../../../server/src/domain/shiftConfirmation.ts';
import { isShiftStale } from '../../../server/src/domain/shiftTimes.ts';
import { formatInstant, getLocalDate } from '../../../server/src/domain/storeTime.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import { buildPage, type Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  dayConfirmationBodySchema,
  shiftQuerySchema,
  workDayQuerySchema,
  type Attendance,
  type ConfirmationResult,
  type Shift,
  type ShiftDetail,
  type ShiftQuery,
  type WorkDay,
} from '../../../server/src/modules/shifts/schemas.ts';
import { sumDurationMinutes } from '../fixtures/shifts.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';
import type { FakeState } from '../state.ts';

export function findOpenShift(state: FakeState, memberId: string): Shift | undefined {
  return state.shifts.find((shift) => shift.memberId === memberId && shift.status === 'open');
}

/** Returns the shifts that the caller may read, after updating their caller- and time-dependent flags. */
function listReadableShifts({ state, now, getCaller }: FakeRequest): Shift[] {
  const caller = getCaller();
  for (const shift of state.shifts) {
    shift.needsAttention ||= shift.status === 'open' && isShiftStale(new Date(shift.clockIn), now);
    shift.canConfirm = canConfirmShift(caller, { ...shift, closedStale: shift.needsAttention });
  }
  return state.shifts.filter((shift) =>
    canReadRecord(caller, { ...shift, storeIds: [shift.storeId, shift.clockOutStoreId] }),
  );
}

export function getRequestedShift(request: FakeRequest): Shift {
  return getRecord(listReadableShifts(request), parseInput(idParamsSchema, request.params).id);
}

/** Returns the matching shifts that the caller may read, newest first. */
export function filterShifts(request: FakeRequest, filter: Partial<ShiftQuery>): Shift[] {
  const { store, member, status, needsAttention, from, to } = filter;
  return listReadableShifts(request)
    .filter((shift) => needsAttention === undefined || shift.needsAttention === needsAttention)
    .filter((shift) => !store || shift.storeId === store || shift.clockOutStoreId === store)
    .filter((shift) => !member || shift.memberId === member)
    .filter((shift) => (status ? shift.status === status : shift.status !== 'void'))
    .filter(({ workDate }) => workDate >= (from ?? workDate) && workDate <= (to ?? workDate))
    .sort((first, second) => Date.parse(second.clockIn) - Date.parse(first.clockIn));
}

function getAttendance(request: FakeRequest): Attendance {
  const store = getRecord(request.state.stores, parseInput(idParamsSchema, request.params).id);
  assertCanManageStore(request.getCaller(), store.id);
  const date = getLocalDate(request.now, store.timezone);
  return {
    date,
    shifts: filterShifts(request, { store: store.id }).filter(
      ({ clockOut }) => !clockOut || clockOut >= date,
    ),
  };
}

/** Confirms those of `shifts` that the caller may confirm. */
function confirmShifts(
  { state, now, getCaller, publishEvent }: FakeRequest,
  shifts: Shift[],
): ConfirmationResult {
  const permittedShifts = shifts.filter(({ canConfirm }) => canConfirm);
  for (const shift of permittedShifts) {
    Object.assign(shift, {
      status: 'confirmed',
      canConfirm: false,
      needsAttention: false,
      confirmedByName: getCaller().member.displayName,
      confirmedAt: formatInstant(now, getRecord(state.stores, shift.storeId).timezone),
    });
    publishEvent({ type: 'shift.changed', id: shift.id, storeId: shift.storeId });
  }
  return { confirmedCount: permittedShifts.length };
}

export const shiftHandlers: FakeHandlers = {
  listShifts(request): Page<Shift> {
    const query = parseInput(shiftQuerySchema, request.query);
    const shifts = filterShifts(request, query);
    const startIndex = shifts.findIndex(({ id }) => id === query.cursor?.id) + 1;
    return buildPage(
      shifts.slice(startIndex),
      query.limit,
      ({ workDate, clockIn, id }) => ({ workDate, clockIn: new Date(clockIn), id }),
      (shift) => shift,
    );
  },

  getShift(request): ShiftDetail {
    const shift = getRequestedShift(request);
    const entries = request.state.shiftAudits.filter(({ shiftId }) => shiftId === shift.id);
    return { ...shift, audits: entries.map(({ audit }) => audit).reverse() };
  },

  getAttendance,

  confirmAttendance: (request) => confirmShifts(request, getAttendance(request).shifts),

  confirmDay(request): ConfirmationResult {
    const { date, storeId } = parseInput(dayConfirmationBodySchema, request.body);
    const shifts = filterShifts(request, { from: date, to: date }).filter(
      (shift) => !storeId || shift.storeId === storeId,
    );
    return confirmShifts(request, shifts);
  },

  confirmShift(request): Shift {
    const shift = getRequestedShift(request);
    confirmShifts(request, [shift]);
    if (shift.status === 'confirmed') return shift;
    throw new ApiError('FORBIDDEN', `The caller may not confirm shift (${shift.id})`);
  },

  listOwnWorkDays(request): { days: WorkDay[] } {
    const range = parseInput(workDayQuerySchema, request.query);
    const shifts = filterShifts(request, { ...range, member: request.getCaller().memberId });
    const days = Array.from(
      groupByKey(shifts, ({ workDate }) => workDate),
      ([workDate, dayShifts]) => ({
        workDate,
        durationMinutes: sumDurationMinutes(dayShifts),
        shiftCount: dayShifts.length,
        confirmedCount: dayShifts.filter(({ status }) => status === 'confirmed').length,
      }),
    );
    return { days };
  },
};
