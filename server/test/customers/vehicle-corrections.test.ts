import { beforeEach, describe, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import { createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createLogEntry, deliverJob, getFirstOwnVehicle } from '../factories/history.js';
import { createInvoice } from '../factories/invoices.js';
import { createOwnerJob, reloadJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useTestServer } from '../support/test-server.js';

const PICKUP = { plate: 'ABC1234', make: 'Ford', model: 'F-150', year: 2015 };
const SUV = { plate: 'ABC1234', make: 'Kia', model: 'Sorento', year: 2026 };
const VIN = '1FTEW1EP5FKD12345';

const server = useTestServer();
let admin;
let owner;
let job;
let vehicle;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner, { vehicle: { ...PICKUP, paintColor: 'red' } });
  vehicle = await getFirstOwnVehicle(owner);
});

function updateOwnerRow(update) {
  return readBody(owner.patch(`/me/vehicles/${vehicle.id}`).send(update));
}

function updateGarageRow(update) {
  return readBody(
    admin.patch(`/customers/${job.customerId}/vehicles/${job.vehicleId}`).send(update),
  );
}

describe("a new vehicle with a deleted vehicle's plate", () => {
  beforeEach(async () => {
    await deliverJob(admin, job);
    await readBody(owner.delete(`/me/vehicles/${vehicle.id}`));
  });

  it.each(['service-records', 'reminders', 'jobs'])('has no %s', async (resource) => {
    await createOwnVehicle(owner, SUV);

    expect(await listAllItems(owner, `/me/${resource}`)).toEqual([]);
  });

  it('is the vehicle of its booking', async () => {
    await createOwnVehicle(owner, SUV);

    const booking = await createBookingRequest(owner, admin);

    expect(await readBody(admin.get(`/bookings/${booking.id}`))).toMatchObject({ vehicle: SUV });
  });

  it('reaches the owner when a garage adds it', async () => {
    await createOwnerJob(await createGarage(server), owner, { vehicle: SUV });

    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([SUV]);
  });
});

it("shows the owner's new plate on both sides of a booking", async () => {
  await updateOwnerRow({ plate: 'NEW123' });

  const booking = await createBookingRequest(owner, admin);

  const garageBooking = await readBody(admin.get(`/bookings/${booking.id}`));
  expect([booking.vehicle.plate, garageBooking.vehicle.plate]).toEqual(['NEW123', 'NEW123']);
});

it("keeps an issued invoice's plate after the owner's change", async () => {
  const invoice = await createInvoice(admin, { job });

  await updateOwnerRow({ plate: 'NEW123' });

  expect((await readBody(admin.get(`/invoices/${invoice.id}`))).vehicle.plate).toBe(PICKUP.plate);
});

describe("a garage's correction", () => {
  it("leaves one vehicle with the owner's VIN", async () => {
    await updateOwnerRow({ vin: VIN });

    await updateGarageRow({ plate: 'ABC1235' });

    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([
      { id: vehicle.id, plate: 'ABC1235', vin: VIN },
    ]);
  });

  it('reaches only the fields that still hold the previous value', async () => {
    await updateOwnerRow({ model: 'F-150 XLT' });

    await updateGarageRow({ model: 'F-250', year: 2016, paintColor: 'blue' });

    expect(await getFirstOwnVehicle(owner)).toMatchObject({
      model: 'F-150 XLT',
      year: 2016,
      paintColor: 'blue',
    });
  });

  it('does not reach another garage', async () => {
    const otherAdmin = await createGarage(server);
    const otherJob = await createOwnerJob(otherAdmin, owner, { vehicle: PICKUP });

    await updateGarageRow({ plate: 'ABC1235' });

    expect((await reloadJob(otherAdmin, otherJob)).vehicle.plate).toBe(PICKUP.plate);
  });
});

describe("a garage's correction to the plate of the owner's other vehicle", () => {
  let otherVehicle;

  beforeEach(async () => {
    otherVehicle = await createOwnVehicle(owner);
  });

  it('keeps a previous row that has a log entry', async () => {
    await createLogEntry(owner, vehicle);

    await updateGarageRow({ plate: otherVehicle.plate });

    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([
      PICKUP,
      { id: otherVehicle.id },
    ]);
  });

  it('can be reverted', async () => {
    await updateGarageRow({ plate: otherVehicle.plate });

    await updateGarageRow({ plate: PICKUP.plate });

    expect(await listAllItems(owner, '/me/jobs')).toMatchObject([{ ownerVehicleId: vehicle.id }]);
  });

  it('does not let later corrections change the row that the owner added', async () => {
    await updateGarageRow({ plate: otherVehicle.plate });

    await updateGarageRow({ plate: 'NEW123' });

    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([
      { plate: otherVehicle.plate },
    ]);
  });
});

it.each([
  [
    "the owner's plate to staff",
    () => ({ sessionToken: admin.token }),
    () => updateOwnerRow({ plate: 'NEW123' }),
  ],
  [
    "the owner's colour to staff",
    () => ({ sessionToken: admin.token }),
    () => updateOwnerRow({ paintColor: 'blue' }),
  ],
  [
    "a garage's body type to the owner",
    () => ({ sessionToken: owner.token }),
    () => updateGarageRow({ bodyType: 'van' }),
  ],
])('publishes %s for the open job and booking', async (_name, getCredentials, updateVehicle) => {
  const booking = await createBookingRequest(owner, admin);
  const { changes } = await subscribeToChanges(server, getCredentials());

  await updateVehicle();

  await expect
    .poll(() => changes.map(({ id }) => id))
    .toEqual(expect.arrayContaining([job.id, booking.id]));
});
