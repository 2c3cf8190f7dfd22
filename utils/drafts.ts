import { Decimal } from 'decimal.js';

import type { Delivery, DeliverySubmission } from '@/types/api';
import type { Draft, DraftLine } from '@/types/drafts';

import { getFailureMessage } from './apiFailure';
import { t } from './locale';

/** Most urgent first. */
const STATUS_ORDER: Draft['status'][] = ['failed', 'queued', 'editing'];

/** The product that the line form opens, and the line to edit unless it is a new one. */
export interface LineTarget {
  barcode: string;
  line?: DraftLine;
}

export function findLineTarget({ lines }: Draft, barcode: string): LineTarget {
  return { barcode, line: lines.find((line) => line.barcode === barcode) };
}

export function groupDraftsByStatus(
  drafts: Draft[],
): { status: Draft['status']; drafts: Draft[] }[] {
  return STATUS_ORDER.map((status) => ({
    status,
    drafts: drafts.filter((draft) => draft.status === status),
  })).filter((group) => group.drafts.length > 0);
}

export function isDraftEmpty({ lines, note }: Draft): boolean {
  return lines.length === 0 && note === '';
}

/** A correction starts from what arrived: the received quantities, once the delivery has them. */
export function buildCorrectionLines({ lines }: Delivery): DraftLine[] {
  return lines
    .map(({ id, barcode, productName, unit, qtySent, qtyReceived }) => ({
      id,
      barcode,
      productName,
      unit,
      qtySent: qtyReceived ?? qtySent,
    }))
    .filter(({ qtySent }) => !new Decimal(qtySent).isZero());
}

export function buildSubmission(draft: Draft): DeliverySubmission {
  return {
    id: draft.deliveryId,
    storeId: draft.storeId,
    note: draft.note,
    correctsDeliveryId: draft.correctedDelivery?.id,
    lines: draft.lines.map(({ id: _id, ...sentLine }) => sentLine),
  };
}

/** Says why the server refused a draft, and what the user can do about it. */
export function describeRefusal(code: Draft['failureCode']): string {
  switch (code) {
    case 'STORE_ARCHIVED':
    case 'DELIVERY_CONFLICT':
    case 'CORRECTED_DELIVERY_NOT_FOUND':
      return t(`drafts.refusals.${code}`);
    default:
      return getFailureMessage({ code, isTransient: false });
  }
}
