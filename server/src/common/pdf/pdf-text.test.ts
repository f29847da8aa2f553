import PDFDocument from 'pdfkit';
import { expect, it, vi } from 'vitest';
import { prepareRow, writeRow } from './pdf-text.js';

const TEXT_LENGTH = 3980;

// Unicode line breaking allows no break after "(" or before "!", even across spaces.
it.each(['W', 'Я', 'a\u00A0', '( a', '! '])(
  'measures repetitions of "%s" in linear time',
  (pattern) => {
    const document = new PDFDocument();
    const widthOfString = vi.spyOn(document, 'widthOfString');

    writeRow(document, [{ widthRatio: 0.33 }], [''.padEnd(TEXT_LENGTH, pattern)]);

    const measuredLength = widthOfString.mock.calls.reduce((sum, [text]) => sum + text.length, 0);
    expect(measuredLength).toBeLessThan(20 * TEXT_LENGTH);
  },
);

it('leaves no blank line within a broken word', () => {
  const document = new PDFDocument();

  const { height } = prepareRow(document, [{ widthRatio: 1 }], ['n'.repeat(100)]);

  expect(height / document.currentLineHeight(true)).toBeCloseTo(2);
});
