import { expect, it } from 'vitest';
import { listFieldChanges } from './audit-rules.js';

it.each([
  ['an update without a difference', { qty: 1 }, { qty: 1 }, []],
  ['a field that is not audited', { id: 'first' }, { id: 'second' }, []],
  ['an update to false', { taxable: true }, { taxable: false }, ['taxable']],
  [
    'the false and zero values of a new record',
    undefined,
    { taxable: false, unitPrice: 0 },
    ['unitPrice'],
  ],
])('listFieldChanges of %s', (_description, before, after, expectedNames) => {
  expect(listFieldChanges({ entity: 'line', before, after }).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
