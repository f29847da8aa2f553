import { getDeviceCountryCode } from './locale';

const US_WORDS: Record<string, string> = {
  cancelled: 'canceled',
  cheque: 'check',
  colour: 'color',
  grey: 'gray',
  labour: 'labor',
  postcode: 'ZIP code',
  takings: 'payments',
  town: 'city',
  tyres: 'tires',
  windscreen: 'windshield',
};

/** Applies `US_WORDS` on a device whose region is the US. `text` must not contain user input. */
export function localizeSpelling(text: string): string {
  if (getDeviceCountryCode() !== 'US') {
    return text;
  }
  return text.replace(/[A-Za-z]+/g, (word) => {
    const usWord = US_WORDS[word.toLowerCase()] ?? word;
    return /^[A-Z]/.test(word) ? usWord.charAt(0).toUpperCase() + usWord.slice(1) : usWord;
  });
}
