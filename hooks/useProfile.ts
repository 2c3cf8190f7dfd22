import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/rootReducer';
import type { Profile, Role } from '@/types/api';

/**
 * Selects state that exists whenever a protected screen mounts. The last value is kept after a
 * sign-out clears it, because a closing sheet stays mounted until its animation ends.
 */
export function useSignedInSelector<Value>(
  selectValue: (state: RootState) => Value | null | undefined,
): Value {
  const value = useAppSelector(selectValue, (previous, next) => !next || previous === next);
  if (!value) throw new Error('useSignedInSelector must be called inside the protected layout');
  return value;
}

export function useProfile(): Profile {
  return useSignedInSelector((state) => state.offlineCache.profile);
}

export function useRole(): Role {
  return useSignedInSelector((state) => state.auth.identity?.role);
}
