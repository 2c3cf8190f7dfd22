import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';

import { liveEventSchema } from '../live/schemas.ts';

import { ROW_COUNT_HEADER } from './csvFile.ts';
import { getSuccessStatus, type Route } from './defineRoute.ts';
import { problemSchema } from './problem.ts';

function describeSuccess({ reply, hasCsvFormat }: Route): ResponseConfig {
  const content = reply && { 'application/json': { schema: reply } };
  if (!hasCsvFormat) return { description: 'Success', content };
  return {
    description: 'Success',
    content: { ...content, 'text/csv': { schema: { type: 'string' } } },
    headers: {
      [ROW_COUNT_HEADER]: {
        description: 'The data rows of a CSV reply. A complete file has exactly one more CRLF.',
        schema: { type: 'integer' },
      },
    },
  };
}

function describeSecurity({ roles, requiresKioskCredential }: Route): RouteConfig['security'] {
  if (requiresKioskCredential) return [{ kioskCredential: [] }];
  return roles ? [{ accessToken: [] }] : [];
}

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, tags, roles, params, query, body } = route;
  return {
    operationId,
    summary,
    method,
    tags,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    description: roles && `Roles: ${roles.join(', ')}.`,
    security: describeSecurity(route),
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [getSuccessStatus(route)]: describeSuccess(route),
      '4XX': {
        description: 'Problem details',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

const LIVE_OPERATION: RouteConfig = {
  operationId: 'openLiveSocket',
  summary: 'Upgrades to a WebSocket that streams live events',
  description:
    'Send {"type":"authenticate","accessToken":"..."} first; the server answers {"type":"ready"}. ' +
    'It answers {"type":"ping"} with {"type":"pong"}.',
  method: 'get',
  path: '/live',
  security: [],
  responses: {
    101: {
      description: 'Each event message',
      content: { 'application/json': { schema: liveEventSchema } },
    },
  },
};

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  registry.registerComponent('securitySchemes', 'kioskCredential', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));
  registry.registerPath(LIVE_OPERATION);

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Awning API', version: '1.0.0' },
  });
}
