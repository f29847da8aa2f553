import { createHash, createHmac, randomBytes } from 'node:crypto';

/** Returns 128 random bits as 22 URL-safe characters. The last one is always A, Q, g or w. */
export function generateToken(): string {
  return randomBytes(16).toString('base64url');
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

/** A short code needs a keyed hash, because all of its values can be enumerated. */
export function hashCode(code: string, signingSecret: string): string {
  return createHmac('sha256', signingSecret).update(code).digest('base64url');
}
