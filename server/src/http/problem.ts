import { STATUS_CODES } from 'node:http';

import { z } from 'zod';

import { ApiError } from '../domain/apiError.ts';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../domain/errorCodes.ts';

const errorCodes = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[];

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: z.enum(errorCodes).meta({ id: 'ErrorCode' }),
    errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    details: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Problem' });

export function buildProblem(error: ApiError): z.infer<typeof problemSchema> {
  const status = HTTP_STATUS_BY_ERROR_CODE[error.code];
  return {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? error.code,
    status,
    detail: error.message,
    code: error.code,
    ...error.extensions,
  };
}

/** Parses request input, and throws VALIDATION_FAILED with one entry for each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = result.error.issues.map(({ path, message }) => ({
    path: path.join('.'),
    message,
  }));
  throw new ApiError('VALIDATION_FAILED', 'The request has invalid fields', { errors });
}
