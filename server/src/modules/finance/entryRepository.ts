import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { getEarliestWeekStart } from '../../domain/finance.ts';

import type { EntryFields, EntryQuery, FinanceEntry } from './entrySchemas.ts';

export type EntryRow = Omit<FinanceEntry, 'periodEnd'>;
export type StoredEntryFields = EntryFields & { id: string };

interface EntryFilter extends EntryQuery {
  category?: string;
  excludeId?: string;
}

const MAX_CATEGORY_COUNT = 100;

const SELECT_ENTRIES = `
  SELECT STRAIGHT_JOIN
    entry.id, store_id AS storeId, store.name AS storeName, kind, period,
    period_start AS periodStart, amount, category
  FROM finance_entries entry
  JOIN stores store ON store.org_id = entry.org_id AND store.id = entry.store_id`;

export function findEntriesByIds(db: OrgDatabase, ids: string[]): Promise<EntryRow[]> {
  return db.queryRows(
    `${SELECT_ENTRIES} WHERE entry.org_id = :orgId AND entry.id IN (:ids)
     ORDER BY FIELD(entry.id, :ids)`,
    { ids },
  );
}

export async function getEntry(db: OrgDatabase, id: string): Promise<EntryRow> {
  const [entry] = await findEntriesByIds(db, [id]);
  if (!entry) throw createNotFoundError('Finance entry', id);
  return entry;
}

/** Returns up to `limit + 1` of the entries that cover a day of the range, latest first. */
export function findEntryPage(db: OrgDatabase, filter: EntryFilter): Promise<EntryRow[]> {
  const { store, kind, category, excludeId, from, to, cursor, limit } = filter;
  const conditions = [
    'entry.org_id = :orgId',
    store && 'store_id = :store',
    kind && 'kind = :kind',
    category && 'category = :category',
    excludeId && 'entry.id <> :excludeId',
    from && "period_start >= :earliestWeekStart AND (period = 'week' OR period_start >= :from)",
    to && 'period_start <= :to',
    cursor && 'period_start <= :periodStart AND (period_start, entry.id) < (:periodStart, :id)',
  ];
  return db.queryRows(
    `${SELECT_ENTRIES} WHERE ${joinConditions(conditions)}
     ORDER BY period_start DESC, entry.id DESC
     LIMIT :rowCount`,
    {
      ...filter,
      ...cursor,
      earliestWeekStart: from && getEarliestWeekStart(from),
      rowCount: limit + 1,
    },
  );
}

/** Returns the most recently used first. Spellings that differ in case or accents count as one. */
export async function findCategories(db: OrgDatabase, kind: EntryRow['kind']): Promise<string[]> {
  const rows = await db.queryRows<Pick<EntryRow, 'category'>>(
    `SELECT category FROM finance_entries
     WHERE org_id = :orgId AND kind = :kind
     GROUP BY org_id, kind, category
     ORDER BY MAX(created_at) DESC, category
     LIMIT ${MAX_CATEGORY_COUNT}`,
    { kind },
  );
  return rows.map(({ category }) => category);
}

/** Leaves a stored entry unchanged if it has the id of one of `entries`. */
export async function insertMissingEntries(
  db: OrgDatabase,
  entries: StoredEntryFields[],
  createdBy: string,
  now: Date,
): Promise<void> {
  const rows = entries.map(({ id, storeId, kind, period, periodStart, amount, category }) => {
    return [db.orgId, id, storeId, kind, period, periodStart, amount, category, createdBy, now];
  });
  await db.executeWrite(
    `INSERT INTO finance_entries
       (org_id, id, store_id, kind, period, period_start, amount, category, created_by, created_at)
     VALUES :rows
     ON DUPLICATE KEY UPDATE id = id`,
    { rows },
  );
}

/** Sets only the given fields, so concurrent edits of different fields both take effect. */
export async function updateEntry(
  db: OrgDatabase,
  id: string,
  changes: Partial<EntryFields>,
): Promise<void> {
  await db.executeWrite(
    `UPDATE finance_entries
     SET store_id = COALESCE(:storeId, store_id), kind = COALESCE(:kind, kind),
         period = COALESCE(:period, period), period_start = COALESCE(:periodStart, period_start),
         amount = COALESCE(:amount, amount), category = COALESCE(:category, category)
     WHERE org_id = :orgId AND id = :id`,
    { ...changes, id },
  );
}

export async function deleteEntry(db: OrgDatabase, id: string): Promise<void> {
  const rowCount = await db.executeWrite(
    'DELETE FROM finance_entries WHERE org_id = :orgId AND id = :id',
    { id },
  );
  if (rowCount === 0) throw createNotFoundError('Finance entry', id);
}
