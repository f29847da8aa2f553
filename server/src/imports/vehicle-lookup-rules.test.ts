import { expect, it } from 'vitest';
import { createVehicleLookup } from './vehicle-lookup-rules.js';

const VIN = '2HGFC2F59KH000001';
const OTHER_VIN = '2HGFC2F59KH000002';
const VEHICLES = [
  { id: 'withVin', plateKey: 'ABC123', vin: VIN },
  { id: 'withoutVin', plateKey: 'ABC123', vin: null },
  { id: 'seller', plateKey: 'SOLD1', vin: null },
  { id: 'buyer', plateKey: 'SOLD2', vin: null, previousVehicleId: 'seller' },
];

it.each([
  [{ vin: VIN, plate: 'SOLD1' }, ['withVin']],
  [{ plate: 'ABC 123' }, ['withVin', 'withoutVin']],
  [{ plate: 'ABC123', vin: OTHER_VIN }, ['withoutVin']],
  [{ plate: 'SOLD1' }, ['buyer']],
  [{ vin: 'N/A' }, []],
])('matches %j with %j', (identifiers, expectedIds) => {
  expect(createVehicleLookup(VEHICLES)(identifiers).map(({ id }) => id)).toEqual(expectedIds);
});
