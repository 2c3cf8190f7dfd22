import { Decimal } from 'decimal.js';

import type { FinanceFigures, FinanceSummary } from '@/types/api';
import { formatMoney, formatPercent } from '@/utils/numberFormat';

import type { StatusAppearance } from '../feedback/StatusChip';

/** Describes a figure's change from the previous period, as a percentage or an amount. */
export function describeChange(
  name: keyof FinanceFigures,
  { changes }: NonNullable<FinanceSummary['comparison']>,
  currency: string,
): Required<StatusAppearance> & { label: string } {
  const { amount, percent } = changes[name];
  const sign = new Decimal(amount).comparedTo(0);
  if (sign === 0) return { label: formatPercent(0), icon: 'trending-neutral', tone: 'neutral' };

  // A percentage of a figure near zero is huge and says little.
  const isPercentUseful = percent !== null && Decimal.abs(percent).lessThan(100);
  const text = isPercentUseful ? formatPercent(percent) : formatMoney(amount, currency);
  // Costs rise and fall with sales, so their direction is neither good nor bad.
  const isCost = name === 'expenses' || name === 'wages';
  return sign > 0
    ? { label: `+${text}`, icon: 'trending-up', tone: isCost ? 'neutral' : 'success' }
    : { label: text, icon: 'trending-down', tone: isCost ? 'neutral' : 'danger' };
}
