import { buffer } from 'node:stream/consumers';
import { StreamableFile } from '@nestjs/common';
import PDFDocument from 'pdfkit';
import { type Column, writeRow } from './pdf-text.js';

export const PDF_MEDIA_TYPE = 'application/pdf';

const LETTER_PAPER_COUNTRIES = new Set(['CA', 'CL', 'CO', 'MX', 'PH', 'US']);
const MARGINS = { top: 48, right: 48, bottom: 64, left: 48 };
const FOOTER_OFFSET = 44;
const FOOTER_COLUMNS: Column[] = [{ widthRatio: 0.75 }, { widthRatio: 0.25, align: 'right' }];

interface PdfOptions {
  /** Appears in the metadata and in every page's footer. */
  title: string;
  /** ASCII, without quotes. */
  fileName: string;
  /** Selects Letter or A4 paper. */
  countryCode: string;
}

function writeFooters(document: PDFKit.PDFDocument, title: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    document.switchToPage(index);
    // pdfkit adds a page for text below the bottom margin.
    document.page.margins.bottom = 0;
    document.y = document.page.height - FOOTER_OFFSET;
    writeRow(document, FOOTER_COLUMNS, [title, `Page ${index + 1} of ${pageCount}`], 'caption');
  }
}

/** Returns a response body with the pages that `writeContent` fills, numbered in their footers. */
export async function renderPdf(
  { title, fileName, countryCode }: PdfOptions,
  writeContent: (document: PDFKit.PDFDocument) => void,
): Promise<StreamableFile> {
  const document = new PDFDocument({
    size: LETTER_PAPER_COUNTRIES.has(countryCode) ? 'LETTER' : 'A4',
    margins: { ...MARGINS },
    bufferPages: true,
    lang: 'en',
    info: { Title: title, Creator: 'Baylight' },
  });
  writeContent(document);
  writeFooters(document, title);
  document.end();
  return new StreamableFile(await buffer(document), {
    type: PDF_MEDIA_TYPE,
    disposition: `inline; filename="${fileName}"`,
  });
}
