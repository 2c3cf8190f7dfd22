import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeadlineFigure } from '@/components/cards/HeadlineFigure';
import { RangeStepper } from '@/components/dates/RangeStepper';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useIsNarrow } from '@/hooks/useLayoutSize';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import type { FinanceEntryKind, FinanceFigures, FinanceSummary } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { getRangeType } from '@/utils/calendarRanges';
import { isDateInRange } from '@/utils/dateRanges';
import { t } from '@/utils/locale';
import { formatMoney, formatPercent } from '@/utils/numberFormat';
import { NO_VALUE } from '@/utils/text';

import { GradientCard } from '../cards/GradientCard';
import type { Stat } from '../cards/StatRow';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

import { describeChange } from './describeChange';
import { FormulaSheet } from './FormulaSheet';

interface FinanceSummaryCardProps {
  /** Undefined until it has loaded. The card stays, so that the range can be changed meanwhile. */
  summary: FinanceSummary | undefined;
  filter: FinanceFilter;
  onRangeChange: (range: DateRange) => void;
}

export function FinanceSummaryCard({
  summary,
  filter,
  onRangeChange,
}: FinanceSummaryCardProps): ReactNode {
  const { currency } = useProfile().organisation;
  const isNarrow = useIsNarrow();
  const calendar = useCalendar();
  const rangeType = getRangeType(filter, calendar);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openFormulas = (): void => setIsSheetOpen(summary !== undefined);
  const openEntries = (kind: FinanceEntryKind): void =>
    router.navigate({ pathname: '/finance/entries', params: { ...filter, kind } });
  const describeFigure = (name: keyof FinanceFigures): Stat => ({
    label: t(`finance.figures.${name}`),
    value: summary ? formatMoney(summary.totals[name], currency) : NO_VALUE,
  });
  const profitChange =
    summary?.comparison && describeChange('profit', summary.comparison, currency);

  return (
    <>
      <GradientCard
        gradient="neutral"
        stats={[
          { ...describeFigure('sales'), onPress: () => openEntries('sale') },
          { ...describeFigure('expenses'), onPress: () => openEntries('expense') },
          {
            ...describeFigure('wages'),
            onPress: () => router.navigate({ pathname: '/finance/wages', params: filter }),
          },
        ]}
      >
        <RangeStepper range={filter} onChange={onRangeChange} />
        <View style={styles.figures}>
          <View style={styles.row}>
            <HeadlineFigure
              {...describeFigure('profit')}
              {...(isDateInRange(calendar.today, filter) && { label: t('finance.profitSoFar') })}
              variant="title"
              icon="information-outline"
              onPress={openFormulas}
            />
            <HeadlineFigure
              {...describeFigure('cashFlow')}
              variant="figure"
              align={isNarrow ? 'stretch' : 'flex-end'}
              icon="information-outline"
              onPress={openFormulas}
            />
          </View>
          <View style={styles.row}>
            {profitChange && (
              <View style={styles.change}>
                <Icon name={profitChange.icon} size={16} color="onGradient" />
                <AppText variant="caption" color="onGradient" style={styles.changeText}>
                  {t(`finance.change.${rangeType}`, { change: profitChange.label })}
                </AppText>
              </View>
            )}
            {summary && (
              <AppText variant="caption" color="onGradient">
                {summary.wageSharePercent === null
                  ? t('finance.noSales')
                  : t('finance.wageShareSummary', {
                      percent: formatPercent(summary.wageSharePercent),
                    })}
              </AppText>
            )}
          </View>
        </View>
      </GradientCard>
      {isSheetOpen && summary && (
        <FormulaSheet summary={summary} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.xs },
  row: {
    minHeight: TEXT_VARIANTS.caption.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  change: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  changeText: { flexShrink: 1 },
});
