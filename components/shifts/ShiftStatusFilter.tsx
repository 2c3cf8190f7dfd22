import { useState, type ReactNode } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { Card } from '@/components/cards/Card';
import { OptionRow } from '@/components/sheets/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import type { ShiftStatus } from '@/types/api';
import { t } from '@/utils/locale';

const OPTIONS = ['any', 'open', 'closed', 'confirmed', 'void'] as const;

interface ShiftStatusFilterProps {
  status: ShiftStatus | undefined;
  onChange: (status: ShiftStatus | undefined) => void;
}

export function ShiftStatusFilter({ status, onChange }: ShiftStatusFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = status ?? 'any';
  return (
    <>
      <FilterChip
        icon="filter-variant"
        label={t(`shifts.status.${selectedOption}`)}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('shifts.chooseStatus')} onClose={() => setIsOpen(false)}>
          <Card variant="rows">
            {OPTIONS.map((option) => (
              <OptionRow
                key={option}
                title={t(`shifts.status.${option}`)}
                subtitle={t(`shifts.statusHints.${option}`)}
                isSelected={option === selectedOption}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option === 'any' ? undefined : option);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
