import { type ArgumentsHost, Catch, type ExceptionFilter, HttpStatus } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { formatLogMessage } from '../logging.js';
import { ApiError, SessionExpiredError } from './api-error.js';
import { isConnectionError, isDatabaseTimeout } from './database-errors.js';
import { type ErrorCode, STATUS_BY_ERROR_CODE } from './error-codes.js';

/** Nest and the body parser both throw errors of this shape. */
const httpClientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  [HttpStatus.NOT_FOUND]: 'NOT_FOUND',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'PAYLOAD_TOO_LARGE',
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const httpError = httpClientErrorSchema.safeParse(error).data;
  if (httpError) {
    const code = ERROR_CODE_BY_STATUS[httpError.status] ?? 'VALIDATION_FAILED';
    return new ApiError(code, httpError.message);
  }
  if (isConnectionError(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unreachable');
  }
  if (isDatabaseTimeout(error)) {
    return new ApiError(
      'SERVICE_UNAVAILABLE',
      'A statement deadlocked, or exceeded lock_timeout or statement_timeout',
    );
  }
  return new ApiError('INTERNAL_ERROR', 'Internal server error');
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { id: requestId, log } = response.req;
    const { code, message, fieldErrors } = convertToApiError(error);
    if (code === 'INTERNAL_ERROR' || code === 'MEDIA_STORE_FULL') {
      log.error(formatLogMessage(error));
    } else if (code === 'SERVICE_UNAVAILABLE') {
      log.warn(formatLogMessage(error));
    }
    response.status(STATUS_BY_ERROR_CODE[code]).json({
      code,
      message,
      fieldErrors,
      requestId,
      ...(error instanceof SessionExpiredError && { isSessionExpired: true }),
    });
  }
}
