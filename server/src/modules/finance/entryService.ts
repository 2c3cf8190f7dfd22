import type { Decimal } from 'decimal.js';

import { generateId } from '../../db/ids.ts';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/apiError.ts';
import { groupByKey } from '../../domain/collections.ts';
import { calculateAmountInRange, getPeriodEnd, isDayView } from '../../domain/finance.ts';
import { formatMoney, Money } from '../../domain/money.ts';
import { buildPage, type Page } from '../../http/pagination.ts';
import type { CallerContext } from '../auth/callerService.ts';

import {
  deleteEntry,
  findCategories,
  findEntriesByIds,
  findEntryPage,
  getEntry,
  insertMissingEntries,
  updateEntry,
  type EntryRow,
} from './entryRepository.ts';
import {
  MAX_BATCH_SIZE,
  type EntryFields,
  type EntryList,
  type EntryQuery,
  type FinanceEntry,
  type ListedEntry,
  type NewEntry,
  type OverlapQuery,
} from './entrySchemas.ts';
import { loadFinanceScope, type FinanceScope } from './figureService.ts';

const TEXT_FIELD_NAMES = ['storeId', 'kind', 'period', 'periodStart', 'category'] as const;

function serializeEntry(entry: EntryRow): FinanceEntry {
  return { ...entry, periodEnd: getPeriodEnd(entry) };
}

function serializeListedEntry(row: EntryRow, query: EntryQuery, minorUnit: Decimal): ListedEntry {
  const entry = serializeEntry(row);
  const { from, to } = query;
  if (entry.period === 'week' && from && to && isDayView({ from, to })) {
    return { ...entry, amountInRange: null };
  }
  const range = { from: from ?? entry.periodStart, to: to ?? entry.periodEnd };
  return { ...entry, amountInRange: formatMoney(calculateAmountInRange(entry, range, minorUnit)) };
}

/** Checks the rules that depend on the organisation. `pathPrefix` locates `fields` in the body. */
function assertValidFields(
  { stores, minorUnit }: FinanceScope,
  { storeId, amount }: Partial<EntryFields>,
  pathPrefix = '',
): void {
  if (storeId && !stores.some(({ id }) => id === storeId)) {
    throw createNotFoundError('Store', storeId, `${pathPrefix}storeId`);
  }
  if (amount && !Money.mod(amount, minorUnit).isZero()) {
    const message = `must have at most ${minorUnit.decimalPlaces()} decimal places in this currency`;
    throw createFieldError('VALIDATION_FAILED', `${pathPrefix}amount`, message);
  }
}

/** Succeeding for a repeated id with other content would silently discard that content. */
function assertStoredAsRequested(storedEntry: EntryRow, entry: EntryFields): void {
  const hasSameText = TEXT_FIELD_NAMES.every((name) => storedEntry[name] === entry[name]);
  if (hasSameText && new Money(storedEntry.amount).equals(entry.amount)) return;
  throw new ApiError(
    'FINANCE_ENTRY_CONFLICT',
    `Finance entry (${storedEntry.id}) exists with different content`,
    { details: { entryId: storedEntry.id } },
  );
}

export async function createEntry(
  { db, caller, now }: CallerContext,
  { id = generateId(), ...fields }: NewEntry,
): Promise<FinanceEntry> {
  assertValidFields(await loadFinanceScope(db), fields);
  await insertMissingEntries(db, [{ ...fields, id }], caller.memberId, now);
  const storedEntry = await getEntry(db, id);
  assertStoredAsRequested(storedEntry, fields);
  return serializeEntry(storedEntry);
}

export async function createEntries(
  { db, caller, now }: CallerContext,
  newEntries: NewEntry[],
): Promise<EntryList> {
  const scope = await loadFinanceScope(db);
  newEntries.forEach((entry, index) => assertValidFields(scope, entry, `entries.${index}.`));

  const entries = newEntries.map(({ id = generateId(), ...fields }) => ({ ...fields, id }));
  await insertMissingEntries(db, entries, caller.memberId, now);
  const entriesById = groupByKey(entries, ({ id }) => id);
  const storedEntries = await findEntriesByIds(db, [...entriesById.keys()]);
  for (const storedEntry of storedEntries) {
    entriesById
      .get(storedEntry.id)
      ?.forEach((entry) => assertStoredAsRequested(storedEntry, entry));
  }
  return { entries: storedEntries.map(serializeEntry) };
}

export async function getEntryDetail({ db }: CallerContext, id: string): Promise<FinanceEntry> {
  return serializeEntry(await getEntry(db, id));
}

export async function editEntry(
  context: CallerContext,
  id: string,
  changes: Partial<EntryFields>,
): Promise<FinanceEntry> {
  assertValidFields(await loadFinanceScope(context.db), changes);
  await updateEntry(context.db, id, changes);
  return getEntryDetail(context, id);
}

export function removeEntry({ db }: CallerContext, id: string): Promise<void> {
  return deleteEntry(db, id);
}

export async function listEntries(
  { db }: CallerContext,
  query: EntryQuery,
): Promise<Page<ListedEntry>> {
  const { minorUnit } = await loadFinanceScope(db, query.store);
  return buildPage(
    await findEntryPage(db, query),
    query.limit,
    ({ periodStart, id }) => ({ periodStart, id }),
    (entry) => serializeListedEntry(entry, query, minorUnit),
  );
}

export async function listOverlappingEntries(
  { db }: CallerContext,
  query: OverlapQuery,
): Promise<EntryList> {
  const range = { from: query.periodStart, to: getPeriodEnd(query) };
  const entries = await findEntryPage(db, { ...query, ...range, limit: MAX_BATCH_SIZE });
  return { entries: entries.map(serializeEntry) };
}

export async function listCategories(
  { db }: CallerContext,
  kind: FinanceEntry['kind'],
): Promise<{ categories: string[] }> {
  return { categories: await findCategories(db, kind) };
}
