import {
  attendanceSchema,
  shiftPageSchema,
  shiftQuerySchema,
  workDayListSchema,
  workDayQuerySchema,
} from './schemas.ts';
import { getAttendance, listOwnWorkDays, listShifts } from './service.ts';
import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';

export const shiftRoutes = [
  defineRoute({
    operationId: 'listShifts',
    summary: 'Lists the shifts that the caller may read, newest first',
    method: 'get',
    path: '/shifts',
    tags: ['Shift'],
    roles: ALL_ROLES,
    query: shiftQuerySchema,
    reply: shiftPageSchema,
    handleRequest: (context, { query }) => listShifts(context, query),
  }),
  defineRoute({
    operationId: 'getAttendance',
    summary: "Returns a store's shifts of today, including those carried over from earlier days",
    method: 'get',
    path: '/stores/:id/attendance',
    tags: ['Shift'],
    roles: ['owner', 'manager'],
    params: idParamsSchema,
    reply: attendanceSchema,
    handleRequest: (context, { params }) => getAttendance(context, params.id),
  }),
  defineRoute({
    operationId: 'listOwnWorkDays',
    summary: "Returns the caller's shift totals for each work date, newest first",
    method: 'get',
    path: '/me/work-days',
    tags: ['Shift'],
    roles: ALL_ROLES,
    query: workDayQuerySchema,
    reply: workDayListSchema,
    handleRequest: (context, { query }) => listOwnWorkDays(context, query),
  }),
];
