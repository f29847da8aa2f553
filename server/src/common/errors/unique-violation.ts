import pg from 'pg';
import type { ApiError } from './api-error.js';

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

/** Returns a `catch` handler that reports a violation of `constraintName` as `apiError`. */
export function mapUniqueViolation(
  constraintName: string,
  apiError: ApiError,
): (error: unknown) => never {
  return (error) => {
    throw isConstraintViolation(error, constraintName) ? apiError : error;
  };
}
