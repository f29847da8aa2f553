import { sortLongestFirst } from '../../common/search-text.js';

const TRIGRAM_LENGTH = 3;

/** A shorter term occurs by chance in many VINs. */
const MIN_VIN_TERM_LENGTH = 4;

/** LIKE patterns. A null pattern matches nothing. */
interface SearchPatterns {
  customerPattern: string;
  platePattern: string;
  vinPattern: string | null;
  /** At least two, longest first. */
  wordPatterns: string[] | null;
  plateWordPatterns: string[];
  vinWordPatterns: string[];
}

/** A term shorter than a trigram matches only the start of a word: no index finds it elsewhere. */
function createPattern(term: string): string {
  return term.length < TRIGRAM_LENGTH ? `%!${term}%` : `%${term}%`;
}

/** Returns 123 for the normalized `words` of "JC-000123" or "123" if `prefix` is `jc`, else null. */
export function parseSequenceNumber(words: string[], prefix: string): number | null {
  const phrase = words.join('');
  const digits = phrase.startsWith(prefix) ? phrase.slice(prefix.length) : phrase;
  return /^\d{1,9}$/.test(digits) && Number(digits) > 0 ? Number(digits) : null;
}

/** Groups of digits are the parts of one number, so they match only in their order. */
export function createSearchPatterns(words: string[]): SearchPatterns {
  const phrase = words.join('');
  const wordPatterns =
    words.length > 1 && /[a-z]/.test(phrase) ? sortLongestFirst(words).map(createPattern) : null;
  return {
    customerPattern: createPattern(phrase),
    platePattern: phrase.length < TRIGRAM_LENGTH ? `${phrase}%` : createPattern(phrase),
    vinPattern: phrase.length < MIN_VIN_TERM_LENGTH ? null : createPattern(phrase),
    wordPatterns,
    plateWordPatterns: words.filter((word) => word.length >= TRIGRAM_LENGTH).map(createPattern),
    vinWordPatterns: words.filter((word) => word.length >= MIN_VIN_TERM_LENGTH).map(createPattern),
  };
}
