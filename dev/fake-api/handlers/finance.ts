import { ApiError } from '../../../server/src/domain/apiError.ts';
import {
  selectBucketSize,
  findComparedRanges,
  splitIntoBuckets,
} from '../../../server/src/domain/dateRange.ts';
import {
  calculateAmountInRange,
  calculateWageShare,
  getPeriodEnd,
  isDayView,
} from '../../../server/src/domain/finance.ts';
import { formatMoney, getMinorUnit } from '../../../server/src/domain/money.ts';
import { getOrganisationDate } from '../../../server/src/domain/storeTime.ts';
import { idParamsSchema } from '../../../server/src/http/fieldSchemas.ts';
import type { Page } from '../../../server/src/http/pagination.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  categoryQuerySchema,
  entryBatchSchema,
  entryChangesSchema,
  entryQuerySchema,
  newEntrySchema,
  overlapQuerySchema,
  type EntryList,
  type FinanceEntry,
  type ListedEntry,
  type NewEntry,
} from '../../../server/src/modules/finance/entrySchemas.ts';
import {
  serializeComparison,
  serializeFigures,
} from '../../../server/src/modules/finance/serializer.ts';
import {
  rangeQuerySchema,
  type FinanceSummary,
} from '../../../server/src/modules/finance/summarySchemas.ts';
import {
  buildFigures,
  buildFinanceEntry,
  buildRangeWages,
  filterEntries,
  filterWageShifts,
} from '../fixtures/finance.ts';
import { getRecord, type FakeHandlers, type FakeRequest } from '../handler.ts';
import type { FakeState } from '../state.ts';

function saveEntry(state: FakeState, newEntry: NewEntry): FinanceEntry {
  const entry = buildFinanceEntry(state, newEntry);
  const storedEntry = state.financeEntries.find(({ id }) => id === entry.id);
  if (!storedEntry) state.financeEntries.unshift(entry);
  else if (JSON.stringify(storedEntry) !== JSON.stringify(entry))
    throw new ApiError('FINANCE_ENTRY_CONFLICT', `Finance entry (${entry.id}) has other content`);
  return entry;
}

function getRequestedEntry({ state, params }: FakeRequest): FinanceEntry {
  return getRecord(state.financeEntries, parseInput(idParamsSchema, params).id);
}

export const financeHandlers: FakeHandlers = {
  getFinanceSummary({ state, query, now }): FinanceSummary {
    const range = parseInput(rangeQuerySchema, query);
    const ranges = findComparedRanges(range, getOrganisationDate(state.stores, now));
    const totals = buildFigures(state, range);
    const shifts = filterWageShifts(state, range);
    const weeklyEntries = filterEntries(state, range).filter(({ period }) => period === 'week');

    return {
      totals: serializeFigures(totals),
      wageSharePercent: calculateWageShare(totals),
      comparison: ranges
        ? serializeComparison(
            ranges,
            buildFigures(state, range, ranges.current),
            buildFigures(state, range, ranges.previous),
          )
        : null,
      stores: state.stores
        .filter(({ id }) => !range.store || id === range.store)
        .map(({ id, name, archived }) => {
          const figures = buildFigures(state, { ...range, store: id });
          return {
            storeId: id,
            storeName: name,
            archived,
            ...serializeFigures(figures),
            wageSharePercent: calculateWageShare(figures),
          };
        }),
      memberWages: buildRangeWages(state, range),
      chartBucketSize: selectBucketSize(range),
      chartSeries: splitIntoBuckets(range, state.organisation.weekStartsOn).map((bucket) => ({
        ...bucket,
        ...serializeFigures(buildFigures(state, range, bucket)),
      })),
      excludedWeeklyEntryCount: isDayView(range) ? weeklyEntries.length : 0,
      excludedOpenShiftCount: shifts.filter(({ clockOut }) => !clockOut).length,
      needsAttentionShiftCount: shifts.filter((shift) => shift.clockOut && shift.needsAttention)
        .length,
    };
  },

  listFinanceEntries({ state, query }): Page<ListedEntry> {
    const filter = parseInput(entryQuerySchema, query);
    const minorUnit = getMinorUnit(state.organisation.currency);
    const items = filterEntries(state, filter).map((entry) => {
      const range = { from: filter.from ?? entry.periodStart, to: filter.to ?? entry.periodEnd };
      const isExcluded = entry.period === 'week' && isDayView(range);
      return {
        ...entry,
        amountInRange: isExcluded
          ? null
          : formatMoney(calculateAmountInRange(entry, range, minorUnit)),
      };
    });
    return { items, nextCursor: null };
  },

  createFinanceEntry({ state, body }): FinanceEntry {
    return saveEntry(state, parseInput(newEntrySchema, body));
  },

  createFinanceEntries({ state, body }): EntryList {
    return {
      entries: parseInput(entryBatchSchema, body).entries.map((entry) => saveEntry(state, entry)),
    };
  },

  getFinanceEntry: getRequestedEntry,

  editFinanceEntry(request): FinanceEntry {
    const entry = getRequestedEntry(request);
    const changes = parseInput(entryChangesSchema, request.body);
    return Object.assign(entry, buildFinanceEntry(request.state, { ...entry, ...changes }));
  },

  deleteFinanceEntry(request): void {
    const { financeEntries } = request.state;
    financeEntries.splice(financeEntries.indexOf(getRequestedEntry(request)), 1);
  },

  listOverlappingFinanceEntries({ state, query }): EntryList {
    const filter = parseInput(overlapQuerySchema, query);
    const entries = filterEntries(state, {
      ...filter,
      from: filter.periodStart,
      to: getPeriodEnd(filter),
    })
      .filter(({ id }) => id !== filter.excludeId)
      .filter(({ category }) => category.toLowerCase() === filter.category.toLowerCase());
    return { entries };
  },

  listFinanceCategories({ state, query }): { categories: string[] } {
    const entries = filterEntries(state, parseInput(categoryQuerySchema, query));
    return { categories: [...new Set(entries.map(({ category }) => category))] };
  },
};
