import { beforeAll, expect, it } from 'vitest';
import { createCustomer, createCustomerVehicle, createFleet } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let fleet;
let path;

beforeAll(async () => {
  admin = await createGarage(server);
  fleet = await createFleet(admin, 31);
  path = `/customers/${fleet.id}/vehicles`;
  const { id } = await createCustomerVehicle(admin, fleet.id, {
    plate: 'AAA1',
    make: 'Škoda',
    model: 'Octavia',
    vin: 'TMBJJ7NE5K0123456',
  });
  await readBody(admin.put(`${path}/${id}/archive`).send({ isArchived: true }));
});

function getPlates(vehicles) {
  return vehicles.map(({ plate }) => plate);
}

async function listPlates(query) {
  return getPlates(await listAllItems(admin, path, query));
}

it('embeds the first 30 vehicles in the customer', async () => {
  const { vehicles } = await readBody(admin.get(`/customers/${fleet.id}`));

  expect(getPlates(vehicles)).toEqual(getPlates(fleet.vehicles.slice(0, 30)));
});

it('counts the vehicles of every page', async () => {
  expect(await readBody(admin.get(`/customers/${fleet.id}`))).toMatchObject({
    vehicleCount: 32,
    activeVehicleCount: 31,
  });
});

it('lists a fleet with its first 30 plates and the count of all', async () => {
  const customers = await listAllItems(admin, '/customers');

  expect(customers.find(({ id }) => id === fleet.id)).toMatchObject({
    plates: getPlates(fleet.vehicles.slice(0, 30)),
    activeVehicleCount: 31,
  });
});

it('finds a fleet by a plate that its summary omits', async () => {
  expect(await listAllItems(admin, '/customers', { search: 'FLT130' })).toMatchObject([
    { id: fleet.id },
  ]);
});

it('pages by plate, with archived vehicles last', async () => {
  expect(await listPlates({ limit: 10 })).toEqual([...getPlates(fleet.vehicles), 'AAA1']);
});

it.each(['aaa-1', '123456', 'octavia skoda'])('finds a vehicle by "%s"', async (search) => {
  expect(await listPlates({ search })).toEqual(['AAA1']);
});

it('omits archived vehicles with isArchived false', async () => {
  expect(await listPlates({ isArchived: false })).toEqual(getPlates(fleet.vehicles));
});

it('selects one vehicle by vehicleId', async () => {
  expect(await listPlates({ vehicleId: fleet.vehicles[30].id })).toEqual(['FLT130']);
});

it("does not select another customer's vehicle", async () => {
  const vehicle = await createCustomerVehicle(admin, (await createCustomer(admin)).id);

  expect(await listPlates({ vehicleId: vehicle.id })).toEqual([]);
});
