import { expect, it } from 'vitest';
import { listUnknownFields } from './unknown-field-rules.js';

it('names a field inside an array item by its path', () => {
  const input = { parts: [{ qty: 1 }, { qty: 1, skew: 'A' }] };

  expect(listUnknownFields(input, { parts: [{ qty: 1 }, { qty: 1 }] })).toEqual(['parts.1.skew']);
});

it('accepts a transformed value and an added default', () => {
  expect(listUnknownFields({ note: ' ' }, { note: null, isShared: false })).toEqual([]);
});

it.each(['constructor', '__proto__'])('reports the inherited name %s', (name) => {
  expect(listUnknownFields(JSON.parse(`{"${name}": {}}`), {})).toEqual([name]);
});
