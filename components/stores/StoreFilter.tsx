import { useState, type ReactNode } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { t } from '@/utils/locale';

import { StorePickerSheet, type StorePickerProps } from './StorePickerSheet';

export function StoreFilter(pickerProps: StorePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const store = pickerProps.stores.find(({ id }) => id === pickerProps.storeId);
  return (
    <>
      <FilterChip
        icon="storefront-outline"
        label={store?.name ?? t('common.allStoresChip')}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StorePickerSheet {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
