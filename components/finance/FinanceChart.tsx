import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { useProfile } from '@/hooks/useProfile';
import { calculateChartScale } from '@/utils/chartScale';
import { t } from '@/utils/locale';
import { formatCompactMoney, formatMoney } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';

import type { ChartColumn } from './buildChartColumns';

export const CHART_SERIES = [
  { name: 'cashFlow', color: 'chartAccent', lossColor: 'chartAccent' },
  { name: 'profit', color: 'success', lossColor: 'danger' },
] as const;

const PLOT_HEIGHT = 120;
/** The space that the library leaves above the top grid line. The same is left below the plot. */
const PLOT_MARGIN = 10;
const AXIS_WIDTH = 44;
const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_RATIO = 0.3;
const LABEL_CHARACTER_WIDTH = 7;
const MAX_LABEL_WIDTH = 64;
const DIMMED_OPACITY = 0.3;

interface FinanceChartProps {
  columns: ChartColumn[];
  selectedIndex: number | undefined;
  onSelect: (columnIndex: number) => void;
}

function Bars({
  columns,
  selectedIndex,
  columnWidth,
}: Omit<FinanceChartProps, 'onSelect'> & { columnWidth: number }): ReactNode {
  const colors = useColors();
  const { currency } = useProfile().organisation;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const barGap = barWidth / 6;
  const columnGap = columnWidth - 2 * barWidth - barGap;

  const bars = columns.flatMap((column, columnIndex) =>
    CHART_SERIES.map(({ name, color, lossColor }, seriesIndex) => {
      const value = Number(column[name]);
      const isDimmed =
        selectedIndex === undefined ? column.isFuture : selectedIndex !== columnIndex;
      return {
        value,
        frontColor: colors[value < 0 ? lossColor : color],
        spacing: seriesIndex === 0 ? barGap : columnGap,
        barStyle: { opacity: isDimmed ? DIMMED_OPACITY : 1 },
      };
    }),
  );
  const { stepValue, positiveSectionCount, negativeSectionCount } = calculateChartScale(
    bars.map(({ value }) => value),
  );
  const { fontFamily, fontSize } = TEXT_VARIANTS.chip;

  return (
    <BarChart
      // An empty bar makes the leading gap, because the library can apply `initialSpacing` twice.
      data={[{ value: 0, barWidth: columnGap / 2, spacing: 0 }, ...bars]}
      width={columnWidth * columns.length}
      barWidth={barWidth}
      barBorderRadius={Math.min(SPACING.xs, barWidth / 3)}
      initialSpacing={0}
      endSpacing={0}
      stepValue={stepValue}
      stepHeight={PLOT_HEIGHT / (positiveSectionCount + negativeSectionCount)}
      maxValue={stepValue * positiveSectionCount}
      noOfSections={positiveSectionCount}
      mostNegativeValue={-stepValue * negativeSectionCount}
      noOfSectionsBelowXAxis={negativeSectionCount}
      formatYLabel={(label) => formatCompactMoney(Number(label), currency)}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisExtraHeight={PLOT_MARGIN}
      yAxisThickness={0}
      yAxisTextStyle={{ fontFamily, fontSize, width: AXIS_WIDTH, color: colors.textMuted }}
      allowFontScaling={false}
      xAxisColor={negativeSectionCount > 0 ? colors.textMuted : colors.border}
      rulesType="solid"
      rulesColor={colors.border}
      disableScroll
      disablePress
    />
  );
}

/** Skips labels at a regular interval where they would overlap or leave the chart. */
function AxisLabels({
  columns,
  columnWidth,
}: {
  columns: ChartColumn[];
  columnWidth: number;
}): ReactNode {
  const maxLength = Math.max(...columns.map(({ axisLabel }) => axisLabel.length));
  const interval = Math.ceil(
    Math.min(MAX_LABEL_WIDTH, maxLength * LABEL_CHARACTER_WIDTH + SPACING.xs) / columnWidth,
  );
  const width = interval * columnWidth;

  return columns.map(
    ({ axisLabel }, columnIndex) =>
      columnIndex % interval === 0 &&
      columnIndex + (interval + 1) / 2 <= columns.length && (
        <AppText
          key={columnIndex}
          variant="chip"
          color="textMuted"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.axisLabel,
            { width, left: AXIS_WIDTH + (columnIndex + 0.5) * columnWidth - width / 2 },
          ]}
        >
          {axisLabel}
        </AppText>
      ),
  );
}

export function FinanceChart({ columns, selectedIndex, onSelect }: FinanceChartProps): ReactNode {
  const { currency } = useProfile().organisation;
  const [width, setWidth] = useState(0);
  const columnWidth = (width - AXIS_WIDTH) / columns.length;

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.drawing}>
        {columnWidth > 0 && (
          <>
            <Bars columns={columns} selectedIndex={selectedIndex} columnWidth={columnWidth} />
            <AxisLabels columns={columns} columnWidth={columnWidth} />
          </>
        )}
      </View>
      {/* A short bar is too small to press, so its whole column is the touch target. */}
      <View style={styles.columns}>
        {columns.map((column, columnIndex) => (
          <Touchable
            key={columnIndex}
            aria-label={joinDetails(
              column.title,
              ...CHART_SERIES.map(
                ({ name }) =>
                  `${t(`finance.figures.${name}`)}: ${formatMoney(column[name], currency)}`,
              ),
            )}
            aria-selected={columnIndex === selectedIndex}
            onPress={() => onSelect(columnIndex)}
            style={styles.column}
          >
            <View />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    height: PLOT_HEIGHT + 2 * PLOT_MARGIN + TEXT_VARIANTS.chip.lineHeight,
    pointerEvents: 'none',
  },
  axisLabel: { position: 'absolute', bottom: 0 },
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: 0,
    flexDirection: 'row',
  },
  column: { flex: 1, borderRadius: SPACING.sm },
});
