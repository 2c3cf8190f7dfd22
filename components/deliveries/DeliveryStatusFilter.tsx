import type { ReactNode } from 'react';

import { FilterBar } from '@/components/buttons/FilterBar';
import { FilterChip } from '@/components/buttons/FilterChip';
import type { DeliveryFilters, StatusOption } from '@/hooks/deliveries/useDeliveryFilters';
import { useRole } from '@/hooks/useProfile';
import { t } from '@/utils/locale';

export function DeliveryStatusFilter({ filters }: { filters: DeliveryFilters }): ReactNode {
  const isManager = useRole() === 'manager';

  function getOptionLabel(option: StatusOption): string {
    if (option === 'all') return t('deliveries.board.all');
    if (option === 'submitted' && isManager) return t('deliveries.board.toVerify');
    return t(`deliveries.status.${option}`);
  }

  return (
    <FilterBar>
      {filters.statusOptions.map((status) => (
        <FilterChip
          key={status}
          label={getOptionLabel(status)}
          isSelected={status === filters.status}
          onPress={() => filters.setStatus(status)}
        />
      ))}
    </FilterBar>
  );
}
