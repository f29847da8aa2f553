import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPricingLine, buildSettings } from '../../test/factories/pricing.js';
import { getCurrencyDecimals } from '../common/currencies.js';
import { sumDecimals } from './decimals.js';
import { splitDiscounts } from './discount-split-rules.js';
import { priceLines, sumTotals } from './line-total-rules.js';
import { WORK_KINDS } from './pricing.schemas.js';
import { calculateTotals } from './total-rules.js';

function createDecimalArbitrary(max) {
  return fc.integer({ min: 1, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

const settingsArbitrary = fc.record({
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  taxes: fc
    .array(
      fc.record({ ratePct: createDecimalArbitrary(100), lineKinds: fc.subarray([...WORK_KINDS]) }),
      { maxLength: 4 },
    )
    .map((taxes) => taxes.map((tax, index) => ({ ...tax, name: `Tax ${index}` }))),
  isTaxInclusive: fc.boolean(),
  isTaxExempt: fc.constant(false),
});
const workArbitrary = fc
  .record({
    kind: fc.constantFrom(...WORK_KINDS),
    groupId: fc.constantFrom('brakes', 'oil'),
    qty: createDecimalArbitrary(20),
    unitPrice: createDecimalArbitrary(500),
    taxable: fc.constantFrom(true, true, false),
  })
  .map((fields) => buildPricingLine(0, fields));
const discountArbitrary = fc
  .record({
    groupId: fc.constantFrom('brakes', null),
    unitPrice: createDecimalArbitrary(3000).map((amount) => -amount),
    ratePct: fc.option(createDecimalArbitrary(100), { freq: 2 }),
    taxable: fc.constantFrom(null, true, false),
  })
  .map((fields) => buildPricingLine(-1, fields));
const rateFeeArbitrary = fc
  .record({
    groupId: fc.constantFrom('oil', null),
    ratePct: createDecimalArbitrary(100),
    maxAmount: fc.option(createDecimalArbitrary(500)),
  })
  .map((fields) => buildPricingLine(0, { ...fields, kind: 'fee' }));
const linesArbitrary = fc.array(
  fc.oneof({ arbitrary: workArbitrary, weight: 3 }, discountArbitrary, rateFeeArbitrary),
);

function assertProperty(assertCase, arbitraries = [linesArbitrary, settingsArbitrary]) {
  fc.assert(fc.property(...arbitraries, assertCase), { seed: 3, numRuns: 500 });
}

/** Integer division that rounds half up: a reference that shares no code with `roundFraction`. */
function divideHalfUp(dividend: bigint, divisor: bigint) {
  return (2n * dividend + divisor) / (2n * divisor);
}

function convertToThousandths(value) {
  return BigInt(Math.round(value * 1000));
}

/** Returns the line's total in minor units, of which a major unit has `unitCount`. */
function calculateMinorTotal({ qty, unitPrice }, unitCount) {
  const millionths = convertToThousandths(qty) * convertToThousandths(unitPrice);
  return divideHalfUp(millionths * BigInt(unitCount), 1_000_000n);
}

function calculateReferenceTax(tax, lines, { currency, taxes, isTaxInclusive }) {
  const unitCount = 10 ** getCurrencyDecimals(currency);
  let [numerator, denominator] = [0n, 1n];
  for (const line of lines.filter(({ kind, taxable }) => taxable && tax.lineKinds.includes(kind))) {
    const divisor = taxes
      .filter(({ lineKinds }) => isTaxInclusive && lineKinds.includes(line.kind))
      .reduce((sum, { ratePct }) => sum + convertToThousandths(ratePct), 100_000n);
    numerator = numerator * divisor + calculateMinorTotal(line, unitCount) * denominator;
    denominator *= divisor;
  }
  return (
    Number(divideHalfUp(numerator * convertToThousandths(tax.ratePct), denominator)) / unitCount
  );
}

it('calculates the taxes of integer arithmetic', () => {
  assertProperty(
    (lines, settings) => {
      expect(calculateTotals(lines, settings).taxes.map(({ amount }) => amount)).toEqual(
        settings.taxes.map((tax) => calculateReferenceTax(tax, lines, settings)),
      );
    },
    [fc.array(workArbitrary), settingsArbitrary],
  );
});

it('charges one tax on the sum of the taxable lines when every discount has taxable set', () => {
  const releasedDiscountArbitrary = discountArbitrary.map((discount) =>
    buildPricingLine(discount.unitPrice, { taxable: discount.taxable ?? true }),
  );
  assertProperty(
    (lines, ratePct) => {
      const taxableLines = priceLines(
        lines.filter(({ taxable }) => taxable),
        'USD',
      );
      const settings = buildSettings(ratePct);

      expect(calculateTotals(lines, settings).tax).toBe(
        calculateReferenceTax(
          settings.taxes[0],
          [buildPricingLine(sumTotals(taxableLines))],
          settings,
        ),
      );
    },
    [fc.array(fc.oneof(workArbitrary, releasedDiscountArbitrary)), createDecimalArbitrary(100)],
  );
});

it('returns only non-negative amounts with the decimals of the currency', () => {
  assertProperty((lines, settings) => {
    const { subtotal, total, taxes } = calculateTotals(lines, settings);
    const amounts = [subtotal, total, ...taxes.flatMap((tax) => [tax.amount, tax.taxableAmount])];
    const decimalCount = getCurrencyDecimals(settings.currency);

    expect(amounts).toEqual(
      amounts.map((amount) => Number(Math.abs(amount).toFixed(decimalCount))),
    );
  });
});

it('sums the displayed prices to the total if they include tax, and else to the subtotal', () => {
  assertProperty((lines, settings) => {
    const { subtotal, total } = calculateTotals(lines, settings);

    expect(settings.isTaxInclusive ? total : subtotal).toBe(
      sumTotals(priceLines(lines, settings.currency)),
    );
  });
});

it('splits discounts without a remainder', () => {
  assertProperty((lines, settings) => {
    const netLines = splitDiscounts(priceLines(lines, settings.currency), settings);

    expect(sumDecimals(netLines.map(({ netAmount }) => netAmount))).toBe(sumTotals(netLines));
  });
});

it('charges an exempt customer the subtotal of any other customer', () => {
  assertProperty((lines, settings) => {
    expect(calculateTotals(lines, { ...settings, isTaxExempt: true }).total).toBe(
      calculateTotals(lines, settings).subtotal,
    );
  });
});

it("splits a discount independently of the order of the work's lines", () => {
  assertProperty(
    (lines, discount, settings) => {
      expect(calculateTotals([discount, ...lines.toReversed()], settings)).toEqual(
        calculateTotals([...lines, discount], settings),
      );
    },
    [fc.array(workArbitrary), discountArbitrary, settingsArbitrary],
  );
});
