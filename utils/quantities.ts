import { Decimal } from 'decimal.js';

import type { Unit } from '@/types/api';

import { formatDecimalInput, parseDecimalInput } from './decimalInput';
import type { DecimalRules } from './fieldSchemas';
import { t } from './locale';
import { formatDecimal } from './numberFormat';

const MAX_QUANTITY = '999999999.999';

export const UNITS = ['pcs', 'kg', 'l', 'box', 'pack'] as const satisfies Unit[];

/** For the received quantity of a listed line, which may be 0. */
export const RECEIVED_QUANTITY_RULES: DecimalRules = {
  maxDecimalPlaces: 3,
  requiredMessage: 'deliveries.quantity.required',
  findRangeError: (quantity) =>
    quantity.greaterThan(MAX_QUANTITY) ? 'deliveries.quantity.tooLarge' : undefined,
};

/** For the quantity of a draft's line or of an unlisted item. */
export const POSITIVE_QUANTITY_RULES: DecimalRules = {
  ...RECEIVED_QUANTITY_RULES,
  findRangeError: (quantity) =>
    quantity.isZero()
      ? 'deliveries.quantity.notPositive'
      : RECEIVED_QUANTITY_RULES.findRangeError(quantity),
};

/**
 * Adds `step` to the `text` of a quantity field, in which a blank counts as 0. Returns undefined if
 * `text` is not a number or the result is outside `rules`.
 */
export function stepQuantity(text: string, step: number, rules: DecimalRules): string | undefined {
  const { value } = parseDecimalInput(text.trim() || '0', rules.maxDecimalPlaces);
  if (value === undefined) return undefined;
  const quantity = Decimal.max(0, Decimal.add(value, step));
  return quantity.equals(value) || rules.findRangeError(quantity)
    ? undefined
    : formatDecimalInput(quantity.toFixed());
}

export function formatUnit(unit: Unit): string {
  return t(`deliveries.units.${unit}`);
}

/** Returns, for example, "7.5 kg". */
export function formatQuantity(quantity: string, unit: Unit): string {
  return t('deliveries.quantity.withUnit', {
    quantity: formatDecimal(quantity),
    unit: formatUnit(unit),
  });
}

/** Returns "1 short" or "2 over", or undefined if the quantities are equal. */
export function describeDifference(qtySent: string, qtyReceived: string): string | undefined {
  const difference = Decimal.sub(qtyReceived, qtySent);
  if (difference.isZero()) return undefined;
  return t(difference.isNegative() ? 'deliveries.quantity.short' : 'deliveries.quantity.over', {
    quantity: formatDecimal(difference.abs()),
  });
}
