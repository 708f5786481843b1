import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { toApiError, type ApiError } from './errors';

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (request, api) => {
  const { apiClient } = api.extra as { apiClient: AxiosInstance };
  try {
    const response = await apiClient.request<unknown>({ ...request, signal: api.signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each resource adds its endpoints with `injectEndpoints`; a `query` returns an axios request. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Account', 'Chat', 'Perspectives', 'Sharing'],
  endpoints: () => ({}),
});
