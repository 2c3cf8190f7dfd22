import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { FinanceFilter } from '@/hooks/finance/useFinanceFilter';
import { useCalendar } from '@/hooks/useTime';
import { clampDate } from '@/utils/calendarRanges';
import { ENTRY_KINDS } from '@/utils/financeEntries';
import { t } from '@/utils/locale';

import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Card } from '../cards/Card';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../sheets/Sheet';

import { EntryKindTile } from './EntryKindTile';

interface AddEntryButtonProps {
  /** Supplies the store and date with which the form starts. */
  filter: FinanceFilter;
  variant?: 'icon' | 'label';
}

export function AddEntryButton({ filter, variant = 'label' }: AddEntryButtonProps): ReactNode {
  const date = clampDate(useCalendar().today, filter);
  const [isOpen, setIsOpen] = useState(false);
  const Trigger = variant === 'icon' ? IconButton : Button;

  function openForm(href: Href): void {
    setIsOpen(false);
    router.navigate(href);
  }

  return (
    <>
      <Trigger
        icon="plus"
        variant="primary"
        label={t('finance.addEntry')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('finance.addEntry')} onClose={() => setIsOpen(false)}>
          <Card variant="rows">
            <ListRow
              leading={<IconTile icon="storefront-outline" tone="info" />}
              title={t('finance.dailySales.option')}
              subtitle={t('finance.dailySales.hint')}
              onPress={() => openForm(`/finance/daily-sales?date=${date}`)}
            />
            {ENTRY_KINDS.map((kind) => (
              <ListRow
                key={kind}
                leading={<EntryKindTile kind={kind} />}
                title={t(`finance.kinds.${kind}`)}
                subtitle={t(`finance.kindHints.${kind}`)}
                onPress={() =>
                  openForm({
                    pathname: '/finance/entries/new',
                    params: { kind, date, store: filter.store },
                  })
                }
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
