import { Decimal } from 'decimal.js';

import { createFieldError } from './apiError.ts';
import { MAX_QUANTITY } from './limits.ts';

export const UNITS = ['pcs', 'kg', 'l', 'box', 'pack'] as const;

export interface LineProduct {
  barcode: string;
  productName: string | null;
  unit: (typeof UNITS)[number];
}

export interface SentLine extends LineProduct {
  qtySent: string;
}

/** Removes leading and trailing zeros, so that equal quantities have equal text. */
export function formatQuantity(quantity: Decimal.Value): string {
  return new Decimal(quantity).toFixed();
}

/** A delivery has one line per key. Boxes and loose pieces of a product are counted separately. */
export function getLineKey({ barcode, unit }: LineProduct): string {
  return `${unit}:${barcode}`;
}

/** Sums the quantities of lines with the same key. The first product name given is kept. */
export function mergeSentLines(lines: SentLine[]): SentLine[] {
  const linesByKey = new Map<string, SentLine>();
  for (const [lineIndex, line] of lines.entries()) {
    const previousLine = linesByKey.get(getLineKey(line));
    const totalQuantity = Decimal.add(previousLine?.qtySent ?? 0, line.qtySent);
    if (totalQuantity.greaterThan(MAX_QUANTITY)) {
      throw createFieldError(
        'VALIDATION_FAILED',
        `lines.${lineIndex}.qtySent`,
        `The total qtySent of barcode (${line.barcode}) must be at most ${MAX_QUANTITY}`,
      );
    }
    linesByKey.set(getLineKey(line), {
      ...line,
      productName: previousLine?.productName ?? line.productName,
      qtySent: formatQuantity(totalQuantity),
    });
  }
  return [...linesByKey.values()];
}
