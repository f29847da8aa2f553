import { expect, it } from 'vitest';
import { listCorrectionChanges } from './correction-change-rules.js';

function buildPayment(allocations) {
  return { kind: 'payment', customerId: 'customer', method: 'cash', allocations };
}

const FIRST_SHARE = { jobId: 'first', amount: 40 };

it.each([
  ["only the changed job's share", 'second', { jobId: 'second', customerId: null }],
  ['a correction of credit on the customer', null, { jobId: null, customerId: 'customer' }],
])('records %s', (_description, jobId, expected) => {
  const previousPayment = buildPayment([FIRST_SHARE, { jobId, amount: 60 }]);
  const payment = buildPayment([FIRST_SHARE, { jobId, amount: 10 }]);

  expect(listCorrectionChanges(previousPayment, payment, null)).toMatchObject([
    { ...expected, before: { amount: 60 }, after: { amount: 10 } },
  ]);
});
