import { randomBytes } from 'node:crypto';

import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

import type { Store, StoreChanges, StoreQuery } from './schemas.ts';

export type StoreRow = Omit<Store, 'utcOffsetMinutes'>;

export interface StoreSummaryRow {
  id: string;
  name: string;
  timezone: string;
  archived: boolean;
  createdAt: Date;
}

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

/** Returns the stores by name, archived ones included. */
export function findAllStores(db: OrgDatabase): Promise<StoreSummaryRow[]> {
  return db.queryRows(
    `SELECT id, name, timezone, archived, created_at AS createdAt FROM stores
     WHERE org_id = :orgId
     ORDER BY name, id`,
  );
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
