import { expect, it } from 'vitest';
import { createPaymentLabel } from './payment-label-rules.js';

const INVOICE = { issueDate: '2027-01-11', dueDate: '2027-02-10' };

it.each([
  [true, 'US', INVOICE, 'To pay by Feb 10'],
  [true, 'DE', INVOICE, 'To pay by 10 Feb'],
  [true, 'US', { ...INVOICE, dueDate: INVOICE.issueDate }, 'To pay'],
  [true, 'US', undefined, 'On account'],
  [false, 'US', INVOICE, 'To pay'],
  [false, 'US', undefined, 'To pay'],
])(
  'labels hasPaymentTerms %s in %s with invoice %o as "%s"',
  (hasPaymentTerms, countryCode, invoice, expectedLabel) => {
    expect(createPaymentLabel({ hasPaymentTerms, countryCode }, invoice)).toBe(expectedLabel);
  },
);
