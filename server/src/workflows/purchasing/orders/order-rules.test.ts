import { describe, expect, it } from 'vitest';
import { calculateLineCost, calculateStockDelta, validateStatusChange } from './order-rules.js';

const STATUSES = ['ordered', 'received', 'to_return', 'credited', 'cancelled'];

function listNextStatuses(order) {
  return STATUSES.filter((status) => {
    try {
      validateStatusChange({ qty: 2, ...order }, { status, expectedStatus: order.status });
      return true;
    } catch {
      return false;
    }
  });
}

describe('validateStatusChange', () => {
  const order = { status: 'ordered', qty: 2 };

  it.each([
    ['ordered', false, ['received', 'cancelled']],
    ['received', false, ['ordered', 'to_return']],
    ['to_return', false, ['received', 'credited']],
    ['credited', false, ['to_return']],
    ['cancelled', false, []],
    ['to_return', true, ['credited', 'cancelled']],
  ])('moves from %s with isCore %s only to %j', (status, isCore, expected) => {
    expect(listNextStatuses({ status, isCore })).toEqual(expected);
  });

  it.each([
    ['an outdated expectedStatus', { expectedStatus: 'received' }, 'ORDER_CONFLICT'],
    ["a qty above the order's", { expectedStatus: 'ordered', qty: 2.001 }, 'VALIDATION_FAILED'],
  ])('rejects %s', (_description, input, code) => {
    expect(() => validateStatusChange(order, { status: 'received', ...input })).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

it.each([
  ['ordered', 'received', false, 2],
  ['received', 'to_return', false, -2],
  ['to_return', 'credited', false, 0],
  ['received', 'to_return', true, 0],
])(
  'calculateStockDelta from %s to %s with isCore %s is %d',
  (previousStatus, status, isCore, expected) => {
    expect(calculateStockDelta(previousStatus, { status, qty: 2, isCore })).toBe(expected);
  },
);

it.each([
  [
    'weights the receipts by qty',
    [
      { qty: 1, unitCost: 10 },
      { qty: 3, unitCost: 20 },
    ],
    99,
    17.5,
  ],
  ["counts the rest at the part's cost", [{ qty: 1, unitCost: 10 }], 30, 25],
  ["ignores a part's cost of 0", [{ qty: 1, unitCost: 10 }], 0, 10],
  [
    'rounds half up',
    [
      { qty: 2, unitCost: 10 },
      { qty: 2, unitCost: 10.01 },
    ],
    0,
    10.01,
  ],
  ['is null without a received cost', [{ qty: 1, unitCost: null }], 30, null],
])('calculateLineCost %s', (_description, receipts, stockUnitCost, expected) => {
  expect(calculateLineCost(receipts, { lineQty: 4, stockUnitCost }, 'CAD')).toBe(expected);
});
