import { expect, it } from 'vitest';
import { createStockMover } from './stock-rules.js';

it.each([
  ['admin', true, true],
  ['admin', undefined, false],
  ['advisor', true, false],
  ['mechanic', true, false],
])(
  'allows role %s with confirmNegativeStock %s a shortage: %s',
  (role, confirmNegativeStock, expected) => {
    expect(createStockMover({ role }, { confirmNegativeStock }).isShortageAllowed).toBe(expected);
  },
);
