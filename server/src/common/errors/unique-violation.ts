import pg from 'pg';
import type { ApiError } from './api-error.js';

/** Returns a `catch` handler that reports a violation of `constraintName` as `apiError`. */
export function mapUniqueViolation(
  constraintName: string,
  apiError: ApiError,
): (error: unknown) => never {
  return (error) => {
    const isViolation = error instanceof pg.DatabaseError && error.constraint === constraintName;
    throw isViolation ? apiError : error;
  };
}
