import { compactList, type SparseList } from './pdf-description.js';
import type { Frame } from './pdf-shapes.js';
import { type Alignment, layOutText, OFFSET_RATIO_BY_ALIGNMENT } from './pdf-text-layout.js';
import { TEXT_STYLES, type TextStyle } from './pdf-text-styles.js';

export const SECTION_GAP = 12;
export const CELL_PADDING = 8;
const COLUMN_GAP = 10;

/** Measured content, so that a page break or a background can precede it. */
export interface Block {
  height: number;
  /** Draws at `document.y`, and moves `document.y` below the content. */
  drawContent: () => void;
}

export interface Cell {
  text: string;
  width: number;
  align?: Alignment;
}

export function getPageFrame({ page }: PDFKit.PDFDocument): Frame {
  return { left: 0, width: page.width - page.margins.left - page.margins.right };
}

export function insetFrame({ left, width }: Frame, padding: number): Frame {
  return { left: left + padding, width: width - 2 * padding };
}

/** Returns the column at `index` when `frame` is divided into `columnCount` equal columns. */
export function getColumnFrame(frame: Frame, index: number, columnCount: number): Frame {
  const width = frame.width / columnCount;
  return { left: frame.left + index * width, width };
}

/** Places `cells` side by side. `left` is measured from the left margin. */
export function prepareCells(
  document: PDFKit.PDFDocument,
  left: number,
  cells: Cell[],
  style: TextStyle,
): Block {
  let cellStart = document.page.margins.left + left;
  const layouts = cells.map(({ text, width, align }) => {
    // V8 copies several times faster when new properties precede the spread.
    const options = { width: width - COLUMN_GAP, align, ...TEXT_STYLES[style] };
    const x = cellStart + COLUMN_GAP * OFFSET_RATIO_BY_ALIGNMENT[align ?? 'left'];
    cellStart += width;
    const { height, drawText } = layOutText(document, text, options);
    return { x, height, drawText };
  });

  function drawContent(): void {
    const { y } = document;
    // The tallest cell is last, so it can continue on the next page and it sets the final `y`.
    for (const layout of layouts.toSorted((first, second) => first.height - second.height)) {
      layout.drawText(layout.x, y);
    }
  }

  return { height: Math.max(...layouts.map(({ height }) => height)), drawContent };
}

export function prepareText(
  document: PDFKit.PDFDocument,
  { left, width }: Frame,
  text: string,
  style: TextStyle,
  align?: Alignment,
): Block {
  return prepareCells(document, left, [{ text, width, align }], style);
}

/** Wraps `drawShape`, which leaves `document.y` unchanged, as a block without height. */
export function createOverlay(drawShape: () => void): Block {
  return { height: 0, drawContent: drawShape };
}

/** Places `items` from top to bottom. A number is a gap in points. */
export function stackBlocks(
  document: PDFKit.PDFDocument,
  items: SparseList<Block | number>,
): Block {
  const blocks = compactList(items).map((item): Block =>
    typeof item === 'number' ? { height: item, drawContent: () => (document.y += item) } : item,
  );
  return {
    height: blocks.reduce((sum, { height }) => sum + height, 0),
    drawContent: () => blocks.forEach((block) => block.drawContent()),
  };
}

/** Aligns the top edges of `items`. The tallest is drawn last, so it can continue on a new page. */
export function alignBlocks(document: PDFKit.PDFDocument, items: SparseList<Block>): Block {
  const blocks = compactList(items).toSorted((first, second) => first.height - second.height);
  return {
    height: blocks.at(-1)?.height ?? 0,
    drawContent: () => {
      const { y } = document;
      for (const block of blocks) {
        document.y = y;
        block.drawContent();
      }
    },
  };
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

/** Draws `block` after `gap`, or at the top of a new page if it does not fit. */
export function writeBlock(document: PDFKit.PDFDocument, block: Block, gap = SECTION_GAP): void {
  if (block.height > 0) {
    document.y += gap;
    reserveHeight(document, block.height);
    block.drawContent();
  }
}
