import { text } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { expect, it } from 'vitest';
import { BatchingDocument } from './pdf-batching-document.js';

function renderTwoPages(DocumentClass) {
  const document = new DocumentClass({
    bufferPages: true,
    compress: false,
    info: { CreationDate: new Date(0) },
  });
  document.text('First').addPage().text('Second').switchToPage(0);
  document.text('Footer').end();
  return text(document);
}

it('writes the same file as pdfkit after a switch to an earlier page', async () => {
  expect(await renderTwoPages(BatchingDocument)).toBe(await renderTwoPages(PDFDocument));
});
