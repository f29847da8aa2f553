import { expect, it } from 'vitest';
import { splitDiscounts } from './discount-split-rules.js';

const SETTINGS = { currency: 'CAD', taxes: [{ name: 'VAT', ratePct: 20, lineKinds: ['part'] }] };

function buildLine(kind, total, taxable) {
  return { kind, total, taxable, qty: 1, unitPrice: total, ratePct: null, groupId: 'group' };
}

function splitDiscount(work, discount) {
  return splitDiscounts([...work, discount], SETTINGS).slice(0, -1);
}

it.each([
  [null, [54, 36], [54, 0]],
  [true, [50, 40], [50, 0]],
  [false, [60, 30], [60, 0]],
])('a discount with taxable %s leaves %j, taxed on %j', (taxable, netAmounts, taxedAmounts) => {
  const work = [buildLine('part', 60, true), buildLine('part', 40, false)];

  expect(splitDiscount(work, buildLine('discount', -10, taxable))).toMatchObject(
    netAmounts.map((netAmount, index) => ({ netAmount, taxedAmount: taxedAmounts[index] })),
  );
});

it('gives each line the increase of the rounded running total', () => {
  const line = buildLine('part', 10, true);

  const lines = splitDiscount([line, line, line], buildLine('discount', -1, null));

  expect(lines.map(({ netAmount }) => netAmount)).toEqual([9.67, 9.66, 9.67]);
});
