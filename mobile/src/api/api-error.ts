import type { ErrorResponse } from './schema.generated';

export type ErrorCode = ErrorResponse['code'] | 'NETWORK_ERROR' | 'TIMEOUT';

export class ApiError extends Error {
  /** `status` is null when no response arrived. */
  constructor(
    readonly code: ErrorCode,
    readonly status: number | null = null,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(`Request failed with code ${code} and status ${status}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/**
 * True for a 4xx response: nothing was written, and a retry cannot succeed.
 * False for `APP_UPDATE_REQUIRED`, because the same request can succeed after an update, and for
 * `SERVICE_UNAVAILABLE`, whose 4xx status comes from a proxy or a captive portal.
 */
export function isRejection(error: unknown): boolean {
  const isClientError = error instanceof ApiError && error.status !== null && error.status < 500;
  return isClientError && !hasErrorCode(error, 'APP_UPDATE_REQUIRED', 'SERVICE_UNAVAILABLE');
}
