import type { ReactNode } from 'react';

import { AttendanceScreen } from '@/components/shifts/AttendanceScreen';
import { useSelectedStore } from '@/hooks/useStores';

export default function TodayScreen(): ReactNode {
  const { store, selectStore } = useSelectedStore();
  return <AttendanceScreen variant="tab" store={store} onStoreChange={selectStore} />;
}
