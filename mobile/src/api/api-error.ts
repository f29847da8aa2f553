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

/** True when the server refused the request, so nothing was written and a repeat cannot succeed. */
export function isRejection(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}
