import { describe, expect, it } from 'vitest';
import { groupBySupplier, listShortages } from './suggestion-rules.js';

function buildLine(id, overrides = {}) {
  return {
    id,
    partId: 'part',
    qty: 4,
    stockQty: 0,
    orderedQty: 0,
    receivedQty: 0,
    stockOrderedQty: 0,
    ...overrides,
  };
}

describe('listShortages', () => {
  it.each([
    [{ stockQty: 3 }, [1]],
    [{ stockQty: 4 }, []],
    [{ stockQty: -2 }, [4]],
    [{ stockQty: 1, orderedQty: 1, stockOrderedQty: 1 }, [1]],
    [{ partId: null, stockQty: null, receivedQty: 3 }, [1]],
  ])('lists for a line of 4 with %j the quantities %j', (overrides, expected) => {
    expect(listShortages([buildLine('line', overrides)], []).map(({ qty }) => qty)).toEqual(
      expected,
    );
  });

  it.each([
    ['the oldest line', 0, 'newer'],
    ['the line that it was received for', 4, 'older'],
  ])('allocates stock to %s', (_description, receivedQty, expectedId) => {
    const lines = [
      buildLine('older', { stockQty: 4 }),
      buildLine('newer', { stockQty: 4, receivedQty }),
    ];

    expect(listShortages(lines, [])).toMatchObject([{ id: expectedId, qty: 4 }]);
  });

  it('refills a part to twice its minimum', () => {
    expect(listShortages([], [{ id: 'part', stockQty: 2, minQty: 5 }])).toMatchObject([{ qty: 8 }]);
  });
});

it('groups by supplier and location', () => {
  const item = {
    supplier: { id: 'apex', name: 'Apex' },
    locationId: 'first',
    qty: 2,
    unitCost: 1.5,
  };

  expect(groupBySupplier([item, item, { ...item, locationId: 'second' }], 'CAD')).toMatchObject([
    { locationId: 'first', cost: 6 },
    { locationId: 'second', cost: 3 },
  ]);
});
