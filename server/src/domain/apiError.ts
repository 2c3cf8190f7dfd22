import type { ErrorCode } from './errorCodes.ts';

interface FieldError {
  /** Dotted path of the request field, such as `lines.0.qtySent`. */
  path: string;
  message: string;
}

interface ProblemExtensions {
  errors?: FieldError[];
  /** Values that the app interpolates into its user text for the error code. */
  details?: Record<string, string>;
}

/** An expected failure. The error handler sends it as RFC 9457 problem details. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly extensions: ProblemExtensions;

  constructor(code: ErrorCode, message: string, extensions: ProblemExtensions = {}) {
    super(message);
    this.code = code;
    this.extensions = extensions;
  }
}

/** Creates an error that the app shows beside the request field `path`. */
export function createFieldError(
  code: ErrorCode,
  path: string,
  message: string,
  details?: Record<string, string>,
): ApiError {
  return new ApiError(code, message, { errors: [{ path, message }], details });
}

/** `path` is the body field that holds `id`, if there is one. */
export function createNotFoundError(entityName: string, id: string, path?: string): ApiError {
  const message = `${entityName} (${id}) was not found`;
  return path ? createFieldError('NOT_FOUND', path, message) : new ApiError('NOT_FOUND', message);
}
