import type { OrgDatabase } from '../../db/database.ts';
import type { ClockAction, PreviousScan } from '../../domain/clockScan.ts';

interface ClockScan {
  memberId: string;
  tokenWindow: number;
  scanId: string | null;
  storeId: string;
  shiftId: string;
  action: ClockAction;
  scannedAt: Date;
}

export async function insertScan(db: OrgDatabase, scan: ClockScan): Promise<void> {
  await db.executeWrite(
    `INSERT INTO clock_scans
       (org_id, member_id, token_window, scan_id, store_id, shift_id, action, scanned_at)
     VALUES (:orgId, :memberId, :tokenWindow, :scanId, :storeId, :shiftId, :action, :scannedAt)`,
    scan,
  );
}

export function findScanById(
  db: OrgDatabase,
  memberId: string,
  scanId: string,
): Promise<Pick<ClockScan, 'action' | 'shiftId'> | undefined> {
  return db.queryFirstRow(
    `SELECT action, shift_id AS shiftId FROM clock_scans
     WHERE org_id = :orgId AND member_id = :memberId AND scan_id = :scanId`,
    { memberId, scanId },
  );
}

export function findLastMemberScan(
  db: OrgDatabase,
  memberId: string,
): Promise<PreviousScan | undefined> {
  return db.queryFirstRow(
    `SELECT action, scanned_at AS scannedAt FROM clock_scans
     WHERE org_id = :orgId AND member_id = :memberId
     ORDER BY token_window DESC
     LIMIT 1`,
    { memberId },
  );
}

export function findLastStoreScan(
  db: OrgDatabase,
  storeId: string,
  since: Date,
): Promise<(PreviousScan & { memberName: string }) | undefined> {
  return db.queryFirstRow(
    `SELECT STRAIGHT_JOIN members.display_name AS memberName, scan.action, scan.scanned_at AS scannedAt
     FROM clock_scans scan
     JOIN members ON members.org_id = scan.org_id AND members.id = scan.member_id
     WHERE scan.org_id = :orgId AND scan.store_id = :storeId AND scan.scanned_at >= :since
     ORDER BY scan.scanned_at DESC
     LIMIT 1`,
    { storeId, since },
  );
}
