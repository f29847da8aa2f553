import { expect, it } from 'vitest';
import { roundFeeAmounts, validateFeeAmounts } from './garage-rules.js';

it.each([
  [2.5, 3],
  [2.49, 2],
  [0.2, 1],
])('roundFeeAmounts converts %d to %d in JPY', (amount, expected) => {
  expect(roundFeeAmounts([{ amount }, { maxAmount: amount }], 'JPY')).toEqual([
    { amount: expected },
    { maxAmount: expected },
  ]);
});

it('validateFeeAmounts names the invalid field', () => {
  expect(() => validateFeeAmounts([{ amount: 1 }, { maxAmount: 1.5 }], 'JPY')).toThrow(
    'automaticFees.1.maxAmount',
  );
});
