import type { QueryError } from 'mysql2';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && (error as QueryError).code === code;
}

export function isDeadlockError(error: unknown): boolean {
  return hasErrorCode(error, 'ER_LOCK_DEADLOCK');
}

/** mysql2 marks an error as `fatal` when the connection could not be opened or was lost. */
export function isConnectionError(error: unknown): boolean {
  const isFatal = error instanceof Error && (error as Partial<QueryError>).fatal === true;
  return isFatal || hasErrorCode(error, 'ER_SERVER_SHUTDOWN');
}
