import { getWeekRange } from '../../../server/src/domain/dateRange.ts';
import { calculateWageShare } from '../../../server/src/domain/finance.ts';
import { formatMoney } from '../../../server/src/domain/money.ts';
import { addToDate, getLocalDate } from '../../../server/src/domain/storeTime.ts';
import {
  MAX_LISTED_DELIVERY_COUNT,
  type Dashboard,
  type DeliveryGroup,
  type MissingSales,
} from '../../../server/src/modules/dashboard/schemas.ts';
import {
  deliverySummarySchema,
  type Delivery,
} from '../../../server/src/modules/deliveries/schemas.ts';
import { serializeFigures } from '../../../server/src/modules/finance/serializer.ts';
import { SEED_TIMEZONE } from '../../seed/businesses.ts';
import { buildFigures, filterEntries } from '../fixtures/finance.ts';
import type { FakeHandlers } from '../handler.ts';
import type { FakeState } from '../state.ts';

function buildDeliveryGroup(state: FakeState, status: Delivery['status']): DeliveryGroup {
  const deliveries = state.deliveries.filter((delivery) => delivery.status === status);
  return {
    totalCount: deliveries.length,
    items: deliveries
      .slice(0, MAX_LISTED_DELIVERY_COUNT)
      .map((delivery) => deliverySummarySchema.parse(delivery)),
  };
}

/** The fake's stores count as added yesterday, so only that date can lack sales. */
function buildMissingSales(state: FakeState, today: string): MissingSales[] {
  const date = addToDate(today, { days: -1 });
  const sales = filterEntries(state, { kind: 'sale', from: date, to: date });
  return state.stores
    .filter(({ id, archived }) => !archived && !sales.some(({ storeId }) => storeId === id))
    .map(({ id, name }) => ({ storeId: id, storeName: name, dates: [date] }));
}

export const dashboardHandlers: FakeHandlers = {
  getDashboard({ state, now }): Dashboard {
    const date = getLocalDate(now, SEED_TIMEZONE);
    const week = getWeekRange(date, state.organisation.weekStartsOn);
    const totals = buildFigures(state, week);
    const openShifts = state.shifts.filter(({ status }) => status === 'open');

    return {
      date,
      week,
      totals: serializeFigures(totals),
      wageSharePercent: calculateWageShare(totals),
      openShiftCount: openShifts.length,
      staleShifts: state.shifts.filter(({ needsAttention }) => needsAttention),
      submittedDeliveries: buildDeliveryGroup(state, 'submitted'),
      recentDiscrepancies: buildDeliveryGroup(state, 'discrepancy'),
      missingSales: buildMissingSales(state, date),
      stores: state.stores.map((store) => ({
        storeId: store.id,
        storeName: store.name,
        archived: store.archived,
        profit: formatMoney(buildFigures(state, { ...week, store: store.id }).profit),
        openShifts: openShifts
          .filter(({ storeId }) => storeId === store.id)
          .map(({ id, memberId, memberName, clockIn }) => ({ id, memberId, memberName, clockIn })),
        submittedDeliveryCount: state.deliveries.filter(
          ({ storeId, status }) => storeId === store.id && status === 'submitted',
        ).length,
      })),
      setupProgress: {
        hasStore: state.stores.length > 0,
        hasTeamMember: state.members.length > 1,
        hasShift: state.shifts.length > 0,
        hasDelivery: state.deliveries.length > 0,
        hasFinanceEntry: state.financeEntries.length > 0,
      },
    };
  },
};
