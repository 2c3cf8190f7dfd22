import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { CorrectionRow } from '@/components/corrections/CorrectionRow';
import { MissedShiftButton } from '@/components/corrections/MissedShiftButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { useRole } from '@/hooks/useProfile';
import { useListCorrectionPagesInfiniteQuery } from '@/store/api/correctionsApi';
import { flattenPages } from '@/store/api/pagination';
import { t } from '@/utils/locale';

const FILTERS = ['all', 'pending', 'approved', 'rejected'] as const;
type Filter = (typeof FILTERS)[number];

export default function CorrectionsScreen(): ReactNode {
  const isOwner = useRole() === 'owner';
  const [filter, setFilter] = useState<Filter>(isOwner ? 'pending' : 'all');
  const query = useListCorrectionPagesInfiniteQuery(filter === 'all' ? {} : { status: filter });

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t(isOwner ? 'corrections.listTitle' : 'corrections.ownListTitle')} />
          <SegmentedControl
            label={t('shifts.chooseStatus')}
            options={FILTERS}
            getOptionLabel={(option) => t(`corrections.status.${option}`)}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={!isOwner && <MissedShiftButton />}
    >
      <GroupedList
        query={query}
        groups={[{ key: filter, items: flattenPages(query.currentData) }]}
        renderItem={(request) => <CorrectionRow request={request} />}
        emptyState={
          <EmptyState
            icon="clock-check-outline"
            title={t(`corrections.emptyTitles.${filter}`)}
            message={t(isOwner ? 'corrections.emptyMessage' : 'corrections.ownEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
