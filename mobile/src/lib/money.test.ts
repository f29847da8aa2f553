import { formatMoney } from './money';

it.each([
  [12.5, 'USD', '$12.50'],
  [2184, 'JPY', '¥2,184'],
  [2.8, 'KWD', 'KWD\u00A02.800'],
])('formats %d %s with the decimals of the currency', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency)).toBe(expectedText);
});

it('formats a stored JPY amount with a fraction exactly', () => {
  expect(formatMoney(2183.5, 'JPY')).toBe('¥2,183.50');
});
