import { Decimal } from 'decimal.js';

import type { Caller } from '../../domain/access.ts';
import { formatQuantity } from '../../domain/deliveryLines.ts';
import {
  calculateDifference,
  canVerifyDelivery,
  hasDiscrepancy,
} from '../../domain/deliveryVerification.ts';
import { formatInstant } from '../../domain/storeTime.ts';

import type { DeliveryLineRow } from './lineRepository.ts';
import type { DeliveryRow } from './repository.ts';
import type { DeliveryLine, DeliverySummary } from './schemas.ts';

export function serializeDeliverySummary(delivery: DeliveryRow, caller: Caller): DeliverySummary {
  const { timezone } = delivery;
  return {
    id: delivery.id,
    number: delivery.number,
    storeId: delivery.storeId,
    storeName: delivery.storeName,
    status: delivery.status,
    note: delivery.note,
    createdBy: delivery.createdBy,
    createdByName: delivery.createdByName,
    submittedAt: formatInstant(delivery.submittedAt, timezone),
    deliveryDate: delivery.deliveryDate,
    verifiedBy: delivery.verifiedBy,
    verifiedByName: delivery.verifiedByName,
    verifiedAt: delivery.verifiedAt && formatInstant(delivery.verifiedAt, timezone),
    correctsDeliveryId: delivery.correctsDeliveryId,
    lineCount: delivery.lineCount,
    discrepancyCount: delivery.discrepancyCount,
    shortageCount: delivery.shortageCount,
    canVerify: delivery.status === 'submitted' && canVerifyDelivery(caller, delivery),
  };
}

export function serializeDeliveryLine(line: DeliveryLineRow): DeliveryLine {
  const { flagged } = line;
  const qtySent = new Decimal(line.qtySent);
  const qtyReceived = line.qtyReceived === null ? null : new Decimal(line.qtyReceived);
  return {
    id: line.id,
    barcode: line.barcode,
    productName: line.productName,
    unit: line.unit,
    qtySent: formatQuantity(qtySent),
    qtyReceived: qtyReceived && formatQuantity(qtyReceived),
    flagged,
    flagNote: line.flagNote,
    qtyDifference: qtyReceived && formatQuantity(calculateDifference(qtySent, qtyReceived)),
    hasDiscrepancy: hasDiscrepancy({ qtySent, qtyReceived, flagged }),
  };
}
