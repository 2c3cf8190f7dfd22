import { groupByKey, sumField } from '../../domain/collections.ts';
import type { ComparedRanges } from '../../domain/dateRange.ts';
import {
  calculatePercent,
  calculateWageShare,
  mapFigures,
  type Figures,
} from '../../domain/finance.ts';
import { formatMoney } from '../../domain/money.ts';
import { formatHours, sumWages, type StoreWages } from '../../domain/wages.ts';

import type { StoreFigures } from './figureService.ts';
import type { FinanceComparison, StoreFinance, WageDetails } from './summarySchemas.ts';

export function serializeFigures(figures: Figures): Figures<string> {
  return mapFigures((name) => formatMoney(figures[name]));
}

export function serializeComparison(
  ranges: ComparedRanges,
  current: Figures,
  previous: Figures,
): FinanceComparison {
  return {
    currentPeriod: { ...ranges.current, totals: serializeFigures(current) },
    previousPeriod: { ...ranges.previous, totals: serializeFigures(previous) },
    changes: mapFigures((name) => {
      const amount = current[name].minus(previous[name]);
      return { amount: formatMoney(amount), percent: calculatePercent(amount, previous[name]) };
    }),
  };
}

export function serializeStoreFigures({ store, figures }: StoreFigures): StoreFinance {
  return {
    storeId: store.id,
    storeName: store.name,
    archived: store.archived,
    ...serializeFigures(figures),
    wageSharePercent: calculateWageShare(figures),
  };
}

/** Sums the time and the amounts of `wages`. */
export function serializeWages(wages: StoreWages[]): WageDetails {
  const workedTimes = wages.flatMap((storeWages) => storeWages.workedTimes);
  const durationMinutes = sumField(workedTimes, 'durationMinutes');
  return {
    durationMinutes,
    hours: formatHours(durationMinutes),
    rates: [...groupByKey(workedTimes, (time) => time.hourlyRate)]
      .sort(([firstRate], [secondRate]) => Number(firstRate) - Number(secondRate))
      .map(([hourlyRate, times]) => ({
        hourlyRate,
        durationMinutes: sumField(times, 'durationMinutes'),
      })),
    amount: formatMoney(sumWages(wages)),
  };
}
