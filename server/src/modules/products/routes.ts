import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';

import { productPageSchema, productQuerySchema } from './schemas.ts';
import { listProducts } from './service.ts';

export const productRoutes = [
  defineRoute({
    operationId: 'listProducts',
    summary: "Lists the organisation's products, most recently used first, or looks up one barcode",
    method: 'get',
    path: '/products',
    tags: ['Product'],
    roles: ALL_ROLES,
    query: productQuerySchema,
    reply: productPageSchema,
    handleRequest: (context, { query }) => listProducts(context, query),
  }),
];
