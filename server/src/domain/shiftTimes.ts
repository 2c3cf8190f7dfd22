import { createFieldError } from './apiError.ts';
import { MS_PER_HOUR, MS_PER_MINUTE } from './timeUnits.ts';

const MAX_SHIFT_HOURS = 24;
export const STALE_SHIFT_AGE_MS = 16 * MS_PER_HOUR;

export interface ShiftTimes {
  clockIn: Date;
  /** Null while the shift is open. */
  clockOut: Date | null;
}

/** Returns the elapsed time, rounded half up to the minute. */
export function calculateDurationMinutes(clockIn: Date, clockOut: Date): number {
  return Math.round((clockOut.getTime() - clockIn.getTime()) / MS_PER_MINUTE);
}

/** A shift is stale once it has been open for more than 16 hours. */
export function isShiftStale(clockIn: Date, now: Date): boolean {
  return now.getTime() - clockIn.getTime() > STALE_SHIFT_AGE_MS;
}

/** Returns whether `instant`, without its seconds, equals `minuteStart`. */
export function isWithinMinute(instant: Date, minuteStart: Date): boolean {
  return Math.floor(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE === minuteStart.getTime();
}

function assertNotInFuture(path: keyof ShiftTimes, instant: Date, now: Date): void {
  if (instant <= now) return;
  const message = `${path} (${instant.toISOString()}) must not be in the future`;
  throw createFieldError('TIME_IN_FUTURE', path, message);
}

export function assertClockOutAfterClockIn(clockIn: Date, clockOut: Date): void {
  if (clockOut > clockIn) return;
  throw createFieldError(
    'CLOCK_OUT_NOT_AFTER_CLOCK_IN',
    'clockOut',
    `clockOut (${clockOut.toISOString()}) must be after clockIn (${clockIn.toISOString()})`,
  );
}

/** The rules for times that a person enters. They do not apply to times that a scan records. */
export function assertValidShiftTimes({ clockIn, clockOut }: ShiftTimes, now: Date): void {
  assertNotInFuture('clockIn', clockIn, now);
  if (!clockOut) return;

  assertClockOutAfterClockIn(clockIn, clockOut);
  assertNotInFuture('clockOut', clockOut, now);
  if (clockOut.getTime() - clockIn.getTime() > MAX_SHIFT_HOURS * MS_PER_HOUR) {
    const durationMinutes = String(calculateDurationMinutes(clockIn, clockOut));
    const message = `The duration (${durationMinutes} minutes) exceeds ${MAX_SHIFT_HOURS} hours`;
    throw createFieldError('SHIFT_TOO_LONG', 'clockOut', message, { durationMinutes });
  }
}
