import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';

import { submissionBodySchema, verificationBodySchema } from './bodySchemas.ts';
import {
  deliveryPageSchema,
  deliveryQuerySchema,
  deliverySchema,
  pendingDeliveryCountSchema,
} from './schemas.ts';
import { getDeliveryDetail, getPendingDeliveryCount, listDeliveries } from './service.ts';
import { submitDelivery } from './submissionService.ts';
import { verifyDelivery } from './verificationService.ts';

export const deliveryRoutes = [
  defineRoute({
    operationId: 'listDeliveries',
    summary: 'Lists the deliveries that the caller may read, newest first',
    method: 'get',
    path: '/deliveries',
    tags: ['Delivery'],
    roles: ALL_ROLES,
    query: deliveryQuerySchema,
    reply: deliveryPageSchema,
    handleRequest: (context, { query }) => listDeliveries(context, query),
  }),
  defineRoute({
    operationId: 'submitDelivery',
    summary: 'Submits a delivery; lines with the same product and unit are merged',
    method: 'post',
    path: '/deliveries',
    tags: ['Delivery', 'Product'],
    roles: ALL_ROLES,
    body: submissionBodySchema,
    reply: deliverySchema,
    status: 201,
    handleRequest: (context, { body }) => submitDelivery(context, body),
  }),
  // Express matches in order, so this route precedes `/deliveries/:id`.
  defineRoute({
    operationId: 'getPendingDeliveryCount',
    summary: 'Counts the submitted deliveries that the caller may verify, in total and per store',
    method: 'get',
    path: '/deliveries/pending-count',
    tags: ['Delivery'],
    roles: ['owner', 'manager'],
    reply: pendingDeliveryCountSchema,
    handleRequest: getPendingDeliveryCount,
  }),
  defineRoute({
    operationId: 'getDelivery',
    summary: 'Returns a delivery with its lines',
    method: 'get',
    path: '/deliveries/:id',
    tags: ['Delivery'],
    roles: ALL_ROLES,
    params: idParamsSchema,
    reply: deliverySchema,
    handleRequest: (context, { params }) => getDeliveryDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'verifyDelivery',
    summary: "Records the received quantities, which makes the delivery's status final",
    method: 'post',
    path: '/deliveries/:id/verify',
    tags: ['Delivery', 'Product'],
    roles: ['owner', 'manager'],
    params: idParamsSchema,
    body: verificationBodySchema,
    reply: deliverySchema,
    handleRequest: (context, { params, body }) => verifyDelivery(context, params.id, body),
  }),
];
