import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import type { FinanceEntryPage } from '@/types/api';
import type { QueryState } from '@/types/query';
import { t } from '@/utils/locale';

import { Button } from '../buttons/Button';
import { ErrorState } from '../feedback/ErrorState';
import { ListSkeleton } from '../feedback/Skeleton';
import { Section } from '../lists/Section';

import { EntryRow } from './EntryRow';
import { NoEntriesState } from './NoEntriesState';

interface EntrySectionProps {
  query: QueryState<FinanceEntryPage>;
  filter: FinanceFilter;
}

/** The latest entries, and a link to all. */
export function EntrySection({ query, filter }: EntrySectionProps): ReactNode {
  const page = query.currentData;
  if (!page) return query.error ? <ErrorState query={query} /> : <ListSkeleton rowCount={3} />;
  if (page.items.length === 0) return <NoEntriesState filter={filter} />;

  return (
    <Section title={t('finance.entries')}>
      {page.items.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {page.nextCursor !== null && (
        <Button
          variant="text"
          label={t('finance.seeAllEntries')}
          onPress={() => router.navigate({ pathname: '/finance/entries', params: filter })}
        />
      )}
    </Section>
  );
}
