import anyAscii from 'any-ascii';
import { createTextSchema } from './schemas.js';

/** Keeps only lowercase ASCII letters and digits, so the result holds no LIKE wildcard. */
export function normalizeSearchText(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

export const searchSchema = createTextSchema(200)
  .transform((text) => normalizeSearchText(text) || undefined)
  .optional();
