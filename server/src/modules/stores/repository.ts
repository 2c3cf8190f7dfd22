import { randomBytes } from 'node:crypto';

import type { Store, StoreChanges, StoreQuery } from './schemas.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

export type StoreRow = Omit<Store, 'utcOffsetMinutes'>;

const STORE_CODE_BYTE_COUNT = 8;

const SELECT_STORES = `
  SELECT id, name, address, timezone, archived, store_code AS storeCode
  FROM stores
  WHERE org_id = :orgId`;

export function findStore(db: OrgDatabase, storeId: string): Promise<StoreRow | undefined> {
  return db.queryFirstRow(`${SELECT_STORES} AND id = :storeId`, { storeId });
}

export async function getStore(db: OrgDatabase, storeId: string): Promise<StoreRow> {
  const store = await findStore(db, storeId);
  if (!store) throw createNotFoundError('Store', storeId);
  return store;
}

/** Returns the first of `storeIds` that is not a store of the organisation. */
export async function findUnknownStoreId(
  db: OrgDatabase,
  storeIds: string[],
): Promise<string | undefined> {
  const stores = await db.queryRows<{ id: string }>('SELECT id FROM stores WHERE org_id = :orgId');
  const knownIds = new Set(stores.map(({ id }) => id));
  return storeIds.find((storeId) => !knownIds.has(storeId));
}

/** Returns up to `limit + 1` rows in name order. */
export function findStorePage(db: OrgDatabase, { cursor, limit }: StoreQuery): Promise<StoreRow[]> {
  return db.queryRows(
    `${SELECT_STORES} ${cursor ? 'AND (name, id) > (:name, :id)' : ''}
     ORDER BY name, id
     LIMIT :rowCount`,
    { ...cursor, rowCount: limit + 1 },
  );
}

export async function insertStore(
  db: OrgDatabase,
  store: Pick<StoreRow, 'name' | 'address' | 'timezone'>,
  now: Date,
  id = generateId(),
): Promise<string> {
  const storeCode = randomBytes(STORE_CODE_BYTE_COUNT).toString('hex').toUpperCase();
  await db.executeWrite(
    `INSERT INTO stores (org_id, id, name, address, timezone, store_code, created_at)
     VALUES (:orgId, :id, :name, :address, :timezone, :storeCode, :now)`,
    { ...store, id, storeCode, now },
  );
  return id;
}

export async function updateStore(
  db: OrgDatabase,
  storeId: string,
  changes: StoreChanges,
): Promise<void> {
  await db.executeWrite(
    `UPDATE stores
     SET name = COALESCE(:name, name), address = COALESCE(:address, address),
         timezone = COALESCE(:timezone, timezone), archived = COALESCE(:archived, archived)
     WHERE org_id = :orgId AND id = :storeId`,
    { ...changes, storeId },
  );
}
