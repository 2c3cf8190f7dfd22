import { randomUUID } from 'node:crypto';

import type { DateRange } from '../../../server/src/domain/dateRange.ts';
import { getMinorUnit } from '../../../server/src/domain/money.ts';
import { formatInstant, getLocalDate } from '../../../server/src/domain/storeTime.ts';
import { allocateWagesToStores, type StoreWages } from '../../../server/src/domain/wages.ts';
import type { CsvFile } from '../../../server/src/http/csvFile.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import type { Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import { serializeWages } from '../../../server/src/modules/finance/serializer.ts';
import {
  payPeriodChecklistSchema,
  payPeriodRangeSchema,
  type PayPeriod,
  type PayPeriodChecklist,
} from '../../../server/src/modules/payPeriods/schemas.ts';
import {
  payrollQuerySchema,
  type PayrollReport,
} from '../../../server/src/modules/reports/schemas.ts';
import { reasonBodySchema } from '../../../server/src/modules/shifts/schemas.ts';
import { SEED_TIMEZONE } from '../../seed/businesses.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';
import type { FakeMember } from '../state.ts';

import { buildCsvFile } from './reports.ts';
import { filterShifts } from './shifts.ts';

/** The fake has no dated rates: every shift takes the member's current rate. */
function calculateStoreWages(
  request: FakeRequest,
  { id, hourlyRate }: FakeMember,
  { from, to }: DateRange,
): StoreWages[] {
  const workedTimes = filterShifts(request, { member: id, from, to }).flatMap(
    ({ storeId, durationMinutes }) =>
      durationMinutes === null ? [] : { storeId, durationMinutes, hourlyRate },
  );
  return allocateWagesToStores(workedTimes, getMinorUnit(request.state.organisation.currency));
}

/** Unlike the server, the fake closes any range, locks no wages and lists no zero rates. */
export const payrollHandlers: FakeHandlers = {
  getPayrollReport(request): PayrollReport | CsvFile {
    const { members, stores } = request.state;
    const query = parseInput(payrollQuerySchema, request.query);
    const paidMembers = members
      .map((member) => ({ ...member, wages: calculateStoreWages(request, member, query) }))
      .filter(({ wages }) => wages.length > 0);
    const items = paidMembers.map(({ id, displayName, email, wages }) => ({
      memberId: id,
      memberName: displayName,
      email,
      ...serializeWages(wages),
      stores: wages.map((storeWages) => ({
        storeId: storeWages.storeId,
        storeName: getRecord(stores, storeWages.storeId).name,
        ...serializeWages([storeWages]),
      })),
    }));
    if (query.format === 'csv')
      return buildCsvFile(request, items, ['memberName', 'hours', 'amount']);

    const { durationMinutes, hours, amount } = serializeWages(
      paidMembers.flatMap(({ wages }) => wages),
    );
    return {
      items,
      nextCursor: null,
      totals: { durationMinutes, hours, amount, memberCount: items.length },
    };
  },

  listPayPeriods({ state }): Page<PayPeriod> {
    return { items: state.payPeriods, nextCursor: null };
  },

  getPayPeriodChecklist(request): PayPeriodChecklist {
    const { payPeriods, correctionRequests } = request.state;
    const { from, to } = parseInput(payPeriodRangeSchema, request.query);
    const shifts = filterShifts(request, { from, to });
    return payPeriodChecklistSchema.parse({
      hasEnded: to < getLocalDate(request.now, SEED_TIMEZONE),
      closedPeriods: payPeriods.filter(
        (period) => period.status === 'closed' && period.from <= to && period.to >= from,
      ),
      openShifts: shifts.filter(({ clockOut }) => !clockOut),
      attentionShifts: shifts.filter(({ clockOut, needsAttention }) => clockOut && needsAttention),
      pendingRequests: correctionRequests.filter(
        ({ status, workDate }) => status === 'pending' && workDate >= from && workDate <= to,
      ),
      zeroRateMembers: [],
    });
  },

  closePayPeriod({ state, now, body, getCaller }): PayPeriod {
    const period: PayPeriod = {
      ...parseInput(payPeriodRangeSchema, body),
      id: randomUUID(),
      status: 'closed',
      closedByName: getCaller().member.displayName,
      closedAt: formatInstant(now, SEED_TIMEZONE),
      reopenedByName: null,
      reopenedAt: null,
      reopenReason: null,
    };
    state.payPeriods.unshift(period);
    return period;
  },

  reopenPayPeriod({ state, now, params, body, getCaller }): PayPeriod {
    return Object.assign(getRecord(state.payPeriods, parseInput(idParamsSchema, params).id), {
      status: 'reopened',
      reopenedByName: getCaller().member.displayName,
      reopenedAt: formatInstant(now, SEED_TIMEZONE),
      reopenReason: parseInput(reasonBodySchema, body).reason,
    });
  },
};
