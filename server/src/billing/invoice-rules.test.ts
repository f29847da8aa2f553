import { expect, it } from 'vitest';
import { calculateInvoiceDates, validateVoid } from './invoice-rules.js';

it('counts the payment terms from the local issue date', () => {
  const terms = { timeZone: 'America/Chicago', paymentTermsDays: 30 };

  expect(calculateInvoiceDates(new Date('2027-02-01T03:00:00Z'), terms)).toEqual({
    issueDate: '2027-01-31',
    dueDate: '2027-03-02',
  });
});

it('rejects voiding an invoice with a payment', () => {
  expect(() => validateVoid({ id: 'invoice-1', paid: 40 })).toThrow(
    'invoiceId invoice-1 has paid 40',
  );
});
