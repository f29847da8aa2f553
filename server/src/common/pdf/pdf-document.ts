import { buffer } from 'node:stream/consumers';
import { StreamableFile } from '@nestjs/common';
import PDFDocument from 'pdfkit';
import { compactList, type PdfDescription } from './pdf-description.js';
import { writeHeader } from './pdf-header.js';
import { writeSection } from './pdf-sections.js';
import { type Column, writeRow } from './pdf-text.js';

export const PDF_MEDIA_TYPE = 'application/pdf';

const LETTER_PAPER_COUNTRIES = new Set(['CA', 'CL', 'CO', 'MX', 'PH', 'US']);
const MARGINS = { top: 40, right: 44, bottom: 54, left: 44 };
const FOOTER_OFFSET = 40;
const FOOTER_COLUMNS: Column[] = [{ widthRatio: 0.8 }, { widthRatio: 0.2, align: 'right' }];

export interface PdfFile {
  /** Such as "Invoice INV-000001". It is in the metadata and in every page's footer. */
  title: string;
  fileName: string;
  content: Buffer;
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

/** The renderer of every document and report. */
export async function renderPdf(description: PdfDescription): Promise<PdfFile> {
  const title = `${description.title} ${description.subtitle}`.replace(/\s+/g, ' ');
  const document = new PDFDocument({
    size: LETTER_PAPER_COUNTRIES.has(description.countryCode) ? 'LETTER' : 'A4',
    margins: { ...MARGINS },
    bufferPages: true,
    lang: 'en',
    info: { Title: title, Creator: 'Baylight' },
  });
  await writeHeader(document, description);
  for (const section of compactList(description.sections)) {
    writeSection(document, section);
  }
  writeFooters(document, title);
  document.end();
  return { title, fileName: description.fileName, content: await buffer(document) };
}

export function createPdfResponse({ fileName, content }: PdfFile): StreamableFile {
  return new StreamableFile(content, {
    type: PDF_MEDIA_TYPE,
    disposition: `inline; filename="${fileName}"`,
  });
}
