import { encode } from 'uqr';
import {
  alignBlocks,
  CELL_PADDING,
  createOverlay,
  getColumnFrame,
  getPageFrame,
  prepareText,
  stackBlocks,
  writeBlock,
} from './pdf-blocks.js';
import type { PdfQrCode, PdfSignature } from './pdf-description.js';
import { drawOutline, drawRule } from './pdf-shapes.js';

const PHOTO_COLUMN_COUNT = 4;
const PHOTO_HEIGHT = 90;
const QR_CODE_SIZE = 340;
/** Scanners need a blank margin of four modules. */
const QUIET_ZONE_SIZE = 42;
const SIGNATURE_HEIGHT = 72;
const SIGNATURE_RULE_WIDTH = 220;

export function writePhotos(document: PDFKit.PDFDocument, photos: Buffer[]): void {
  for (let start = 0; start < photos.length; start += PHOTO_COLUMN_COUNT) {
    const blocks = photos.slice(start, start + PHOTO_COLUMN_COUNT).map((photo, index) => {
      const { left, width } = getColumnFrame(getPageFrame(document), index, PHOTO_COLUMN_COUNT);
      function drawContent(): void {
        const { y, page } = document;
        document.image(photo, page.margins.left + left, y, {
          fit: [width - CELL_PADDING, PHOTO_HEIGHT],
        });
        document.y = y + PHOTO_HEIGHT;
      }
      return { height: PHOTO_HEIGHT, drawContent };
    });
    writeBlock(document, alignBlocks(document, blocks), CELL_PADDING);
  }
}

export function writeSignature(document: PDFKit.PDFDocument, signature: PdfSignature): void {
  const block = stackBlocks(document, [
    createOverlay(() => drawOutline(document, signature, SIGNATURE_HEIGHT)),
    SIGNATURE_HEIGHT,
    createOverlay(() => drawRule(document, { left: 0, width: SIGNATURE_RULE_WIDTH }, 'medium')),
    3,
    prepareText(document, getPageFrame(document), signature.caption, 'caption'),
  ]);
  writeBlock(document, block, 0);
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

export function writeQrCode(
  document: PDFKit.PDFDocument,
  { url, title, caption }: PdfQrCode,
): void {
  const frame = { left: (getPageFrame(document).width - QR_CODE_SIZE) / 2, width: QR_CODE_SIZE };
  const block = stackBlocks(document, [
    prepareText(document, frame, title, 'title'),
    prepareText(document, frame, caption, 'body'),
    QUIET_ZONE_SIZE,
    createOverlay(() => drawQrCode(document, url, frame.left)),
    QR_CODE_SIZE + QUIET_ZONE_SIZE,
    prepareText(document, frame, url, 'caption'),
  ]);
  writeBlock(document, block, QUIET_ZONE_SIZE);
}
