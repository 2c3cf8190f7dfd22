import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';

import { NoStoresState } from './NoStoresState';

/** Replaces a screen that needs a store while the member has none. */
export function NoStoresScreen({ header }: { header: ReactNode }): ReactNode {
  return (
    <Screen header={header}>
      <NoStoresState />
    </Screen>
  );
}
