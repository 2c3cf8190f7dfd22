import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { GroupedList } from '@/components/lists/GroupedList';
import { ShiftListHeader } from '@/components/shifts/ShiftListHeader';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { useShiftList } from '@/hooks/shifts/useShiftList';
import { useCalendar } from '@/hooks/useTime';
import type { ListShiftsApiArg } from '@/types/api';
import { groupItems } from '@/utils/collections';
import { formatDayHeading } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

export default function ShiftsScreen(): ReactNode {
  const { store, member, status, from, to } =
    useLocalSearchParams<Pick<ListShiftsApiArg, 'store' | 'member' | 'status' | 'from' | 'to'>>();
  const [filter, setFilter] = useState<ListShiftsApiArg>({ store, member, status, from, to });
  const { query, attentionShifts, otherShifts } = useShiftList(filter);
  const { today } = useCalendar();

  return (
    <Screen
      isScrollable={false}
      header={
        <ShiftListHeader
          filter={filter}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
      }
      footer={
        <Button
          label={t('shiftEditor.addShift')}
          icon="plus"
          onPress={() =>
            router.navigate({
              pathname: '/shifts/new',
              params: { store: filter.store, member: filter.member },
            })
          }
        />
      }
    >
      <GroupedList
        query={query}
        groups={[
          {
            key: 'attention',
            header: { title: t('shifts.needsAttention') },
            items: attentionShifts,
          },
          ...groupItems(otherShifts, ({ workDate }) => workDate).map((day) => ({
            ...day,
            header: { title: formatDayHeading(day.key, today) },
          })),
        ]}
        renderItem={(shift) => (
          <ShiftRow shift={shift} displayedDate={shift.needsAttention ? today : undefined} />
        )}
        emptyState={
          Object.values(filter).some(Boolean) ? (
            <EmptyState
              icon="calendar-search"
              title={t('shifts.noFilterMatchesTitle')}
              message={t('shifts.noFilterMatchesMessage')}
            >
              <Button
                label={t('shifts.showAllShifts')}
                variant="secondary"
                onPress={() => setFilter({})}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('shifts.emptyTitle')}
              message={t('shifts.listEmptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
