import { expect, it } from 'vitest';
import {
  createCreditEntry,
  createInvoiceEntry,
  createVoidEntry,
  splitSubtotal,
} from './sales-entry-rules.js';

function buildLine(id, kind, netAmount, overrides = {}) {
  return { id, kind, netAmount, taxedAmount: netAmount, taxNames: ['VAT'], ...overrides };
}

const INVOICE = {
  currency: 'CAD',
  timeZone: 'America/Toronto',
  isTaxInclusive: false,
  isTaxExempt: false,
  lines: [buildLine('labour', 'labour', 90), buildLine('part', 'part', 30)],
  subtotal: 120,
  taxes: [{ name: 'VAT', ratePct: 20, taxableAmount: 120, amount: 24 }],
  tax: 24,
  total: 144,
  creditNotes: [],
};

it('splitSubtotal removes included tax only from taxed lines', () => {
  const lines = [buildLine('labour', 'labour', 108), buildLine('fee', 'fee', 30, { taxNames: [] })];

  expect(splitSubtotal({ ...INVOICE, isTaxInclusive: true, lines })).toEqual([90, 30]);
});

it.each([
  [
    'splits by kind',
    {},
    { labourSubtotal: 90, partSubtotal: 30, feeSubtotal: 0, subletSubtotal: 0 },
  ],
  ['counts a part without a cost as uncosted', {}, { uncostedSubtotal: 30 }],
  [
    'counts a cost of 0 as a cost',
    { lines: [buildLine('part', 'part', 120, { unitCost: 0 })] },
    { uncostedSubtotal: 0 },
  ],
  [
    'counts an untaxed line',
    { lines: [buildLine('fee', 'fee', 120, { taxNames: [] })] },
    { exemptSubtotal: 0, untaxedSubtotal: 120 },
  ],
  [
    "counts an exempt customer's untaxed line only as exempt",
    { isTaxExempt: true, lines: [buildLine('fee', 'fee', 120, { taxNames: [] })] },
    { exemptSubtotal: 120, untaxedSubtotal: 0 },
  ],
])('createInvoiceEntry %s', (_description, overrides, expected) => {
  expect(createInvoiceEntry({ ...INVOICE, ...overrides })).toMatchObject(expected);
});

it("createVoidEntry has the day of the void in the invoice's time zone", () => {
  expect(createVoidEntry(INVOICE, new Date('2027-03-01T04:59Z')).date).toBe('2027-02-28');
});

it.each([
  ['an amount in proportion', [], { lineIds: [], subtotal: 40 }, [30, 10]],
  ['a line', [], { lineIds: ['part'], subtotal: 30 }, [0, 30]],
  [
    'an amount from the uncredited lines',
    [{ lineIds: ['part'], subtotal: 30 }],
    { lineIds: [], subtotal: 40 },
    [40, 0],
  ],
  [
    'a final line from the uncredited amounts',
    [{ lineIds: [], subtotal: 40 }],
    { lineIds: ['labour'], subtotal: 80 },
    [60, 20],
  ],
])(
  'createCreditEntry credits %s',
  (_description, creditNotes, creditNote, [labourSubtotal, partSubtotal]) => {
    expect(createCreditEntry({ ...INVOICE, creditNotes }, creditNote)).toMatchObject({
      labourSubtotal,
      partSubtotal,
    });
  },
);
