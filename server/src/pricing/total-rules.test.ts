import { describe, expect, it } from 'vitest';
import {
  buildPricingLine,
  buildSettings,
  buildTax,
  CANADIAN_TAXES,
} from '../../test/factories/pricing.js';
import { calculateTotals } from './total-rules.js';

const TAXED_LINE = buildPricingLine(100);
const UNTAXED_LINE = buildPricingLine(100, { taxable: false, groupId: 'test' });

it.each([
  [42.5, 'EUR', 19, 50.58],
  [1985, 'JPY', 10, 2184],
  [2.875, 'KWD', 5, 3.019],
])('totals %d %s at %d%% as %d', (unitPrice, currency, ratePct, expected) => {
  const settings = buildSettings(ratePct, { currency });

  expect(calculateTotals([buildPricingLine(unitPrice)], settings).total).toBe(expected);
});

it('charges each tax on the taxable lines of its kinds', () => {
  const lines = [TAXED_LINE, UNTAXED_LINE, buildPricingLine(200, { kind: 'labour' })];

  expect(calculateTotals(lines, buildSettings(0, { taxes: CANADIAN_TAXES })).taxes).toEqual([
    { name: 'GST', ratePct: 5, taxableAmount: 300, amount: 15 },
    { name: 'PST', ratePct: 7, taxableAmount: 100, amount: 7 },
  ]);
});

describe('a discount on taxed and untaxed work', () => {
  it.each([
    [null, -20, 18],
    [true, -20, 16],
    [false, -20, 20],
    [true, -150, 0],
    [false, -150, 20],
  ])('with taxable %s and unitPrice %d leaves tax %d', (taxable, unitPrice, expected) => {
    const lines = [TAXED_LINE, UNTAXED_LINE, buildPricingLine(unitPrice, { taxable })];

    expect(calculateTotals(lines, buildSettings(20)).tax).toBe(expected);
  });

  it("does not reduce another group's taxed amount", () => {
    const discount = buildPricingLine(-50, { taxable: true, groupId: UNTAXED_LINE.groupId });

    expect(calculateTotals([TAXED_LINE, UNTAXED_LINE, discount], buildSettings(20)).tax).toBe(20);
  });
});

describe('inclusive prices', () => {
  it('have taxable amounts without any tax', () => {
    const lines = [buildPricingLine(112), buildPricingLine(210, { kind: 'labour' })];
    const settings = buildSettings(0, { taxes: CANADIAN_TAXES, isTaxInclusive: true });

    expect(calculateTotals(lines, settings).taxes).toMatchObject([
      { taxableAmount: 300, amount: 15 },
      { taxableAmount: 100, amount: 7 },
    ]);
  });

  it('round up a half that is the sum of recurring fractions', () => {
    // 1 x 20 / 120 + 3 x 20 / 180 is 1/6 + 1/3.
    const lines = [buildPricingLine(1, { kind: 'labour' }), buildPricingLine(3)];
    const taxes = [buildTax('VAT', 20), buildTax('Levy', 60, ['part'])];

    expect(
      calculateTotals(lines, { taxes, currency: 'JPY', isTaxInclusive: true }).taxes[0].amount,
    ).toBe(1);
  });
});
