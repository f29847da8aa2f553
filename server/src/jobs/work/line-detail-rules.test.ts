import { expect, it } from 'vitest';
import { validateLineDetails } from './line-detail-rules.js';

it.each([
  ['part', { partNumber: 'BP-1', unitCost: 9.99 }],
  ['sublet', { unitCost: 40 }],
  ['labour', { unitCost: null }],
])('accepts for a %s line %j', (kind, input) => {
  expect(() => validateLineDetails(kind, input, 'CAD')).not.toThrow();
});

it.each([
  ['labour', 'unitCost', 40],
  ['sublet', 'partNumber', 'BP-1'],
  ['part', 'unitCost', 9.999],
])('rejects for a %s line the %s %s', (kind, fieldName, value) => {
  expect(() => validateLineDetails(kind, { [fieldName]: value }, 'CAD')).toThrow(fieldName);
});
