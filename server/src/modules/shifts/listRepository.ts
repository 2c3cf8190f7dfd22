import { buildNumberedParameters, joinConditions, joinQueries } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import type { Caller } from '../../domain/access.ts';
import { STALE_SHIFT_AGE_MS } from '../../domain/shiftTimes.ts';
import { addToInstant } from '../../domain/storeTime.ts';

import { buildShiftSelect, SHIFT_COLUMNS, type ShiftRow, type StoredShift } from './repository.ts';
import type { ShiftQuery, WorkDay, WorkDayQuery } from './schemas.ts';

const NEWEST_FIRST = 'ORDER BY shift.work_date DESC, shift.clock_in DESC, shift.id DESC';

/** The SQL form of `needsAttention`: a shift needs attention if it meets either condition. */
const ATTENTION_CONDITIONS = [
  'shift.closed_stale = TRUE',
  "shift.status = 'open' AND shift.clock_in < :staleBefore",
];

/** The SQL form of `canReadRecord`. An owner needs no condition. */
function buildVisibilityCondition({ role, storeIds }: Caller): string | undefined {
  if (role === 'owner') return undefined;
  return role === 'manager' && storeIds.length > 0
    ? `(shift.member_id = :callerId OR shift.store_id IN (:callerStoreIds)
        OR shift.clock_out_store_id IN (:callerStoreIds))`
    : 'shift.member_id = :callerId';
}

/** Selects the shifts whose ids any of `idQueries` returns. */
function buildUnionSelect(idQueries: string[]): string {
  return buildShiftSelect(
    `(${joinQueries(idQueries)}) matches JOIN shifts shift ON shift.id = matches.id`,
  );
}

/** Restricts the alias `shift` to the shifts that match `filter` and that `caller` may read. */
export function buildShiftFilter(
  caller: Caller,
  filter: Pick<ShiftQuery, 'member' | 'status' | 'from' | 'to' | 'cursor'>,
): { condition: string; parameters: object } {
  const { member, status, from, to, cursor } = filter;
  const conditions = [
    'shift.org_id = :orgId',
    buildVisibilityCondition(caller),
    status ? 'shift.status = :status' : "shift.status <> 'void'",
    member && 'shift.member_id = :member',
    from && 'shift.work_date >= :from',
    to && 'shift.work_date <= :to',
    // MySQL derives no index range from a row comparison, so the first column is also bounded alone.
    cursor && 'shift.work_date <= :workDate',
    cursor && '(shift.work_date, shift.clock_in, shift.id) < (:workDate, :clockIn, :id)',
  ];
  return {
    condition: joinConditions(conditions),
    parameters: {
      ...filter,
      ...cursor,
      callerId: caller.memberId,
      callerStoreIds: caller.storeIds,
    },
  };
}

/**
 * Returns conditions that together match every shift of `query`, each with an index of its own.
 * Joined with OR, they would make MySQL scan all shifts when the stores have few.
 */
function buildIndexedAlternatives(
  { role, storeIds }: Caller,
  { store, member }: ShiftQuery,
): { conditions: (string | undefined)[]; parameters: object } {
  const isManagerList = role === 'manager' && !store && !member;
  if (!store && !isManagerList) return { conditions: [undefined], parameters: {} };

  const parameters = buildNumberedParameters('storeId', store ? [store] : storeIds);
  const conditions = Object.keys(parameters).flatMap((name) => [
    `shift.store_id = :${name}`,
    `shift.clock_out_store_id = :${name}`,
  ]);
  if (isManagerList) conditions.push('shift.member_id = :callerId');
  return { conditions, parameters };
}

/** A query that spans all members and stores needs a view with an index hint. */
function selectShiftView({ role }: Caller, query: ShiftQuery): string {
  if (role !== 'owner' || query.store || query.member || query.needsAttention) return 'shifts';
  return query.status ? 'shifts_by_status' : 'shifts_by_date';
}

