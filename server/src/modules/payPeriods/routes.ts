import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';
import { reasonBodySchema } from '../shifts/schemas.ts';

import {
  payPeriodChecklistSchema,
  payPeriodPageSchema,
  payPeriodQuerySchema,
  payPeriodRangeSchema,
  payPeriodSchema,
} from './schemas.ts';
import {
  closePayPeriod,
  getPayPeriodChecklist,
  listPayPeriods,
  reopenPayPeriod,
} from './service.ts';

export const payPeriodRoutes = [
  defineRoute({
    operationId: 'listPayPeriods',
    summary: 'Lists closed pay periods and the history of reopened ones, latest range first',
    method: 'get',
    path: '/pay-periods',
    tags: ['PayPeriod'],
    roles: ['owner'],
    query: payPeriodQuerySchema,
    reply: payPeriodPageSchema,
    handleRequest: (context, { query }) => listPayPeriods(context, query),
  }),
  defineRoute({
    operationId: 'getPayPeriodChecklist',
    summary: 'Returns what to resolve before a date range is paid and closed',
    method: 'get',
    path: '/pay-periods/checklist',
    tags: ['CorrectionRequest', 'Member', 'PayPeriod', 'Shift'],
    roles: ['owner'],
    query: payPeriodRangeSchema,
    reply: payPeriodChecklistSchema,
    handleRequest: (context, { query }) => getPayPeriodChecklist(context, query),
  }),
  defineRoute({
    operationId: 'closePayPeriod',
    summary: 'Closes a past date range, after which no write can change its wages',
    method: 'post',
    path: '/pay-periods',
    tags: ['PayPeriod'],
    roles: ['owner'],
    body: payPeriodRangeSchema,
    reply: payPeriodSchema,
    status: 201,
    handleRequest: (context, { body }) => closePayPeriod(context, body),
  }),
  defineRoute({
    operationId: 'reopenPayPeriod',
    summary: 'Reopens a closed pay period and records the reason',
    method: 'post',
    path: '/pay-periods/:id/reopen',
    tags: ['PayPeriod'],
    roles: ['owner'],
    params: idParamsSchema,
    body: reasonBodySchema,
    reply: payPeriodSchema,
    handleRequest: (context, { params, body }) => reopenPayPeriod(context, params.id, body.reason),
  }),
];
