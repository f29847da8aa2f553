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

export function matchesSearch(texts: (string | null)[], search: string): boolean {
  return texts.some((text) =>
    normalizeSearchText(text ?? '').includes(normalizeSearchText(search)),
  );
}
