import { expect, it } from 'vitest';
import { validateAmount } from './currency-rules.js';

it.each([
  [100, 'JPY', undefined],
  [1.25, 'CAD', undefined],
  [1.255, 'KWD', undefined],
  [2183.5, 'JPY', 2183.5],
  [null, 'JPY', undefined],
])('accepts %s %s with the stored amount %s', (amount, currency, storedAmount) => {
  expect(() => validateAmount('price', amount, currency, storedAmount)).not.toThrow();
});

it.each([
  [100.5, 'JPY', undefined],
  [1.255, 'CAD', undefined],
  [2184.5, 'JPY', 2183.5],
])('rejects %s %s with the stored amount %s', (amount, currency, storedAmount) => {
  expect(() => validateAmount('price', amount, currency, storedAmount)).toThrow('price');
});
