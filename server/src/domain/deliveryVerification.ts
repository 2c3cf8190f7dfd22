import { Decimal } from 'decimal.js';

import { assertCanManageStore, canManageStore, type Caller } from './access.ts';
import { ApiError, createFieldError } from './apiError.ts';
import { getLineKey, type LineProduct, type SentLine } from './deliveryLines.ts';
import { MAX_DELIVERY_LINE_COUNT } from './limits.ts';

export const DELIVERY_STATUSES = ['submitted', 'verified', 'discrepancy'] as const;

interface DeliveryOrigin {
  storeId: string;
  createdBy: string;
}

/** What the verifier entered for one line. */
export interface LineReceipt {
  qtyReceived: string;
  flagged: boolean;
  flagNote: string;
}

export interface VerificationResult {
  status: 'verified' | 'discrepancy';
  lineCount: number;
  discrepancyCount: number;
  shortageCount: number;
}

/** Owners verify any delivery. Managers verify those of their stores that others recorded. */
export function canVerifyDelivery(caller: Caller, { storeId, createdBy }: DeliveryOrigin): boolean {
  return (
    caller.role === 'owner' || (canManageStore(caller, storeId) && createdBy !== caller.memberId)
  );
}

export function assertCanVerifyDelivery(caller: Caller, delivery: DeliveryOrigin): void {
  assertCanManageStore(caller, delivery.storeId);
  if (!canVerifyDelivery(caller, delivery)) {
    throw new ApiError('OWN_DELIVERY', `Manager (${caller.memberId}) created the delivery`);
  }
}

/** Returns `lines` with their receipts. Throws unless there is exactly one receipt for each line. */
export function applyReceipts<Line extends SentLine & { id: string }>(
  lines: Line[],
  receipts: (LineReceipt & { id: string })[],
): (Line & LineReceipt)[] {
  const lineIds = new Set(lines.map(({ id }) => id));
  const receiptsByLineId = new Map<string, LineReceipt>();
  for (const [index, { id, ...receipt }] of receipts.entries()) {
    const path = `lines.${index}.id`;
    if (!lineIds.has(id)) {
      throw createFieldError('UNKNOWN_LINE', path, `Line (${id}) is not in the delivery`);
    }
    if (receiptsByLineId.has(id)) {
      throw createFieldError('DUPLICATE_LINE', path, `Line (${id}) occurs more than once`);
    }
    receiptsByLineId.set(id, receipt);
  }

  return lines.map((line) => {
    const receipt = receiptsByLineId.get(line.id);
    if (receipt) return { ...line, ...receipt };
    throw createFieldError('LINE_NOT_COUNTED', 'lines', `Line (${line.id}) has no qtyReceived`, {
      product: line.productName ?? line.barcode,
    });
  });
}

export function assertCanAddLines(lines: LineProduct[], unlistedLines: LineProduct[]): void {
  const lineCount = lines.length + unlistedLines.length;
  if (lineCount > MAX_DELIVERY_LINE_COUNT) {
    throw createFieldError(
      'TOO_MANY_LINES',
      'unlistedLines',
      `The line count (${lineCount}) must be at most ${MAX_DELIVERY_LINE_COUNT}`,
      { limit: String(MAX_DELIVERY_LINE_COUNT) },
    );
  }

  const lineKeys = new Set(lines.map(getLineKey));
  for (const [index, line] of unlistedLines.entries()) {
    if (lineKeys.has(getLineKey(line))) {
      throw createFieldError(
        'PRODUCT_ALREADY_LISTED',
        `unlistedLines.${index}.barcode`,
        `The delivery already has a line with barcode (${line.barcode}) and unit (${line.unit})`,
        { product: line.productName ?? line.barcode },
      );
    }
    lineKeys.add(getLineKey(line));
  }
}

/** Returns received minus sent, which is negative for a shortage. */
export function calculateDifference(qtySent: Decimal.Value, qtyReceived: Decimal.Value): Decimal {
  return Decimal.sub(qtyReceived, qtySent);
}

export function hasDiscrepancy(line: {
  qtySent: Decimal.Value;
  qtyReceived: Decimal.Value | null;
  flagged: boolean;
}): boolean {
  const { qtySent, qtyReceived, flagged } = line;
  return flagged || (qtyReceived !== null && !calculateDifference(qtySent, qtyReceived).isZero());
}

export function calculateVerificationResult(lines: (SentLine & LineReceipt)[]): VerificationResult {
  const discrepancies = lines.filter(hasDiscrepancy);
  const shortages = discrepancies.filter(({ qtySent, qtyReceived }) =>
    calculateDifference(qtySent, qtyReceived).lessThan(0),
  );
  return {
    status: discrepancies.length === 0 ? 'verified' : 'discrepancy',
    lineCount: lines.length,
    discrepancyCount: discrepancies.length,
    shortageCount: shortages.length,
  };
}
