import { z } from 'zod';

import { definePublicRoute } from '../../http/defineRoute.ts';

import { checkHealth } from './service.ts';

export const healthRoutes = [
  definePublicRoute({
    operationId: 'getHealth',
    summary: 'Succeeds while the database answers',
    method: 'get',
    path: '/health',
    reply: z.object({ status: z.literal('ok') }),
    handleRequest: checkHealth,
  }),
];
