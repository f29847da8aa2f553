import { expect, it } from 'vitest';
import { formatVehicleName, getMaxModelYear, normalizePlate } from './vehicle-rules.js';

it('allows the model year after the current year', () => {
  expect(getMaxModelYear(new Date('2027-12-31T23:59Z'))).toBe(2028);
});

it.each([
  [' cktr 482', 'CKTR482'],
  ['b-mw 1', 'B-MW1'],
])('normalizes the plate "%s" to %s', (plate, expectedPlate) => {
  expect(normalizePlate(plate)).toBe(expectedPlate);
});

it('formats a vehicle name as year, make and model', () => {
  expect(formatVehicleName({ year: 2019, make: 'Honda', model: 'Civic' })).toBe('2019 Honda Civic');
});
