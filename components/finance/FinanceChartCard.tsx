import { Decimal } from 'decimal.js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import type { FinanceSummary } from '@/types/api';
import type { DateRange } from '@/types/dates';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

import { Card } from '../cards/Card';
import { AppText } from '../text/AppText';

import { buildChartColumns } from './buildChartColumns';
import { CHART_SERIES, FinanceChart } from './FinanceChart';

interface FinanceChartCardProps {
  summary: FinanceSummary;
  range: DateRange;
}

export function FinanceChartCard({ summary, range }: FinanceChartCardProps): ReactNode {
  const colors = useColors();
  const { currency } = useProfile().organisation;
  const columns = buildChartColumns(summary, range, useCalendar());
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const selectedColumn = selectedIndex === undefined ? undefined : columns[selectedIndex];

  if (Object.values(summary.totals).every((amount) => new Decimal(amount).isZero())) return null;

  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="bodyMedium" style={styles.title}>
          {selectedColumn?.title ??
            t(`finance.chartTitles.${range.from === range.to ? 'store' : summary.chartBucketSize}`)}
        </AppText>
        <View style={styles.legend}>
          {CHART_SERIES.map(({ name, color }) => (
            <View key={name} accessible style={styles.series}>
              <View style={styles.seriesName}>
                <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                <AppText variant="caption" color="textMuted">
                  {t(`finance.figures.${name}`)}
                </AppText>
              </View>
              {selectedColumn && (
                <AppText
                  variant="label"
                  color={new Decimal(selectedColumn[name]).lessThan(0) ? 'danger' : 'text'}
                >
                  {formatMoney(selectedColumn[name], currency)}
                </AppText>
              )}
            </View>
          ))}
        </View>
      </View>
      <FinanceChart
        columns={columns}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedIndex(index === selectedIndex ? undefined : index)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Has room for the selected values, so that the bars do not move when one is pressed.
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexBasis: '35%' },
  legend: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  series: { alignItems: 'flex-end' },
  seriesName: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.full },
});