/** Returns queries for `columns`, whose union starts with the page of `query`. */
function buildPageQueries(
  columns: string,
  caller: Caller,
  query: ShiftQuery,
  now: Date,
): { queries: string[]; parameters: object } {
  const { needsAttention, limit } = query;
  const { condition, parameters } = buildShiftFilter(caller, query);
  const conditions = [
    condition,
    needsAttention === false && `NOT (${ATTENTION_CONDITIONS.join(' OR ')})`,
  ];
  const alternatives = buildIndexedAlternatives(caller, query);
  const attentionConditions = needsAttention ? ATTENTION_CONDITIONS : [undefined];
  const queries = alternatives.conditions.flatMap((alternative) =>
    attentionConditions.map(
      (attentionCondition) =>
        `SELECT ${columns} FROM ${selectShiftView(caller, query)} shift
         WHERE ${joinConditions([...conditions, alternative, attentionCondition])}
         ${NEWEST_FIRST} LIMIT :rowCount`,
    ),
  );

  return {
    queries,
    parameters: {
      ...parameters,
      ...alternatives.parameters,
      staleBefore: addToInstant(now, -STALE_SHIFT_AGE_MS),
      rowCount: limit + 1,
    },
  };
}

/** Returns up to `limit + 1` of the shifts that `caller` may read, newest first. */
export function findShiftPage(
  db: OrgDatabase,
  caller: Caller,
  query: ShiftQuery,
  now: Date,
): Promise<ShiftRow[]> {
  const { queries, parameters } = buildPageQueries('shift.id', caller, query, now);
  return db.queryRows(`${buildUnionSelect(queries)} ${NEWEST_FIRST} LIMIT :rowCount`, parameters);
}

/** Returns the rows of `findShiftPage` without names, whose joins take most of a long page's time. */
export function findStoredShiftPage(
  db: OrgDatabase,
  caller: Caller,
  query: ShiftQuery,
  now: Date,
): Promise<StoredShift[]> {
  const { queries, parameters } = buildPageQueries(SHIFT_COLUMNS, caller, query, now);
  const unionOrder = 'ORDER BY workDate DESC, clockIn DESC, id DESC LIMIT :rowCount';
  return db.queryRows(
    `${joinQueries(queries)} ${queries.length > 1 ? unionOrder : ''}`,
    parameters,
  );
}

/** Returns the store's shifts that are open, or that ended there or elsewhere since `dayStart`. */
export function findAttendanceShifts(
  db: OrgDatabase,
  storeId: string,
  dayStart: Date,
): Promise<ShiftRow[]> {
  const idQueries = [
    'SELECT id FROM shifts WHERE org_id = :orgId AND open_marker = 1 AND store_id = :storeId',
    `SELECT id FROM shifts
     WHERE org_id = :orgId AND clock_out >= :dayStart AND status <> 'void'
       AND :storeId IN (store_id, clock_out_store_id)`,
  ];
  return db.queryRows(`${buildUnionSelect(idQueries)} ${NEWEST_FIRST}`, { storeId, dayStart });
}

/** Returns the open shifts of `memberIds`, or of all members, earliest first. */
export function findOpenShifts(db: OrgDatabase, memberIds?: string[]): Promise<ShiftRow[]> {
  const filteredSelect = joinConditions([
    buildShiftSelect(),
    'shift.open_marker = 1',
    memberIds && 'shift.member_id IN (:memberIds)',
  ]);
  return db.queryRows(`${filteredSelect} ORDER BY shift.clock_in, shift.id`, { memberIds });
}

export function findWorkDays(
  db: OrgDatabase,
  memberId: string,
  range: WorkDayQuery,
): Promise<WorkDay[]> {
  const conditions = [
    "org_id = :orgId AND member_id = :memberId AND status <> 'void'",
    range.from && 'work_date >= :from',
    range.to && 'work_date <= :to',
  ];
  return db.queryRows(
    `SELECT work_date AS workDate, COUNT(*) AS shiftCount, COUNT(confirmed_at) AS confirmedCount,
            CAST(COALESCE(SUM(duration_minutes), 0) AS UNSIGNED) AS durationMinutes
     FROM shifts
     WHERE ${joinConditions(conditions)}
     GROUP BY work_date
     ORDER BY work_date DESC`,
    { ...range, memberId },
  );
}
