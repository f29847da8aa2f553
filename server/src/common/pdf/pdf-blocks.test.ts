import PDFDocument from 'pdfkit';
import { expect, it, vi } from 'vitest';
import { getPageFrame, prepareText } from './pdf-blocks.js';

const TEXT_LENGTH = 3980;
const NARROW_FRAME = { left: 0, width: 154 };

// Unicode line breaking allows no break after "(" or before "!", even across spaces.
it.each(['W', 'Я', 'a\u00A0', '( a', '! '])(
  'measures repetitions of "%s" in linear time',
  (pattern) => {
    const document = new PDFDocument();
    const widthOfString = vi.spyOn(document, 'widthOfString');

    prepareText(document, NARROW_FRAME, ''.padEnd(TEXT_LENGTH, pattern), 'body').drawContent();

    const measuredLength = widthOfString.mock.calls.reduce((sum, [text]) => sum + text.length, 0);
    expect(measuredLength).toBeLessThan(20 * TEXT_LENGTH);
  },
);

it('leaves no blank line within a broken word', () => {
  const document = new PDFDocument();

  const { height } = prepareText(document, getPageFrame(document), 'n'.repeat(100), 'body');

  expect(height / document.currentLineHeight(true)).toBeCloseTo(2);
});
