import { ApiError, createFieldError } from '../../domain/apiError.ts';
import type { DateRange } from '../../domain/dateRange.ts';
import { formatInstant, getOrganisationDate } from '../../domain/storeTime.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import type { CallerContext } from '../auth/callerService.ts';
import { listCorrectionRequests } from '../correctionRequests/service.ts';
import { lockOrganisation } from '../organisations/repository.ts';
import { listShifts } from '../shifts/service.ts';
import { findAllStores } from '../stores/repository.ts';

import {
  findPayPeriodPage,
  findZeroRateMembers,
  getPayPeriod,
  getPayPeriodTimezone,
  insertPayPeriod,
  markPayPeriodReopened,
  type PayPeriodRow,
} from './repository.ts';
import {
  MAX_CHECKLIST_ITEM_COUNT,
  type PayPeriod,
  type PayPeriodChecklist,
  type PayPeriodQuery,
} from './schemas.ts';

function serializePayPeriod(period: PayPeriodRow, timezone: string): PayPeriod {
  return {
    ...period,
    closedAt: formatInstant(period.closedAt, timezone),
    reopenedAt: period.reopenedAt && formatInstant(period.reopenedAt, timezone),
  };
}

export async function listPayPeriods(
  { db }: CallerContext,
  query: PayPeriodQuery,
): Promise<Page<PayPeriod>> {
  const timezone = await getPayPeriodTimezone(db);
  return buildPage(
    await findPayPeriodPage(db, query),
    query.limit,
    ({ to, id }) => ({ toDate: to, id }),
    (period) => serializePayPeriod(period, timezone),
  );
}

export async function getPayPeriodChecklist(
  context: CallerContext,
  range: DateRange,
): Promise<PayPeriodChecklist> {
  const { db, now } = context;
  const query = { ...range, limit: MAX_CHECKLIST_ITEM_COUNT };
  const today = getOrganisationDate(await findAllStores(db), now);
  const closedPeriods = await listPayPeriods(context, { ...query, status: 'closed' });
  const openShifts = await listShifts(context, { ...query, status: 'open' });
  const attentionShifts = await listShifts(context, {
    ...query,
    status: 'closed',
    needsAttention: true,
  });
  const pendingRequests = await listCorrectionRequests(context, { ...query, status: 'pending' });
  return {
    hasEnded: range.to < today,
    closedPeriods: closedPeriods.items,
    openShifts: openShifts.items,
    attentionShifts: attentionShifts.items,
    pendingRequests: pendingRequests.items,
    zeroRateMembers: await findZeroRateMembers(db, query),
  };
}

function assertClosable({ from, to }: DateRange, checklist: PayPeriodChecklist): void {
  const { hasEnded, closedPeriods, openShifts, attentionShifts, pendingRequests } = checklist;
  if (!hasEnded) {
    const message = `to (${to}) must be before today at every active store`;
    throw createFieldError('PAY_PERIOD_NOT_ENDED', 'to', message);
  }

  const [period] = closedPeriods;
  if (period) {
    throw createFieldError(
      'PAY_PERIOD_OVERLAP',
      from < period.from ? 'to' : 'from',
      `The range (${from} to ${to}) overlaps the closed pay period (${period.id})`,
      { payPeriodId: period.id, from: period.from, to: period.to },
    );
  }

  if (openShifts.length + attentionShifts.length + pendingRequests.length > 0) {
    throw new ApiError(
      'PAY_PERIOD_UNRESOLVED',
      `The range (${from} to ${to}) has openShifts (${openShifts.length}), ` +
        `attentionShifts (${attentionShifts.length}) or pendingRequests (${pendingRequests.length})`,
    );
  }
}

export async function closePayPeriod(context: CallerContext, range: DateRange): Promise<PayPeriod> {
  const { db, caller, now } = context;
  // Excludes every member lock: a write either commits before the check or sees the closed period.
  await lockOrganisation(db);
  assertClosable(range, await getPayPeriodChecklist(context, range));

  const period = await insertPayPeriod(db, range, caller.memberId, now);
  return serializePayPeriod(period, await getPayPeriodTimezone(db));
}

export async function reopenPayPeriod(
  { db, caller, now }: CallerContext,
  periodId: string,
  reason: string,
): Promise<PayPeriod> {
  const reopening = { reopenedBy: caller.memberId, reopenedAt: now, reason };
  const wasClosed = await markPayPeriodReopened(db, periodId, reopening);
  const period = await getPayPeriod(db, periodId);
  if (!wasClosed) {
    throw new ApiError('PAY_PERIOD_NOT_CLOSED', `Pay period (${periodId}) is already reopened`);
  }
  return serializePayPeriod(period, await getPayPeriodTimezone(db));
}
