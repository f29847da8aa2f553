import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateLineTotal, calculateTotals } from './money.js';

/** Integer division that rounds half up: a reference that shares no code with decimal.js. */
function divideHalfUp(dividend: bigint, divisor: bigint) {
  return (2n * dividend + divisor) / (2n * divisor);
}

it('rounds a line total half up', () => {
  expect(calculateLineTotal(1.5, 0.67)).toBe(1.01);
});

describe('calculateTotals', () => {
  it('rounds the tax of 42.50 at 19% to 8.08', () => {
    expect(calculateTotals([{ total: 42.5, taxable: true }], 19)).toMatchObject({
      tax: 8.08,
      total: 50.58,
    });
  });

  it('taxes only the taxable lines', () => {
    const lines = [
      { total: 100, taxable: false },
      { total: 80, taxable: true },
    ];

    expect(calculateTotals(lines, 6)).toMatchObject({ tax: 4.8, total: 184.8 });
  });

  it('has no negative tax when a discount exceeds the taxable lines', () => {
    const lines = [
      { total: 100, taxable: false },
      { total: -20, taxable: true },
    ];

    expect(calculateTotals(lines, 20)).toMatchObject({ tax: 0, total: 80 });
  });

  it('equals integer arithmetic for any lines and rate', () => {
    const lineArbitrary = fc.record({
      milliQty: fc.bigInt(1n, 999_999n),
      priceCents: fc.bigInt(0n, 9_999_999n),
      taxable: fc.boolean(),
    });
    const property = fc.property(
      fc.array(lineArbitrary, { maxLength: 200 }),
      fc.bigInt(0n, 100_000n),
      (lines, milliRate) => {
        const sumCents = (selectedLines) =>
          selectedLines.reduce(
            (sum, line) => sum + divideHalfUp(line.milliQty * line.priceCents, 1000n),
            0n,
          );
        const taxCents = divideHalfUp(
          sumCents(lines.filter((line) => line.taxable)) * milliRate,
          100_000n,
        );
        const amounts = lines.map(({ milliQty, priceCents, taxable }) => ({
          total: calculateLineTotal(Number(milliQty) / 1000, Number(priceCents) / 100),
          taxable,
        }));

        const { total } = calculateTotals(amounts, Number(milliRate) / 1000);

        expect(total).toBe(Number(sumCents(lines) + taxCents) / 100);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 500 });
  });
});
