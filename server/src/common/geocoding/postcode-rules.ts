import { normalizeSearchText } from '../search-text.js';

const INWARD_CODE_LENGTH = 3;
const MAX_POSTCODE_LENGTH = 10;

/**
 * Returns the keys under which `text` may be stored, best first: the table holds M5V for M5V 2T6
 * and 90210 for 90210-1234. The outward code precedes longer prefixes, so E1 6AN is not E16.
 */
export function listPostcodeKeys(text: string): string[] {
  const key = normalizeSearchText(text);
  if (!/\d/.test(key) || key.length > MAX_POSTCODE_LENGTH) {
    return [];
  }
  const outwardCodes = /^[a-z].+\d[a-z]{2}$/.test(key) ? [key.slice(0, -INWARD_CODE_LENGTH)] : [];
  const prefixes = Array.from({ length: key.length - 2 }, (_, index) => key.slice(0, -index - 1));
  return [key, ...outwardCodes, ...prefixes];
}
