import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { AppText } from '@/components/text/AppText';
import { useServerTimeMs } from '@/hooks/useTime';
import { useGetAttendanceQuery, useListMembersQuery, type Store } from '@/store/api/generatedApi';
import { formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { NO_VALUE } from '@/utils/text';
import { formatUtcOffset } from '@/utils/timezones';
import { getWallClock } from '@/utils/wallClock';

function formatPeopleCount(count: number | undefined): string {
  return count === undefined ? NO_VALUE : t('shifts.peopleCount', { count });
}

export function StoreSummaryCard({ store }: { store: Store }): ReactNode {
  const { id, name, address, archived, utcOffsetMinutes } = store;
  const nowMs = useServerTimeMs();
  const attendance = useGetAttendanceQuery({ id }).currentData;
  const memberCount = useListMembersQuery({ store: id, limit: 1 }).currentData?.totalCount;
  const openShiftCount = attendance?.shifts.filter(({ status }) => status === 'open').length;

  return (
    <GradientCard
      gradient={archived ? 'neutral' : 'brand'}
      stats={[
        {
          label: t('shifts.inNow'),
          value: formatPeopleCount(openShiftCount),
          onPress: () => router.navigate(`/attendance?store=${id}`),
        },
        {
          label: t('team.title'),
          value: formatPeopleCount(memberCount),
          onPress: () => router.navigate(`/team?store=${id}`),
        },
        {
          label: t('stores.localTime', { offset: formatUtcOffset(utcOffsetMinutes) }),
          value: formatTime(getWallClock(nowMs, utcOffsetMinutes)),
        },
      ]}
    >
      <View>
        <AppText role="heading" variant="title" color="onGradient">
          {name}
        </AppText>
        {address !== '' && (
          <AppText variant="note" color="onGradient">
            {address}
          </AppText>
        )}
      </View>
    </GradientCard>
  );
}
