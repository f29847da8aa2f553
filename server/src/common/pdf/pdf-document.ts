import { buffer } from 'node:stream/consumers';
import { BatchingDocument } from './pdf-batching-document.js';
import {
  type Block,
  type Cell,
  getPageFrame,
  prepareCells,
  prepareText,
  writeBlock,
} from './pdf-blocks.js';
import { compactList, type PdfDescription } from './pdf-description.js';
import type { PdfFile } from './pdf-file.js';
import { writeHeader } from './pdf-header.js';
import { writeSection } from './pdf-sections.js';

const LETTER_PAPER_COUNTRIES = new Set(['CA', 'CL', 'CO', 'MX', 'PH', 'US']);
const MARGINS = { top: 40, right: 44, bottom: 54, left: 44 };
const FOOTER_OFFSET = 40;
const MAX_REPEATED_FOOTER_HEIGHT = 48;
const PAGE_NUMBER_WIDTH_RATIO = 0.2;

function extendBottomMargins(document: PDFKit.PDFDocument, height: number): void {
  function setMargin(): void {
    document.page.margins.bottom = MARGINS.bottom + height;
  }
  setMargin();
  document.on('pageAdded', setMargin);
}

function writeFooters(document: PDFKit.PDFDocument, title: string, footer?: Block): void {
  const pageCount = document.bufferedPageRange().count;
  const { width } = getPageFrame(document);
  const pageNumberWidth = width * PAGE_NUMBER_WIDTH_RATIO;
  for (let index = 0; index < pageCount; index += 1) {
    document.switchToPage(index);
    // pdfkit adds a page for text below the bottom margin.
    document.page.margins.bottom = 0;
    if (footer) {
      document.y = document.page.height - FOOTER_OFFSET - footer.height - 4;
      footer.drawContent();
    }
    document.y = document.page.height - FOOTER_OFFSET;
    const cells: Cell[] = [
      { text: title, width: width - pageNumberWidth },
      { text: `Page ${index + 1} of ${pageCount}`, width: pageNumberWidth, align: 'right' },
    ];
    prepareCells(document, 0, cells, 'caption').drawContent();
  }
}

export function createDocument(title: string, countryCode: string): PDFKit.PDFDocument {
  return new BatchingDocument({
    size: LETTER_PAPER_COUNTRIES.has(countryCode) ? 'LETTER' : 'A4',
    margins: { ...MARGINS },
    bufferPages: true,
    lang: 'en',
    info: { Title: title, Creator: 'Baylight' },
  });
}

/** The renderer of every document and report. */
export async function renderPdf(description: PdfDescription): Promise<PdfFile> {
  const title = `${description.title} ${description.subtitle}`.replace(/\s+/g, ' ');
  const document = createDocument(title, description.countryCode);
  const footer = prepareText(document, getPageFrame(document), description.footer ?? '', 'caption');
  const repeatedFooter = footer.height <= MAX_REPEATED_FOOTER_HEIGHT ? footer : undefined;
  extendBottomMargins(document, repeatedFooter?.height ?? 0);
  writeHeader(document, description);
  for (const section of compactList(description.sections)) {
    writeSection(document, section, description);
  }
  if (!repeatedFooter) {
    writeBlock(document, footer);
  }
  writeFooters(document, title, repeatedFooter);
  document.end();
  return { title, fileName: description.fileName, content: await buffer(document) };
}
