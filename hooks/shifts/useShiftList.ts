import type { ListShiftsApiArg, Shift } from '@/store/api/generatedApi';
import { flattenPages } from '@/store/api/pagination';
import { useListShiftPagesInfiniteQuery } from '@/store/api/shiftsApi';
import type { PagedQueryState } from '@/types/query';

interface ShiftList {
  query: PagedQueryState;
  attentionShifts: Shift[];
  otherShifts: Shift[];
}

/** Pages through the matching shifts that need attention, and then through the others. */
export function useShiftList(filter: ListShiftsApiArg): ShiftList {
  const attentionQuery = useListShiftPagesInfiniteQuery({ ...filter, needsAttention: true });
  const otherQuery = useListShiftPagesInfiniteQuery({ ...filter, needsAttention: false });
  const { hasNextPage, fetchNextPage } = attentionQuery.hasNextPage ? attentionQuery : otherQuery;
  // Both results render together, so that a late one causes no layout shift.
  const currentData = attentionQuery.currentData && otherQuery.currentData;

  return {
    query: {
      currentData,
      error: attentionQuery.error ?? otherQuery.error,
      isFetching: attentionQuery.isFetching || otherQuery.isFetching,
      refetch: () => Promise.all([attentionQuery.refetch(), otherQuery.refetch()]),
      hasNextPage,
      fetchNextPage,
    },
    attentionShifts: currentData ? flattenPages(attentionQuery.currentData) : [],
    otherShifts: attentionQuery.hasNextPage ? [] : flattenPages(currentData),
  };
}
