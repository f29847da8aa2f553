import { expect, it } from 'vitest';
import { priceCredit } from './credit-note-rules.js';

function buildLine(id, kind, netAmount) {
  return { id, kind, netAmount, taxedAmount: netAmount, taxNames: ['VAT'] };
}

const INVOICE = {
  currency: 'CAD',
  isTaxInclusive: false,
  isTaxExempt: false,
  lines: [buildLine('labour', 'labour', 90), buildLine('part', 'part', 30)],
  subtotal: 120,
  taxes: [{ name: 'VAT', ratePct: 20, taxableAmount: 120, amount: 24 }],
  tax: 24,
  total: 144,
  balance: 36,
  creditNotes: [],
};

it.each([
  [{ amount: 30 }, { tax: 5, balance: 6, excess: 0 }],
  [{ lineIds: ['part'] }, { total: 36, balance: 0, excess: 0 }],
  [{ amount: 144 }, { tax: 24, balance: 0, excess: 108 }],
])('prices the credit %j as %j', (selection, expected) => {
  expect(priceCredit(INVOICE, selection)).toMatchObject(expected);
});

it.each([
  [{ amount: 144.01 }, {}, 'CREDIT_EXCEEDS_TOTAL'],
  [{ amount: 1.001 }, {}, 'VALIDATION_FAILED'],
  [{ lineIds: ['unknown'] }, {}, 'VALIDATION_FAILED'],
  [{ lineIds: ['part'] }, { creditNotes: [{ lineIds: ['part'] }] }, 'LINE_CREDITED'],
  [
    { lineIds: ['free'] },
    { lines: [...INVOICE.lines, buildLine('free', 'part', 0)] },
    'NOTHING_TO_CREDIT',
  ],
])('rejects the credit %j (case %#)', (selection, overrides, code) => {
  expect(() => priceCredit({ ...INVOICE, ...overrides }, selection)).toThrow(
    expect.objectContaining({ code }),
  );
});
