import { beforeEach, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import {
  buildVehicleInput,
  createCustomer,
  createCustomerVehicle,
  createOwnVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { getFirstOwnVehicle } from '../factories/history.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const RED_VAN = { bodyType: 'van', paintColor: 'red' };

const server = useTestServer();
let owner;
let admin;
let customerId;

beforeEach(async () => {
  owner = await createOwner(server);
  admin = await createGarage(server);
  customerId = (await createCustomer(admin, { phone: owner.user.phone })).id;
});

async function getGarageRow() {
  return (await readBody(admin.get(`/customers/${customerId}/vehicles`))).items[0];
}

async function updateOwnerRow(update) {
  const { id } = await getFirstOwnVehicle(owner);
  await readBody(owner.patch(`/me/vehicles/${id}`).send(update));
}

async function updateGarageRow(update) {
  const { id } = await getGarageRow();
  await readBody(admin.patch(`/customers/${customerId}/vehicles/${id}`).send(update));
}

it('rejects an unknown paintColor', async () => {
  const response = await owner.post('/me/vehicles').send(buildVehicleInput({ paintColor: 'teal' }));

  expect(response.body.code).toBe('VALIDATION_FAILED');
});

it("copies the appearance to the owner's row that linking creates", async () => {
  await createCustomerVehicle(admin, customerId, RED_VAN);

  expect(await getFirstOwnVehicle(owner)).toMatchObject(RED_VAN);
});

it("copies the appearance to the garage's row that a booking creates", async () => {
  const { id } = await createOwnVehicle(owner, { ...RED_VAN, plate: 'VAN1' });

  const booking = await createBookingRequest(owner, admin, { vehicleId: id });

  expect(booking.vehicle).toMatchObject(RED_VAN);
});

it('fills the null fields of both rows when they are linked', async () => {
  await createOwnVehicle(owner, { paintColor: 'red' });

  await createCustomerVehicle(admin, customerId, { bodyType: 'van' });

  expect([await getFirstOwnVehicle(owner), await getGarageRow()]).toMatchObject([RED_VAN, RED_VAN]);
});

it("applies the owner's change to a garage's row with the same value", async () => {
  await createCustomerVehicle(admin, customerId, RED_VAN);

  await updateOwnerRow({ paintColor: 'blue' });

  expect(await getGarageRow()).toMatchObject({ bodyType: 'van', paintColor: 'blue' });
});

it("keeps a garage's different value after the owner's change", async () => {
  await createOwnVehicle(owner, { paintColor: 'green' });
  await createCustomerVehicle(admin, customerId, RED_VAN);

  await updateOwnerRow({ paintColor: 'blue' });

  expect(await getGarageRow()).toMatchObject(RED_VAN);
});

it("applies a garage's change only to the null fields of a row that the owner added", async () => {
  await createOwnVehicle(owner);
  await createCustomerVehicle(admin, customerId, { paintColor: 'red' });

  await updateGarageRow({ bodyType: 'van', paintColor: 'blue' });

  expect(await getFirstOwnVehicle(owner)).toMatchObject(RED_VAN);
});
