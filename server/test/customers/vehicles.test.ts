import { beforeEach, expect, it } from 'vitest';
import { buildVehicleInput, createOwnVehicle } from '../factories/customers.js';
import { signUpUser } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpUser(server);
});

it('stores the plate in uppercase without spaces', async () => {
  const vehicle = await createOwnVehicle(owner, { plate: 'ab 12 cd' });

  expect(vehicle.plate).toBe('AB12CD');
});

it('rejects a plate that the owner already has', async () => {
  await createOwnVehicle(owner, { plate: 'AB12CD' });

  const response = await owner.post('/me/vehicles').send(buildVehicleInput({ plate: 'ab 12 cd' }));

  expect(response.body.code).toBe('DUPLICATE_PLATE');
});

it.each([
  [1949, 400],
  [1950, 201],
  [2028, 201],
  [2029, 400],
])('answers model year %i with %i in 2027', async (year, expectedStatus) => {
  server.clock.setTime('2027-06-01T12:00:00Z');

  const response = await owner.post('/me/vehicles').send(buildVehicleInput({ year }));

  expect(response.status).toBe(expectedStatus);
});

it('changes only the fields of an update', async () => {
  const vehicle = await createOwnVehicle(owner, { vin: '2HGFC2F59KH000001', odometerUnit: 'mi' });

  const response = await owner.patch(`/me/vehicles/${vehicle.id}`).send({ odometer: 51_000 });

  expect(response.body).toEqual({
    ...vehicle,
    odometer: 51_000,
    latestReading: { value: 51_000, unit: 'mi' },
  });
});

it('pages the list by plate', async () => {
  await Promise.all(['C3', 'A1', 'B2'].map((plate) => createOwnVehicle(owner, { plate })));

  const vehicles = await listAllItems(owner, '/me/vehicles', { limit: 2 });

  expect(vehicles.map((vehicle) => vehicle.plate)).toEqual(['A1', 'B2', 'C3']);
});
