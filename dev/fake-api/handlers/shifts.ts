import { assertCanManageStore, canReadRecord } from '../../../server/src/domain/access.ts';
import { getLocalDate } from '../../../server/src/domain/storeTime.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import { buildPage, type Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  shiftQuerySchema,
  workDayQuerySchema,
  type Attendance,
  type Shift,
  type ShiftQuery,
  type WorkDay,
} from '../../../server/src/modules/shifts/schemas.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';
import type { FakeState } from '../state.ts';

export function findOpenShift(state: FakeState, memberId: string): Shift | undefined {
  return state.shifts.find((shift) => shift.memberId === memberId && shift.status === 'open');
}

/** Returns the matching shifts that the caller may read, newest first. */
export function filterShifts(
  { state, getCaller }: FakeRequest,
  filter: Partial<ShiftQuery>,
): Shift[] {
  const { store, member, status, from, to } = filter;
  return state.shifts
    .filter((shift) =>
      canReadRecord(getCaller(), { ...shift, storeIds: [shift.storeId, shift.clockOutStoreId] }),
    )
    .filter((shift) => !store || shift.storeId === store || shift.clockOutStoreId === store)
    .filter((shift) => !member || shift.memberId === member)
    .filter((shift) => (status ? shift.status === status : shift.status !== 'void'))
    .filter(({ workDate }) => workDate >= (from ?? workDate) && workDate <= (to ?? workDate))
    .sort((first, second) => Date.parse(second.clockIn) - Date.parse(first.clockIn));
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

  getAttendance(request): Attendance {
    const store = getRecord(request.state.stores, parseInput(idParamsSchema, request.params).id);
    assertCanManageStore(request.getCaller(), store.id);
    const date = getLocalDate(request.now, store.timezone);
    return {
      date,
      shifts: filterShifts(request, { store: store.id }).filter(
        ({ clockOut }) => !clockOut || clockOut >= date,
      ),
    };
  },

  listOwnWorkDays(request): { days: WorkDay[] } {
    const range = parseInput(workDayQuerySchema, request.query);
    const shifts = filterShifts(request, { ...range, member: request.getCaller().memberId });
    const days = Array.from(new Set(shifts.map(({ workDate }) => workDate)), (workDate) => {
      const dayShifts = shifts.filter((shift) => shift.workDate === workDate);
      return {
        workDate,
        durationMinutes: dayShifts.reduce((sum, shift) => sum + (shift.durationMinutes ?? 0), 0),
        shiftCount: dayShifts.length,
        confirmedCount: dayShifts.filter(({ status }) => status === 'confirmed').length,
      };
    });
    return { days };
  },
};
