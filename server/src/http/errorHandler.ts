import type { NextFunction, Request, Response } from 'express';

import { isConnectionError } from '../db/errors.ts';
import { ApiError } from '../domain/apiError.ts';
import { MAX_REQUEST_BYTES } from '../domain/limits.ts';

import { buildProblem } from './problem.ts';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unreachable');
  }

  // Express and its body parser report malformed requests as errors with a 4xx `status`.
  const { status = 500 } = error as { status?: number };
  if (status === 413) {
    return new ApiError('REQUEST_TOO_LARGE', `The body exceeds ${MAX_REQUEST_BYTES} bytes (1 MB)`);
  }
  return status < 500
    ? new ApiError('VALIDATION_FAILED', 'The request URL or JSON body is malformed')
    : new ApiError('INTERNAL_ERROR', 'The server failed to process the request');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('NOT_FOUND', `Route (${request.method} ${request.path}) does not exist`);
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const problem = buildProblem(convertToApiError(error));
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');

  if (response.headersSent) {
    // Closing the connection tells the client that the partial body is incomplete.
    response.destroy();
  } else {
    response.status(problem.status).type('application/problem+json').json(problem);
  }
}
