import { expect, it } from 'vitest';
import { buildLine, buildWork } from '../../test/factories/job-work.js';
import { priceApprovedWork } from '../jobs/estimates/estimate-rules.js';
import { createInvoiceLines } from './invoice-line-rules.js';

function createDiscountedLines(discountQty) {
  const discount = buildLine('approved', -20, { qty: discountQty, groupId: null });
  const work = buildWork([buildLine('approved', 30), discount]);
  return createInvoiceLines(priceApprovedWork(work), work);
}

it('bills a capped discount with qty 1', () => {
  expect(createDiscountedLines(2)[1]).toMatchObject({ qty: 1, unitPrice: -30, total: -30 });
});

it('stores the group title, taxes and net amount of a line', () => {
  expect(createDiscountedLines(1)[0]).toMatchObject({
    groupTitle: 'Brake pads',
    taxNames: ['Tax'],
    netAmount: 10,
  });
});
