import { expect, it } from 'vitest';
import { formatMessageAmount } from './currencies.js';

it.each([
  ['USD', '$2,608.30'],
  ['GBP', '£2,608.30'],
  ['CHF', '2608.30 CHF'],
])('formats a message amount in %s as %s', (currency, expectedText) => {
  expect(formatMessageAmount(2608.3, currency)).toBe(expectedText);
});
