import { canManageStore } from '../../server/src/domain/access.ts';
import { calculateDurationMinutes } from '../../server/src/domain/shiftTimes.ts';
import {
  addToInstant,
  getLocalDate,
  getStartOfLocalDay,
} from '../../server/src/domain/storeTime.ts';
import { insertShift, type NewShift } from '../../server/src/modules/shifts/repository.ts';
import { TEST_LOGINS } from '../testLogins.ts';

import { SEED_TIMEZONE } from './businesses.ts';
import {
  HISTORY_DAY_COUNT,
  pickInteger,
  type SeedContext,
  type SeededMember,
} from './seedContext.ts';

const UNCONFIRMED_DAY_COUNT = 2;

function isWorking(member: SeededMember, ageDays: number): boolean {
  if (ageDays < (member.daysSinceLeaving ?? 0)) return false;
  // The employee test login is left free to clock in.
  if (ageDays === 0) return member.email !== TEST_LOGINS.employee;
  return (ageDays + pickInteger(member.email, 0, 6)) % 7 < 5;
}

/** Returns the member's shift of `ageDays` ago, unless it has not started yet. */
function buildShift(
  { now, members }: SeedContext,
  member: SeededMember,
  ageDays: number,
): NewShift | undefined {
  const {
    id: memberId,
    email,
    hourlyRate,
    shiftHours,
    storeIds: [storeId],
  } = member;
  if (!shiftHours || !storeId || !isWorking(member, ageDays)) return undefined;

  const dayStart = getStartOfLocalDay(
    addToInstant(getStartOfLocalDay(now, SEED_TIMEZONE), { days: -ageDays, hours: 12 }),
    SEED_TIMEZONE,
  );
  const getVariedTime = (hours: number): Date =>
    addToInstant(dayStart, { hours, minutes: pickInteger(`${email}/${ageDays}/${hours}`, -6, 8) });
  const clockIn = getVariedTime(shiftHours[0]);
  const clockOut = getVariedTime(shiftHours[1]);
  if (clockIn > now) return undefined;

  const workDate = getLocalDate(clockIn, SEED_TIMEZONE);
  const openShift: NewShift = {
    memberId,
    storeId,
    clockIn,
    workDate,
    hourlyRate,
    source: 'qr',
    status: 'open',
  };
  if (clockOut > now) return openShift;

  const durationMinutes = calculateDurationMinutes(clockIn, clockOut);
  const closedShift: NewShift = { ...openShift, clockOut, durationMinutes, status: 'closed' };
  const confirmer = members.findLast((other) => other !== member && canManageStore(other, storeId));
  if (ageDays < UNCONFIRMED_DAY_COUNT || !confirmer) return closedShift;

  return {
    ...closedShift,
    status: 'confirmed',
    confirmedBy: confirmer.id,
    confirmedAt: addToInstant(clockOut, { hours: 1 }),
  };
}

export async function seedShifts(context: SeedContext): Promise<void> {
  for (let ageDays = HISTORY_DAY_COUNT; ageDays >= 0; ageDays -= 1) {
    for (const member of context.members) {
      const shift = buildShift(context, member, ageDays);
      if (shift) await insertShift(context.db, shift);
    }
  }
}
