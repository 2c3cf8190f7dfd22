import { ApiError } from '../../domain/apiError.ts';
import { assertNotDoubleScan } from '../../domain/clockScan.ts';
import { parseClockToken, verifyClockToken } from '../../domain/clockToken.ts';
import { calculateDurationMinutes, isShiftStale } from '../../domain/shiftTimes.ts';
import { assertStoreNotArchived } from '../../domain/storeStatus.ts';
import { getLocalDate } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { getHourlyRate } from '../members/payRateRepository.ts';
import { lockMember } from '../members/repository.ts';
import { assertPayPeriodOpen } from '../payPeriods/guardService.ts';
import {
  findShiftsEndingAfter,
  getShift,
  insertShift,
  updateShift,
  type ShiftRow,
  type StoredShift,
} from '../shifts/repository.ts';
import { serializeShift } from '../shifts/serializer.ts';
import { publishShiftChanges } from '../shifts/service.ts';
import { findStore, type StoreRow } from '../stores/repository.ts';

import { findRepeatedOrLastScan, insertScan } from './scanRepository.ts';
import type { ScanBody, ScanResult } from './schemas.ts';
import { findActiveClockSessions } from './sessionRepository.ts';

interface VerifiedScan {
  store: StoreRow;
  tokenWindow: number;
  ownStation: boolean;
}

async function verifyScannedText(
  { db, caller, now }: CallerContext,
  text: string,
): Promise<VerifiedScan> {
  const token = parseClockToken(text);
  if (!token) throw new ApiError('INVALID_CODE', 'token must have the form storeId.window.hmac');

  const store = await findStore(db, token.storeId);
  if (!store) {
    throw new ApiError('WRONG_ORG', `Store (${token.storeId}) is not in the caller's organisation`);
  }

  const sessions = await findActiveClockSessions(db, store.id, now);
  const session = sessions.find(({ secret }) => verifyClockToken(token, secret, now));
  if (!session) {
    throw new ApiError(
      'CODE_EXPIRED',
      `token (window ${token.window}) is expired or has a wrong HMAC`,
    );
  }
  const ownStation = session.managerId === caller.memberId && session.kioskId === null;
  return { store, tokenWindow: token.window, ownStation };
}

async function startShift(
  { db, caller, now }: CallerContext,
  { store, ownStation }: VerifiedScan,
): Promise<ShiftRow> {
  assertStoreNotArchived(store);

  const workDate = getLocalDate(now, store.timezone);
  await assertPayPeriodOpen(db, workDate);
  return insertShift(db, {
    memberId: caller.memberId,
    storeId: store.id,
    clockIn: now,
    workDate,
    hourlyRate: await getHourlyRate(db, caller.memberId, workDate),
    source: 'qr',
    status: 'open',
    ownStation,
  });
}

function closeShift(
  { db, now }: CallerContext,
  shift: StoredShift,
  { store, ownStation }: VerifiedScan,
): Promise<ShiftRow> {
  return updateShift(db, shift, {
    status: 'closed',
    clockOut: now,
    clockOutStoreId: store.id === shift.storeId ? null : store.id,
    durationMinutes: calculateDurationMinutes(shift.clockIn, now),
    closedStale: isShiftStale(shift.clockIn, now),
    ownStation: shift.ownStation || ownStation,
  });
}

export async function submitScan(
  context: CallerContext,
  { token, scanId }: ScanBody,
): Promise<ScanResult> {
  const { db, now } = context;
  const { memberId } = context.caller;
  await lockMember(db, memberId);

  // A repeat is answered before its token is verified, because the token may have expired since.
  const previousScan = await findRepeatedOrLastScan(db, memberId, scanId ?? null);
  if (scanId && previousScan?.scanId === scanId) {
    const shift = await getShift(db, previousScan.shiftId);
    return { action: previousScan.action, shift: serializeShift(shift, context) };
  }

  const scan = await verifyScannedText(context, token);
  assertNotDoubleScan(previousScan, now, scan.store.timezone);

  // An edit that arrived after this scan may have taken the lock first and stored a later time.
  const shifts = await findShiftsEndingAfter(db, memberId, now);
  const shiftTimes = shifts.map(({ clockIn, clockOut }) => (clockOut ?? clockIn).getTime());
  const shiftContext = { ...context, now: new Date(Math.max(now.getTime(), ...shiftTimes)) };
  const openShift = shifts.find(({ status }) => status === 'open');
  const action = openShift ? 'clock_out' : 'clock_in';
  const shift = openShift
    ? await closeShift(shiftContext, openShift, scan)
    : await startShift(shiftContext, scan);

  await insertScan(db, {
    memberId,
    tokenWindow: scan.tokenWindow,
    scanId: scanId ?? null,
    storeId: scan.store.id,
    shiftId: shift.id,
    action,
    scannedAt: now,
  });
  await publishShiftChanges(context, [shift]);
  return { action, shift: serializeShift(shift, context) };
}
