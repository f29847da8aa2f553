import { expect, it } from 'vitest';
import { calculateMarkupPrice } from './markup-rules.js';

const PART = { cost: 100, kind: 'part', taxable: true };
const SETTINGS = {
  currency: 'CAD',
  isTaxInclusive: true,
  taxes: [{ name: 'VAT', ratePct: 20, lineKinds: ['part'] }],
};

it.each([
  ['adds included tax', {}, {}, 168],
  ['omits tax that is not included', {}, { isTaxInclusive: false }, 140],
  ['omits tax for a tax-free line', { taxable: false }, {}, 140],
  ['omits the tax of another kind', { kind: 'sublet' }, {}, 140],
  ['rounds once', { cost: 1.01 }, {}, 1.7],
  ["rounds to the currency's decimals", { cost: 101 }, { currency: 'JPY' }, 170],
])('a markup of 40 percent %s', (_description, part, settings, expected) => {
  expect(calculateMarkupPrice({ ...PART, ...part }, 40, { ...SETTINGS, ...settings })).toBe(
    expected,
  );
});
