import { defineKioskRoute, defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/fieldSchemas.ts';

import {
  createdKioskSchema,
  kioskBodySchema,
  kioskPageSchema,
  kioskQuerySchema,
  kioskStationStateSchema,
} from './schemas.ts';
import {
  createKiosk,
  exitKioskMode,
  getKioskStationState,
  listKiosks,
  revokeKiosk,
} from './service.ts';

export const kioskRoutes = [
  defineRoute({
    operationId: 'listKiosks',
    summary: 'Lists the kiosks of the stores that the caller manages, oldest first',
    method: 'get',
    path: '/kiosks',
    tags: ['Kiosk'],
    roles: ['owner', 'manager'],
    query: kioskQuerySchema,
    reply: kioskPageSchema,
    handleRequest: (context, { query }) => listKiosks(context, query),
  }),
  // This route invalidates no tag, because the app could not refetch without its auth session.
  defineRoute({
    operationId: 'createKiosk',
    summary: "Creates a kiosk, returns its credential and ends the caller's auth session",
    method: 'post',
    path: '/kiosks',
    roles: ['owner', 'manager'],
    body: kioskBodySchema,
    reply: createdKioskSchema,
    status: 201,
    handleRequest: (context, { body }) => createKiosk(context, body),
  }),
  defineRoute({
    operationId: 'revokeKiosk',
    summary: "Revokes a kiosk's credential and its current clock token",
    method: 'delete',
    path: '/kiosks/:id',
    tags: ['Kiosk'],
    roles: ['owner', 'manager'],
    params: idParamsSchema,
    handleRequest: (context, { params }) => revokeKiosk(context, params.id),
  }),
  defineKioskRoute({
    operationId: 'getKioskStationState',
    summary: "Returns the current clock token and the last scan of the calling kiosk's store",
    method: 'get',
    path: '/kiosk/station',
    reply: kioskStationStateSchema,
    handleRequest: getKioskStationState,
  }),
  defineKioskRoute({
    operationId: 'exitKioskMode',
    summary: 'Revokes the calling kiosk',
    method: 'delete',
    path: '/kiosk',
    handleRequest: exitKioskMode,
  }),
];
