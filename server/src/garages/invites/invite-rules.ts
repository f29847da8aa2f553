import { deriveCode, hashCode } from '../../common/tokens.js';

export const INVITE_LIFETIME_DAYS = 7;

/** Omits 0, 1, I, L and O, which are easily confused. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Returns a code such as `K7QM-4XPD`. */
export function deriveInviteCode(codeId: string, signingSecret: string): string {
  const code = deriveCode(codeId, signingSecret, { alphabet: CODE_ALPHABET, length: 8 });
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** The hash does not depend on the case, spacing or punctuation of `code`. */
export function hashInviteCode(code: string, signingSecret: string): string {
  return hashCode(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, ''),
    signingSecret,
  );
}
