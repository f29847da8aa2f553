/** Latin letters that have no Unicode decomposition. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
};

/** The server's normalization, for offline search. Non-Latin letters are kept, not transliterated. */
export function normalizeSearchText(text: string): string {
  const characters =
    text
      .normalize('NFKD')
      .toLowerCase()
      .match(/[\p{L}\p{N}]/gu) ?? [];
  return characters.map((character) => ASCII_BY_LETTER[character] ?? character).join('');
}

/** Returns `text` normalized, and with its umlauts spelled as in Mueller and as in Muller. */
function listSpellings(text: string): string[] {
  const searchText = normalizeSearchText(text);
  return [
    searchText,
    /[äöü]/i.test(text) ? normalizeSearchText(text.replace(/[äöü]/gi, '$&e')) : searchText,
    searchText.replace(/([aou])e/g, '$1'),
  ];
}

function splitSearchWords(search: string): string[] {
  return search
    .split(/[\s,]+/)
    .map(normalizeSearchText)
    .filter(Boolean);
}

/** True when each word of `search` is in one of `texts`. Groups of digits count as one number. */
export function matchesSearch(texts: (string | null | undefined)[], search: string): boolean {
  const normalizedTexts = texts.flatMap((text) => listSpellings(text ?? ''));
  const words = /\p{L}/u.test(search) ? splitSearchWords(search) : [normalizeSearchText(search)];
  return words.every((word) => normalizedTexts.some((text) => text.includes(word)));
}
