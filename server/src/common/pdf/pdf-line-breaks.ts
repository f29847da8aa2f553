import { LineBreaker } from 'linebreak';

/** A code point with its combining marks and joiners. The Thai vowel U+0E33 is shaped as a mark. */
export const CLUSTER_PATTERN = /.[\p{Mark}\p{Join_Control}\u0E33]{0,4}/gu;

/** Longer text is split without measuring it, because pdfkit caches the glyphs of all measured text. */
const MAX_MEASURED_LENGTH = 200;
const WORD_SEGMENTER = new Intl.Segmenter('en', { granularity: 'word' });

/** From coarse to fine. The word segmenter finds the breaks in Thai, which has no spaces. */
const SPLITTERS: ((text: string) => string[])[] = [
  (text) => Array.from(new LineBreaker(text), ({ substring }) => substring),
  (text) => Array.from(WORD_SEGMENTER.segment(text), ({ segment }) => segment),
  (text) => text.match(CLUSTER_PATTERN) ?? [],
];

/** Splits `paragraph` into lines of at most `maxWidth`. Each line keeps its trailing spaces. */
export function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function measureBoundedWidth(text: string): number {
    return text.length > MAX_MEASURED_LENGTH ? Infinity : measureWidth(text);
  }

  function appendSegment(segment: string, depth: number): void {
    // Fast path: a word that fits with its trailing spaces is not shaped again without them.
    const width = measureBoundedWidth(segment);
    if (lineWidth + width <= maxWidth) {
      line += segment;
      lineWidth += width;
      return;
    }
    const visibleWidth = measureBoundedWidth(segment.trimEnd());
    const splitSegment = SPLITTERS[depth];
    if (visibleWidth > maxWidth && splitSegment) {
      for (const part of splitSegment(segment)) {
        appendSegment(part, depth + 1);
      }
      return;
    }
    if (line && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureWidth(segment);
  }

  appendSegment(paragraph, 0);
  return [...lines, line];
}
