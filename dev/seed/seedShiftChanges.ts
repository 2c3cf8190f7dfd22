import {
  calculateDurationMinutes,
  STALE_SHIFT_AGE_MS,
} from '../../server/src/domain/shiftTimes.ts';
import { addToInstant, getLocalDate } from '../../server/src/domain/storeTime.ts';
import {
  insertCorrectionRequest,
  markRequestReviewed,
  type CorrectionRequestRow,
} from '../../server/src/modules/correctionRequests/repository.ts';
import { insertShiftAudit } from '../../server/src/modules/shifts/auditRepository.ts';
import {
  buildShiftSelect,
  insertShift,
  updateShift,
  type ShiftRow,
} from '../../server/src/modules/shifts/repository.ts';
import { serializeShiftState } from '../../server/src/modules/shifts/serializer.ts';
import { TEST_LOGINS } from '../testLogins.ts';

import type { SeedContext } from './seedContext.ts';

/** Minutes after the clock-out. Both precede the confirmation, which an edit would withdraw. */
const REQUEST_DELAY_MINUTES = 40;
const REVIEW_DELAY_MINUTES = 55;

type ClosedShift = ShiftRow & { clockOut: Date };

interface TimeChange {
  clockInOffsetMinutes?: number;
  clockOutOffsetMinutes?: number;
  reason: string;
}

function getMemberId({ members }: SeedContext, email: string): string {
  const member = members.find((candidate) => candidate.email === email);
  if (!member) throw new Error(`email (${email}) belongs to no seeded member`);
  return member.id;
}

/** Index 0 is the member's newest closed shift that began more than 16 hours ago. */
async function getRecentShift(
  context: SeedContext,
  email: string,
  shiftIndex: number,
): Promise<ClosedShift> {
  const shift = await context.db.queryFirstRow<ClosedShift>(
    `${buildShiftSelect()} AND shift.member_id = :memberId AND shift.clock_out IS NOT NULL
       AND shift.clock_in < :staleBefore
     ORDER BY shift.clock_in DESC LIMIT 1 OFFSET :shiftIndex`,
    {
      memberId: getMemberId(context, email),
      staleBefore: addToInstant(context.now, -STALE_SHIFT_AGE_MS),
      shiftIndex,
    },
  );
  if (!shift) throw new Error(`Member (${email}) has no shift at shiftIndex (${shiftIndex})`);
  return shift;
}

function applyTimeChange(
  shift: ClosedShift,
  { clockInOffsetMinutes = 0, clockOutOffsetMinutes = 0 }: TimeChange,
): Pick<ClosedShift, 'clockIn' | 'clockOut'> {
  return {
    clockIn: addToInstant(shift.clockIn, { minutes: clockInOffsetMinutes }),
    clockOut: addToInstant(shift.clockOut, { minutes: clockOutOffsetMinutes }),
  };
}

async function seedEdit(
  context: SeedContext,
  shift: ClosedShift,
  change: TimeChange,
): Promise<void> {
  const { clockIn, clockOut } = applyTimeChange(shift, change);
  const durationMinutes = calculateDurationMinutes(clockIn, clockOut);
  const editedShift = await updateShift(context.db, shift, {
    clockIn,
    clockOut,
    durationMinutes,
    edited: true,
  });
  await insertShiftAudit(context.db, {
    shiftId: shift.id,
    actorId: getMemberId(context, TEST_LOGINS.owner),
    action: 'edit',
    reason: change.reason,
    before: serializeShiftState(shift),
    after: serializeShiftState(editedShift),
    at: addToInstant(shift.clockOut, { minutes: REVIEW_DELAY_MINUTES }),
  });
}

/** For a missed shift, `shift` supplies only the member, the store and the base of the offsets. */
function seedRequest(
  { db }: SeedContext,
  kind: CorrectionRequestRow['kind'],
  shift: ClosedShift,
  change: TimeChange,
): Promise<CorrectionRequestRow> {
  return insertCorrectionRequest(db, {
    ...shift,
    ...applyTimeChange(shift, change),
    kind,
    shiftId: kind === 'shift_edit' ? shift.id : null,
    reason: change.reason,
    createdAt: addToInstant(shift.clockOut, { minutes: REQUEST_DELAY_MINUTES }),
  });
}

/** The request is rejected if `reviewNote` is given, and otherwise approved. */
async function seedReviewedRequest(
  context: SeedContext,
  shift: ClosedShift,
  { reviewNote, ...change }: TimeChange & { reviewNote?: string },
): Promise<void> {
  const request = await seedRequest(context, 'shift_edit', shift, change);
  if (!reviewNote) await seedEdit(context, shift, change);
  await markRequestReviewed(context.db, request.id, {
    status: reviewNote ? 'rejected' : 'approved',
    reviewNote: reviewNote ?? null,
    shiftId: shift.id,
    before: serializeShiftState(shift),
    reviewedBy: getMemberId(context, TEST_LOGINS.owner),
    reviewedAt: addToInstant(shift.clockOut, { minutes: REVIEW_DELAY_MINUTES }),
  });
}

/** An open shift blocks all later time, so it replaces the member's shifts that end after its start. */
async function seedStaleShift(
  { db, now }: SeedContext,
  { memberId, storeId, hourlyRate, timezone }: ShiftRow,
): Promise<void> {
  const clockIn = addToInstant(now, { hours: -19, minutes: -12 });
  await db.executeWrite(
    `DELETE FROM shifts
     WHERE org_id = :orgId AND member_id = :memberId AND (clock_out IS NULL OR clock_out > :clockIn)`,
    { memberId, clockIn },
  );
  const workDate = getLocalDate(clockIn, timezone);
  await insertShift(db, {
    memberId,
    storeId,
    hourlyRate,
    clockIn,
    workDate,
    source: 'qr',
    status: 'open',
  });
}

/** Adds the exceptions of the main business's last week. Earlier shifts stay settled. */
export async function seedShiftChanges(context: SeedContext): Promise<void> {
  const { employee } = TEST_LOGINS;
  await seedReviewedRequest(context, await getRecentShift(context, employee, 3), {
    clockOutOffsetMinutes: 30,
    reason: 'Stayed on to help with the stock count',
    reviewNote: 'The count was moved to next week. Did you mean another day?',
  });
  await seedReviewedRequest(context, await getRecentShift(context, employee, 2), {
    clockInOffsetMinutes: -25,
    reason: "I opened up, and the code wasn't showing yet",
  });
  await seedRequest(
    context,
    'missed_shift',
    await getRecentShift(context, 'grace@example.com', 1),
    {
      clockInOffsetMinutes: -7 * 60,
      clockOutOffsetMinutes: -11 * 60,
      reason: 'Covered the morning and left my phone at home',
    },
  );
  await seedRequest(context, 'shift_edit', await getRecentShift(context, 'tom@example.com', 0), {
    clockInOffsetMinutes: -45,
    reason: 'Unloaded the van before I scanned in',
  });
  await seedEdit(context, await getRecentShift(context, 'linh@example.com', 0), {
    clockOutOffsetMinutes: 30,
    reason: 'Cashed up after clocking out',
  });
  await updateShift(context.db, await getRecentShift(context, employee, 0), {
    clockOutStoreId: context.storeIds[1],
  });
  await seedStaleShift(context, await getRecentShift(context, 'joe@example.com', 0));
}
