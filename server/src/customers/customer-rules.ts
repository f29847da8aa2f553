import { formatNationalPhone } from '../common/phone.js';
import {
  listUmlautSpellings,
  MAX_SEARCH_TEXT_LENGTH,
  normalizeSearchText,
} from '../common/search-text.js';

/**
 * Starts with the name, by which customers are sorted. Includes the phone's national form, whose
 * trunk prefix (the 0 of 07700) is not part of E.164, and each word of the name for short terms.
 */
export function createSearchText(
  name: string,
  phone?: string | null,
  isPhoneUnconfirmed = false,
  alternatePhone?: string | null,
): string {
  const phones = [!isPhoneUnconfirmed && phone, alternatePhone].flatMap((number) =>
    number ? [number, formatNationalPhone(number)] : [],
  );
  return [name, ...phones, ...name.split(/[\s-]+/), ...listUmlautSpellings(name)]
    .map(normalizeSearchText)
    .join('!')
    .slice(0, MAX_SEARCH_TEXT_LENGTH);
}
