import { wrapInBuffer } from '../buffers.js';
import {
  alignBlocks,
  type Block,
  createOverlay,
  getColumnFrame,
  getPageFrame,
  prepareText,
  stackBlocks,
  writeBlock,
} from './pdf-blocks.js';
import {
  compactList,
  type PdfDescription,
  type PdfParty,
  type PdfSummary,
} from './pdf-description.js';
import { drawBox, drawMark, drawRule, type Frame, MARK_SIZE } from './pdf-shapes.js';
import { type Alignment, OFFSET_RATIO_BY_ALIGNMENT } from './pdf-text-layout.js';
import type { TextStyle } from './pdf-text-styles.js';

const MAX_LOGO_WIDTH = 110;
const MAX_LOGO_HEIGHT = 44;
const LOGO_GAP = 12;
const TITLE_WIDTH = 210;
const SUMMARY_WIDTH = 172;
const SUMMARY_PADDING = 12;
/** The number of characters that fit in one line of the summary in the `title` style. */
const MAX_LARGE_VALUE_LENGTH = 13;

function prepareParty(
  document: PDFKit.PDFDocument,
  frame: Frame,
  { label, name, details }: PdfParty & { label?: string },
  detailStyle: TextStyle,
): Block {
  const detailText = compactList(details).join('\n');
  return stackBlocks(document, [
    label && prepareText(document, frame, label.toUpperCase(), 'label'),
    prepareText(document, frame, name, 'heading'),
    detailText && prepareText(document, frame, detailText, detailStyle),
  ]);
}

export function prepareLogo(
  document: PDFKit.PDFDocument,
  logoBytes: Uint8Array,
  align: Alignment = 'left',
): Block & { width: number } {
  const logo = wrapInBuffer(logoBytes);
  const size = document.openImage(logo);
  const scale = Math.min(MAX_LOGO_WIDTH / size.width, MAX_LOGO_HEIGHT / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  const left = (getPageFrame(document).width - width) * OFFSET_RATIO_BY_ALIGNMENT[align];
  function drawContent(): void {
    const { y } = document;
    document.image(logo, document.page.margins.left + left, y, { width, height });
    document.y = y + height;
  }
  return { width, height, drawContent };
}

function prepareLetterhead(document: PDFKit.PDFDocument, description: PdfDescription): Block {
  const pageFrame = getPageFrame(document);
  const logo = description.logo && prepareLogo(document, description.logo);
  const titleFrame = { left: pageFrame.width - TITLE_WIDTH, width: TITLE_WIDTH };
  const issuerLeft = logo ? logo.width + LOGO_GAP : 0;
  const issuerFrame = { left: issuerLeft, width: titleFrame.left - issuerLeft };
  return stackBlocks(document, [
    alignBlocks(document, [
      stackBlocks(document, [8, logo]),
      stackBlocks(document, [
        4,
        prepareParty(document, issuerFrame, description.issuer, 'caption'),
      ]),
      stackBlocks(document, [
        prepareText(document, titleFrame, description.title, 'title', 'right'),
        prepareText(document, titleFrame, description.subtitle, 'body', 'right'),
      ]),
    ]),
    12,
    createOverlay(() => drawRule(document, pageFrame, 'accent', 1.5)),
  ]);
}

function prepareSummary(
  document: PDFKit.PDFDocument,
  frame: Frame,
  { label, value, note, mark }: PdfSummary,
): Block {
  const textFrame = { left: frame.left + SUMMARY_PADDING, width: frame.width - SUMMARY_PADDING };
  const markWidth = mark ? MARK_SIZE + 6 : 0;
  const valueFrame = { left: textFrame.left + markWidth, width: textFrame.width - markWidth };
  const valueStyle = value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'title';
  const content = stackBlocks(document, [
    9,
    prepareText(document, textFrame, label.toUpperCase(), 'label'),
    alignBlocks(document, [
      mark &&
        stackBlocks(document, [4, createOverlay(() => drawMark(document, textFrame.left, mark))]),
      prepareText(document, valueFrame, value, valueStyle),
    ]),
    note && prepareText(document, textFrame, note, 'caption'),
    10,
  ]);
  const border = mark ?? 'accent';
  const style = { radius: 9, fill: `${border}Surface`, border } as const;
  return stackBlocks(document, [
    createOverlay(() => drawBox(document, frame, content.height, style)),
    content,
  ]);
}

/** Writes the letterhead, then the parties beside the summary. */
export function writeHeader(document: PDFKit.PDFDocument, description: PdfDescription): void {
  const { parties = [], summary } = description;
  const partiesFrame = { left: 0, width: getPageFrame(document).width - SUMMARY_WIDTH };
  const summaryFrame = { left: parties.length > 0 ? partiesFrame.width : 0, width: SUMMARY_WIDTH };
  writeBlock(document, prepareLetterhead(document, description), 0);
  writeBlock(
    document,
    alignBlocks(document, [
      ...parties.map((party, index) =>
        prepareParty(document, getColumnFrame(partiesFrame, index, parties.length), party, 'body'),
      ),
      summary && prepareSummary(document, summaryFrame, summary),
    ]),
  );
}
