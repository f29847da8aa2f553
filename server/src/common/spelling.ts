const US_WORDS: Record<string, string> = {
  cancelled: 'canceled',
  cheque: 'check',
  labour: 'labor',
  supply: 'service',
  takings: 'payments',
  tyres: 'tires',
};

/** Applies `US_WORDS` if `countryCode` is `US`. `text` must not contain user input. */
export function localizeSpelling(text: string, countryCode: string): string {
  if (countryCode !== 'US') {
    return text;
  }
  return text.replace(/[A-Za-z]+/g, (word) => {
    const usWord = US_WORDS[word.toLowerCase()] ?? word;
    return /^[A-Z]/.test(word) ? usWord.charAt(0).toUpperCase() + usWord.slice(1) : usWord;
  });
}
