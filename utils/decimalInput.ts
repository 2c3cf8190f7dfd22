import { Decimal } from 'decimal.js';

import { getActiveLocale, type MessageKey } from './locale';

/** A currency sign, code or abbreviation: `£`, `US$`, `CHF` or `kr`. */
const CURRENCY_PREFIX = /^([A-Z]{0,2}\p{Sc}|[A-Z]{3}|(kr|Rs|Fr)\.?)\s*/u;
const CURRENCY_SUFFIX = /\s*(\p{Sc}|[A-Z]{3}|kr\.?|zł|Kč|Ft|lei)$/u;
/** Thousands groups with one kind of separator, including the Indian form 12,34,567. */
const GROUPED_INTEGER = /^[1-9](\d{0,2}([.,'’ ])(\d{3}\2)*|\d?,(\d{2},)+)\d{3}$/;
/** Such as `1,250`, which can mean 1250 or 1.25. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** Such as `1250,500`, which can mean 1250500 or 1250.5. */
const PARTLY_GROUPED_NUMBER = /^[1-9]\d{3,}[.,]\d\d0$/;
const INTEGER_AND_FRACTION = /^(.*?)(?:([.,])(\d*))?$/;

export type DecimalPlaces = 0 | 2 | 3;

type DecimalInput = { value: string; errorKey?: never } | { value?: never; errorKey: MessageKey };

/** Converts full-width and Arabic keypad characters to ASCII, and removes direction marks. */
function normalizeCharacters(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.')
    .trim();
}

/** Returns `text` with a decimal point and no grouping, or undefined if it is not a number. */
function normalizeDigits(text: string): string | undefined {
  if (GROUPED_INTEGER.test(text)) return text.replace(/\D/g, '');

  const [, integer = '', separator = '', fraction = ''] = INTEGER_AND_FRACTION.exec(text) ?? [];
  const isIntegerValid =
    /^\d*$/.test(integer) || (GROUPED_INTEGER.test(integer) && !integer.includes(separator));
  return isIntegerValid && (integer || fraction)
    ? `0${integer.replace(/\D/g, '')}.${fraction}0`
    : undefined;
}

/**
 * Parses a typed or pasted non-negative number to a decimal string, without rounding. Either a
 * comma or a point can be the decimal separator.
 */
export function parseDecimalInput(input: string, maxDecimalPlaces: DecimalPlaces): DecimalInput {
  const text = normalizeCharacters(input).replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  if (/^[-−]/.test(text)) return { errorKey: 'validation.numberNegative' };

  const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (ambiguousSeparator) {
    const { decimalSeparator, groupingSeparator } = getActiveLocale();
    if (ambiguousSeparator === decimalSeparator) {
      return maxDecimalPlaces === 3
        ? { value: new Decimal(text.replace(',', '.')).toFixed() }
        : { errorKey: `validation.maxDecimalPlaces${maxDecimalPlaces}` };
    }
    if (ambiguousSeparator !== groupingSeparator || maxDecimalPlaces === 3) {
      return { errorKey: 'validation.numberAmbiguous' };
    }
  }

  if (maxDecimalPlaces < 3 && PARTLY_GROUPED_NUMBER.test(text)) {
    return { errorKey: 'validation.numberAmbiguous' };
  }

  const digits = normalizeDigits(text);
  if (digits === undefined) return { errorKey: 'validation.numberInvalid' };
  const value = new Decimal(digits);
  return value.decimalPlaces() > maxDecimalPlaces
    ? { errorKey: `validation.maxDecimalPlaces${maxDecimalPlaces}` }
    : { value: value.toFixed() };
}

/** Returns the text with which a field starts when the user edits the decimal string `value`. */
export function formatDecimalInput(value: string): string {
  return value.replace('.', getActiveLocale().decimalSeparator);
}
