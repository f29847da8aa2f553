import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';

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

/** Returns the same code for the same `codeId`, so that a retry needs no stored plain text. */
export function deriveCode(
  codeId: string,
  signingSecret: string,
  { alphabet, length }: { alphabet: string; length: number },
): string {
  // 32 bits per character make the modulo bias negligible.
  const byteCount = length * Uint32Array.BYTES_PER_ELEMENT;
  const values = new Uint32Array(hkdfSync('sha256', signingSecret, codeId, 'code', byteCount));
  return Array.from(values, (value) => alphabet[value % alphabet.length]).join('');
}
