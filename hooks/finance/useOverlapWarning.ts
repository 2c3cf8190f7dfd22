import { useListOverlappingFinanceEntriesQuery, type FinanceEntry } from '@/store/api/generatedApi';
import { formatDateRange } from '@/utils/dateFormat';
import { categorySchema } from '@/utils/financeEntries';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

import { useDebouncedValue } from '../useDebouncedValue';
import { useProfile } from '../useProfile';
import { useCalendar } from '../useTime';

type SharedFields = Pick<FinanceEntry, 'kind' | 'period' | 'periodStart' | 'category'>;

/** Describes the stored entries that cover the same store, kind, category and day as `newEntries`. */
export function useOverlapWarning(
  { kind, period, periodStart, category }: SharedFields,
  newEntries: Pick<FinanceEntry, 'id' | 'storeId'>[],
): string | undefined {
  const { currency } = useProfile().organisation;
  const { today } = useCalendar();
  const debouncedCategory = useDebouncedValue(category.trim());
  const { currentData } = useListOverlappingFinanceEntriesQuery(
    { kind, period, periodStart, category: debouncedCategory },
    { skip: !categorySchema.isValidSync(debouncedCategory), refetchOnMountOrArgChange: true },
  );
  const overlaps = (currentData?.entries ?? []).filter((storedEntry) =>
    newEntries.some(({ id, storeId }) => storeId === storedEntry.storeId && id !== storedEntry.id),
  );

  const [entry] = overlaps;
  if (!entry) return undefined;
  if (overlaps.length > 1) {
    return t(newEntries.length > 1 ? 'finance.overlapsAtStores' : 'finance.overlapsAtStore', {
      count: overlaps.length,
      category: entry.category,
      storeName: entry.storeName,
    });
  }
  return t(`finance.overlap.${entry.period}`, {
    storeName: entry.storeName,
    category: entry.category,
    amount: formatMoney(entry.amount, currency),
    dates: formatDateRange({ from: entry.periodStart, to: entry.periodEnd }, today),
  });
}
