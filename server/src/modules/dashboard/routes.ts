import { defineRoute } from '../../http/defineRoute.ts';

import { dashboardSchema } from './schemas.ts';
import { getDashboard } from './service.ts';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    summary: "Returns Owner Home: this week's figures, what needs attention, and who is in",
    method: 'get',
    path: '/dashboard',
    tags: ['Delivery', 'FinanceEntry', 'Member', 'Shift', 'Store'],
    roles: ['owner'],
    reply: dashboardSchema,
    handleRequest: getDashboard,
  }),
];
