import {
  alignBlocks,
  type Block,
  type Cell,
  CELL_PADDING,
  createOverlay,
  getPageFrame,
  insetFrame,
  prepareCells,
  prepareText,
  reserveHeight,
  SECTION_GAP,
  stackBlocks,
} from './pdf-blocks.js';
import type { PdfColumn, PdfRow, PdfTable } from './pdf-description.js';
import { drawBox, drawRule } from './pdf-shapes.js';

const ROW_PADDING = 3;
const MIN_CONTENT_HEIGHT = 13;
const MEMBER_INDENT = 10;
const CHECKBOX_SIZE = 10;

/** The first cell of a row with fewer `texts` than `columns` spans the surplus columns. */
function createCells(columns: PdfColumn[], texts: string[], rowWidth: number, indent = 0): Cell[] {
  const trailingCells = columns
    .slice(columns.length - texts.length + 1)
    .map(({ widthRatio, align }, index) => ({
      text: texts[index + 1] ?? '',
      width: widthRatio * rowWidth,
      align,
    }));
  const width = trailingCells.reduce(
    (remainder, cell) => remainder - cell.width,
    rowWidth - indent,
  );
  return [{ text: texts[0] ?? '', width, align: columns[0]?.align }, ...trailingCells];
}

function prepareColumnTitles(document: PDFKit.PDFDocument, columns: PdfColumn[]): Block {
  const pageFrame = getPageFrame(document);
  const { left, width } = insetFrame(pageFrame, CELL_PADDING);
  const titles = columns.map(({ title }) => title.toUpperCase());
  return stackBlocks(document, [
    prepareCells(document, left, createCells(columns, titles, width), 'label'),
    ROW_PADDING,
    createOverlay(() => drawRule(document, pageFrame, 'dark', 0.75)),
    2,
  ]);
}

function prepareCheckbox(document: PDFKit.PDFDocument, right: number): Block {
  const frame = { left: right - CHECKBOX_SIZE, width: CHECKBOX_SIZE };
  const style = { radius: 2, fill: 'paper', border: 'medium' } as const;
  return stackBlocks(document, [
    1.5,
    createOverlay(() => drawBox(document, frame, CHECKBOX_SIZE, style)),
  ]);
}

function prepareTableRow(
  document: PDFKit.PDFDocument,
  columns: PdfColumn[],
  row: PdfRow,
  isGroupEnd = false,
): Block {
  const pageFrame = getPageFrame(document);
  const { left, width } = insetFrame(pageFrame, CELL_PADDING);
  const isEmphasized = row.variant === 'group' || row.variant === 'total';
  const indent = row.variant === 'member' ? MEMBER_INDENT : 0;
  const cells = createCells(columns, row.cells, width, indent);
  const detailFrame = { left: left + indent, width: cells[0]?.width ?? width };
  const content = stackBlocks(document, [
    ROW_PADDING,
    alignBlocks(document, [
      stackBlocks(document, [MIN_CONTENT_HEIGHT]),
      row.hasCheckbox && prepareCheckbox(document, left + width),
      prepareCells(document, left + indent, cells, isEmphasized ? 'strong' : 'body'),
    ]),
    row.detail && prepareText(document, detailFrame, row.detail, 'caption'),
    ROW_PADDING,
  ]);
  return stackBlocks(document, [
    isEmphasized &&
      createOverlay(() =>
        drawBox(document, pageFrame, content.height, { radius: 0, fill: 'surface' }),
      ),
    content,
    !isEmphasized &&
      createOverlay(() => drawRule(document, pageFrame, isGroupEnd ? 'medium' : 'light')),
  ]);
}

/** Repeats the column titles and the current group's title on every page. */
export function writeTable(document: PDFKit.PDFDocument, { title, columns, rows }: PdfTable): void {
  if (rows.length === 0) {
    return;
  }
  const columnTitles = prepareColumnTitles(document, columns);
  const tableHeading = stackBlocks(document, [
    title && prepareText(document, getPageFrame(document), title, 'heading'),
    title && ROW_PADDING,
    columnTitles,
  ]);
  const preparedRows = rows.map((row, index) => {
    const isGroupEnd = row.variant === 'member' && rows[index + 1]?.variant !== 'member';
    const { height, drawContent } = prepareTableRow(document, columns, row, isGroupEnd);
    return { height, drawContent, ...row };
  });
  let groupTitle = '';
  document.y += SECTION_GAP;
  for (const [index, row] of preparedRows.entries()) {
    const nextRow = preparedRows[index + 1];
    const isKeptWithNext = row.variant === 'group' || nextRow?.variant === 'total';
    const requiredHeight = row.height + (isKeptWithNext ? (nextRow?.height ?? 0) : 0);
    if (index === 0) {
      reserveHeight(document, tableHeading.height + requiredHeight);
      tableHeading.drawContent();
    } else if (reserveHeight(document, requiredHeight)) {
      columnTitles.drawContent();
      if (row.variant === 'member') {
        const cells = [`${groupTitle} (continued)`];
        prepareTableRow(document, columns, { cells, variant: 'group' }).drawContent();
      }
    }
    if (row.variant === 'group') {
      groupTitle = row.cells[0] ?? '';
    }
    row.drawContent();
  }
}
