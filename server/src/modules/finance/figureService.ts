import type { Decimal } from 'decimal.js';

import type { OrgDatabase } from '../../db/database.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { groupByKey } from '../../domain/collections.ts';
import type { DateRange } from '../../domain/dateRange.ts';
import { calculateFigures, isDayView, mapFigures, type Figures } from '../../domain/finance.ts';
import { getMinorUnit, sumAmounts } from '../../domain/money.ts';
import { allocateWagesToStores, sumWages, type StoreWages } from '../../domain/wages.ts';
import { getOrganisation } from '../organisations/repository.ts';
import { findAllStores, type StoreSummaryRow } from '../stores/repository.ts';

import { findEntryAmounts, type EntryAmountRow } from './amountRepository.ts';
import { findWorkedTimes } from './figureRepository.ts';

/** The stores that a request concerns, and the organisation's settings that figures depend on. */
export interface FinanceScope {
  /** The store filter, if there is one. */
  store?: string;
  stores: StoreSummaryRow[];
  minorUnit: Decimal;
  weekStartsOn: number;
}

export interface MemberStoreWages extends StoreWages {
  memberId: string;
}

export interface StoreFigures {
  store: StoreSummaryRow;
  figures: Figures;
}

export interface RangeFigures {
  totals: Figures;
  stores: StoreFigures[];
  wages: MemberStoreWages[];
  weeklyEntries: EntryAmountRow[];
  excludedWeeklyEntryCount: number;
}

export async function loadFinanceScope(db: OrgDatabase, store?: string): Promise<FinanceScope> {
  const { currency, weekStartsOn } = await getOrganisation(db);
  const stores = (await findAllStores(db)).filter(({ id }) => !store || id === store);
  if (store && stores.length === 0) throw createNotFoundError('Store', store);
  return { store, stores, minorUnit: getMinorUnit(currency), weekStartsOn };
}

/** The one source of wages for Finance, Payroll and Owner Home. */
export async function loadWages(
  db: OrgDatabase,
  { store, minorUnit }: FinanceScope,
  range: DateRange,
): Promise<MemberStoreWages[]> {
  const timesByMemberId = groupByKey(await findWorkedTimes(db, range), (time) => time.memberId);
  const isInScope = ({ storeId }: { storeId: string }): boolean => !store || storeId === store;
  return [...timesByMemberId]
    .filter(([, workedTimes]) => workedTimes.some(isInScope))
    .flatMap(([memberId, workedTimes]) =>
      allocateWagesToStores(workedTimes, minorUnit)
        .filter(isInScope)
        .map((storeWages) => ({ memberId, ...storeWages })),
    );
}

/** The returned `weeklyEntries` are precise enough to calculate the figures of each of `buckets`. */
export async function loadFigures(
  db: OrgDatabase,
  scope: FinanceScope,
  range: DateRange,
  { buckets = [range], excludesWeeklyEntries = isDayView(range) } = {},
): Promise<RangeFigures> {
  const storeIds = scope.stores.map(({ id }) => id);
  // The queries run in order, so MySQL sums the entries while this process calculates the wages.
  const [wages, allEntries] = await Promise.all([
    loadWages(db, scope, range),
    findEntryAmounts(db, storeIds, range, buckets),
  ]);
  const entries = allEntries.filter(({ period }) => period === 'day' || !excludesWeeklyEntries);

  const wagesByStoreId = groupByKey(wages, ({ storeId }) => storeId);
  const entriesByStoreId = groupByKey(entries, ({ storeId }) => storeId);
  const stores = scope.stores
    .filter(({ id, archived }) => !archived || wagesByStoreId.has(id) || entriesByStoreId.has(id))
    .map((store) => {
      const storeEntries = entriesByStoreId.get(store.id) ?? [];
      const storeWages = sumWages(wagesByStoreId.get(store.id) ?? []);
      return { store, figures: calculateFigures(storeEntries, storeWages, range, scope.minorUnit) };
    });

  return {
    totals: mapFigures((name) => sumAmounts(stores.map(({ figures }) => figures[name]))),
    stores,
    wages,
    weeklyEntries: entries.filter(({ period }) => period === 'week'),
    excludedWeeklyEntryCount: allEntries.length - entries.length,
  };
}
