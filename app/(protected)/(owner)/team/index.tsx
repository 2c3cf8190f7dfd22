import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { FilterBar } from '@/components/buttons/FilterBar';
import { FilterChip } from '@/components/buttons/FilterChip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/inputs/SearchField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GroupedList } from '@/components/lists/GroupedList';
import { MemberRow } from '@/components/members/MemberRow';
import { StoreFilter } from '@/components/stores/StoreFilter';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useInvitationPolling } from '@/hooks/members/useInvitationPolling';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useStoreFilter } from '@/hooks/useRouteFilters';
import { useListMemberPagesInfiniteQuery } from '@/store/api/membersApi';
import { flattenPages } from '@/store/api/pagination';
import type { MemberStatus } from '@/types/api';
import { t } from '@/utils/locale';

const STATUS_FILTERS = [undefined, 'active', 'invited', 'deactivated'] as const;

export default function TeamScreen(): ReactNode {
  const { stores, storeId, setStoreId } = useStoreFilter();
  const [status, setStatus] = useState<MemberStatus>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_NAME_LENGTH));
  const query = useListMemberPagesInfiniteQuery(
    { search, status, store: storeId },
    { refetchOnMountOrArgChange: true },
  );
  // The previous results stay in place while the next search loads.
  const results = query.error ? query.currentData : query.data;
  const members = flattenPages(results);
  useInvitationPolling(members, query.refetch);

  function clearFilters(): void {
    setStoreId(undefined);
    setStatus(undefined);
    setSearchText('');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('team.title')}>
            {stores.length > 0 && (
              <StoreFilter
                stores={stores}
                storeId={storeId}
                onChange={setStoreId}
                onClear={() => setStoreId(undefined)}
              />
            )}
          </ScreenHeader>
          <SearchField label={t('team.search')} value={searchText} onChange={setSearchText} />
        </>
      }
      footer={
        <Button
          label={t('team.invitation.invite')}
          icon="account-plus-outline"
          onPress={() => router.navigate({ pathname: '/team/invite', params: { store: storeId } })}
        />
      }
    >
      <GroupedList
        query={query}
        header={
          <FilterBar>
            {STATUS_FILTERS.map((option) => (
              <FilterChip
                key={option ?? 'all'}
                label={t(option ? `team.status.${option}` : 'team.everyone')}
                isSelected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </FilterBar>
        }
        groups={[
          {
            key: 'members',
            header: {
              title: t('shifts.peopleCount', { count: results?.pages[0]?.totalCount ?? 0 }),
            },
            items: members,
          },
        ]}
        renderItem={(member) => <MemberRow member={member} />}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t('team.noMatchesTitle')}
            message={t('team.noMatchesMessage')}
          >
            <Button label={t('team.showEveryone')} variant="secondary" onPress={clearFilters} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
