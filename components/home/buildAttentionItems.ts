import type {
  CorrectionRequest,
  Dashboard,
  DashboardDeliveries,
  MissingSales,
  Shift,
} from '@/types/api';
import {
  formatDayHeading,
  formatDuration,
  formatRecentDay,
  formatRecentTime,
} from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatStoreNames } from '@/utils/members';
import { getShiftMinutes } from '@/utils/shifts';
import { getFirstName, joinDetails } from '@/utils/text';

export interface AttentionItem {
  type: 'staleShift' | 'correctionRequest' | 'submittedDelivery' | 'discrepancy' | 'missingSales';
  title: string;
  subtitle: string;
  /** The screen that resolves the item. Unique within a list. */
  href: string;
}

function describeStaleShift(shift: Shift, today: string, nowMs: number): AttentionItem {
  const isOpen = shift.status === 'open';
  return {
    type: 'staleShift',
    title: t(isOpen ? 'home.staleOpenShift' : 'home.staleClosedShift', { name: shift.memberName }),
    subtitle: joinDetails(
      shift.storeName,
      !isOpen && formatRecentDay(shift.workDate, today),
      formatDuration(getShiftMinutes(shift, nowMs)),
    ),
    href: `/shifts/${shift.id}`,
  };
}

function describeCorrectionRequest(request: CorrectionRequest, today: string): AttentionItem {
  const titleKey =
    request.kind === 'missed_shift' ? 'home.missedShiftRequest' : 'home.correctionRequest';
  return {
    type: 'correctionRequest',
    title: t(titleKey, { name: getFirstName(request.memberName) }),
    subtitle: joinDetails(request.storeName, formatDayHeading(request.workDate, today)),
    href: `/corrections/${request.id}`,
  };
}

function describeSubmittedDeliveries({
  submittedDeliveries,
  stores,
  date,
}: Dashboard): AttentionItem[] {
  const {
    totalCount,
    items: [delivery],
  } = submittedDeliveries;
  if (!delivery) return [];

  if (totalCount === 1) {
    return [
      {
        type: 'submittedDelivery',
        title: t('home.submittedDelivery', { number: delivery.number }),
        subtitle: joinDetails(delivery.storeName, formatRecentTime(delivery.submittedAt, date)),
        href: `/deliveries/${delivery.id}`,
      },
    ];
  }
  const pendingStores = stores.filter((store) => store.submittedDeliveryCount > 0);
  return [
    {
      type: 'submittedDelivery',
      title: t('home.submittedDeliveries', { count: totalCount }),
      subtitle: joinDetails(...pendingStores.map(({ storeName }) => storeName)),
      href: '/deliveries?status=submitted',
    },
  ];
}

function describeDiscrepancies({ totalCount, items }: DashboardDeliveries): AttentionItem[] {
  const listedItems = items.map<AttentionItem>(
    ({ id, number, storeName, discrepancyCount, shortageCount }) => ({
      type: 'discrepancy',
      title: t('home.discrepancy', { number }),
      subtitle: joinDetails(
        storeName,
        t(shortageCount === discrepancyCount ? 'home.linesShort' : 'home.linesFlagged', {
          count: discrepancyCount,
        }),
      ),
      href: `/deliveries/${id}`,
    }),
  );
  if (totalCount === items.length) return listedItems;

  return listedItems.concat({
    type: 'discrepancy',
    title: t('home.moreDiscrepancies', { count: totalCount - items.length }),
    subtitle: t('home.lastSevenDays'),
    href: '/deliveries?status=discrepancy',
  });
}

/** Returns one item per date, newest first, because one form takes a date's sales for all stores. */
function describeMissingSales(missingSales: MissingSales[], today: string): AttentionItem[] {
  const dates = [...new Set(missingSales.flatMap((store) => store.dates))].sort().reverse();
  return dates.map((date) => {
    const storeNames = missingSales
      .filter((store) => store.dates.includes(date))
      .map((store) => store.storeName);
    return {
      type: 'missingSales',
      title: t('finance.noSales'),
      subtitle: joinDetails(formatStoreNames(storeNames), formatDayHeading(date, today)),
      href: `/finance/daily-sales?date=${date}`,
    };
  });
}

export function buildAttentionItems(
  dashboard: Dashboard,
  correctionRequests: CorrectionRequest[],
  nowMs: number,
): AttentionItem[] {
  const { date: today, staleShifts, recentDiscrepancies, missingSales } = dashboard;
  return [
    ...staleShifts.map((shift) => describeStaleShift(shift, today, nowMs)),
    ...correctionRequests.map((request) => describeCorrectionRequest(request, today)),
    ...describeSubmittedDeliveries(dashboard),
    ...describeMissingSales(missingSales, today),
    ...describeDiscrepancies(recentDiscrepancies),
  ];
}
