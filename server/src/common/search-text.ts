import anyAscii from 'any-ascii';
import { z } from 'zod';
import { createTextSchema } from './schemas.js';

/** Transliteration can lengthen a text, and a B-tree index entry holds at most 2,704 bytes. */
export const MAX_SEARCH_TEXT_LENGTH = 2000;

/** Keeps only lowercase ASCII letters and digits, so the result holds no LIKE wildcard. */
export function normalizeSearchText(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the other normalized spellings of `text`: mueller for Müller, and muller for Mueller. */
export function listUmlautSpellings(text: string): string[] {
  const searchText = normalizeSearchText(text);
  return [
    normalizeSearchText(text.normalize('NFC').replace(/[äöü]/gi, '$&e')),
    searchText.replace(/([aou])e/g, '$1'),
  ].filter((spelling) => spelling !== searchText);
}

export function sortLongestFirst(words: string[]): string[] {
  return words.toSorted((first, second) => second.length - first.length);
}

export const transliterationSchema = z
  .string()
  .optional()
  .describe('The search text of a name with non-ASCII characters, for offline search');

export function getTransliteration(name: string): string | undefined {
  return /\P{ASCII}/u.test(name) ? normalizeSearchText(name) : undefined;
}

/** Outputs the normalized words, or undefined if there is none. */
export const searchWordsSchema = createTextSchema(200)
  .transform((text) =>
    text
      .split(/[\s,]+/)
      .map(normalizeSearchText)
      .filter(Boolean),
  )
  .transform((words) => (words.length > 0 ? words : undefined))
  .optional();
