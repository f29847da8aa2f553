import { fileURLToPath } from 'node:url';
import anyAscii from 'any-ascii';
import { type Font, openSync } from 'fontkit';

function loadFont(variant: string): Font {
  const url = import.meta.resolve(
    `@expo-google-fonts/noto-sans/${variant}/NotoSans_${variant}.ttf`,
  );
  return openSync(fileURLToPath(url)) as Font;
}

/** Parsed once per process, because parsing takes longer than rendering a document. */
export const FONTS = { regular: loadFont('400Regular'), bold: loadFont('700Bold') };

/** fontkit decodes a font's tables on first use, which would otherwise delay the first PDF request. */
export function preloadFontTables(): void {
  for (const font of Object.values(FONTS)) {
    font.layout('Invoice 0123456789');
  }
}

/** Replaces each character that `font` cannot draw with its ASCII transliteration. */
export function transliterateMissingGlyphs(text: string, font: Font): string {
  return text
    .normalize('NFC')
    .replaceAll('\t', ' ')
    .replace(/(?!\n)\p{Control}/gu, '')
    .replace(/\P{ASCII}/gu, (character) =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : anyAscii(character),
    );
}
