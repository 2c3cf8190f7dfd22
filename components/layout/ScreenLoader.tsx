import type { ReactNode } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import type { QueryState } from '@/types/query';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ScreenLoaderProps<Data> {
  query: QueryState<Data>;
  title: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Like QueryContent, for `children` that render the whole screen, with its header and footer. */
export function ScreenLoader<Data>({
  query,
  title,
  skeleton = <ListSkeleton />,
  children,
}: ScreenLoaderProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.error ? <ErrorState query={query} /> : skeleton}
    </Screen>
  );
}
