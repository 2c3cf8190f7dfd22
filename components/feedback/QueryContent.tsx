import type { ReactNode } from 'react';

import type { QueryState } from '@/types/query';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or data state of `query`. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.currentData === undefined) return query.error ? <ErrorState query={query} /> : skeleton;
  return (
    <>
      <StaleDataBanner error={query.error} />
      {children(query.currentData)}
    </>
  );
}
