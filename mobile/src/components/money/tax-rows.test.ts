import { isKindTaxed, listTaxRows } from './tax-rows';

const VAT = { name: 'VAT', ratePct: 20, amount: 20 };

it('lists the subtotal and each tax with its rate', () => {
  const taxes = [
    { name: 'GST', ratePct: 5, taxableAmount: 100, amount: 5 },
    { name: 'QST', ratePct: 9.975, taxableAmount: 100, amount: 9.98 },
  ];

  expect(listTaxRows({ subtotal: 100, taxes })).toEqual([
    { label: 'Subtotal', amount: 100 },
    { label: 'GST 5%', amount: 5 },
    { label: 'QST 9.975%', amount: 9.98 },
  ]);
});

it('names the taxableAmount of a tax that covers part of the subtotal', () => {
  const taxes = [{ name: 'Sales tax', ratePct: 8, taxableAmount: 25, amount: 2 }];

  const [, taxRow] = listTaxRows({ subtotal: 100, taxes }, 'USD');

  expect(taxRow.label).toMatch(/^Sales tax 8% on \D+25\.00$/);
});

it('splits inclusive prices into the net amount and the tax', () => {
  expect(listTaxRows({ subtotal: 100, taxes: [VAT], isTaxInclusive: true })).toEqual([
    { label: 'Before tax', amount: 100 },
    { label: 'VAT 20%, included in prices', amount: 20 },
  ]);
});

it('replaces the taxes of an exempt customer with one row', () => {
  expect(listTaxRows({ subtotal: 100, taxes: [{ ...VAT, amount: 0 }], isTaxExempt: true })).toEqual(
    [
      { label: 'Subtotal', amount: 100 },
      { label: 'Tax exempt', amount: 0 },
    ],
  );
});

it('deducts each nonzero exemptAmount from inclusive prices', () => {
  const taxes = [
    { ...VAT, amount: 0, exemptAmount: 20 },
    { name: 'Levy', ratePct: 1, amount: 0, exemptAmount: 0 },
  ];

  expect(listTaxRows({ subtotal: 100, taxes, isTaxInclusive: true, isTaxExempt: true })).toEqual([
    { label: 'Exempt from VAT 20%', amount: -20 },
  ]);
});

it.each([
  ['labour', null, true],
  ['labour', [{ lineKinds: ['part'] }], false],
  ['part', [{ lineKinds: ['part'] }], true],
])('isKindTaxed of %s with locationTaxes %j is %s', (kind, locationTaxes, expected) => {
  expect(isKindTaxed(kind, locationTaxes)).toBe(expected);
});
