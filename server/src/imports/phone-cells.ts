import { parsePhone } from '../common/phone.js';
import type { LabelledCell } from './cell-reader.js';

const MAX_CELL_LENGTH = 200;
/** A list separator (":::" in Google Contacts), or the space before a label such as "Mobile:". */
const ENTRY_SEPARATOR_PATTERN =
  /:::|[;,|\n]|(?<=\d{3}[ .-]?\d{4}) \/ |(?<=[\d)]) +(?!ext|x)(?=\p{L}[\p{L} .:#]*[\d+(])/iu;
const LABEL_PATTERN = /^[\p{L}\s.:#]+/u;
const MOBILE_PATTERN = /mob|cell|iphone|handy|m[oó]vil|portable|celular|^\s*[mc]:/i;
/** Excludes a combined line such as "Phone/Fax". */
const FAX_PATTERN = /(?<!\/ ?)fax(?! ?\/)|^\s*f:/i;

function findPhone(text: string, countryCode: string): string | undefined {
  try {
    return parsePhone(text.replace(LABEL_PATTERN, ''), 'phone', countryCode);
  } catch {
    return undefined;
  }
}

/** A label at the start of `entry`, as in "Home: 555 0100", overrides `columnLabel`. */
function isMobileEntry(entry: string, columnLabel: string): boolean {
  return MOBILE_PATTERN.test(/^\s*\p{L}/u.test(entry) ? entry : `${entry} ${columnLabel}`);
}

/** Returns distinct E.164 numbers, mobiles first and no fax, and the cells without a valid number. */
export function parsePhoneCells(
  cells: LabelledCell[],
  countryCode: string,
): { phones: string[]; invalidTexts: string[] } {
  const mobilePhones: string[] = [];
  const otherPhones: string[] = [];
  const invalidTexts: string[] = [];
  for (const { text, label } of cells.filter((cell) => !FAX_PATTERN.test(cell.label))) {
    const entries = text
      .slice(0, MAX_CELL_LENGTH)
      .split(ENTRY_SEPARATOR_PATTERN)
      .filter((entry) => !FAX_PATTERN.test(entry));
    let isValid = entries.length === 0;
    for (const entry of entries) {
      const phone = findPhone(entry, countryCode);
      if (phone) {
        (isMobileEntry(entry, label) ? mobilePhones : otherPhones).push(phone);
        isValid = true;
      }
    }
    if (!isValid) {
      invalidTexts.push(text);
    }
  }
  return { phones: [...new Set([...mobilePhones, ...otherPhones])], invalidTexts };
}
