import anyAscii from 'any-ascii';
import { createTextSchema } from './schemas.js';

/** Transliteration can lengthen a text, and a B-tree index entry holds at most 2,704 bytes. */
export const MAX_SEARCH_TEXT_LENGTH = 2000;

const TRIGRAM_LENGTH = 3;

/** Keeps only lowercase ASCII letters and digits, so the result holds no LIKE wildcard. */
export function normalizeSearchText(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/**
 * The LIKE patterns for the `search_text` of customers and vehicles. A term shorter than a trigram
 * matches only the start of a word, phone or plate: no index can find it at another position.
 */
export function createSearchPatterns(search: string): { customer: string; plate: string } {
  return search.length < TRIGRAM_LENGTH
    ? { customer: `%!${search}%`, plate: `${search}%` }
    : { customer: `%${search}%`, plate: `%${search}%` };
}

export const searchSchema = createTextSchema(200)
  .transform((text) => normalizeSearchText(text) || undefined)
  .optional();
