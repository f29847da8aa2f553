import { expect, it } from 'vitest';
import { buildLine } from '../../../test/factories/job-work.js';
import { editLine } from './line-rules.js';
import { hasStockShortage, listRemainingPartLines } from './part-usage-rules.js';

it('omits used, unapproved and non-stock lines', () => {
  const lines = [
    buildLine('approved', 10, { partId: 'pads' }),
    buildLine('approved', 10, { partId: 'pads', isUsed: true }),
    buildLine('sent', 10, { partId: 'pads' }),
    buildLine('approved', 10),
  ];

  expect(listRemainingPartLines(lines)).toEqual([lines[0]]);
});

it('sums the lines of one part', () => {
  const lines = [2, 2].map((qty) =>
    buildLine('approved', 10, { partId: 'pads', stockQty: 3, qty }),
  );

  expect(hasStockShortage(lines)).toBe(true);
});

it('accepts fractional quantities that sum to stockQty', () => {
  const lines = [0.1, 0.2].map((qty) =>
    buildLine('approved', 10, { partId: 'oil', stockQty: 0.3, qty }),
  );

  expect(hasStockShortage(lines)).toBe(false);
});

it('counts an unapproved increase with its new qty', () => {
  const line = buildLine('approved', 10, { partId: 'pads', stockQty: 1 });

  expect(hasStockShortage([editLine(line, { qty: 2 })])).toBe(true);
});
