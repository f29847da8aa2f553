import { z } from 'zod';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-codes.js';

/** Replaces a secret or personal value in an error message. */
export const REDACTED = '[redacted]';

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    isSessionExpired: z
      .boolean()
      .optional()
      .describe('True if UNAUTHENTICATED follows the idle timeout'),
    requestId: z.string().describe('Equals the X-Request-Id header and `requestId` in the log'),
  })
  .meta({ id: 'ErrorResponse' });

/** `message` is diagnostic. The app maps `code` to the text that it displays. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export class FieldError extends ApiError {
  constructor(code: ErrorCode, fieldName: string, message: string) {
    super(code, `${fieldName}: ${message}`, { [fieldName]: message });
  }
}

/** Has the code `UNAUTHENTICATED`, for which a client keeps its queued commands. */
export class SessionExpiredError extends ApiError {
  constructor(sessionId: string) {
    super('UNAUTHENTICATED', `sessionId ${sessionId} exceeded the idle timeout`);
  }
}

/**
 * Answers 404 for a row that is absent or outside the caller's scope. `lookup` holds the parameters
 * that the message names, so it must not hold a secret or personal data.
 */
export function requireFound<Row>(
  row: Row | undefined,
  resourceName: string,
  lookup: Record<string, string>,
): Row {
  if (row === undefined) {
    const parameters = Object.entries(lookup).map(([name, value]) => `${name} ${value}`);
    throw new ApiError('NOT_FOUND', `No ${resourceName} with ${parameters.join(' and ')}`);
  }
  return row;
}
