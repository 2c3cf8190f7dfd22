import {
  isRejectedWithValue,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { getApiFailure } from '@/utils/apiFailure';

import type { RootState } from '../rootReducer';

import { api } from './generatedApi';

type PatchArguments = Parameters<typeof api.util.patchQueryData>;

interface RequestDescription {
  type: 'query' | 'mutation';
  endpointName: PatchArguments[0];
  originalArgs: PatchArguments[1];
}

/**
 * RTK Query keeps a query's data after a failed refetch. This removes the data if the server has
 * refused it, so that a record leaves the screen when it is deleted or the member loses access.
 */
export const refusedQueryMiddleware: Middleware<
  object,
  RootState,
  ThunkDispatch<RootState, unknown, UnknownAction>
> =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (!isRejectedWithValue(action)) return result;

    const { code } = getApiFailure(action.payload);
    const { type, endpointName, originalArgs } = action.meta.arg as RequestDescription;
    if (type === 'query' && (code === 'FORBIDDEN' || code === 'NOT_FOUND')) {
      dispatch(
        api.util.patchQueryData(endpointName, originalArgs, [
          { op: 'replace', path: [], value: undefined },
        ]),
      );
    }
    return result;
  };
