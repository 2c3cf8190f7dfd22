import { joinConditions } from '../../db/conditions.ts';
import type { OrgDatabase } from '../../db/database.ts';
import { generateId } from '../../db/ids.ts';
import { createNotFoundError } from '../../domain/apiError.ts';
import { parseShiftState } from '../shifts/auditRepository.ts';
import type { ShiftState } from '../shifts/schemas.ts';

import type { CorrectionRequest, CorrectionRequestQuery } from './schemas.ts';

export interface NewCorrectionRequest extends Pick<
  CorrectionRequest,
  'kind' | 'shiftId' | 'memberId' | 'storeId' | 'workDate' | 'reason'
> {
  clockIn: Date;
  clockOut: Date | null;
  createdAt: Date;
}

export interface CorrectionRequestRow
  extends
    NewCorrectionRequest,
    Pick<
      CorrectionRequest,
      'id' | 'memberName' | 'storeName' | 'status' | 'reviewedByName' | 'reviewNote'
    > {
  clockOut: Date;
  reviewedAt: Date | null;
  timezone: string;
}

export interface CorrectionReview extends Pick<
  CorrectionRequest,
  'status' | 'shiftId' | 'reviewNote'
> {
  before: ShiftState | null;
  reviewedBy: string;
  reviewedAt: Date;
}

/** The shift is joined first, so that a date filter rejects rows before the other joins. */
const SELECT_REQUESTS = `
  SELECT STRAIGHT_JOIN
    request.id, request.kind, request.shift_id AS shiftId, request.member_id AS memberId,
    request.store_id AS storeId, request.clock_in AS clockIn, request.clock_out AS clockOut,
    request.work_date AS workDate, request.reason, request.status,
    request.review_note AS reviewNote, request.reviewed_at AS reviewedAt,
    request.created_at AS createdAt, members.display_name AS memberName, store.name AS storeName,
    store.timezone, reviewer.display_name AS reviewedByName
  FROM correction_requests request
  LEFT JOIN shifts shift ON shift.org_id = request.org_id AND shift.id = request.shift_id
  JOIN members ON members.org_id = request.org_id AND members.id = request.member_id
  JOIN stores store ON store.org_id = request.org_id AND store.id = request.store_id
  LEFT JOIN members reviewer
    ON reviewer.org_id = request.org_id AND reviewer.id = request.reviewed_by
  WHERE request.org_id = :orgId`;

export async function getCorrectionRequest(
  db: OrgDatabase,
  requestId: string,
): Promise<CorrectionRequestRow> {
  const request = await db.queryFirstRow<CorrectionRequestRow>(
    `${SELECT_REQUESTS} AND request.id = :requestId`,
    { requestId },
  );
  if (!request) throw createNotFoundError('Correction request', requestId);
  return request;
}

/** Returns up to `limit + 1` rows, newest first. */
export function findCorrectionRequestPage(
  db: OrgDatabase,
  query: CorrectionRequestQuery,
): Promise<CorrectionRequestRow[]> {
  const { status, member, shift, from, to, cursor, limit } = query;
  const rangeConditions = ['request.work_date', 'shift.work_date'].map((column) =>
    joinConditions([from && `${column} >= :from`, to && `${column} <= :to`]),
  );
  const filteredSelect = joinConditions([
    SELECT_REQUESTS,
    status && 'request.status = :status',
    member && 'request.member_id = :member',
    shift && 'request.shift_id = :shift',
    (from ?? to) && `(${rangeConditions.join(' OR ')})`,
    cursor && 'request.id < :id',
  ]);
  return db.queryRows(`${filteredSelect} ORDER BY request.id DESC LIMIT :rowCount`, {
    ...query,
    ...cursor,
    rowCount: limit + 1,
  });
}

/** Returns a pending request of the same member for the same shift or for overlapping times. */
export function findConflictingRequest(
  db: OrgDatabase,
  request: NewCorrectionRequest,
): Promise<{ id: string } | undefined> {
  return db.queryFirstRow(
    `SELECT id FROM correction_requests
     WHERE org_id = :orgId AND member_id = :memberId AND status = 'pending'
       AND (shift_id = :shiftId OR (clock_in < :clockOut AND clock_out > :clockIn))
     LIMIT 1`,
    request,
  );
}

/** Requires the member lock. */
export async function insertCorrectionRequest(
  db: OrgDatabase,
  request: NewCorrectionRequest,
): Promise<CorrectionRequestRow> {
  const id = generateId();
  await db.executeWrite(
    `INSERT INTO correction_requests (
       org_id, id, member_id, kind, shift_id, store_id, clock_in, clock_out, work_date, reason,
       created_at
     ) VALUES (
       :orgId, :id, :memberId, :kind, :shiftId, :storeId, :clockIn, :clockOut, :workDate, :reason,
       :createdAt
     )`,
    { ...request, id },
  );
  return getCorrectionRequest(db, id);
}

/** Requires the member lock. */
export async function markRequestReviewed(
  db: OrgDatabase,
  requestId: string,
  review: CorrectionReview,
): Promise<void> {
  await db.executeWrite(
    `UPDATE correction_requests
     SET status = :status, shift_id = :shiftId, before_state = :before, review_note = :reviewNote,
         reviewed_by = :reviewedBy, reviewed_at = :reviewedAt
     WHERE org_id = :orgId AND id = :requestId`,
    { ...review, before: review.before && JSON.stringify(review.before), requestId },
  );
}

export async function findReviewedShiftState(
  db: OrgDatabase,
  requestId: string,
): Promise<ShiftState | null> {
  const row = await db.queryFirstRow<{ beforeJson: string | null }>(
    `SELECT CAST(before_state AS CHAR) AS beforeJson FROM correction_requests
     WHERE org_id = :orgId AND id = :requestId`,
    { requestId },
  );
  return row?.beforeJson ? parseShiftState(row.beforeJson) : null;
}

/** Requires the member lock. */
export async function deleteCorrectionRequest(db: OrgDatabase, requestId: string): Promise<void> {
  await db.executeWrite(
    'DELETE FROM correction_requests WHERE org_id = :orgId AND id = :requestId',
    { requestId },
  );
}
