import type { PayPeriodChecklist, PayrollMember } from '@/types/api';
import type { DateRange } from '@/types/dates';

import { sumValues } from './collections';
import { formatDuration } from './dateFormat';
import { countDaysInRange } from './dateRanges';
import { t } from './locale';
import { formatMoney } from './numberFormat';

export type PayrollStatus = 'closed' | 'partlyClosed' | 'inProgress' | 'unresolved' | 'ready';

/** Counts the checklist items that prevent closing. A zero rate does not. */
export function countBlockingItems(checklist: PayPeriodChecklist): number {
  const { openShifts, attentionShifts, pendingRequests } = checklist;
  return openShifts.length + attentionShifts.length + pendingRequests.length;
}

/** Counts the days that two overlapping ranges have in common. */
function countSharedDays(first: DateRange, second: DateRange): number {
  const from = first.from > second.from ? first.from : second.from;
  const to = first.to < second.to ? first.to : second.to;
  return countDaysInRange({ from, to });
}

export function getPayrollStatus(range: DateRange, checklist: PayPeriodChecklist): PayrollStatus {
  const dayCount = countDaysInRange(range);
  const closedDayCount = sumValues(checklist.closedPeriods, (period) =>
    countSharedDays(range, period),
  );
  if (closedDayCount > 0) return closedDayCount === dayCount ? 'closed' : 'partlyClosed';
  if (!checklist.hasEnded) return 'inProgress';
  return countBlockingItems(checklist) > 0 ? 'unresolved' : 'ready';
}

/** Returns a text such as "7h 30m at £12.50/h" for each rate. */
export function describeRates(rates: PayrollMember['rates'], currency: string): string[] {
  return rates.map(({ durationMinutes, hourlyRate }) =>
    t('payroll.timeAtRate', {
      duration: formatDuration(durationMinutes),
      rate: formatMoney(hourlyRate, currency),
    }),
  );
}
