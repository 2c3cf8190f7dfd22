import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AttendanceScreen } from '@/components/shifts/AttendanceScreen';
import { useSelectedStore } from '@/hooks/useStores';

export default function StoreAttendanceScreen(): ReactNode {
  const params = useLocalSearchParams<{ store?: string }>();
  const { stores, store: selectedStore } = useSelectedStore();
  return (
    <AttendanceScreen
      variant="stack"
      store={stores.find(({ id }) => id === params.store) ?? selectedStore}
      onStoreChange={(store) => router.setParams({ store })}
    />
  );
}
