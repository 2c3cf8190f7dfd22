import { Decimal } from 'decimal.js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import type { MemberWages } from '@/types/api';
import { sumValues } from '@/utils/collections';
import { formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';

import { Button } from '../buttons/Button';
import { Section } from '../lists/Section';

import { WageRow } from './WageRow';

interface WageSectionProps {
  memberWages: MemberWages[];
  filter: FinanceFilter;
  maxRowCount: number;
}

/** The members with the highest wages, and a link to all. */
export function WageSection({ memberWages, filter, maxRowCount }: WageSectionProps): ReactNode {
  if (memberWages.length === 0) return null;
  const sortedWages = [...memberWages].sort((first, second) =>
    new Decimal(second.amount).comparedTo(first.amount),
  );

  return (
    <Section
      title={t('finance.figures.wages')}
      detail={formatDuration(sumValues(memberWages, (wages) => wages.durationMinutes))}
    >
      {sortedWages.slice(0, maxRowCount).map((wages) => (
        <WageRow key={wages.memberId} wages={wages} filter={filter} />
      ))}
      {memberWages.length > maxRowCount && (
        <Button
          variant="text"
          label={t('finance.seeAllWages', { count: memberWages.length })}
          onPress={() => router.navigate({ pathname: '/finance/wages', params: filter })}
        />
      )}
    </Section>
  );
}
