import { expect, it } from 'vitest';
import { buildLine, buildRateLine } from '../../../test/factories/job-work.js';
import { createLineEdit, createLinePrice, validateLineAmounts } from './line-input-rules.js';

it.each([
  [{ kind: 'part', qty: 1, unitPrice: -1 }, 'unitPrice'],
  [{ kind: 'part', qty: 1 }, 'unitPrice'],
  [{ kind: 'part', unitPrice: 1 }, 'qty'],
  [{ kind: 'part', ratePct: 5 }, 'ratePct'],
  [{ kind: 'fee', ratePct: 5, unitPrice: 1 }, 'ratePct'],
  [{ kind: 'fee', qty: 1, unitPrice: 1, maxAmount: 5 }, 'maxAmount'],
  [{ kind: 'discount', ratePct: 5, maxAmount: 5 }, 'maxAmount'],
  [{ kind: 'discount', ratePct: 5, isOptional: true }, 'isOptional'],
])('rejects %o in field %s', (input, fieldName) => {
  expect(() => createLinePrice(input)).toThrow(`${fieldName}: `);
});

it('replaces a rate and its cap with an amount', () => {
  expect(createLineEdit(buildRateLine('fee', 5, 30), { unitPrice: 12 })).toMatchObject({
    unitPrice: 12,
    ratePct: null,
    maxAmount: null,
  });
});

it('requires unitPrice when ratePct is cleared', () => {
  expect(() => createLineEdit(buildRateLine('fee', 5), { ratePct: null })).toThrow('unitPrice: ');
});

it('rejects a groupId for an automatic fee', () => {
  expect(() => createLineEdit(buildRateLine('fee', 5), { groupId: 'brakes' })).toThrow('groupId: ');
});

it('accepts a stored unitPrice with more decimals than the currency', () => {
  expect(() =>
    validateLineAmounts({ unitPrice: 992.5 }, 'JPY', buildLine('draft', 992.5)),
  ).not.toThrow();
});

it('rejects a new unitPrice with more decimals than the currency', () => {
  expect(() => validateLineAmounts({ unitPrice: 990.5 }, 'JPY', buildLine('draft', 992.5))).toThrow(
    '0 decimals',
  );
});
