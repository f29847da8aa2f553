import { expect, it } from 'vitest';
import { calculateCombinedRate, calculateTax, calculateTaxableAmount } from './tax-rules.js';

const GST = { name: 'GST', ratePct: 5, lineKinds: ['labour', 'part'] };
const PST = { name: 'PST', ratePct: 7, lineKinds: ['part'] };
const SETTINGS = { currency: 'CAD', taxes: [GST, PST], isTaxInclusive: false };

function buildLine(taxedAmount, taxNames = ['GST']) {
  return { taxedAmount, taxNames };
}

it.each([
  ['rounds half up', [buildLine(0.1)], false, 0.01],
  ['rounds the sum, not each line', [buildLine(0.1), buildLine(0.1)], false, 0.01],
  ['omits a line without the tax', [buildLine(100, ['PST'])], false, 0],
  [
    "divides each inclusive line by that line's rates",
    [buildLine(105), buildLine(112, ['GST', 'PST'])],
    true,
    10,
  ],
])('calculateTax %s', (_description, lines, isTaxInclusive, expected) => {
  expect(calculateTax(GST, lines, { ...SETTINGS, isTaxInclusive })).toBe(expected);
});

it('calculateTaxableAmount excludes every included tax', () => {
  const lines = [buildLine(112, ['GST', 'PST'])];

  expect(calculateTaxableAmount(GST, lines, { ...SETTINGS, isTaxInclusive: true })).toBe(100);
});

it('calculateCombinedRate is the highest rate of one line kind', () => {
  expect(calculateCombinedRate([GST, PST, { ratePct: 3, lineKinds: ['labour'] }])).toBe(12);
});
