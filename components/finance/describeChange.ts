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

  // A previous figure near zero gives a very large percentage, so from 100% the amount is shown.
  const isPercentUseful = percent !== null && Decimal.abs(percent).lessThan(100);
  const text = isPercentUseful ? formatPercent(percent) : formatMoney(amount, currency);
  // Costs rise and fall with sales, so their change has a neutral tone.
  const isCost = name === 'expenses' || name === 'wages';
  return sign > 0
    ? { label: `+${text}`, icon: 'trending-up', tone: isCost ? 'neutral' : 'success' }
    : { label: text, icon: 'trending-down', tone: isCost ? 'neutral' : 'danger' };
}
