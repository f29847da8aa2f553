import { FONTS } from './pdf-fonts.js';
import { type Alignment, layOutText, OFFSET_RATIO_BY_ALIGNMENT } from './pdf-text-layout.js';

const BLACK = '#000000';
const GREY = '#555555';

const TEXT_STYLES = {
  display: { font: FONTS.bold, size: 68, color: BLACK },
  title: { font: FONTS.bold, size: 20, color: BLACK },
  subtitle: { font: FONTS.regular, size: 14, color: BLACK },
  heading: { font: FONTS.bold, size: 12, color: BLACK },
  strong: { font: FONTS.bold, size: 9.5, color: BLACK },
  body: { font: FONTS.regular, size: 9.5, color: BLACK },
  label: { font: FONTS.bold, size: 8, color: GREY },
  caption: { font: FONTS.regular, size: 8, color: GREY },
};

export type TextStyle = keyof typeof TEXT_STYLES;

export interface Column {
  /** The fraction of the width between the page margins. */
  widthRatio: number;
  align?: Alignment;
}

const COLUMN_GAP = 10;

export function getContentWidth({ page }: PDFKit.PDFDocument): number {
  return page.width - page.margins.left - page.margins.right;
}

export interface PreparedRow {
  height: number;
  /** Writes the row at `document.y`, and moves `document.y` below it. */
  writeCells: () => void;
}

/** Measures one text per column, so that the caller can place a page break before writing them. */
export function prepareRow(
  document: PDFKit.PDFDocument,
  columns: Column[],
  texts: string[],
  style: TextStyle = 'body',
): PreparedRow {
  let columnStart = document.page.margins.left;
  const cells = columns.map(({ widthRatio, align }, index) => {
    const columnWidth = widthRatio * getContentWidth(document);
    const options = { ...TEXT_STYLES[style], width: columnWidth - COLUMN_GAP, align };
    const x = columnStart + COLUMN_GAP * OFFSET_RATIO_BY_ALIGNMENT[align ?? 'left'];
    columnStart += columnWidth;
    return { x, ...layOutText(document, texts[index] ?? '', options) };
  });

  function writeCells(): void {
    const { y } = document;
    // The tallest cell is last, so it can continue on the next page and it sets the final `y`.
    for (const cell of cells.toSorted((left, right) => left.height - right.height)) {
      cell.drawText(cell.x, y);
    }
  }

  return { height: Math.max(...cells.map((cell) => cell.height)), writeCells };
}

/** Starts a new page unless `height` fits on the current one. Returns whether it did. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): boolean {
  // Content above a third of a page is split, so that a page break leaves no large gap.
  const isOverflowing =
    document.y + Math.min(height, document.page.height / 3) > document.page.maxY();
  if (isOverflowing) {
    document.addPage();
  }
  return isOverflowing;
}

export function writeRow(
  document: PDFKit.PDFDocument,
  columns: Column[],
  texts: string[],
  style?: TextStyle,
): void {
  const row = prepareRow(document, columns, texts, style);
  reserveHeight(document, row.height);
  row.writeCells();
}
