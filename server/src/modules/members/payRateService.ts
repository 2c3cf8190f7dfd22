import type { OrgDatabase } from '../../db/database.ts';
import { normalizePayRates, type PayRate } from '../../domain/payRates.ts';
import { getLocalDate } from '../../domain/storeTime.ts';
import type { OrgContext } from '../auth/callerService.ts';
import { assertPayPeriodOpen } from '../payPeriods/guardService.ts';

import { getMemberListRow } from './listRepository.ts';
import {
  deletePayRates,
  findAffectedClosedPeriodShift,
  findPayRates,
  FIRST_RATE_DATE,
  hasShifts,
  insertPayRate,
  updateShiftRates,
} from './payRateRepository.ts';

/** The only write that changes a member's rate history, and with it the rates of their shifts. */
async function savePayRates(db: OrgDatabase, memberId: string, payRates: PayRate[]): Promise<void> {
  await deletePayRates(db, memberId);
  for (const payRate of normalizePayRates(payRates)) {
    await insertPayRate(db, { ...payRate, memberId });
  }
  const affectedShift = await findAffectedClosedPeriodShift(db, memberId);
  if (affectedShift) await assertPayPeriodOpen(db, affectedShift.workDate, 'rateEffectiveFrom');
  await updateShiftRates(db, memberId);
}

/** Applies `hourlyRate` from `requestedDate`, or today, until the next rate. Requires the member lock. */
export async function changePayRate(
  { db, now }: OrgContext,
  memberId: string,
  hourlyRate: string,
  requestedDate?: string,
): Promise<void> {
  const { timezone } = await getMemberListRow(db, memberId);
  const today = getLocalDate(now, timezone);
  const date = requestedDate ?? today;
  const replacesFirstRate = date <= today && !(await hasShifts(db, memberId));

  const keptRates = (await findPayRates(db, [memberId])).filter(({ effectiveFrom }) =>
    replacesFirstRate ? effectiveFrom > today : effectiveFrom !== date,
  );
  const effectiveFrom = replacesFirstRate ? FIRST_RATE_DATE : date;
  await savePayRates(db, memberId, [...keptRates, { effectiveFrom, hourlyRate }]);
}

/** Extends the previous rate over the dates of the removed one. Requires the member lock. */
export async function removePayRate(
  db: OrgDatabase,
  memberId: string,
  date: string,
): Promise<void> {
  const payRates = await findPayRates(db, [memberId]);
  const keptRates = payRates.filter(({ effectiveFrom }) => effectiveFrom !== date);
  await savePayRates(db, memberId, keptRates);
}
