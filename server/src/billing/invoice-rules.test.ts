import { expect, it } from 'vitest';
import { buildLine } from '../../test/factories/job-work.js';
import { calculateInvoiceDates, createInvoiceLine, validateVoid } from './invoice-rules.js';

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

it('rejects voiding an invoice with a payment', () => {
  expect(() => validateVoid({ id: 'invoice-1', paid: 40 })).toThrow(
    'invoiceId invoice-1 has paid 40',
  );
});
