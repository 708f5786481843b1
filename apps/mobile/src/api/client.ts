import axios, { HttpStatusCode, isAxiosError, type AxiosInstance } from 'axios';

import type { Credentials } from './credentials';

const REQUEST_TIMEOUT_MS = 30_000;

const BEARER_PREFIX = 'Bearer ';

export function getApiUrl(serverUrl: string): string {
  return `${serverUrl}/api/v1`;
}

export function buildAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: BEARER_PREFIX + token };
}

/** Request paths are relative to `/api/v1`. */
export function createApiClient(serverUrl: string, credentials: Credentials): AxiosInstance {
  const client = axios.create({
    baseURL: getApiUrl(serverUrl),
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  // Synchronous, so that a request carries the token of the account that made it.
  client.interceptors.request.use(
    config => {
      const token = credentials.getToken();
      if (token !== null) {
        config.headers.set(buildAuthorizationHeader(token), false);
      }
      return config;
    },
    null,
    { synchronous: true }
  );

  client.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.status === HttpStatusCode.Unauthorized) {
      const authorization = error.config?.headers.Authorization;
      if (typeof authorization === 'string') {
        credentials.reportRefusal(authorization.slice(BEARER_PREFIX.length));
      }
    }
    throw error;
  });

  return client;
}
