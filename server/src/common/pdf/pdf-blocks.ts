import { compactList, type SparseList } from './pdf-description.js';
import type { Frame } from './pdf-shapes.js';
import type { Alignment } from './pdf-text-layout.js';
import { getContentWidth, prepareRow, reserveHeight, type TextStyle } from './pdf-text.js';

export const SECTION_GAP = 12;
export const CELL_PADDING = 8;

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

export function getPageFrame(document: PDFKit.PDFDocument): Frame {
  return { left: 0, width: getContentWidth(document) };
}

export function insetFrame({ left, width }: Frame, padding: number): Frame {
  return { left: left + padding, width: width - 2 * padding };
}

/** Returns the column at `index` when `frame` is divided into `columnCount` equal columns. */
export function getColumnFrame(frame: Frame, index: number, columnCount: number): Frame {
  const width = frame.width / columnCount;
  return { left: frame.left + index * width, width };
}

export function prepareCells(
  document: PDFKit.PDFDocument,
  left: number,
  cells: Cell[],
  style: TextStyle,
): Block {
  const offsetCells: Cell[] = [{ text: '', width: left }, ...cells];
  const { height, writeCells } = prepareRow(
    document,
    offsetCells.map(({ width, align }) => ({
      widthRatio: width / getContentWidth(document),
      align,
    })),
    offsetCells.map(({ text }) => text),
    style,
  );
  return { height, drawContent: writeCells };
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

/** Draws `block` after `gap`, or at the top of a new page if it does not fit. */
export function writeBlock(document: PDFKit.PDFDocument, block: Block, gap = SECTION_GAP): void {
  if (block.height > 0) {
    document.y += gap;
    reserveHeight(document, block.height);
    block.drawContent();
  }
}
