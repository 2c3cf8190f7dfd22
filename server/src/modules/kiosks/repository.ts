import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import type { Caller } from '../../domain/access.ts';
import { createNotFoundError } from '../../domain/apiError.ts';

import type { Kiosk, KioskBody, KioskQuery } from './schemas.ts';

export interface KioskRow extends Omit<Kiosk, 'createdAt' | 'lastSeenAt' | 'online'> {
  createdAt: Date;
  lastSeenAt: Date;
  timezone: string;
}

const SELECT_KIOSKS = `
  SELECT STRAIGHT_JOIN
    kiosk.id, kiosk.name, kiosk.store_id AS storeId, kiosk.created_by AS createdBy,
    kiosk.created_at AS createdAt, kiosk.last_seen_at AS lastSeenAt, store.name AS storeName,
    store.timezone, creator.display_name AS createdByName
  FROM kiosks kiosk
  JOIN stores store ON store.org_id = kiosk.org_id AND store.id = kiosk.store_id
  JOIN members creator ON creator.org_id = kiosk.org_id AND creator.id = kiosk.created_by
  WHERE kiosk.org_id = :orgId`;

export async function getKiosk(db: OrgDatabase, kioskId: string): Promise<KioskRow> {
  const kiosk = await db.queryFirstRow<KioskRow>(`${SELECT_KIOSKS} AND kiosk.id = :kioskId`, {
    kioskId,
  });
  if (!kiosk) throw createNotFoundError('Kiosk', kioskId);
  return kiosk;
}

export function findKioskByCredential(
  db: OrgDatabase,
  credentialHash: string,
): Promise<KioskRow | undefined> {
  return db.queryFirstRow(`${SELECT_KIOSKS} AND kiosk.credential_hash = :credentialHash`, {
    credentialHash,
  });
}

export function findKiosksByCreator(db: OrgDatabase, memberId: string): Promise<KioskRow[]> {
  return db.queryRows(`${SELECT_KIOSKS} AND kiosk.created_by = :memberId`, { memberId });
}

/** Returns up to `limit + 1` kiosks of the stores that `caller` manages, oldest first. */
export function findKioskPage(
  db: OrgDatabase,
  caller: Caller,
  { store, cursor, limit }: KioskQuery,
): Promise<KioskRow[]> {
  const filteredSelect = joinConditions([
    SELECT_KIOSKS,
    caller.role !== 'owner' &&
      'kiosk.store_id IN (SELECT store_id FROM store_assignments WHERE member_id = :callerId)',
    store && 'kiosk.store_id = :store',
    cursor && 'kiosk.id > :id',
  ]);
  return db.queryRows(`${filteredSelect} ORDER BY kiosk.id LIMIT :rowCount`, {
    ...cursor,
    store,
    callerId: caller.memberId,
    rowCount: limit + 1,
  });
}

export async function insertKiosk(
  db: OrgDatabase,
  kiosk: KioskBody & { createdBy: string; credentialHash: string },
  now: Date,
): Promise<KioskRow> {
  const id = generateId();
  await db.executeWrite(
    `INSERT INTO kiosks
       (org_id, id, store_id, name, credential_hash, created_by, created_at, last_seen_at)
     VALUES (:orgId, :id, :storeId, :name, :credentialHash, :createdBy, :now, :now)`,
    { ...kiosk, id, now },
  );
  return getKiosk(db, id);
}

/** Locks the kiosk until the commit. Returns false if it has been deleted. */
export async function updateKioskLastSeen(
  db: OrgDatabase,
  kioskId: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await db.executeWrite(
    'UPDATE kiosks SET last_seen_at = :now WHERE org_id = :orgId AND id = :kioskId',
    { kioskId, now },
  );
  return rowCount === 1;
}

/** Cascades to the kiosk's clock sessions. */
export async function deleteKiosk(db: OrgDatabase, kioskId: string): Promise<void> {
  await db.executeWrite('DELETE FROM kiosks WHERE org_id = :orgId AND id = :kioskId', { kioskId });
}
