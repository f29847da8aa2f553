import { fileURLToPath } from 'node:url';
import anyAscii from 'any-ascii';
import { type Font, type GlyphRun, openSync } from 'fontkit';

/**
 * pdfkit caches the `GlyphRun` of every word, and reads only its glyphs and positions. Most of a
 * run's memory is in `glyphInfos` and `features`, which list the OpenType features of each glyph.
 */
function omitShapingDetails(font: Font): Font {
  const layOutRun = font.layout.bind(font);
  return Object.assign(font, {
    layout: (...parameters: Parameters<typeof layOutRun>): GlyphRun =>
      Object.assign(layOutRun(...parameters), { glyphInfos: null, features: {} }),
  });
}

/** `familyName` is a Google Fonts family, such as `Noto Sans Thai`. */
function loadFont(familyName: string, variant: string): Font {
  const packageName = familyName.toLowerCase().replaceAll(' ', '-');
  const fileName = `${familyName.replaceAll(' ', '')}_${variant}.ttf`;
  const url = import.meta.resolve(`@expo-google-fonts/${packageName}/${variant}/${fileName}`);
  return omitShapingDetails(openSync(fileURLToPath(url)) as Font);
}

/** Parsed once per process, because parsing takes longer than rendering a document. */
export const FONTS = {
  regular: loadFont('Noto Sans', '400Regular'),
  bold: loadFont('Noto Sans', '700Bold'),
};

/** The returned function loads the variant with the weight of `baseFont` on first use. */
function createFontLoader(familyName: string): (baseFont: Font) => Font {
  const fontByVariant: Record<string, Font> = {};
  return (baseFont) => {
    const variant = baseFont === FONTS.regular ? '400Regular' : '700Bold';
    return (fontByVariant[variant] ??= loadFont(familyName, variant));
  };
}

/** Includes CJK punctuation, enclosed characters and full-width forms. */
const CJK_PATTERN = /[\p{scx=Han}\u3000-\u33FF\uFF00-\uFFEF]/u;

const FALLBACK_FONTS = [
  { pattern: /\p{scx=Arabic}/u, getFont: createFontLoader('Noto Sans Arabic') },
  { pattern: /\p{scx=Hebrew}/u, getFont: createFontLoader('Noto Sans Hebrew') },
  { pattern: /[\p{scx=Thai}฿]/u, getFont: createFontLoader('Noto Sans Thai') },
  { pattern: /\p{sc=Hangul}/u, getFont: createFontLoader('Noto Sans KR') },
  { pattern: CJK_PATTERN, getFont: createFontLoader('Noto Sans JP') },
  { pattern: CJK_PATTERN, getFont: createFontLoader('Noto Sans SC') },
];

/** A base font, followed by its fallbacks in order of preference. */
export type FontStack = [Font, ...Font[]];

/** fontkit decodes a font's tables on first use, which would otherwise delay the first PDF request. */
export function preloadFontTables(): void {
  for (const font of Object.values(FONTS)) {
    font.layout('Invoice 0123456789');
  }
}

export function hasGlyph(font: Font, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/**
 * Returns the fonts that `text` needs. The fallback with the most matching glyphs comes first, so
 * that a Chinese name does not mix Japanese and Chinese glyph forms.
 */
export function selectFonts(text: string, baseFont: Font): FontStack {
  const missingCharacters = (text.match(/\P{ASCII}/gu) ?? []).filter(
    (character) => !hasGlyph(baseFont, character),
  );
  const countGlyphs = (font: Font): number =>
    missingCharacters.filter((character) => hasGlyph(font, character)).length;
  const fallbackFonts = FALLBACK_FONTS.filter(({ pattern }) =>
    missingCharacters.some((character) => pattern.test(character)),
  ).map(({ getFont }) => getFont(baseFont));
  return [
    baseFont,
    ...fallbackFonts.toSorted((left, right) => countGlyphs(right) - countGlyphs(left)),
  ];
}

/** Replaces each character that none of `fonts` can draw with its ASCII transliteration. */
export function transliterateMissingGlyphs(text: string, fonts: FontStack): string {
  return text.replace(/[^\p{ASCII}\p{Bidi_Control}]/gu, (character) =>
    fonts.some((font) => hasGlyph(font, character)) ? character : anyAscii(character),
  );
}
