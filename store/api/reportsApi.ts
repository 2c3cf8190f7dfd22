import {
  downloadCsv,
  type DownloadOptions,
  type DownloadResult,
} from '@/services/http/downloadCsv';
import { getActiveLocale } from '@/utils/locale';

import type { AppThunk } from '../rootReducer';

import {
  api,
  type AttendanceReport,
  type DeliveryReport,
  type GetAttendanceReportApiArg,
  type GetDeliveryReportApiArg,
  type GetPayrollReportApiArg,
} from './generatedApi';
import { createPagedQueryOptions, type Cursor } from './pagination';

type ReportQuery = GetAttendanceReportApiArg | GetDeliveryReportApiArg | GetPayrollReportApiArg;

export interface ExportRequest {
  reportName: 'attendance' | 'deliveries' | 'payroll';
  query: ReportQuery;
}

export const {
  useListAttendanceReportPagesInfiniteQuery,
  useListDeliveryReportPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listAttendanceReportPages: build.infiniteQuery<
      AttendanceReport,
      GetAttendanceReportApiArg,
      Cursor
    >({
      ...createPagedQueryOptions('/reports/attendance'),
      providesTags: ['Shift'],
    }),
    listDeliveryReportPages: build.infiniteQuery<DeliveryReport, GetDeliveryReportApiArg, Cursor>({
      ...createPagedQueryOptions('/reports/deliveries'),
      providesTags: ['Delivery'],
    }),
  }),
});

/** A thunk and not an endpoint, so that the file's bytes stay out of the Redux state. */
export function downloadReport(
  { reportName, query }: ExportRequest,
  options: DownloadOptions,
): AppThunk<Promise<DownloadResult>> {
  const params: ReportQuery =
    getActiveLocale().decimalSeparator === ','
      ? { ...query, format: 'csv', delimiter: 'semicolon', decimalSeparator: 'comma' }
      : { ...query, format: 'csv' };
  return (_dispatch, _getState, { httpClient }) =>
    downloadCsv(httpClient, { url: `/reports/${reportName}`, params }, options);
}
