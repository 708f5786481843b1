import { AxiosError, isAxiosError } from 'axios';

import { ERROR_MESSAGES, type ErrorCode } from './errorMessages';

/** Serializable, so that RTK Query can store it. `message` is for developers. */
export interface ApiError {
  code: ErrorCode;
  message: string;
  /** ISO 8601; when a rate-limited request may be repeated. */
  retryAt?: string | null;
}

/** A throwable `ApiError`, for a failure that has no HTTP response. */
export class CodedError extends Error implements ApiError {
  constructor(
    readonly code: ErrorCode,
    message: string
  ) {
    super(message);
  }
}

function isApiError(value: unknown): value is ApiError {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    Object.hasOwn(ERROR_MESSAGES, value.code)
  );
}

/** Accepts an axios error, an RTK Query error or any other thrown value. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return isApiError(error) ? error : { code: 'unknown', message: String(error) };
  }
  if (error.response === undefined) {
    const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
    return { code, message: error.message };
  }
  const body: unknown = error.response.data;
  return isApiError(body) ? body : { code: 'unknown', message: error.message };
}

export function getErrorCode(error: unknown): ErrorCode {
  return toApiError(error).code;
}

/** Returns the text to show to the user. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)];
}
