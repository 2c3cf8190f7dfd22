import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { GradientCard } from '@/components/cards/GradientCard';
import { AppText } from '@/components/text/AppText';
import type { Shift } from '@/types/api';
import { sumValues } from '@/utils/collections';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { getShiftMinutes } from '@/utils/shifts';

interface AttendanceSummaryCardProps {
  storeId: string;
  shifts: Shift[];
  today: string;
  nowMs: number;
}

export function AttendanceSummaryCard({
  storeId,
  shifts,
  today,
  nowMs,
}: AttendanceSummaryCardProps): ReactNode {
  const presentCount = shifts.filter(({ status }) => status === 'open').length;
  const memberCount = new Set(shifts.map(({ memberId }) => memberId)).size;
  // A shift's hours belong to its clock-in store and work date.
  const ownShifts = shifts.filter((shift) => shift.storeId === storeId && shift.workDate === today);
  const totalMinutes = sumValues(ownShifts, (shift) => getShiftMinutes(shift, nowMs));

  return (
    <GradientCard
      gradient="brand"
      stats={[
        { label: t('shifts.haveLeft'), value: String(memberCount - presentCount) },
        { label: t('shifts.hoursToday'), value: formatDuration(totalMinutes) },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.headline}>
          <AppText variant="caption" color="onGradient">
            {t('shifts.inStoreNow')}
          </AppText>
          <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
            {t('shifts.peopleCount', { count: presentCount })}
          </AppText>
        </View>
        <IconButton
          icon="qrcode"
          label={t('station.open')}
          variant="onGradient"
          onPress={() => router.navigate('/station')}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  headline: { flex: 1 },
});
