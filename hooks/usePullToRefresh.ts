import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from '@/context/ColorSchemeContext';

/** Shows the spinner only for a refresh that the user started, not for a background refetch. */
export function usePullToRefresh(refetchData: (() => unknown) | undefined): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
    onRefresh: () => {
      setIsRefreshing(true);
      void Promise.resolve(refetchData?.()).finally(() => setIsRefreshing(false));
    },
  };
}
