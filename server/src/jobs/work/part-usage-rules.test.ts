import { expect, it } from 'vitest';
import { buildLine, PRICING } from '../../../test/factories/job-work.js';
import { editLine } from './line-rules.js';
import { listRemainingPartLines, listStockShortages } from './part-usage-rules.js';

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

  expect(listStockShortages(lines)).toMatchObject([{ requiredQty: 4, stockQty: 3 }]);
});

it('accepts fractional quantities that sum to stockQty', () => {
  const lines = [0.1, 0.2].map((qty) =>
    buildLine('approved', 10, { partId: 'oil', stockQty: 0.3, qty }),
  );

  expect(listStockShortages(lines)).toEqual([]);
});

it('counts an unapproved increase with its new qty', () => {
  const line = buildLine('approved', 10, { partId: 'pads', stockQty: 1 });

  expect(listStockShortages([editLine(line, { qty: 2 }, PRICING)])).toMatchObject([
    { requiredQty: 2 },
  ]);
});
