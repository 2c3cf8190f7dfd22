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

/** Returns the member's scan with the id `scanId` or, if there is none, their last scan. */
export function findRepeatedOrLastScan(
  db: OrgDatabase,
  memberId: string,
  scanId: string | null,
): Promise<Pick<ClockScan, 'scanId' | 'shiftId' | 'action' | 'scannedAt'> | undefined> {
  const memberScans = 'FROM clock_scans WHERE org_id = :orgId AND member_id = :memberId';
  return db.queryFirstRow(
    `SELECT scan_id AS scanId, shift_id AS shiftId, action, scanned_at AS scannedAt ${memberScans}
       AND token_window = COALESCE(
         (SELECT token_window ${memberScans} AND scan_id = :scanId), token_window
       )
     ORDER BY token_window DESC
     LIMIT 1`,
    { memberId, scanId },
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
