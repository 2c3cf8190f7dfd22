import { Decimal } from 'decimal.js';
import { z } from 'zod';

interface DecimalOptions {
  maxDecimalPlaces: number;
  min: Decimal.Value;
  isMinExclusive?: boolean;
  max: Decimal.Value;
}

/** A decimal string in a request, such as `"12.50"`. Extra decimals are refused, never rounded. */
export function createDecimalSchema(options: DecimalOptions): z.ZodString {
  const { maxDecimalPlaces, isMinExclusive = false } = options;
  const min = new Decimal(options.min);
  const max = new Decimal(options.max);
  return z
    .string()
    .trim()
    .regex(/^-?\d{1,30}(\.\d{1,30})?$/, {
      error: 'must be a decimal string, such as "12.50"',
      abort: true,
    })
    .refine(
      (text) => new Decimal(text).decimalPlaces() <= maxDecimalPlaces,
      `must have at most ${maxDecimalPlaces} decimal places`,
    )
    .refine(
      (text) => (isMinExclusive ? min.lessThan(text) : min.lessThanOrEqualTo(text)),
      `must be ${isMinExclusive ? 'greater than' : 'at least'} ${min.toFixed()}`,
    )
    .refine((text) => max.greaterThanOrEqualTo(text), `must be at most ${max.toFixed()}`);
}
