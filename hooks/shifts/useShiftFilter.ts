import { router, useLocalSearchParams } from 'expo-router';

import type { ListShiftsApiArg } from '@/types/api';

const EMPTY_FILTER = {
  store: undefined,
  member: undefined,
  status: undefined,
  from: undefined,
  to: undefined,
};

export type ShiftFilter = Pick<ListShiftsApiArg, keyof typeof EMPTY_FILTER>;

interface ShiftFilterControls {
  filter: ShiftFilter;
  updateFilter: (changes: ShiftFilter) => void;
  clearFilter: () => void;
}

export function useShiftFilter(): ShiftFilterControls {
  const { store, member, status, from, to } = useLocalSearchParams<ShiftFilter>();
  return {
    filter: { store, member, status, from, to },
    updateFilter: (changes) => router.setParams(changes),
    clearFilter: () => router.setParams(EMPTY_FILTER),
  };
}
