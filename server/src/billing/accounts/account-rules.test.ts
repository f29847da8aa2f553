import { expect, it } from 'vitest';
import { calculateAgeing, summarizeAccount } from './account-rules.js';

it.each([
  [0, 'notDue'],
  [1, 'days1To30'],
  [30, 'days1To30'],
  [31, 'days31To60'],
  [60, 'days31To60'],
  [61, 'days61To90'],
  [90, 'days61To90'],
  [91, 'over90Days'],
])('ages an invoice that is %d days overdue only as %s', (overdueDays, expectedName) => {
  const ageing = calculateAgeing([{ overdueDays, balance: 10 }]);

  expect(Object.keys(ageing).filter((name) => ageing[name] > 0)).toEqual([expectedName]);
});

it.each([
  ['subtracts credit', { jobNumber: null, amount: 30 }, { balance: 70, applicableCredit: 30 }],
  [
    'limits the applicable credit to the invoices',
    { jobNumber: null, amount: 130 },
    { balance: -30, applicableCredit: 100 },
  ],
  [
    'excludes a deposit from the balance',
    { jobId: 'job', jobNumber: 'JC-000001', amount: 30 },
    { balance: 100, depositTotal: 30 },
  ],
])('summarizeAccount %s', (_description, allocation, expected) => {
  expect(summarizeAccount([{ overdueDays: 0, balance: 100 }], [allocation])).toMatchObject(
    expected,
  );
});
