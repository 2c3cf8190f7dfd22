import type { OrgDatabase } from '../../db/database.ts';
import { ApiError, createFieldError } from '../../domain/apiError.ts';

import { findClosedPayPeriod } from './repository.ts';

/**
 * Throws PAY_PERIOD_CLOSED, for the request field `path` if one is at fault, when `workDate` is in
 * a closed pay period. Requires a member lock, which keeps a closing waiting until the commit.
 */
export async function assertPayPeriodOpen(
  db: OrgDatabase,
  workDate: string,
  path?: string,
): Promise<void> {
  const period = await findClosedPayPeriod(db, workDate);
  if (!period) return;

  const { id, from, to } = period;
  const message = `workDate (${workDate}) is in a closed pay period (${from} to ${to})`;
  const details = { payPeriodId: id, from, to };
  throw path
    ? createFieldError('PAY_PERIOD_CLOSED', path, message, details)
    : new ApiError('PAY_PERIOD_CLOSED', message, { details });
}
