import {
  api,
  type GetPayrollReportApiArg,
  type ListPayPeriodsApiArg,
  type PayPeriodPage,
  type PayrollReport,
} from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

export const { useListPayrollPagesInfiniteQuery, useListPayPeriodPagesInfiniteQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listPayrollPages: build.infiniteQuery<PayrollReport, GetPayrollReportApiArg, Cursor>({
        ...createPagedQueryOptions('/reports/payroll'),
        providesTags: ['Member', 'Shift', 'Store'],
      }),
      listPayPeriodPages: build.infiniteQuery<PayPeriodPage, ListPayPeriodsApiArg, Cursor>({
        ...createPagedQueryOptions('/pay-periods'),
        providesTags: ['PayPeriod'],
      }),
    }),
  });
