import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';

import {
  newStoreSchema,
  storeChangesSchema,
  storePageSchema,
  storeQuerySchema,
  storeSchema,
  timezoneListSchema,
} from './schemas.ts';
import { createStore, editStore, getStoreDetail, listStores } from './service.ts';
import { listTimezones } from './timezoneService.ts';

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
  defineRoute({
    operationId: 'createStore',
    summary: 'Adds a store with a new store code',
    method: 'post',
    path: '/stores',
    tags: ['Store'],
    roles: ['owner'],
    body: newStoreSchema,
    reply: storeSchema,
    status: 201,
    handleRequest: (context, { body }) => createStore(context, body),
  }),
  defineRoute({
    operationId: 'getStore',
    summary: 'Returns a store',
    method: 'get',
    path: '/stores/:id',
    tags: ['Store'],
    roles: ALL_ROLES,
    params: idParamsSchema,
    reply: storeSchema,
    handleRequest: (context, { params }) => getStoreDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'editStore',
    summary: 'Edits, archives or restores a store; stored work dates do not change',
    method: 'patch',
    path: '/stores/:id',
    tags: ['CorrectionRequest', 'Delivery', 'Kiosk', 'Member', 'Shift', 'Store'],
    roles: ['owner'],
    params: idParamsSchema,
    body: storeChangesSchema,
    reply: storeSchema,
    handleRequest: (context, { params, body }) => editStore(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listTimezones',
    summary: 'Lists the time zones that a store can use, from west to east',
    method: 'get',
    path: '/time-zones',
    roles: ['owner'],
    reply: timezoneListSchema,
    handleRequest: ({ now }) => Promise.resolve(listTimezones(now)),
  }),
];
