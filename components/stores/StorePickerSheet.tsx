import type { ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/icons/IconTile';
import { OptionRow } from '@/components/sheets/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import type { Store } from '@/types/api';
import { t } from '@/utils/locale';

import { StoreTile } from './StoreTile';

export interface StorePickerProps {
  stores: Store[];
  storeId: string | undefined;
  onChange: (storeId: string) => void;
  /** Adds the option "All stores". */
  onClear?: () => void;
}

export function StorePickerSheet({
  stores,
  storeId,
  onChange,
  onClear,
  onClose,
}: StorePickerProps & { onClose: () => void }): ReactNode {
  function selectStore(selectedId: string | undefined): void {
    onClose();
    if (selectedId) onChange(selectedId);
    else onClear?.();
  }

  return (
    <Sheet title={t('common.chooseStore')} onClose={onClose}>
      <Card variant="rows">
        {onClear && (
          <OptionRow
            title={t('common.allStores')}
            leading={<IconTile icon="view-grid-outline" tone="neutral" />}
            isSelected={storeId === undefined}
            onPress={() => selectStore(undefined)}
          />
        )}
        {stores.map(({ id, name, address, archived }) => (
          <OptionRow
            key={id}
            title={name}
            subtitle={archived ? t('common.archived') : address}
            leading={<StoreTile name={name} />}
            isSelected={id === storeId}
            onPress={() => selectStore(id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
