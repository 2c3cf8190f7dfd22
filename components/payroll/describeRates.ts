import type { PayrollMember } from '@/types/api';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

/** Returns a text such as "7h 30m at £12.50 an hour" for each rate. */
export function describeRates(rates: PayrollMember['rates'], currency: string): string[] {
  return rates.map(({ durationMinutes, hourlyRate }) =>
    t('finance.timeAtRate', {
      duration: formatDuration(durationMinutes),
      rate: formatMoney(hourlyRate, currency),
    }),
  );
}
