import { expect, it } from 'vitest';
import { applyCorrection } from './vehicle-correction-rules.js';

const PREVIOUS = { plate: 'ABC123', model: 'Civc' };
const CURRENT = { plate: 'ABC128', model: 'Civic' };

it.each([
  ['copies a field that holds the previous value', PREVIOUS, CURRENT],
  ['compares plates by key', { ...PREVIOUS, plate: 'abc 123' }, CURRENT],
  ["keeps the owner's edit", { ...PREVIOUS, model: 'Civic Si' }, { ...CURRENT, model: 'Civic Si' }],
])('applyCorrection %s', (_description, ownerVehicle, expected) => {
  expect(applyCorrection(ownerVehicle, { previous: PREVIOUS, current: CURRENT })).toEqual(expected);
});
