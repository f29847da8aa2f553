import { expect, it } from 'vitest';
import { pairVehicles } from './vehicle-merge-rules.js';

const VEHICLE = {
  plate: 'ABC123',
  make: 'Honda',
  year: 2019,
  vin: '2HGFC2F59KH000001',
  isArchived: false,
};

it.each([
  ['the VIN', { plate: 'OTHER' }, 1],
  ['the plate', { vin: null, make: 'Ford' }, 1],
  ['the plate with another VIN', { vin: '2HGFC2F59KH000002' }, 0],
  ['the plate, make and year of an archived row', { vin: null, isArchived: true }, 1],
  ['only the plate of an archived row', { vin: null, isArchived: true, year: 2020 }, 0],
])('pairVehicles for %s', (_description, overrides, expectedPairCount) => {
  expect(pairVehicles([VEHICLE], [{ ...VEHICLE, ...overrides }])).toHaveLength(expectedPairCount);
});

it('pairs a vehicle without a VIN with only one of two different VINs', () => {
  const duplicates = [VEHICLE, { ...VEHICLE, vin: '2HGFC2F59KH000002' }];

  expect(pairVehicles([{ ...VEHICLE, vin: null }], duplicates)).toMatchObject([
    { duplicate: VEHICLE },
  ]);
});
