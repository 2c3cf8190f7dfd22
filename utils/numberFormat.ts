import { Decimal } from 'decimal.js';

import { getActiveLocale, t } from './locale';
import { NO_VALUE } from './text';

const MINUS_SIGN = '−';

const COMPACT_UNITS = [
  { name: 'billions', size: 1e9 },
  { name: 'millions', size: 1e6 },
  { name: 'thousands', size: 1e3 },
] as const;

interface CurrencyFormat {
  /** How the phone writes the amount 1, such as `£1` or `1 €`. */
  template: string;
  decimalPlaces: 0 | 2;
}

const currencyFormatCache = new Map<string, CurrencyFormat>();

function getCurrencyFormat(currency: string): CurrencyFormat {
  const { languageTag } = getActiveLocale();
  const cacheKey = `${languageTag}/${currency}`;
  const options: Intl.NumberFormatOptions = { style: 'currency', currency };
  const format = currencyFormatCache.get(cacheKey) ?? {
    template: (1).toLocaleString(languageTag, {
      ...options,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }),
    decimalPlaces:
      new Intl.NumberFormat(languageTag, options).resolvedOptions().maximumFractionDigits === 0
        ? 0
        : 2,
  };
  currencyFormatCache.set(cacheKey, format);
  return format;
}

export function getCurrencyDecimalPlaces(currency: string): 0 | 2 {
  return getCurrencyFormat(currency).decimalPlaces;
}

/** Formats with the phone's separators. Without `decimalPlaces`, trailing zeros are dropped. */
export function formatDecimal(value: Decimal.Value, decimalPlaces?: number): string {
  const { decimalSeparator, groupingSeparator } = getActiveLocale();
  const [integer = '', fraction] = new Decimal(value).toFixed(decimalPlaces).split('.');
  const groupedInteger = integer
    .replace('-', MINUS_SIGN)
    .replace(/(\d)(?=(\d{3})+$)/g, `$1${groupingSeparator}`);
  return fraction ? groupedInteger + decimalSeparator + fraction : groupedInteger;
}

/** Adds the currency sign to `digits`, and a minus sign if `value` is negative. */
function addSigns(digits: string, value: Decimal, currency: string): string {
  const text = getCurrencyFormat(currency).template.replace(/\p{Nd}/u, digits);
  return value.lessThan(0) ? MINUS_SIGN + text : text;
}

export function getCurrencySign(currency: string): string {
  return getCurrencyFormat(currency)
    .template.replace(/\p{Nd}/u, '')
    .trim();
}

/**
 * Omits the minor units if they are zero. Intl supplies only the currency sign and its position,
 * because on Hermes it accepts amounts only as floating-point numbers.
 */
export function formatMoney(amount: string, currency: string): string {
  const value = new Decimal(amount);
  return addSigns(formatDecimal(value.abs(), value.isInteger() ? 0 : 2), value, currency);
}

/** Abbreviates a round value of a chart's axis, such as `£1.5k`. */
export function formatCompactMoney(amount: number, currency: string): string {
  const value = new Decimal(amount);
  const unit = COMPACT_UNITS.find(({ size }) => value.abs().greaterThanOrEqualTo(size));
  const digits = formatDecimal(value.abs().dividedBy(unit?.size ?? 1));
  return addSigns(
    unit ? t(`finance.compact.${unit.name}`, { value: digits }) : digits,
    value,
    currency,
  );
}

/** `percent` is null if the base of the percentage is zero. */
export function formatPercent(percent: Decimal.Value | null): string {
  return percent === null ? NO_VALUE : t('finance.percent', { value: formatDecimal(percent) });
}
