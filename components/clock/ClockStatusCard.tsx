import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { useListShiftsQuery, type ShiftPage } from '@/store/api/generatedApi';
import { formatDuration, formatRecentDay, formatRecentTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { getShiftMinutes } from '@/utils/shifts';
import { joinDetails, NO_VALUE } from '@/utils/text';

interface ClockStatusCardProps {
  today: string;
  nowMs: number;
  /** Undefined until it has loaded. */
  minutesToday: number | undefined;
}

function describeLastShift(recentShifts: ShiftPage, today: string): string {
  const shift = recentShifts.items.find(({ status }) => status !== 'open');
  if (!shift) return t('clock.noLastShift');
  return joinDetails(
    formatRecentDay(shift.workDate, today),
    formatDuration(shift.durationMinutes ?? 0),
  );
}

export function ClockStatusCard({ today, nowMs, minutesToday }: ClockStatusCardProps): ReactNode {
  const { member, openShift } = useProfile();
  // At most one of the two newest shifts is open.
  const { currentData: recentShifts } = useListShiftsQuery({ member: member.id, limit: 2 });
  const openHistory = (): void => router.navigate('/history');

  return (
    <GradientCard
      gradient={openShift ? 'success' : 'neutral'}
      stats={[
        {
          label: t('dates.presets.today'),
          value: minutesToday === undefined ? NO_VALUE : formatDuration(minutesToday),
          onPress: openHistory,
        },
        {
          label: t('clock.lastShift'),
          value: recentShifts ? describeLastShift(recentShifts, today) : NO_VALUE,
          onPress: openHistory,
        },
      ]}
    >
      <View style={styles.status}>
        <Icon name={openShift ? 'check-circle' : 'clock-outline'} color="onGradient" />
        <AppText variant="bodyMedium" color="onGradient" style={styles.statusText}>
          {openShift
            ? t('clock.clockedInStatus', {
                storeName: openShift.storeName,
                time: formatRecentTime(openShift.clockIn, today),
              })
            : t('clock.readyToStart')}
        </AppText>
      </View>
      <AppText variant={openShift ? 'display' : 'title'} color="onGradient">
        {openShift ? formatDuration(getShiftMinutes(openShift, nowMs)) : t('clock.notClockedIn')}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
