import { wrapInBuffer } from '../buffers.js';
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
import type { PdfSignature } from './pdf-description.js';
import { drawOutline, drawRule } from './pdf-shapes.js';

const PHOTO_COLUMN_COUNT = 4;
const PHOTO_HEIGHT = 90;
const SIGNATURE_HEIGHT = 72;
const SIGNATURE_RULE_WIDTH = 220;

export function writePhotos(document: PDFKit.PDFDocument, photos: Uint8Array[]): void {
  for (let start = 0; start < photos.length; start += PHOTO_COLUMN_COUNT) {
    const blocks = photos.slice(start, start + PHOTO_COLUMN_COUNT).map((photo, index) => {
      const { left, width } = getColumnFrame(getPageFrame(document), index, PHOTO_COLUMN_COUNT);
      function drawContent(): void {
        const { y, page } = document;
        document.image(wrapInBuffer(photo), page.margins.left + left, y, {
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
