import {
  alignBlocks,
  type Block,
  CELL_PADDING,
  createOverlay,
  getColumnFrame,
  getPageFrame,
  insetFrame,
  prepareCells,
  prepareText,
  reserveHeight,
  stackBlocks,
  writeBlock,
} from './pdf-blocks.js';
import {
  compactList,
  type PdfDescription,
  type PdfField,
  type PdfSection,
  type PdfTotal,
  type PdfTotals,
} from './pdf-description.js';
import { writePhotos, writeSignature } from './pdf-figures.js';
import { drawBox, drawRule, type Frame } from './pdf-shapes.js';
import { writeTable } from './pdf-table.js';

const MIN_FACT_COLUMN_COUNT = 4;
const MAX_FACT_COLUMN_COUNT = 5;
const FIELD_GAP = 8;
const TOTALS_WIDTH = 270;
/** The width of a digit in the largest style of the totals. */
const AMOUNT_CHARACTER_WIDTH = 7;
const MAX_SIDE_NOTES_HEIGHT = 180;
const MAX_NOTE_ROW_HEIGHT = 80;
const BLANK_HEIGHT = 20;
/** Keeps a heading on one page with short notes, a row of photos and a signature. */
const HEADING_RESERVED_HEIGHT = 310;
const TEXT_STYLE_BY_TOTAL_VARIANT = {
  detail: 'caption',
  plain: 'body',
  total: 'strong',
  final: 'heading',
} as const;

function hasContent({ value, url }: PdfField): boolean {
  return Boolean(value) || Boolean(url);
}

function prepareLink(document: PDFKit.PDFDocument, frame: Frame, url: string): Block {
  const text = prepareText(document, frame, url, 'strong');
  const x = document.page.margins.left + frame.left;
  // A URI action must be ASCII.
  const { href } = new URL(url);
  return stackBlocks(document, [
    createOverlay(() => document.link(x, document.y, frame.width, text.height, href)),
    text,
  ]);
}

function prepareField(document: PDFKit.PDFDocument, frame: Frame, field: PdfField): Block {
  return stackBlocks(document, [
    prepareText(document, frame, field.label.toUpperCase(), 'label'),
    field.value && prepareText(document, frame, field.value, 'body'),
    field.url && prepareLink(document, frame, field.url),
  ]);
}

function prepareFieldRow(
  document: PDFKit.PDFDocument,
  fields: PdfField[],
  columnCount: number,
): Block {
  const blocks = fields.map((field, index) =>
    prepareField(document, getColumnFrame(getPageFrame(document), index, columnCount), field),
  );
  return alignBlocks(document, blocks);
}

function writeFacts(document: PDFKit.PDFDocument, fields: PdfField[]): void {
  const pageFrame = getPageFrame(document);
  const columnCount = Math.min(
    MAX_FACT_COLUMN_COUNT,
    Math.max(MIN_FACT_COLUMN_COUNT, fields.length),
  );
  const rule = createOverlay(() => drawRule(document, pageFrame, 'light'));
  for (let start = 0; start < fields.length; start += columnCount) {
    const row = prepareFieldRow(document, fields.slice(start, start + columnCount), columnCount);
    writeBlock(
      document,
      stackBlocks(document, [rule, 6, row, 6, rule]),
      start === 0 ? undefined : 0,
    );
  }
}

function writeNotes(document: PDFKit.PDFDocument, fields: PdfField[]): void {
  const row = prepareFieldRow(document, fields, fields.length);
  if (row.height <= MAX_NOTE_ROW_HEIGHT) {
    writeBlock(document, row);
    return;
  }
  for (const [index, field] of fields.entries()) {
    const block = prepareField(document, getPageFrame(document), field);
    writeBlock(document, block, index === 0 ? undefined : FIELD_GAP);
  }
}

function prepareTotal(document: PDFKit.PDFDocument, frame: Frame, total: PdfTotal): Block {
  const { left, width } = insetFrame(frame, CELL_PADDING);
  const valueWidth = Math.min(width * 0.6, (total.value.length + 3) * AMOUNT_CHARACTER_WIDTH);
  const text = prepareCells(
    document,
    left,
    [
      { text: total.label, width: width - valueWidth },
      { text: total.value, width: valueWidth, align: 'right' },
    ],
    TEXT_STYLE_BY_TOTAL_VARIANT[total.variant ?? 'plain'],
  );
  if (total.variant === 'final') {
    const style = { radius: 6, fill: 'surface' } as const;
    const box = createOverlay(() => drawBox(document, frame, text.height + 10, style));
    return stackBlocks(document, [4, box, 5, text, 5]);
  }
  const rule = stackBlocks(document, [
    2,
    createOverlay(() => drawRule(document, frame, 'dark')),
    3,
  ]);
  return stackBlocks(document, [total.variant === 'total' && rule, 1, text, 1]);
}

function writeTotals(document: PDFKit.PDFDocument, { rows, notes = [] }: PdfTotals): void {
  const frame = { left: getPageFrame(document).width - TOTALS_WIDTH, width: TOTALS_WIDTH };
  const notesFrame = { left: 0, width: frame.left - CELL_PADDING };
  const fields = notes.filter(hasContent);
  const totals = stackBlocks(
    document,
    compactList(rows).map((row) => prepareTotal(document, frame, row)),
  );
  let sideNotes = stackBlocks(document, []);
  let sideNoteCount = 0;
  for (const field of fields) {
    const gap = sideNoteCount === 0 ? 2 : FIELD_GAP;
    const extendedNotes = stackBlocks(document, [
      sideNotes,
      gap,
      prepareField(document, notesFrame, field),
    ]);
    if (extendedNotes.height > MAX_SIDE_NOTES_HEIGHT) {
      break;
    }
    sideNotes = extendedNotes;
    sideNoteCount += 1;
  }
  writeBlock(document, alignBlocks(document, [totals, sideNotes]), FIELD_GAP);
  writeNotes(document, fields.slice(sideNoteCount));
}

function writeBlanks(document: PDFKit.PDFDocument, labels: string[]): void {
  const gap = 2 * FIELD_GAP;
  const rowFrame = { left: 0, width: getPageFrame(document).width + gap };
  const blocks = labels.map((label, index) => {
    const { left, width } = getColumnFrame(rowFrame, index, labels.length);
    const frame = { left, width: width - gap };
    return stackBlocks(document, [
      BLANK_HEIGHT,
      createOverlay(() => drawRule(document, frame, 'medium')),
      3,
      prepareText(document, frame, label, 'caption'),
    ]);
  });
  writeBlock(document, alignBlocks(document, blocks));
}

export function writeSection(
  document: PDFKit.PDFDocument,
  section: PdfSection,
  { photos }: PdfDescription,
): void {
  switch (section.kind) {
    case 'heading':
      reserveHeight(document, HEADING_RESERVED_HEIGHT);
      return writeBlock(
        document,
        prepareText(document, getPageFrame(document), section.text, 'heading'),
      );
    case 'photos':
      return writePhotos(document, compactList(section.mediaIds.map((id) => photos?.get(id))));
    case 'signature':
      return writeSignature(document, section);
    case 'table':
      return writeTable(document, section);
    case 'totals':
      return writeTotals(document, section);
    case 'facts':
      return writeFacts(document, section.fields.filter(hasContent));
    case 'notes':
      return writeNotes(document, section.fields.filter(hasContent));
    case 'blanks':
      return writeBlanks(document, section.labels);
    case 'caption':
      return writeBlock(
        document,
        prepareText(document, getPageFrame(document), section.text, 'caption'),
      );
  }
}
