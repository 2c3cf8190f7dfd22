import type { ReactNode } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useGetShiftQuery, type ShiftDetail } from '@/store/api/generatedApi';
import type { QueryState } from '@/types/query';

interface ShiftLoaderProps {
  shiftId: string;
  title: string;
  /** Returns the whole screen, whose header and footer depend on the shift. */
  children: (shift: ShiftDetail, query: QueryState) => ReactNode;
}

export function ShiftLoader({ shiftId, title, children }: ShiftLoaderProps): ReactNode {
  const query = useGetShiftQuery({ id: shiftId });
  if (query.currentData) return children(query.currentData, query);

  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.error ? (
        <ErrorState query={query} />
      ) : (
        <>
          <Skeleton height={178} />
          <ListSkeleton rowCount={3} />
        </>
      )}
    </Screen>
  );
}
