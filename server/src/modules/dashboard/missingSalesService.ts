import { groupByKey } from '../../domain/collections.ts';
import { DAYS_PER_WEEK } from '../../domain/dateRange.ts';
import { coversDate, getEarliestWeekStart } from '../../domain/finance.ts';
import { addToDate, getLocalDate } from '../../domain/storeTime.ts';
import type { OrgContext } from '../auth/callerService.ts';
import type { StoreSummaryRow } from '../stores/repository.ts';

import { findSalePeriods } from './repository.ts';
import type { MissingSales } from './schemas.ts';

/** Skips today, whose sales are not known yet, and the days before a store was added. */
export async function listMissingSales(
  { db, now }: OrgContext,
  activeStores: StoreSummaryRow[],
): Promise<MissingSales[]> {
  const storesByToday = groupByKey(activeStores, ({ timezone }) => getLocalDate(now, timezone));
  const missingSales: MissingSales[] = [];

  for (const [today, stores] of storesByToday) {
    const firstDate = addToDate(today, { days: -DAYS_PER_WEEK });
    const recentDates = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addToDate(firstDate, { days: dayIndex }),
    );
    const sales = await findSalePeriods(db, { from: getEarliestWeekStart(firstDate), to: today });
    const salesByStoreId = groupByKey(sales, ({ storeId }) => storeId);

    for (const { id, name, createdAt, timezone } of stores) {
      const creationDate = getLocalDate(createdAt, timezone);
      const storeSales = salesByStoreId.get(id) ?? [];
      const dates = recentDates.filter(
        (date) => date >= creationDate && !storeSales.some((sale) => coversDate(sale, date)),
      );
      if (dates.length > 0) missingSales.push({ storeId: id, storeName: name, dates });
    }
  }
  return missingSales;
}
