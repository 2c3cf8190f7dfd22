import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { MyDeliveriesRow } from '@/components/drafts/MyDeliveriesRow';
import { Banner } from '@/components/feedback/Banner';
import { Skeleton } from '@/components/feedback/Skeleton';
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner';
import { IconTile } from '@/components/icons/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar, useServerTimeMs } from '@/hooks/useTime';
import { useGetProfileQuery, useListOwnWorkDaysQuery } from '@/store/api/generatedApi';
import { sumValues } from '@/utils/collections';
import { getWeekRange } from '@/utils/dateRanges';
import { t } from '@/utils/locale';
import { getDailyMinutes } from '@/utils/shifts';

import { ClockStatusCard } from './ClockStatusCard';
import { ScanButton } from './ScanButton';
import { WeekHoursCard } from './WeekHoursCard';

/** The member's own status and hours: Employee Home, the manager's Me tab and the owner's My Clock. */
export function ClockHomeScreen({ header }: { header: ReactNode }): ReactNode {
  const { openShift } = useProfile();
  const { today, weekStartsOn } = useCalendar();
  const nowMs = useServerTimeMs();
  const week = getWeekRange(today, weekStartsOn);
  const profileQuery = useGetProfileQuery();
  const weekQuery = useListOwnWorkDaysQuery(week);
  const workDays = weekQuery.currentData?.days;
  const days = workDays && getDailyMinutes(week, workDays, openShift, nowMs);

  return (
    <Screen
      header={header}
      footer={<ScanButton />}
      onRefresh={() => Promise.all([profileQuery.refetch(), weekQuery.refetch()])}
    >
      <StaleDataBanner error={profileQuery.error ?? weekQuery.error} />
      <ClockStatusCard
        today={today}
        nowMs={nowMs}
        minutesToday={days?.find(({ date }) => date === today)?.minutes}
      />
      {openShift?.needsAttention && (
        <Banner tone="warning" icon="clock-alert-outline" message={t('clock.staleShiftWarning')} />
      )}
      {days && <WeekHoursCard days={days} today={today} />}
      {!days && !weekQuery.error && <Skeleton height={146} />}
      <Card variant="rows">
        <ListRow
          leading={<IconTile icon="history" tone="info" />}
          title={t('clock.history')}
          subtitle={
            workDays &&
            t('clock.shiftsThisWeek', { count: sumValues(workDays, (day) => day.shiftCount) })
          }
          onPress={() => router.navigate('/history')}
        />
        <ListRow
          leading={<IconTile icon="package-variant-closed-plus" />}
          title={t('drafts.newTitle')}
          subtitle={t('drafts.newHint')}
          onPress={() => router.navigate('/drafts/new')}
        />
        <MyDeliveriesRow />
      </Card>
    </Screen>
  );
}
