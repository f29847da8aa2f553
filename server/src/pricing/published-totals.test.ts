import { expect, it } from 'vitest';
import { buildPricingLine, buildSettings, buildTax } from '../../test/factories/pricing.js';
import { calculateTotals } from './total-rules.js';

function buildLines(kind, ...unitPrices) {
  return unitPrices.map((unitPrice) => buildPricingLine(unitPrice, { kind }));
}

function buildRateDiscount(ratePct) {
  return buildPricingLine(-1, { ratePct });
}

it.each([
  {
    source: 'docs.stripe.com/tax/tax-rates, exclusive tax with a discount',
    settings: buildSettings(5),
    lines: [...buildLines('part', 5, 10), buildRateDiscount(10)],
    expected: { subtotal: 13.5, taxAmounts: [0.68], total: 14.18 },
  },
  {
    source: 'docs.stripe.com/tax/tax-rates, inclusive tax with a discount',
    settings: buildSettings(5, { isTaxInclusive: true }),
    lines: [...buildLines('part', 5, 10), buildRateDiscount(10)],
    expected: { subtotal: 12.86, taxAmounts: [0.64], total: 13.5 },
  },
  {
    source: 'docs.stripe.com/tax/tax-rates, inclusive tax for an exempt customer',
    settings: buildSettings(10, { isTaxInclusive: true, isTaxExempt: true }),
    lines: buildLines('part', 100),
    expected: { subtotal: 90.91, taxAmounts: [0], total: 90.91 },
  },
  {
    source: 'Revenu Québec, Calculating the Taxes',
    settings: { currency: 'CAD', taxes: [buildTax('GST', 5), buildTax('QST', 9.975)] },
    lines: buildLines('part', 100),
    expected: { subtotal: 100, taxAmounts: [5, 9.98], total: 114.98 },
  },
  {
    source: 'invopop/gobl@228d4be9, examples/pt/out/invoice-pt-prices-include-multi.json',
    settings: {
      currency: 'EUR',
      isTaxInclusive: true,
      taxes: [
        buildTax('VAT 6', 6, ['labour']),
        buildTax('VAT 13', 13, ['part']),
        buildTax('VAT 23', 23, ['sublet']),
      ],
    },
    lines: [
      ...buildLines('labour', 125, 125),
      ...buildLines('part', 12.5, 12.5, 35.8),
      ...buildLines('sublet', 7.95, 45),
    ],
    expected: { subtotal: 332.71, taxAmounts: [14.15, 6.99, 9.9], total: 363.75 },
  },
  {
    source: 'invopop/gobl@228d4be9, examples/in/out/invoice-in-in-stdr.json',
    settings: { currency: 'INR', taxes: [buildTax('CGST', 9), buildTax('SGST', 9)] },
    lines: [buildPricingLine(90, { qty: 20 }), buildRateDiscount(5)],
    expected: { subtotal: 1710, taxAmounts: [153.9, 153.9], total: 2017.8 },
  },
  {
    source: 'odoo/odoo@001d325, addons/account/tests/test_taxes_computation.py, test_random_case_5',
    settings: buildSettings(19, { currency: 'CLP' }),
    lines: buildLines('part', 9176),
    expected: { subtotal: 9176, taxAmounts: [1743], total: 10_919 },
  },
  {
    source:
      'sveawebpay/php-integration@a31af83, WebServiceRowFormatterTest, fixed discount over two VAT rates',
    settings: {
      currency: 'SEK',
      taxes: [buildTax('VAT 25', 25, ['part']), buildTax('VAT 6', 6, ['labour'])],
    },
    lines: [
      buildPricingLine(100, { qty: 2 }),
      ...buildLines('labour', 100),
      buildPricingLine(-100),
    ],
    expected: { subtotal: 200, taxAmounts: [33.33, 4], total: 237.33 },
  },
])('matches the totals of $source', ({ settings, lines, expected }) => {
  const { subtotal, taxes, total } = calculateTotals(lines, settings);

  expect({ subtotal, taxAmounts: taxes.map(({ amount }) => amount), total }).toEqual(expected);
});
