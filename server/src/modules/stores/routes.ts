import { storePageSchema, storeQuerySchema } from './schemas.ts';
import { listStores } from './service.ts';
import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';

export const storeRoutes = [
  defineRoute({
    operationId: 'listStores',
    summary: "Lists the organisation's stores by name, archived ones included",
    method: 'get',
    path: '/stores',
    tags: ['Store'],
    roles: ALL_ROLES,
    query: storeQuerySchema,
    reply: storePageSchema,
    handleRequest: (context, { query }) => listStores(context, query),
  }),
];
