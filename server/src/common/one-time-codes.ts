import { z } from 'zod';
import { FieldError, REDACTED } from './errors/api-error.js';
import { deriveCode } from './tokens.js';

const MAX_ATTEMPT_COUNT = 5;

export const sixDigitCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'Expected six digits');

export interface StoredCode {
  codeHash: string | null;
  /** Includes the current attempt. */
  attemptCount: number;
}

export function deriveSixDigitCode(codeId: string, signingSecret: string): string {
  return deriveCode(codeId, signingSecret, { alphabet: '0123456789', length: 6 });
}

/** `storedCode` is undefined when no unexpired code exists. */
export function requireMatchingCode<Code extends StoredCode>(
  storedCode: Code | undefined,
  codeHash: string,
): Code {
  if (!storedCode || storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new FieldError(
      'CODE_EXPIRED',
      'code',
      `${REDACTED} is expired or exceeded ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
  if (storedCode.codeHash !== codeHash) {
    throw new FieldError('INVALID_CODE', 'code', `${REDACTED} does not match the stored code`);
  }
  return storedCode;
}
