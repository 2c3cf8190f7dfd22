import type { ReactNode } from 'react';

import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { ScreenLoader } from '@/components/layout/ScreenLoader';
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
  return (
    <ScreenLoader
      query={query}
      title={title}
      skeleton={
        <>
          <Skeleton height={178} />
          <ListSkeleton rowCount={3} />
        </>
      }
    >
      {(shift) => children(shift, query)}
    </ScreenLoader>
  );
}
