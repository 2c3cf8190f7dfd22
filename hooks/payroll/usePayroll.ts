import {
  useGetPayPeriodChecklistQuery,
  type PayPeriodChecklist,
  type PayrollMember,
  type PayrollReport,
} from '@/store/api/generatedApi';
import { flattenPages } from '@/store/api/pagination';
import { useListPayrollPagesInfiniteQuery } from '@/store/api/payrollApi';
import type { DateRange } from '@/types/dates';
import type { PagedQueryState } from '@/types/query';
import { getPayrollStatus, type PayrollStatus } from '@/utils/payroll';

export interface Payroll {
  range: DateRange;
  status: PayrollStatus;
  totals: PayrollReport['totals'];
  members: PayrollMember[];
  checklist: PayPeriodChecklist;
}

export interface PayrollQuery extends PagedQueryState {
  currentData?: Payroll;
}

/** Combines the report and its checklist, so that pay is never shown without its warnings. */
export function usePayroll(range: DateRange): PayrollQuery {
  const reportQuery = useListPayrollPagesInfiniteQuery(range);
  const checklistQuery = useGetPayPeriodChecklistQuery(range);
  const totals = reportQuery.currentData?.pages[0]?.totals;
  const checklist = checklistQuery.currentData;

  return {
    currentData: totals &&
      checklist && {
        range,
        status: getPayrollStatus(range, checklist),
        totals,
        members: flattenPages(reportQuery.currentData),
        checklist,
      },
    error: reportQuery.error ?? checklistQuery.error,
    isFetching: reportQuery.isFetching || checklistQuery.isFetching,
    refetch: () => Promise.all([reportQuery.refetch(), checklistQuery.refetch()]),
    hasNextPage: reportQuery.hasNextPage,
    fetchNextPage: reportQuery.fetchNextPage,
  };
}
