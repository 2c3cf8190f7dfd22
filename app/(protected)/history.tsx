import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { FilterBar } from '@/components/buttons/FilterBar';
import { FilterChip } from '@/components/buttons/FilterChip';
import { ScanButton } from '@/components/clock/ScanButton';
import { RecentCorrections } from '@/components/corrections/CorrectionSections';
import { MissedShiftButton } from '@/components/corrections/MissedShiftButton';
import { DateRangeFilter } from '@/components/dates/DateRangeFilter';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { HistoryRow } from '@/components/shifts/HistoryRow';
import { HistoryTotalsCard } from '@/components/shifts/HistoryTotalsCard';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useListOwnWorkDaysQuery, useListShiftsQuery } from '@/store/api/generatedApi';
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
  const [isVoidSelected, setIsVoidSelected] = useState(false);
  const query = useListShiftPagesInfiniteQuery({
    member: member.id,
    status: isVoidSelected ? 'void' : undefined,
    ...range,
  });
  const workDays = useListOwnWorkDaysQuery({ ...range }, { skip: isVoidSelected }).currentData
    ?.days;
  const voidPage = useListShiftsQuery({ member: member.id, status: 'void', limit: 1 }).currentData;
  const hasVoidShifts = Boolean(voidPage?.items.length);
  const shifts = flattenPages(query.currentData);
  const screenHeader = (
    <ScreenHeader title={t('shifts.historyTitle')}>
      <FilterChip
        label={t('corrections.listLink')}
        onPress={() => router.navigate('/corrections')}
      />
    </ScreenHeader>
  );

  if (!range && !hasVoidShifts && query.currentData && shifts.length === 0) {
    return (
      <Screen
        header={screenHeader}
        footer={
          <>
            <ScanButton />
            <MissedShiftButton />
          </>
        }
        onRefresh={query.refetch}
      >
        <RecentCorrections />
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
          <FilterBar>
            <DateRangeFilter
              range={range}
              onChange={setRange}
              onClear={() => setRange(undefined)}
            />
            {hasVoidShifts && (
              <FilterChip
                icon="cancel"
                label={t('shifts.status.void')}
                isSelected={isVoidSelected}
                onPress={() => setIsVoidSelected(!isVoidSelected)}
              />
            )}
          </FilterBar>
        </>
      }
      footer={<MissedShiftButton />}
    >
      <GroupedList
        query={query}
        header={
          <>
            {workDays && shifts.length > 0 && <HistoryTotalsCard days={workDays} />}
            {!range && !isVoidSelected && <RecentCorrections />}
          </>
        }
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
