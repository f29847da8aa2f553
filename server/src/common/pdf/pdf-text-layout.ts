import type { Font } from 'fontkit';
import { selectFonts, transliterateMissingGlyphs } from './pdf-fonts.js';
import { wrapParagraph } from './pdf-line-breaks.js';
import { isolateFields, orderRuns, splitRuns, type TextRun } from './pdf-text-runs.js';

/** The fraction of a line's unused width that precedes it. */
export const OFFSET_RATIO_BY_ALIGNMENT = { left: 0, center: 0.5, right: 1 };

export type Alignment = keyof typeof OFFSET_RATIO_BY_ALIGNMENT;

interface TextOptions {
  font: Font;
  size: number;
  color: string;
  width: number;
  align?: Alignment;
}

interface TextLayout {
  /** The runs of each line, from left to right. */
  lines: TextRun[][];
  height: number;
  /** Continues on a new page at the bottom margin, and moves `document.y` below the text. */
  drawText: (left: number, top: number) => void;
}

function measureRuns(document: PDFKit.PDFDocument, runs: TextRun[], size: number): number {
  return runs.reduce(
    (sum, { text, font }) => sum + document.font(font, size).widthOfString(text),
    0,
  );
}

function layOutParagraph(
  document: PDFKit.PDFDocument,
  paragraph: string,
  { font, size, width }: TextOptions,
): TextRun[][] {
  const fonts = selectFonts(paragraph, font);
  const drawableText = transliterateMissingGlyphs(paragraph, fonts);
  // Fast path: the base font has only left-to-right scripts, so each line is one run.
  if (fonts.length === 1) {
    document.font(font, size);
    return wrapParagraph(drawableText.replace(/\p{Bidi_Control}/gu, ''), width, (text) =>
      document.widthOfString(text),
    ).map((line) => [{ text: line.trimEnd(), font }]);
  }
  const lines = wrapParagraph(isolateFields(drawableText), width, (text) =>
    measureRuns(document, [...splitRuns(text, fonts).values()], size),
  );
  return orderRuns(lines, fonts);
}

/** Wraps `text` at `options.width`. pdfkit's own layout has no font fallback or bidirectional order. */
export function layOutText(
  document: PDFKit.PDFDocument,
  text: string,
  options: TextOptions,
): TextLayout {
  const { font, size, color, width, align } = options;
  const printableText = text
    .normalize('NFC')
    .replaceAll('\t', ' ')
    .replace(/(?!\n)\p{Control}/gu, '')
    .trimEnd();
  const paragraphs = printableText ? printableText.split(/[\n\u2028\u2029]/) : [];
  const lines = paragraphs.flatMap((paragraph) => layOutParagraph(document, paragraph, options));
  const lineHeight = document.font(font, size).currentLineHeight(true);
  const ascent = (font.ascent / font.unitsPerEm) * size;

  function drawText(left: number, top: number): void {
    document.fillColor(color).y = top;
    for (const runs of lines) {
      if (document.y + lineHeight > document.page.maxY()) {
        document.addPage().fillColor(color);
      }
      const { y } = document;
      let x = align
        ? left + (width - measureRuns(document, runs, size)) * OFFSET_RATIO_BY_ALIGNMENT[align]
        : left;
      for (const run of runs) {
        document
          .font(run.font, size)
          .text(run.text, x, y + ascent, { lineBreak: false, baseline: 'alphabetic' });
        x += document.widthOfString(run.text);
      }
      document.y = y + lineHeight;
    }
  }

  return { lines, height: lines.length * lineHeight, drawText };
}
