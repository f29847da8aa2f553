import { buffer } from 'node:stream/consumers';
import { encode } from 'uqr';
import {
  type Block,
  createOverlay,
  getPageFrame,
  insetFrame,
  prepareText,
  stackBlocks,
  writeBlock,
} from './pdf-blocks.js';
import { compactList, type PdfDescription } from './pdf-description.js';
import { createDocument } from './pdf-document.js';
import type { PdfFile } from './pdf-file.js';
import { prepareLogo } from './pdf-header.js';
import { drawRule } from './pdf-shapes.js';
import type { TextStyle } from './pdf-text-styles.js';

const QR_CODE_SIZE = 280;
/** Scanners need a blank margin of four modules. */
const QUIET_ZONE_SIZE = 32;

export interface PosterDescription extends Pick<
  PdfDescription,
  'title' | 'fileName' | 'countryCode' | 'issuer' | 'logo'
> {
  instruction: string;
  caption: string;
  /** Printed as a QR code and as text. */
  url: string;
}

function drawQrCode(document: PDFKit.PDFDocument, url: string, left: number): void {
  const { data: rows, size } = encode(url, { ecc: 'M', border: 0 });
  document.save();
  document.translate(document.page.margins.left + left, document.y).scale(QR_CODE_SIZE / size);
  for (const [rowIndex, row] of rows.entries()) {
    for (const [columnIndex, isDark] of row.entries()) {
      if (isDark) {
        document.rect(columnIndex, rowIndex, 1, 1);
      }
    }
  }
  document.fill('black').restore();
}

/** Renders one centred page without a letterhead or a page number. */
export async function renderPosterPdf(poster: PosterDescription): Promise<PdfFile> {
  const { title, fileName, issuer, logo, url } = poster;
  const document = createDocument(title, poster.countryCode);
  const pageFrame = getPageFrame(document);
  const codeFrame = insetFrame(pageFrame, (pageFrame.width - QR_CODE_SIZE) / 2);
  const centerText = (text: string, style: TextStyle): Block =>
    prepareText(document, pageFrame, text, style, 'center');
  const block = stackBlocks(document, [
    logo && prepareLogo(document, logo, 'center'),
    6,
    centerText(issuer.name, 'title'),
    10,
    createOverlay(() => drawRule(document, codeFrame, 'accent', 4)),
    8,
    centerText(title, 'display'),
    centerText(poster.instruction, 'title'),
    centerText(poster.caption, 'subtitle'),
    QUIET_ZONE_SIZE,
    createOverlay(() => drawQrCode(document, url, codeFrame.left)),
    QR_CODE_SIZE + QUIET_ZONE_SIZE,
    centerText(compactList(issuer.details).join(' · '), 'heading'),
    4,
    centerText(url, 'body'),
  ]);
  writeBlock(document, block, Math.max(0, (document.page.maxY() - document.y - block.height) / 2));
  document.end();
  return { title, fileName, content: await buffer(document) };
}
