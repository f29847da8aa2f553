import { expect, it } from 'vitest';
import { buildLine } from '../../test/factories/job-work.js';
import {
  calculateInvoiceDates,
  createInvoiceLine,
  validatePayment,
  validateVoid,
} from './invoice-rules.js';

it('counts the payment terms from the local issue date', () => {
  const terms = { timeZone: 'America/Chicago', paymentTermsDays: 30 };

  expect(calculateInvoiceDates(new Date('2027-02-01T03:00:00Z'), terms)).toEqual({
    issueDate: '2027-01-31',
    dueDate: '2027-03-02',
  });
});

it('bills a capped discount with qty 1', () => {
  const discount = buildLine('approved', -30, { qty: 2, unitPrice: -20 });

  expect(createInvoiceLine(discount)).toMatchObject({ qty: 1, unitPrice: -30, total: -30 });
});

it('accepts a payment equal to the balance', () => {
  expect(() =>
    validatePayment({ balance: 60, paid: 40 }, { kind: 'payment', amount: 60 }),
  ).not.toThrow();
});

it('rejects a payment above the balance', () => {
  expect(() =>
    validatePayment({ balance: 60, paid: 40 }, { kind: 'payment', amount: 60.01 }),
  ).toThrow('amount: 60.01 exceeds balance 60');
});

it('rejects a refund above the paid amount', () => {
  expect(() => validatePayment({ balance: 60, paid: 40 }, { kind: 'refund', amount: 50 })).toThrow(
    'amount: 50 exceeds paid 40',
  );
});

it('rejects voiding an invoice with a payment', () => {
  expect(() => validateVoid({ id: 'invoice-1', paid: 40 })).toThrow(
    'invoiceId invoice-1 has paid 40',
  );
});
