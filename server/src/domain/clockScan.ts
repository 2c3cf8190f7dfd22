import { ApiError } from './apiError.ts';
import { formatInstant } from './storeTime.ts';

export const CLOCK_ACTIONS = ['clock_in', 'clock_out'] as const;
export type ClockAction = (typeof CLOCK_ACTIONS)[number];

const DOUBLE_SCAN_INTERVAL_MS = 60_000;

export interface PreviousScan {
  action: ClockAction;
  scannedAt: Date;
}

/** Throws DOUBLE_SCAN if `now` is within 60 s of the member's previous accepted scan. */
export function assertNotDoubleScan(
  previousScan: PreviousScan | undefined,
  now: Date,
  timezone: string,
): void {
  if (!previousScan) return;
  if (now.getTime() - previousScan.scannedAt.getTime() >= DOUBLE_SCAN_INTERVAL_MS) return;

  const scannedAt = formatInstant(previousScan.scannedAt, timezone);
  throw new ApiError(
    'DOUBLE_SCAN',
    `The previous scan (${scannedAt}) is less than ${DOUBLE_SCAN_INTERVAL_MS} ms old`,
    { details: { action: previousScan.action, scannedAt } },
  );
}
