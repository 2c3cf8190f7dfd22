import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ChipRow } from '@/components/buttons/ChipRow';
import { ScanButton } from '@/components/clock/ScanButton';
import { DateRangeFilter } from '@/components/dates/DateRangeFilter';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { HistoryRow } from '@/components/shifts/HistoryRow';
import { HistoryTotalsCard } from '@/components/shifts/HistoryTotalsCard';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useListOwnWorkDaysQuery } from '@/store/api/generatedApi';
import { flattenPages } from '@/store/api/pagination';
import { useListShiftPagesInfiniteQuery } from '@/store/api/shiftsApi';
import type { DateRange } from '@/types/dates';
import { groupItems } from '@/utils/collections';
import { formatDuration } from '@/utils/dateFormat';
import { describeDateRange, getWeekRange } from '@/utils/dateRanges';
import { t } from '@/utils/locale';
import { sumWorkedMinutes } from '@/utils/shifts';

export default function HistoryScreen(): ReactNode {
  const { member } = useProfile();
  const calendar = useCalendar();
  const [range, setRange] = useState<DateRange>();
  const query = useListShiftPagesInfiniteQuery({ member: member.id, ...range });
  const workDays = useListOwnWorkDaysQuery({ ...range }).currentData?.days;
  const shifts = flattenPages(query.currentData);
  const screenHeader = <ScreenHeader title={t('shifts.historyTitle')} />;

  if (!range && query.currentData && shifts.length === 0) {
    return (
      <Screen header={screenHeader} footer={<ScanButton />} onRefresh={query.refetch}>
        <EmptyState
          icon="calendar-blank-outline"
          title={t('shifts.emptyTitle')}
          message={t('shifts.emptyMessage')}
        />
      </Screen>
    );
  }

  const weeks = groupItems(
    shifts,
    ({ workDate }) => getWeekRange(workDate, calendar.weekStartsOn).from,
  ).map((group) => {
    const week = getWeekRange(group.key, calendar.weekStartsOn);
    const detail = workDays && formatDuration(sumWorkedMinutes(workDays, week));
    return { ...group, header: { title: describeDateRange(week, calendar), detail } };
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          {screenHeader}
          <ChipRow>
            <DateRangeFilter
              range={range}
              onChange={setRange}
              onClear={() => setRange(undefined)}
            />
          </ChipRow>
        </>
      }
    >
      <GroupedList
        query={query}
        header={workDays && shifts.length > 0 && <HistoryTotalsCard days={workDays} />}
        groups={weeks}
        renderItem={(shift) => <HistoryRow shift={shift} />}
        emptyState={
          <EmptyState
            icon="calendar-search"
            title={t('shifts.noMatchesTitle')}
            message={t('shifts.noMatchesMessage')}
          >
            <Button
              label={t('shifts.showAllDates')}
              variant="secondary"
              onPress={() => setRange(undefined)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
