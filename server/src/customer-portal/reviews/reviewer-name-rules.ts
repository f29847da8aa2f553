const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|rev|herr|frau|the)\.?$/i;

/** Returns the first name. A title followed by only a surname keeps the surname's initial. */
export function formatReviewerName(customerName: string): string {
  const [firstWord = '', secondWord, ...otherWords] = customerName.split(/\s+/);
  if (!secondWord || !TITLE_PATTERN.test(firstWord)) {
    return firstWord;
  }
  const [initial] = secondWord;
  return otherWords.length > 0 ? secondWord : `${firstWord} ${initial}`;
}
