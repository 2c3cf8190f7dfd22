import type { Problem } from '@/types/api';

import { t } from './locale';

/** A refusal by the server, or a request that got no usable reply. */
export interface ApiFailure extends Pick<Problem, 'errors' | 'details'> {
  code: Problem['code'] | 'NETWORK_ERROR' | 'TIMEOUT' | 'UNEXPECTED_ERROR';
  /** The request may or may not have taken effect, and repeating it later may succeed. */
  isTransient: boolean;
}

/** Narrows the `error` of a query or mutation, or the value that `unwrap()` rejects with. */
export function getApiFailure(error: unknown): ApiFailure {
  const isApiFailure = typeof error === 'object' && error !== null && 'isTransient' in error;
  return isApiFailure ? (error as ApiFailure) : { code: 'UNEXPECTED_ERROR', isTransient: true };
}

export function getFailureMessage(error: unknown): string {
  const { code, details } = getApiFailure(error);
  // A server that is newer than the app can send a code that has no text here.
  return t(`errors.${code}`, { ...details, defaultValue: t('errors.UNEXPECTED_ERROR') });
}

/** A `catch` handler for a deletion. NOT_FOUND means that an earlier request deleted the record. */
export function ignoreNotFound(error: unknown): void {
  if (getApiFailure(error).code !== 'NOT_FOUND') throw error;
}
