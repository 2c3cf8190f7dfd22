import type { DeliveryLine, DeliveryVerification } from '@/types/api';

import type { DecimalRules } from './fieldSchemas';
import { t } from './locale';
import { formatQuantity, POSITIVE_QUANTITY_RULES, RECEIVED_QUANTITY_RULES } from './quantities';
import { splitSearchWords } from './search';

/** What the verifier enters for a line. `qtyReceived` is null until the line is counted. */
export type LineReceipt = Pick<DeliveryLine, 'qtyReceived' | 'flagged' | 'flagNote'>;

/** A line of a delivery, or of a verification in progress. */
export type VerificationLine = Omit<DeliveryLine, 'qtyDifference' | 'hasDiscrepancy'>;

export const UNLISTED_QTY_SENT = '0';

export function isUnlistedLine({ qtySent }: VerificationLine): boolean {
  return qtySent === UNLISTED_QTY_SENT;
}

export function isUncountedLine({ qtyReceived }: VerificationLine): boolean {
  return qtyReceived === null;
}

/** The server and `parseDecimalInput` remove spare zeros, so equal quantities have equal text. */
export function hasDiscrepancy({ qtySent, qtyReceived, flagged }: VerificationLine): boolean {
  return flagged || (qtyReceived !== null && qtyReceived !== qtySent);
}

export function getQuantityRules(line: VerificationLine): DecimalRules {
  return isUnlistedLine(line) ? POSITIVE_QUANTITY_RULES : RECEIVED_QUANTITY_RULES;
}

export function getLineTitle({ productName, barcode }: VerificationLine): string {
  return productName ?? barcode;
}

export function describeSentQuantity(line: VerificationLine): string {
  return isUnlistedLine(line)
    ? t('deliveries.notListed')
    : t('deliveries.sentQuantity', { quantity: formatQuantity(line.qtySent, line.unit) });
}

/** A product has one line per unit. An uncounted one is preferred. */
export function findScannedLine(
  lines: VerificationLine[],
  barcode: string,
): VerificationLine | undefined {
  const productLines = lines.filter((line) => line.barcode === barcode);
  return productLines.find(isUncountedLine) ?? productLines[0];
}

/** Returns the lines whose name or barcode contains every word of `searchText`. */
export function searchLines(lines: VerificationLine[], searchText: string): VerificationLine[] {
  const words = splitSearchWords(searchText);
  if (words.length === 0) return lines;
  return lines.filter((line) => {
    const lineText = splitSearchWords(`${getLineTitle(line)} ${line.barcode}`).join(' ');
    return words.every((word) => lineText.includes(word));
  });
}

/** Uncounted lines are omitted, which the server refuses with LINE_NOT_COUNTED. */
export function buildVerificationBody(lines: VerificationLine[]): DeliveryVerification {
  const body: Required<DeliveryVerification> = { lines: [], unlistedLines: [] };
  for (const line of lines) {
    const { id, barcode, productName, unit, qtyReceived, flagged, flagNote } = line;
    if (qtyReceived === null) continue;
    const receipt = { qtyReceived, flagged, flagNote };
    if (isUnlistedLine(line)) body.unlistedLines.push({ barcode, productName, unit, ...receipt });
    else body.lines.push({ id, ...receipt });
  }
  return body;
}
