import anyAscii from 'any-ascii';

export const MAX_SMS_LENGTH = 160;
const MIN_NAME_LENGTH = 8;

const UNSUPPORTED_CHARACTERS_PATTERN = /[^\w @$!"#%&'()*+,\-./:;<=>?£¥¡¿ÄÅÆÉÑÖØÜßàäåæèéìñòöøùü]+/gu;

/** A string is kept whole, a `name` can be shortened, and a `detail` is kept whole or omitted. */
export type SmsPart = string | { name: string } | { detail: string };

/** Keeps the Latin characters that take one septet in GSM-7, and transliterates the others. */
function convertToGsm7(text: string): string {
  return text
    .normalize('NFC')
    .replace(UNSUPPORTED_CHARACTERS_PATTERN, (characters) => anyAscii(characters))
    .replace(UNSUPPORTED_CHARACTERS_PATTERN, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Cuts after the last whole word, unless that leaves fewer than `MIN_NAME_LENGTH` characters. */
function truncateName(name: string, maxLength: number): string {
  if (name.length <= maxLength) {
    return name;
  }
  const wholeWords = name.slice(0, maxLength + 1).replace(/[ &+,/(-]*[^ ]*$/, '');
  return wholeWords.length >= MIN_NAME_LENGTH ? wholeWords : name.slice(0, maxLength).trim();
}

function joinParts(garageName: string, parts: SmsPart[], maxNameLength: number): string {
  const shortenName = (name: string): string => truncateName(convertToGsm7(name), maxNameLength);
  const texts = parts.map((part) => {
    if (typeof part === 'string') {
      return part;
    }
    return 'name' in part ? shortenName(part.name) : part.detail;
  });
  return [shortenName(garageName), convertToGsm7(texts.join(''))].filter(Boolean).join(': ');
}

/**
 * Concatenates `parts` after `garageName` in one GSM-7 segment. The longest names are shortened
 * first. Details are omitted, from the last, before a name falls below `MIN_NAME_LENGTH`.
 * Strings are never cut, so together they must not exceed `MAX_SMS_LENGTH`.
 */
export function composeSms(garageName: string, ...parts: SmsPart[]): string {
  const detailIndex = parts.findLastIndex((part) => typeof part !== 'string' && 'detail' in part);
  const minNameLength = detailIndex < 0 ? 0 : MIN_NAME_LENGTH;
  let maxNameLength = MAX_SMS_LENGTH;
  let text = joinParts(garageName, parts, maxNameLength);
  while (text.length > MAX_SMS_LENGTH && maxNameLength > minNameLength) {
    maxNameLength -= 1;
    text = joinParts(garageName, parts, maxNameLength);
  }
  return text.length > MAX_SMS_LENGTH && detailIndex >= 0
    ? composeSms(garageName, ...parts.toSpliced(detailIndex, 1))
    : text;
}
