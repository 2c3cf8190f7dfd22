import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { getSuccessStatus, type Route } from './defineRoute.ts';
import { problemSchema } from './problem.ts';

function describeRoute(route: Route): RouteConfig {
  const { operationId, summary, method, tags, roles, params, query, body, reply } = route;
  return {
    operationId,
    summary,
    method,
    tags,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    description: roles && `Roles: ${roles.join(', ')}.`,
    security: roles ? [{ accessToken: [] }] : [],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: reply && { 'application/json': { schema: reply } },
      },
      '4XX': {
        description: 'Problem details',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

/** `messageSchemas` are published as components, although no HTTP operation uses them. */
export function buildOpenApiDocument(routes: Route[], messageSchemas: z.ZodType[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31([...registry.definitions, ...messageSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Awning API', version: '1.0.0' },
  });
}
