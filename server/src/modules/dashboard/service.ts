import { groupByKey } from '../../domain/collections.ts';
import { getWeekRange } from '../../domain/dateRange.ts';
import { calculateWageShare } from '../../domain/finance.ts';
import { formatMoney, ZERO } from '../../domain/money.ts';
import { addToInstant, getOrganisationDate } from '../../domain/storeTime.ts';
import type { CallerContext } from '../auth/callerService.ts';
import type { StorePendingCount } from '../deliveries/schemas.ts';
import { serializeDeliverySummary } from '../deliveries/serializer.ts';
import { getPendingDeliveryCount, listDeliveries } from '../deliveries/service.ts';
import { loadFigures, loadFinanceScope, type StoreFigures } from '../finance/figureService.ts';
import { serializeFigures } from '../finance/serializer.ts';
import { findOpenShifts } from '../shifts/listRepository.ts';
import type { Shift } from '../shifts/schemas.ts';
import { serializeShift } from '../shifts/serializer.ts';
import { listShifts } from '../shifts/service.ts';
import type { StoreSummaryRow } from '../stores/repository.ts';

import { listMissingSales } from './missingSalesService.ts';
import { findDiscrepanciesSince, getSetupProgress } from './repository.ts';
import {
  MAX_LISTED_DELIVERY_COUNT,
  MAX_LISTED_SHIFT_COUNT,
  type Dashboard,
  type DashboardStore,
  type DeliveryGroup,
} from './schemas.ts';

async function listRecentDiscrepancies({ db, caller, now }: CallerContext): Promise<DeliveryGroup> {
  const deliveries = await findDiscrepanciesSince(db, addToInstant(now, { weeks: -1 }));
  return {
    totalCount: deliveries.length,
    items: deliveries
      .slice(0, MAX_LISTED_DELIVERY_COUNT)
      .map((delivery) => serializeDeliverySummary(delivery, caller)),
  };
}

function buildStoreList(
  stores: StoreSummaryRow[],
  storeFigures: StoreFigures[],
  openShifts: Shift[],
  pendingCounts: StorePendingCount[],
): DashboardStore[] {
  const shiftsByStoreId = groupByKey(openShifts, ({ storeId }) => storeId);
  return stores.flatMap(({ id: storeId, name, archived }) => {
    const figures = storeFigures.find(({ store }) => store.id === storeId)?.figures;
    const pendingCount = pendingCounts.find((count) => count.storeId === storeId);
    const shifts = shiftsByStoreId.get(storeId) ?? [];
    if (archived && !figures && !pendingCount && shifts.length === 0) return [];
    return {
      storeId,
      storeName: name,
      archived,
      profit: formatMoney(figures?.profit ?? ZERO),
      openShifts: shifts.map(({ id, memberId, memberName, clockIn }) => {
        return { id, memberId, memberName, clockIn };
      }),
      submittedDeliveryCount: pendingCount?.deliveryCount ?? 0,
    };
  });
}

export async function getDashboard(context: CallerContext): Promise<Dashboard> {
  const { db, caller, now } = context;
  const scope = await loadFinanceScope(db);
  const activeStores = scope.stores.filter(({ archived }) => !archived);
  const date = getOrganisationDate(scope.stores, now);
  const week = getWeekRange(date, scope.weekStartsOn);
  const { totals, stores } = await loadFigures(db, scope, week);

  const openShifts = (await findOpenShifts(db)).map((shift) => serializeShift(shift, context));
  const stalePage = await listShifts(context, {
    needsAttention: true,
    limit: MAX_LISTED_SHIFT_COUNT,
  });
  const pendingCount = await getPendingDeliveryCount(context);
  const submittedPage = await listDeliveries(context, {
    status: 'submitted',
    limit: MAX_LISTED_DELIVERY_COUNT,
  });

  return {
    date,
    week,
    totals: serializeFigures(totals),
    wageSharePercent: calculateWageShare(totals),
    openShiftCount: openShifts.length,
    staleShifts: stalePage.items,
    submittedDeliveries: { totalCount: pendingCount.deliveryCount, items: submittedPage.items },
    recentDiscrepancies: await listRecentDiscrepancies(context),
    missingSales: await listMissingSales(context, activeStores),
    stores: buildStoreList(scope.stores, stores, openShifts, pendingCount.stores),
    setupProgress: await getSetupProgress(db, caller.memberId),
  };
}
