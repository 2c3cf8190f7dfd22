import { AxiosError, isAxiosError } from 'axios';

import type { Problem } from '@/types/api';
import type { ApiFailure } from '@/utils/apiFailure';

/** Converts whatever an HTTP request threw to a serializable failure. */
export function convertToApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError<Partial<Problem> | null>(error))
    return { code: 'UNEXPECTED_ERROR', isTransient: true };
  if (!error.response) {
    return {
      code: error.code === AxiosError.ETIMEDOUT ? 'TIMEOUT' : 'NETWORK_ERROR',
      isTransient: true,
    };
  }

  const { code, errors, details } = error.response.data ?? {};
  // A reply without a code comes from a proxy or captive portal, not from the API.
  if (!code) return { code: 'SERVICE_UNAVAILABLE', isTransient: true };
  return { code, errors, details, isTransient: error.response.status >= 500 };
}
