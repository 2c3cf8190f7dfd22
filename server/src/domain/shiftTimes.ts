const MS_PER_MINUTE = 60_000;
export const STALE_SHIFT_AGE_MS = 16 * 60 * MS_PER_MINUTE;

/** Returns the elapsed time, rounded half up to the minute. */
export function calculateDurationMinutes(clockIn: Date, clockOut: Date): number {
  return Math.round((clockOut.getTime() - clockIn.getTime()) / MS_PER_MINUTE);
}

/** A shift is stale once it has been open for more than 16 hours. */
export function isShiftStale(clockIn: Date, now: Date): boolean {
  return now.getTime() - clockIn.getTime() > STALE_SHIFT_AGE_MS;
}
