import { expect, it } from 'vitest';
import { allocatePayment, takeAmount } from './allocation-rules.js';

const BALANCES = [
  { invoiceId: 'first', amount: 100 },
  { invoiceId: 'second', amount: 50 },
];

it('takes exact decimal shares', () => {
  expect(takeAmount([{ amount: 0.1 }, { amount: 5 }, { amount: 5 }], 0.3)).toEqual([
    { amount: 0.1 },
    { amount: 0.2 },
  ]);
});

it('omits an allocation of 0', () => {
  const allocations = [
    { invoiceId: 'first', amount: 0 },
    { invoiceId: 'second', amount: 50 },
  ];

  expect(allocatePayment(BALANCES, { amount: 50, allocations }, 'CAD')).toEqual([allocations[1]]);
});

it("rejects an allocation above its invoice's balance", () => {
  const allocations = [{ invoiceId: 'second', amount: 60 }];

  expect(() => allocatePayment(BALANCES, { amount: 60, allocations }, 'CAD')).toThrow(
    'allocations.0.amount: 60 exceeds balance 50',
  );
});

it('rejects allocations that do not sum to amount', () => {
  const allocations = [{ invoiceId: 'second', amount: 40 }];

  expect(() => allocatePayment(BALANCES, { amount: 60, allocations }, 'CAD')).toThrow(
    'The sum 40 differs from amount 60',
  );
});

it('rejects a fraction of a yen for integer balances', () => {
  expect(() => allocatePayment(BALANCES, { amount: 10.5 }, 'JPY')).toThrow('at most 0 decimals');
});
