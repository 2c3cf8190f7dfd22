import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { GradientCard } from '@/components/cards/GradientCard';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useGetPendingDeliveryCountQuery, type Shift } from '@/store/api/generatedApi';
import { sumValues } from '@/utils/collections';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { getShiftMinutes } from '@/utils/shifts';
import { NO_VALUE } from '@/utils/text';

interface AttendanceSummaryCardProps {
  storeId: string;
  shifts: Shift[];
  today: string;
  nowMs: number;
  onOpenStation: () => void;
}

export function AttendanceSummaryCard({
  storeId,
  shifts,
  today,
  nowMs,
  onOpenStation,
}: AttendanceSummaryCardProps): ReactNode {
  const pendingCounts = useGetPendingDeliveryCountQuery().currentData?.stores;
  const deliveryCount =
    pendingCounts?.find((count) => count.storeId === storeId)?.deliveryCount ?? 0;
  const presentCount = shifts.filter(({ status }) => status === 'open').length;
  const memberCount = new Set(shifts.map(({ memberId }) => memberId)).size;
  // A shift's hours belong to its clock-in store and work date.
  const ownShifts = shifts.filter((shift) => shift.storeId === storeId && shift.workDate === today);
  const totalMinutes = sumValues(ownShifts, (shift) => getShiftMinutes(shift, nowMs));

  function openDeliveries(): void {
    // From a screen above the tabs, `navigate` alone would push a second tab navigator.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(`/deliveries?store=${storeId}&status=submitted`);
  }

  return (
    <GradientCard
      gradient="brand"
      stats={[
        { label: t('shifts.haveLeft'), value: String(memberCount - presentCount) },
        { label: t('shifts.hoursToday'), value: formatDuration(totalMinutes) },
        {
          label: t('shifts.toVerify'),
          value: pendingCounts ? t('shifts.deliveryCount', { count: deliveryCount }) : NO_VALUE,
          onPress: openDeliveries,
        },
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
          onPress={onOpenStation}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headline: { flex: 1 },
});
