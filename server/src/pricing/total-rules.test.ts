import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateLineTotal, calculateTotals } from './total-rules.js';

/** Integer division that rounds half up: a reference that shares no code with decimal.js. */
function divideHalfUp(dividend: bigint, divisor: bigint) {
  return (2n * dividend + divisor) / (2n * divisor);
}

function buildLine(total, taxable = true, groupId = total < 0 ? null : 'brakes') {
  return { kind: total < 0 ? 'discount' : 'part', total, taxable, groupId };
}

it('rounds a line total half up', () => {
  expect(calculateLineTotal(1.5, 0.67)).toBe(1.01);
});

describe('calculateTotals', () => {
  it('rounds the tax of 42.50 at 19% to 8.08', () => {
    expect(calculateTotals([buildLine(42.5)], 19)).toMatchObject({
      tax: 8.08,
      total: 50.58,
    });
  });

  it('taxes only the taxable lines', () => {
    const lines = [buildLine(100, false), buildLine(80)];

    expect(calculateTotals(lines, 6)).toMatchObject({ tax: 4.8, total: 184.8 });
  });

  it('has no negative tax when a discount exceeds the taxable lines', () => {
    const lines = [buildLine(100, false), buildLine(-20)];

    expect(calculateTotals(lines, 20)).toMatchObject({ tax: 0, total: 80 });
  });

  it("caps a group's discount at that group's work", () => {
    const lines = [buildLine(100), buildLine(30, true, 'oil'), buildLine(-50, true, 'oil')];

    expect(calculateTotals(lines, 0).total).toBe(100);
  });

  it("caps the job's discount at what the groups' discounts leave", () => {
    const lines = [buildLine(-80), buildLine(100), buildLine(-50, true, 'brakes')];

    expect(calculateTotals(lines, 20).total).toBe(0);
  });

  it("does not deduct a group's discount from another group's taxed amount", () => {
    const lines = [buildLine(100), buildLine(50, false, 'test'), buildLine(-50, true, 'test')];

    expect(calculateTotals(lines, 20).tax).toBe(20);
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
        const amounts = lines.map(({ milliQty, priceCents, taxable }) =>
          buildLine(calculateLineTotal(Number(milliQty) / 1000, Number(priceCents) / 100), taxable),
        );

        const { total } = calculateTotals(amounts, Number(milliRate) / 1000);

        expect(total).toBe(Number(sumCents(lines) + taxCents) / 100);
      },
    );
    fc.assert(property, { seed: 3, numRuns: 500 });
  });
});
