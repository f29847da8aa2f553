import { type Column, getContentWidth, prepareRow, reserveHeight } from './pdf-text.js';

export const SECTION_GAP = 16;
const RULE_MARGIN = 4;
const RULE_COLORS = { light: '#D9D9D9', dark: '#000000' };

export interface TableColumn extends Column {
  title: string;
}

/** Draws a horizontal line from `startRatio` of the content width to the right margin. */
export function drawRule(
  document: PDFKit.PDFDocument,
  color: keyof typeof RULE_COLORS,
  startRatio = 0,
): void {
  const { left } = document.page.margins;
  const width = getContentWidth(document);
  const y = document.y + RULE_MARGIN;
  document
    .lineWidth(0.5)
    .strokeColor(RULE_COLORS[color])
    .moveTo(left + width * startRatio, y)
    .lineTo(left + width, y)
    .stroke();
  document.y = y + RULE_MARGIN;
}

/** Repeats the header on every page. Writes nothing when `rows` is empty. */
export function writeTable(
  document: PDFKit.PDFDocument,
  columns: TableColumn[],
  rows: string[][],
): void {
  const titles = columns.map((column) => column.title);
  const header = prepareRow(document, columns, titles, 'label');
  for (const [index, texts] of rows.entries()) {
    const row = prepareRow(document, columns, texts);
    if (index === 0) {
      document.y += SECTION_GAP;
      reserveHeight(document, header.height + 2 * RULE_MARGIN + row.height);
    }
    if (index === 0 || reserveHeight(document, row.height)) {
      header.writeCells();
      drawRule(document, 'dark');
    }
    row.writeCells();
    drawRule(document, 'light');
  }
}
