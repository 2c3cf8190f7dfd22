import { ALL_ROLES } from '../../domain/access.ts';
import { defineRoute } from '../../http/defineRoute.ts';

import { submitScan } from './scanService.ts';
import {
  scanBodySchema,
  scanResultSchema,
  stationParamsSchema,
  stationStateSchema,
} from './schemas.ts';
import { getStationState } from './stationService.ts';

export const clockRoutes = [
  defineRoute({
    operationId: 'getStationState',
    summary: "Returns the store's current clock token, and starts or extends the clock session",
    method: 'get',
    path: '/clock-sessions/:store/token',
    tags: ['Shift'],
    roles: ['owner', 'manager'],
    params: stationParamsSchema,
    reply: stationStateSchema,
    handleRequest: (context, { params }) => getStationState(context, params.store),
  }),
  defineRoute({
    operationId: 'submitScan',
    summary: "Closes the caller's open shift, or opens one at the scanned store",
    method: 'post',
    path: '/clock/scan',
    tags: ['Shift'],
    roles: ALL_ROLES,
    body: scanBodySchema,
    reply: scanResultSchema,
    handleRequest: (context, { body }) => submitScan(context, body),
  }),
];
