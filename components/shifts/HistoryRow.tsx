import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import type { Shift } from '@/types/api';
import { formatDate, formatDuration } from '@/utils/dateFormat';
import { formatShiftStores, formatShiftTimes, getShiftOriginLabel } from '@/utils/shifts';
import { joinDetails } from '@/utils/text';

import { ShiftStatusChip } from './ShiftStatusChip';

export function HistoryRow({ shift }: { shift: Shift }): ReactNode {
  return (
    <ListRow
      leading={
        <View style={styles.date}>
          <AppText variant="caption" color="textMuted">
            {formatDate(shift.workDate, 'weekday')}
          </AppText>
          <AppText variant="figure">{formatDate(shift.workDate, 'day')}</AppText>
        </View>
      }
      title={formatShiftTimes(shift)}
      subtitle={joinDetails(formatShiftStores(shift), getShiftOriginLabel(shift))}
      value={shift.durationMinutes === null ? undefined : formatDuration(shift.durationMinutes)}
      trailing={<ShiftStatusChip shift={shift} />}
      onPress={() => router.navigate(`/shifts/${shift.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 36, alignItems: 'center' },
});
