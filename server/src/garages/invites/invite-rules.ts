import { randomInt } from 'node:crypto';
import { hashCode } from '../../common/tokens.js';

export const INVITE_LIFETIME_DAYS = 7;

/** Omits 0, 1, I, L and O, which are easily confused. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

function generateCodeGroup(): string {
  return Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Returns a code such as `K7QM-4XPD`. */
export function generateInviteCode(): string {
  return `${generateCodeGroup()}-${generateCodeGroup()}`;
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
