import { useState, type ReactNode } from 'react';

import { PickerField } from '@/components/inputs/PickerField';
import type { Store } from '@/types/api';
import { t } from '@/utils/locale';

import { StorePickerSheet } from './StorePickerSheet';

interface StoreFieldProps {
  stores: Store[];
  /** A store id, or an empty string until the user has chosen one. */
  value: string;
  error?: string;
  onChange: (storeId: string) => void;
}

export function StoreField({ stores, value, error, onChange }: StoreFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('common.store')}
        valueText={stores.find(({ id }) => id === value)?.name}
        placeholder={t('common.chooseStore')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StorePickerSheet
          stores={stores}
          storeId={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
