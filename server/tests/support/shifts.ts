import { addToInstant } from '../../src/domain/storeTime.ts';

import { createTestShift } from './builders.ts';

/** Returns the times of a shift that starts at 09:00 UTC on `date`, and by default ends at 17:00. */
export function buildDayTimes(date, minutes = 480) {
  const clockIn = new Date(`${date}T09:00Z`);
  return {
    clockIn: clockIn.toISOString(),
    clockOut: addToInstant(clockIn, { minutes }).toISOString(),
  };
}

/** Stores a closed shift that starts at 09:00 UTC, by default the employee's at High Street. */
export function createClosedShift(
  { organisation, employee, store },
  { date = '2026-03-10', minutes = 450, ...overrides } = {},
) {
  const times = buildDayTimes(date, minutes);
  return createTestShift(organisation, { member: employee, store, ...times, ...overrides });
}

export function createOpenShift({ organisation, employee, store }, overrides = {}) {
  const clockIn = '2026-03-20T09:00:00Z';
  return createTestShift(organisation, { member: employee, store, clockIn, ...overrides });
}

export async function fetchShiftIds(member, query?) {
  const response = await member.get('/shifts', query);
  return response.body.items.map(({ id }) => id);
}
