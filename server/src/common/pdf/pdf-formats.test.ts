import { expect, it } from 'vitest';
import { createPdfFormats } from './pdf-formats.js';

it.each([
  [2184, 'JPY', '¥2,184'],
  [2183.5, 'JPY', '¥2,183.50'],
  [2.8, 'KWD', 'KWD\u00A02.800'],
])('formats %d %s as %s', (amount, currency, expectedText) => {
  expect(createPdfFormats('US', currency).formatMoney(amount)).toBe(expectedText);
});
