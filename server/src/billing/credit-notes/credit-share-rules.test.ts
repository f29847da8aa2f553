import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { roundAmount, sumDecimals } from '../../pricing/decimals.js';
import { splitDiscounts } from '../../pricing/discount-split-rules.js';
import { isDiscount, priceLines } from '../../pricing/line-total-rules.js';
import { calculateTotals } from '../../pricing/total-rules.js';
import {
  calculateAmountCredit,
  calculateLineCredit,
  calculateUncreditedShare,
} from './credit-share-rules.js';

const VAT = { name: 'VAT', ratePct: 20, lineKinds: ['labour', 'part'] };
const PARTS_TAX = { name: 'PST', ratePct: 7, lineKinds: ['part'] };
const SETTINGS = { currency: 'CAD', taxes: [VAT], isTaxInclusive: false, isTaxExempt: false };
const LINE = {
  kind: 'labour',
  groupId: 'group',
  qty: 1,
  ratePct: null,
  maxAmount: null,
  taxable: true,
};

/** The ID of each line is its index. */
function buildInvoice(lineOverrides, settingOverrides = {}) {
  const settings = { ...SETTINGS, ...settingOverrides };
  const lines = lineOverrides.map((line, index) => ({ ...LINE, id: index, ...line }));
  const netLines = splitDiscounts(priceLines(lines, settings.currency), settings);
  return {
    ...calculateTotals(lines, settings),
    currency: settings.currency,
    lines: netLines.filter((line) => !isDiscount(line)),
    creditNotes: [],
  };
}

it('gives 30 of 144 a tax of 5', () => {
  expect(calculateAmountCredit(buildInvoice([{ unitPrice: 120 }]), 30)).toMatchObject({
    subtotal: 25,
    taxes: [{ taxableAmount: 25, amount: 5 }],
  });
});

it("credits only a line's own taxes", () => {
  const invoice = buildInvoice([{ unitPrice: 90 }, { kind: 'part', unitPrice: 30 }], {
    taxes: [VAT, PARTS_TAX],
  });

  expect(calculateLineCredit(invoice, [0]).taxes).toMatchObject([{ amount: 18 }, { amount: 0 }]);
});

it('credits the displayed price of a line that includes tax', () => {
  const invoice = buildInvoice([{ unitPrice: 9.99 }, { unitPrice: 9.99 }], {
    isTaxInclusive: true,
  });

  expect(calculateLineCredit(invoice, [0]).total).toBe(9.99);
});

it("credits a line's whole price after an amount took some of its tax", () => {
  const invoice = buildInvoice([{ unitPrice: 100 }, { unitPrice: 1000, taxable: false }]);
  invoice.creditNotes.push(calculateAmountCredit(invoice, 112));

  expect(calculateLineCredit(invoice, [0])).toMatchObject({ tax: 18, total: 120 });
});

it('keeps the two decimals of a stored JPY invoice', () => {
  const invoice = { ...buildInvoice([{ unitPrice: 1986 }, { unitPrice: 100 }]), currency: 'JPY' };

  expect(calculateLineCredit(invoice, [0]).total).toBe(2383.2);
});

describe('any sequence of credits that ends with all lines', () => {
  const price = fc.oneof(fc.nat(5), fc.nat(500_000)).map((value) => value / 100);
  const workLine = fc.record({
    kind: fc.constantFrom('labour', 'part', 'fee'),
    unitPrice: price,
    taxable: fc.boolean(),
  });
  const discount = fc.record({
    kind: fc.constant('discount'),
    unitPrice: price.map((value) => 0 - value),
    taxable: fc.constantFrom(null, true, false),
  });
  const tax = fc.record({
    name: fc.constantFrom('A', 'B', 'C', 'D'),
    ratePct: fc.constantFrom(0, 5, 9.975, 20, 100),
    lineKinds: fc.subarray(['labour', 'part', 'fee'], { minLength: 1 }),
  });
  const scenario = fc.record({
    workLines: fc.array(workLine, { minLength: 1, maxLength: 6 }),
    discounts: fc.array(discount, { maxLength: 2 }),
    settings: fc.record({
      currency: fc.constantFrom('CAD', 'JPY', 'KWD'),
      taxes: fc.uniqueArray(tax, { selector: ({ name }) => name, maxLength: 4 }),
      isTaxInclusive: fc.boolean(),
      isTaxExempt: fc.constantFrom(false, false, false, true),
    }),
    steps: fc.array(
      fc.oneof(fc.record({ lineIndex: fc.nat(5) }), fc.record({ amountPct: fc.nat(100) })),
    ),
  });

  function creditInvoice({ workLines, discounts, settings, steps }) {
    const invoice = buildInvoice([...workLines, ...discounts], settings);
    const lineIds = invoice.lines.map(({ id }) => id);
    for (const { lineIndex, amountPct = 0 } of [
      ...steps,
      ...lineIds.map(() => ({ lineIndex: 0 })),
    ]) {
      const amount = (calculateUncreditedShare(invoice).total * amountPct) / 100;
      invoice.creditNotes.push(
        lineIndex === undefined
          ? calculateAmountCredit(invoice, roundAmount(amount, invoice.currency))
          : calculateLineCredit(invoice, lineIds.splice(lineIndex, 1)),
      );
    }
    return invoice;
  }

  function listAmounts({ subtotal, taxes }) {
    return [subtotal, ...taxes.flatMap(({ taxableAmount, amount }) => [taxableAmount, amount])];
  }

  function assertProperty(checkInvoice) {
    fc.assert(
      fc.property(scenario, (values) => checkInvoice(creditInvoice(values))),
      { seed: 16, numRuns: 1000 },
    );
  }

  it('nets the subtotal and each tax to exactly zero', () => {
    assertProperty((invoice) => {
      const remainders = listAmounts(invoice).map((amount, index) =>
        sumDecimals([amount, ...invoice.creditNotes.map((note) => -listAmounts(note)[index])]),
      );

      expect(remainders.filter((amount) => amount !== 0)).toEqual([]);
    });
  });

  it('has no negative amount', () => {
    assertProperty(({ creditNotes }) => {
      expect(creditNotes.flatMap(listAmounts).filter((amount) => amount < 0)).toEqual([]);
    });
  });
});
