/** Also matches the conjunction between two titles. */
const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|prof|rev|herr|frau|the|&|and|und)\.?$/i;

/** Returns the first name. A title followed by only a surname keeps the surname's initial. */
export function formatReviewerName(customerName: string): string {
  const words = customerName.split(/\s+/);
  const [firstWord = ''] = words;
  const [nameWord, ...otherWords] = words.filter((word) => !TITLE_PATTERN.test(word));
  if (!nameWord || nameWord === firstWord) {
    return firstWord;
  }
  const [initial] = nameWord;
  return otherWords.length > 0 ? nameWord : `${firstWord} ${initial}`;
}
