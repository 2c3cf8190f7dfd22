import type { ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { NoStoresState } from '../stores/NoStoresState';

/** Replaces a finance screen until the business has a store. */
export function AddStoreScreen({ header }: { header: ReactNode }): ReactNode {
  return (
    <Screen header={header}>
      <NoStoresState />
    </Screen>
  );
}
