import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { GradientCard } from '@/components/cards/GradientCard';
import { Avatar } from '@/components/icons/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import type { GradientName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useServerTimeMs } from '@/hooks/useTime';
import type { Shift } from '@/types/api';
import { formatDate, formatDuration, formatRecentTime, formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatShiftStores, getShiftMinutes, getShiftOriginLabel } from '@/utils/shifts';
import { joinDetails, NO_VALUE } from '@/utils/text';

import { ShiftStatusChip } from './ShiftStatusChip';

function getShiftGradient({ needsAttention, status }: Shift): GradientName {
  if (needsAttention) return 'brand';
  return status === 'open' ? 'success' : 'neutral';
}

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  const nowMs = useServerTimeMs();
  const { clockIn, clockOut, status } = shift;
  const isVoid = status === 'void';
  // A shift that was voided while open has no end, and must not keep counting.
  const minutes = isVoid ? (shift.durationMinutes ?? 0) : getShiftMinutes(shift, nowMs);

  return (
    <>
      <GradientCard
        gradient={getShiftGradient(shift)}
        stats={[
          { label: t('shifts.clockIn'), value: formatTime(clockIn) },
          {
            label: t('shifts.clockOut'),
            value: clockOut ? formatRecentTime(clockOut, clockIn) : NO_VALUE,
          },
        ]}
      >
        <View>
          <View style={styles.heading}>
            <AppText variant="label" color="onGradient">
              {formatDate(shift.workDate, 'mediumWithYear')}
            </AppText>
            <ShiftStatusChip shift={shift} />
          </View>
          <AppText variant="display" color="onGradient" style={isVoid && styles.voidDuration}>
            {formatDuration(minutes)}
          </AppText>
        </View>
      </GradientCard>
      <Card variant="rows">
        <ListRow
          leading={<Avatar name={shift.memberName} />}
          title={shift.memberName}
          subtitle={joinDetails(formatShiftStores(shift), getShiftOriginLabel(shift))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  voidDuration: { textDecorationLine: 'line-through' },
});
