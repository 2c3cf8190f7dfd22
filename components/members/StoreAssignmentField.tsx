import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { PickerField } from '@/components/inputs/PickerField';
import { OptionRow } from '@/components/sheets/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { StoreTile } from '@/components/stores/StoreTile';
import { AppText } from '@/components/text/AppText';
import { useStores } from '@/hooks/useStores';
import { t } from '@/utils/locale';
import { formatStoreNames } from '@/utils/members';

interface StoreAssignmentFieldProps {
  /** Store ids. */
  value: string[];
  error?: string;
  onChange: (storeIds: string[]) => void;
}

export function StoreAssignmentField({
  value,
  error,
  onChange,
}: StoreAssignmentFieldProps): ReactNode {
  const stores = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const assignedNames = stores.filter(({ id }) => value.includes(id)).map(({ name }) => name);

  function toggleStore(storeId: string): void {
    onChange(value.includes(storeId) ? value.filter((id) => id !== storeId) : [...value, storeId]);
  }

  return (
    <>
      <PickerField
        label={t('team.stores')}
        valueText={value.length > 0 ? formatStoreNames(assignedNames) : undefined}
        placeholder={t('team.chooseStores')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('team.chooseStores')} onClose={() => setIsOpen(false)}>
          <AppText variant="note" color="textMuted" align="center">
            {t(stores.length > 0 ? 'team.storesHint' : 'team.noStoresYet')}
          </AppText>
          {stores.length > 0 && (
            <Card variant="rows">
              {stores.map(({ id, name, address, archived }) => (
                <OptionRow
                  key={id}
                  role="checkbox"
                  leading={<StoreTile name={name} />}
                  title={name}
                  subtitle={archived ? t('common.archived') : address}
                  isSelected={value.includes(id)}
                  onPress={() => toggleStore(id)}
                />
              ))}
            </Card>
          )}
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
