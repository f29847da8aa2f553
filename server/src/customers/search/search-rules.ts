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

/** Groups of digits are the parts of one number, so they match only in their order. */
export function createSearchPatterns(words: string[]): SearchPatterns {
  const phrase = words.join('');
  const sortedWords = words.toSorted((first, second) => second.length - first.length);
  const wordPatterns =
    words.length > 1 && /[a-z]/.test(phrase) ? sortedWords.map(createPattern) : null;
  return {
    customerPattern: createPattern(phrase),
    platePattern: phrase.length < TRIGRAM_LENGTH ? `${phrase}%` : createPattern(phrase),
    vinPattern: phrase.length < MIN_VIN_TERM_LENGTH ? null : createPattern(phrase),
    wordPatterns,
    plateWordPatterns: words.filter((word) => word.length >= TRIGRAM_LENGTH).map(createPattern),
    vinWordPatterns: words.filter((word) => word.length >= MIN_VIN_TERM_LENGTH).map(createPattern),
  };
}
