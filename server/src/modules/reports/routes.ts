import { defineRoute } from '../../http/defineRoute.ts';

import { getAttendanceReport } from './attendanceService.ts';
import { getDeliveryReport } from './deliveryService.ts';
import { getPayrollReport } from './payrollService.ts';
import {
  attendanceQuerySchema,
  attendanceReportSchema,
  deliveryReportQuerySchema,
  deliveryReportSchema,
  payrollQuerySchema,
  payrollReportSchema,
} from './schemas.ts';

export const reportRoutes = [
  defineRoute({
    operationId: 'getAttendanceReport',
    summary: "Lists a range's shifts, newest first, with the totals of the whole range",
    method: 'get',
    path: '/reports/attendance',
    tags: ['Shift'],
    roles: ['owner', 'manager'],
    query: attendanceQuerySchema,
    reply: attendanceReportSchema,
    hasCsvFormat: true,
    handleRequest: (context, { query }) => getAttendanceReport(context, query),
  }),
  defineRoute({
    operationId: 'getDeliveryReport',
    summary:
      "Lists a range's deliveries, newest first, with totals. The CSV has a row for each line",
    method: 'get',
    path: '/reports/deliveries',
    tags: ['Delivery'],
    roles: ['owner', 'manager'],
    query: deliveryReportQuerySchema,
    reply: deliveryReportSchema,
    hasCsvFormat: true,
    handleRequest: (context, { query }) => getDeliveryReport(context, query),
  }),
  defineRoute({
    operationId: 'getPayrollReport',
    summary: "Lists each member's gross pay for a range, by name and split by store",
    method: 'get',
    path: '/reports/payroll',
    tags: ['Member', 'Shift', 'Store'],
    roles: ['owner'],
    query: payrollQuerySchema,
    reply: payrollReportSchema,
    hasCsvFormat: true,
    handleRequest: (context, { query }) => getPayrollReport(context, query),
  }),
];
