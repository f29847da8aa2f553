import { expect, it } from 'vitest';
import { isBillingEdit } from './line-permission-rules.js';

const LINE = {
  kind: 'part',
  status: 'draft',
  groupId: 'first',
  qty: 2,
  unitPrice: 10,
  ratePct: null,
  maxAmount: null,
  taxable: true,
};

it.each([
  ['a new price', {}, { unitPrice: 11 }, true],
  ['a first price', { unitPrice: 0 }, { unitPrice: 11 }, false],
  ['a change of tax', {}, { taxable: false }, true],
  ['reducing a draft', {}, { qty: 1 }, false],
  ['reducing an approved line', { status: 'approved' }, { qty: 1 }, true],
  ['raising an approved line', { status: 'approved' }, { qty: 3 }, false],
  ['reducing an increase to its approved qty', { previousValues: { qty: 1 } }, { qty: 1 }, false],
  ['a move to a group without a discount', {}, { groupId: 'second' }, false],
  ['a move to a group with a discount', {}, { groupId: 'discounted' }, true],
  ['a move from a group with a discount', { groupId: 'discounted' }, { groupId: 'first' }, true],
])('isBillingEdit of %s', (_description, overrides, edit, expected) => {
  const line = { ...LINE, ...overrides };
  const discount = { ...LINE, kind: 'discount', groupId: 'discounted' };

  expect(isBillingEdit([line, discount], line, { ...line, ...edit })).toBe(expected);
});
