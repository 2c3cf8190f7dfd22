import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '@/components/buttons/FilterChip';
import { SCREEN_MARGIN, SPACING } from '@/constants/layout';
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
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.chips}
    >
      {filters.statusOptions.map((status) => (
        <FilterChip
          key={status}
          label={getOptionLabel(status)}
          isSelected={status === filters.status}
          onPress={() => filters.updateFilters({ status })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, and their touch areas are not clipped.
  viewport: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
