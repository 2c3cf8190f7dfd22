import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { groupByDay } from '@/components/lists/groupByDay';
import { GroupedList } from '@/components/lists/GroupedList';
import { ShiftListHeader } from '@/components/shifts/ShiftListHeader';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { useShiftFilter } from '@/hooks/shifts/useShiftFilter';
import { useShiftList } from '@/hooks/shifts/useShiftList';
import { useCalendar } from '@/hooks/useTime';
import { t } from '@/utils/locale';

export default function ShiftsScreen(): ReactNode {
  const { filter, updateFilter, clearFilter } = useShiftFilter();
  const { query, attentionShifts, otherShifts } = useShiftList(filter);
  const { today } = useCalendar();

  return (
    <Screen
      isScrollable={false}
      header={<ShiftListHeader filter={filter} onChange={updateFilter} />}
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
          ...groupByDay(otherShifts, ({ workDate }) => workDate, today),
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
              <Button label={t('shifts.showAllShifts')} variant="secondary" onPress={clearFilter} />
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
