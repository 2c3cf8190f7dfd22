import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { sumValues } from '@/utils/collections';
import { formatDate, formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import type { DayMinutes } from '@/utils/shifts';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const FULL_DAY_MINUTES = 8 * 60;

export function WeekHoursCard({ days, today }: { days: DayMinutes[]; today: string }): ReactNode {
  const colors = useColors();
  const scaleMinutes = Math.max(FULL_DAY_MINUTES, ...days.map(({ minutes }) => minutes));

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="bodyMedium">{t('dates.presets.thisWeek')}</AppText>
        <AppText variant="bodyMedium">
          {formatDuration(sumValues(days, (day) => day.minutes))}
        </AppText>
      </View>
      <View style={styles.bars}>
        {days.map(({ date, minutes }) => {
          const height = Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT);
          const workedColor = date === today ? colors.success : colors.chartAccent;
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formatDate(date, 'full')}: ${formatDuration(minutes)}`}
              style={styles.day}
            >
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { height, backgroundColor: minutes > 0 ? workedColor : colors.surfaceMuted },
                  ]}
                />
              </View>
              <AppText
                variant="caption"
                color={date === today ? 'text' : 'textMuted'}
                align="center"
              >
                {formatDate(date, 'weekdayInitial')}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    justifyContent: 'space-between',
  },
  bars: { flexDirection: 'row', gap: SPACING.md },
  day: { flex: 1, gap: SPACING.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 6 },
});
