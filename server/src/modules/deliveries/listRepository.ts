import { buildNumberedParameters, joinConditions, joinQueries } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import type { Caller } from '../../domain/access.ts';

import { buildDeliverySelect, type DeliveryRow } from './repository.ts';
import type { DeliveryQuery, StorePendingCount } from './schemas.ts';

const NEWEST_FIRST = 'ORDER BY delivery.delivery_date DESC, delivery.number DESC';

/** The SQL form of `canReadRecord`. An owner needs no condition. */
function buildVisibilityCondition({ role, storeIds }: Caller): string | undefined {
  if (role === 'owner') return undefined;
  return role === 'manager' && storeIds.length > 0
    ? '(delivery.created_by = :callerId OR delivery.store_id IN (:callerStoreIds))'
    : 'delivery.created_by = :callerId';
}

/** Restricts the alias `delivery` to the deliveries that match `filter` and that `caller` may read. */
export function buildDeliveryFilter(
  caller: Caller,
  { cursor, ...filter }: Omit<DeliveryQuery, 'limit'>,
): { condition: string; parameters: object } {
  return {
    condition: joinConditions([
      'delivery.org_id = :orgId',
      buildVisibilityCondition(caller),
      filter.store && 'delivery.store_id = :store',
      filter.member && 'delivery.created_by = :member',
      filter.status && 'delivery.status = :status',
      filter.from && 'delivery.delivery_date >= :from',
      filter.to && 'delivery.delivery_date <= :to',
      cursor && 'delivery.delivery_date <= :deliveryDate',
      cursor && '(delivery.delivery_date, delivery.number) < (:deliveryDate, :number)',
    ]),
    parameters: {
      ...filter,
      ...cursor,
      callerId: caller.memberId,
      callerStoreIds: caller.storeIds,
    },
  };
}

/** A query that only dates restrict needs a view with an index hint. */
export function selectDeliveryView(
  { role }: Caller,
  { store, member, status }: Omit<DeliveryQuery, 'limit'>,
): string {
  return role !== 'owner' || store || member || status ? 'deliveries' : 'deliveries_by_date';
}

/** Returns up to `limit + 1` of the deliveries that `caller` may read, newest first. */
export function findDeliveryPage(
  db: OrgDatabase,
  caller: Caller,
  { limit, ...filter }: DeliveryQuery,
): Promise<DeliveryRow[]> {
  const { condition, parameters } = buildDeliveryFilter(caller, filter);
  // Joined with OR, a manager's alternatives would make MySQL scan all deliveries when few match.
  const storeParameters = buildNumberedParameters('storeId', caller.storeIds);
  const alternatives =
    caller.role === 'manager' && !filter.store && !filter.member
      ? [
          'created_by = :callerId',
          ...Object.keys(storeParameters).map((name) => `store_id = :${name}`),
        ]
      : [undefined];
  const idQueries = alternatives.map(
    (alternative) =>
      `SELECT delivery.id FROM ${selectDeliveryView(caller, filter)} delivery
       WHERE ${joinConditions([condition, alternative])}
       ${NEWEST_FIRST} LIMIT :rowCount`,
  );
  const deliverySource = `(${joinQueries(idQueries)}) matches
    JOIN deliveries delivery ON delivery.id = matches.id`;
  return db.queryRows(`${buildDeliverySelect(deliverySource)} ${NEWEST_FIRST} LIMIT :rowCount`, {
    ...parameters,
    ...storeParameters,
    rowCount: limit + 1,
  });
}

/** Counts the submitted deliveries that `caller` may read, for each store and creator. */
export function countSubmittedDeliveries(
  db: OrgDatabase,
  caller: Caller,
): Promise<(StorePendingCount & { createdBy: string })[]> {
  const { condition, parameters } = buildDeliveryFilter(caller, { status: 'submitted' });
  return db.queryRows(
    `SELECT store_id AS storeId, created_by AS createdBy, COUNT(*) AS deliveryCount
     FROM deliveries delivery
     WHERE ${condition}
     GROUP BY store_id, created_by`,
    parameters,
  );
}
