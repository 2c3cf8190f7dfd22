import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';
import { ALL_ROLES, type Role } from '../domain/access.ts';
import { ApiError } from '../domain/apiError.ts';
import {
  runAsCaller,
  type AccountContext,
  type CallerContext,
} from '../modules/auth/callerService.ts';
import { runAsKiosk, type KioskContext } from '../modules/kiosks/credentialService.ts';

import { CsvFile } from './csvFile.ts';
import { parseInput } from './problem.ts';

/** What openapi.json says about an operation. */
interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Reply = unknown> {
  /** Also the name of the app's generated endpoint. */
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  /** Express syntax: `/shifts/:id`. */
  path: string;
  /** The app's cache tags: those that a GET provides, or that another method invalidates. */
  tags?: string[];
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Omitted for a 204 reply. */
  reply?: z.ZodType<Reply>;
  /** The handler returns a CsvFile in place of `reply` for the query `format=csv`. */
  hasCsvFormat?: true;
  /** Replaces 200 for an operation that creates a record. */
  status?: 201;
}

export interface Route extends RouteContract {
  /** Omitted for a route that needs no access token. */
  roles?: readonly Role[];
  requiresKioskCredential?: true;
  createHandler(dependencies: Dependencies): RequestHandler;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  clientIp: string;
}

interface RouteDefinition<Context, Params, Query, Body, Reply> extends RouteContract<
  Params,
  Query,
  Body,
  Reply
> {
  handleRequest(context: Context, input: RouteInput<Params, Query, Body>): Promise<NoInfer<Reply>>;
}

export function getSuccessStatus(contract: RouteContract): number {
  return contract.status ?? (contract.reply ? 200 : 204);
}

function parseRequest<Params, Query, Body>(
  { params, query, body }: RouteContract<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  // A part without a schema has the type `unknown`, so `undefined` is a valid value for it.
  return {
    params: (params && parseInput(params, request.params)) as Params,
    query: (query && parseInput(query, request.query)) as Query,
    body: (body && parseInput(body, request.body ?? {})) as Body,
    clientIp: request.ip ?? '',
  };
}

function readBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('INVALID_TOKEN', 'The Authorization header has no bearer token');
  return token;
}

function sendReply(response: Response, contract: RouteContract, reply: unknown): void {
  response.status(getSuccessStatus(contract)).set('Cache-Control', 'no-store').json(reply);
}

/**
 * Defines a route for signed-in members with one of `roles`. Its handler runs in one transaction
 * scoped to the caller's organisation, and the reply is sent after the commit.
 */
export function defineRoute<Params, Query, Body, Reply = void>(
  definition: RouteDefinition<CallerContext, Params, Query, Body, Reply | CsvFile> & {
    roles: readonly Role[];
  },
): Route {
  return {
    ...definition,
    createHandler: (dependencies) => async (request, response) => {
      const reply = await runAsCaller(dependencies, readBearerToken(request), (context) => {
        const { role } = context.caller;
        if (!definition.roles.includes(role)) {
          throw new ApiError('FORBIDDEN', `Role (${role}) may not call ${definition.operationId}`);
        }
        return definition.handleRequest(context, parseRequest(definition, request));
      });
      if (reply instanceof CsvFile) await reply.sendTo(response);
      else sendReply(response, definition, reply);
    },
  };
}

/** Defines a route on the account of any signed-in member. Its handler opens its own transactions. */
export function defineAccountRoute<Params, Query, Body, Reply = void>(
  definition: RouteDefinition<AccountContext, Params, Query, Body, Reply>,
): Route {
  return {
    ...definition,
    roles: ALL_ROLES,
    createHandler: (dependencies) => async (request, response) => {
      const context = await runAsCaller(dependencies, readBearerToken(request), ({ caller }) =>
        Promise.resolve({ caller, dependencies }),
      );
      const reply = await definition.handleRequest(context, parseRequest(definition, request));
      sendReply(response, definition, reply);
    },
  };
}

/** Defines a route for a kiosk credential. Its handler runs in one transaction, as in `defineRoute`. */
export function defineKioskRoute<Params, Query, Body, Reply = void>(
  definition: RouteDefinition<KioskContext, Params, Query, Body, Reply>,
): Route {
  return {
    ...definition,
    requiresKioskCredential: true,
    createHandler: (dependencies) => async (request, response) => {
      const reply = await runAsKiosk(dependencies, readBearerToken(request), (context) =>
        definition.handleRequest(context, parseRequest(definition, request)),
      );
      sendReply(response, definition, reply);
    },
  };
}

/** Defines a route that needs no access token. Its handler opens its own transactions. */
export function definePublicRoute<Params, Query, Body, Reply = void>(
  definition: RouteDefinition<Dependencies, Params, Query, Body, Reply>,
): Route {
  return {
    ...definition,
    createHandler: (dependencies) => async (request, response) => {
      const reply = await definition.handleRequest(dependencies, parseRequest(definition, request));
      sendReply(response, definition, reply);
    },
  };
}
