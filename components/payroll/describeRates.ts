import type { PayrollMember } from '@/types/api';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

/** Returns a text such as "7h 30m at £12.50/h" for each rate. */
export function describeRates(rates: PayrollMember['rates'], currency: string): string[] {
  return rates.map(({ durationMinutes, hourlyRate }) =>
    t('payroll.timeAtRate', {
      duration: formatDuration(durationMinutes),
      rate: formatMoney(hourlyRate, currency),
    }),
  );
}
