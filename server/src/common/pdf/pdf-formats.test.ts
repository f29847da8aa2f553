import { expect, it } from 'vitest';
import { createPdfFormats } from './pdf-formats.js';

it.each([
  [2184, 'JPY', '¥2,184'],
  [2183.5, 'JPY', '¥2,183.50'],
  [2.8, 'KWD', 'KWD\u00A02.800'],
])('formats %d %s as %s', (amount, currency, expectedText) => {
  expect(createPdfFormats('US', currency).formatMoney(amount)).toBe(expectedText);
});

it.each([
  ['DE', ['1.234,56\u00A0€', '1,5', '9,975\u00A0%', '01.03.2026']],
  ['IE', ['€1,234.56', '1.5', '9.975%', '1 March 2026']],
  ['IL', ['€1,234.56', '1.5', '9.975%', '1 March 2026']],
])('uses one locale for every value in %s', (countryCode, expectedTexts) => {
  const formats = createPdfFormats(countryCode, 'EUR');

  expect([
    formats.formatMoney(1234.56),
    formats.formatNumber(1.5),
    formats.formatPercent(9.975),
    formats.formatDate('2026-03-01'),
  ]).toEqual(expectedTexts);
});

it.each([
  ['DE', 'Berlin', '10115', '10115 Berlin'],
  ['DE', 'Berlin', null, 'Berlin'],
  ['CA', 'Toronto', 'M5V 2T6', 'Toronto M5V 2T6'],
])('orders the town line in %s for %s and %s', (countryCode, town, postcode, expectedText) => {
  expect(createPdfFormats(countryCode).formatTownLine(town, postcode)).toBe(expectedText);
});

it.each([
  ['GB', 'VAT no. 123'],
  ['CA', 'Tax ID 123'],
])('labels a taxId in %s as "%s"', (countryCode, expectedText) => {
  expect(createPdfFormats(countryCode).formatTaxId('123')).toBe(expectedText);
});
