import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import { convertToApiFailure } from '@/services/http/failures';
import type { ApiFailure } from '@/utils/apiFailure';

import type { StoreServices } from '../storeServices';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
}

type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiFailure>;

const sendRequest: ApiBaseQuery = async ({ url, method, params, body }, { extra, signal }) => {
  const { httpClient } = extra as StoreServices;
  try {
    const response = await httpClient.request<unknown>({ url, method, params, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: convertToApiFailure(error) };
  }
};

/** generatedApi.ts adds one endpoint for each operation in server/openapi.json. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
