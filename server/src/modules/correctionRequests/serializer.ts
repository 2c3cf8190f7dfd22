import { calculateDurationMinutes } from '../../domain/shiftTimes.ts';
import { formatInstant } from '../../domain/storeTime.ts';

import type { CorrectionRequestRow } from './repository.ts';
import type { CorrectionRequest } from './schemas.ts';

export function serializeCorrectionRequest(row: CorrectionRequestRow): CorrectionRequest {
  const { timezone, clockIn, clockOut, createdAt, reviewedAt, ...request } = row;
  return {
    ...request,
    clockIn: formatInstant(clockIn, timezone),
    clockOut: formatInstant(clockOut, timezone),
    durationMinutes: calculateDurationMinutes(clockIn, clockOut),
    createdAt: formatInstant(createdAt, timezone),
    reviewedAt: reviewedAt && formatInstant(reviewedAt, timezone),
  };
}
