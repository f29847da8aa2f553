import { expect, it } from 'vitest';
import { buildPricingLine } from '../../test/factories/pricing.js';
import { calculateLineTotal, priceLines } from './line-total-rules.js';

const LABOUR = buildPricingLine(200, { kind: 'labour', groupId: 'service' });
const PART = buildPricingLine(100);

function buildRateFee(overrides = {}) {
  return buildPricingLine(0, { kind: 'fee', groupId: null, ratePct: 10, ...overrides });
}

/** Returns the total of the last of `lines` on a job with `LABOUR` and `PART`. */
function calculateLastTotal(...lines) {
  return priceLines([LABOUR, PART, ...lines], 'USD').at(-1).total;
}

it.each([
  ['USD', 1.01],
  ['JPY', 1],
  ['KWD', 1.005],
])('rounds 1.5 x 0.67 in %s to %d', (currency, expected) => {
  expect(calculateLineTotal({ qty: 1.5, unitPrice: 0.67 }, currency)).toBe(expected);
});

it.each([
  [{}, 30],
  [{ maxAmount: 25 }, 25],
  [{ lineKinds: ['labour'] }, 20],
  [{ groupId: PART.groupId }, 10],
  [{ groupId: 'fee', isJobWide: true }, 30],
])('prices a 10%% fee with %o at %d', (overrides, expected) => {
  expect(calculateLastTotal(buildRateFee(overrides))).toBe(expected);
});

it('does not apply the rate of a fee to another rate', () => {
  expect(calculateLastTotal(buildRateFee({ groupId: PART.groupId }), buildRateFee())).toBe(30);
});

it('applies the rate of a fee before discounts', () => {
  expect(calculateLastTotal(buildPricingLine(-100), buildRateFee())).toBe(30);
});

it("applies the rate of a job's discount after the discounts of groups", () => {
  const groupDiscount = buildPricingLine(-50, { groupId: PART.groupId });

  expect(calculateLastTotal(groupDiscount, buildPricingLine(-1, { ratePct: 10 }))).toBe(-25);
});

it('does not discount an automatic fee', () => {
  expect(calculateLastTotal(buildRateFee(), buildPricingLine(-1, { ratePct: 10 }))).toBe(-30);
});

it("caps a group's discount at that group's work", () => {
  expect(calculateLastTotal(buildPricingLine(-150, { groupId: PART.groupId }))).toBe(-100);
});

it("caps the job's discount at what the groups' discounts leave", () => {
  const lines = [buildPricingLine(-80), PART, buildPricingLine(-50, { groupId: PART.groupId })];

  expect(priceLines(lines, 'USD')[0].total).toBe(-50);
});
