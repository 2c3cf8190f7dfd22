import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Shift, WorkDay } from '@/types/api';
import type { DateRange } from '@/types/dates';

import { getApiFailure, getFailureMessage } from './apiFailure';
import { sumValues } from './collections';
import { formatDate, formatDayAndTime, formatRecentTime, formatTime } from './dateFormat';
import { countDaysInRange, isDateInRange } from './dateRanges';
import { t } from './locale';
import { getFirstName } from './text';
import { addDaysToDate, countDaysBetween } from './wallClock';

const LONG_SHIFT_MINUTES = 12 * 60;

/** A shift of more than 12 hours suggests a missed clock-out. */
export function isLongShift(durationMinutes: number): boolean {
  return durationMinutes > LONG_SHIFT_MINUTES;
}

/** Returns the duration of a closed shift, or the time for which an open one has run. */
export function getShiftMinutes(shift: Shift, nowMs: number): number {
  return shift.durationMinutes ?? Math.max(0, differenceInMinutes(nowMs, shift.clockIn));
}

/** Sums the closed shifts of the work days in `range`. */
export function sumWorkedMinutes(days: WorkDay[], range: DateRange): number {
  const daysInRange = days.filter(({ workDate }) => isDateInRange(workDate, range));
  return sumValues(daysInRange, (day) => day.durationMinutes);
}

export interface DayMinutes {
  date: string;
  minutes: number;
}

/** Returns the minutes worked on each date of `range`, including those of the open shift so far. */
export function getDailyMinutes(
  range: DateRange,
  days: WorkDay[],
  openShift: Shift | null,
  nowMs: number,
): DayMinutes[] {
  return Array.from({ length: countDaysInRange(range) }, (_, dayIndex) => {
    const date = addDaysToDate(range.from, dayIndex);
    const openMinutes = openShift?.workDate === date ? getShiftMinutes(openShift, nowMs) : 0;
    return { date, minutes: sumWorkedMinutes(days, { from: date, to: date }) + openMinutes };
  });
}

/**
 * Returns "09:00 – 17:00" or "Since 09:00". `displayedDate` is the date under which the shift is
 * listed: an earlier start is preceded by its day, and a later end is followed by "+1".
 */
export function formatShiftTimes(
  { clockIn, clockOut }: Pick<Shift, 'clockIn' | 'clockOut'>,
  displayedDate = clockIn,
): string {
  const start = formatRecentTime(clockIn, displayedDate);
  if (!clockOut) return t('shifts.since', { time: start });

  const dayCount = countDaysBetween(displayedDate, clockOut);
  return `${start} – ${formatTime(clockOut)}${dayCount > 0 ? ` +${dayCount}` : ''}`;
}

/** Returns the store's name, or "A → B" if the member clocked out elsewhere. */
export function formatShiftStores({ storeName, clockOutStoreName }: Shift): string {
  return clockOutStoreName ? `${storeName} → ${clockOutStoreName}` : storeName;
}

/** Labels a shift whose times do not come from ordinary scans alone. */
export function getShiftOriginLabel({ source, edited, ownStation }: Shift): string | undefined {
  if (source === 'manual') return t('shifts.addedManually');
  if (edited) return t('shifts.edited');
  return ownStation ? t('shifts.ownStation') : undefined;
}

/** Returns the standard text of a failure, except that an overlap names the other shift. */
export function describeShiftFailure(error: unknown): string {
  const { code, details = {} } = getApiFailure(error);
  const { memberName = '', storeName = '', clockIn, clockOut } = details;
  if (code !== 'SHIFT_OVERLAP' || !clockIn) return getFailureMessage(error);

  const name = getFirstName(memberName);
  if (!clockOut)
    return t('shiftEditor.openOverlap', { name, storeName, time: formatDayAndTime(clockIn) });
  return t('shiftEditor.overlap', {
    name,
    storeName,
    date: formatDate(clockIn, 'medium'),
    times: formatShiftTimes({ clockIn, clockOut }),
  });
}
