import { expect, it } from 'vitest';
import { calculateJobBalance } from './job-balance-rules.js';

it.each([
  ['the approved total less deposits', {}, 70],
  ['never negative', { deposits: [{ amount: 130 }] }, 0],
  ['0 for a cancelled job', { stage: 'cancelled' }, 0],
  ["the invoice's balance", { invoice: { balance: 0 } }, 0],
])('amountDue is %s', (_description, overrides, expected) => {
  const job = { stage: 'ready', invoice: null, deposits: [{ amount: 30 }], ...overrides };

  expect(calculateJobBalance(job, 100).amountDue).toBe(expected);
});
