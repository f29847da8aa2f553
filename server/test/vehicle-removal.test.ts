import { beforeEach, expect, it } from 'vitest';
import { createBookingRequest } from './factories/bookings.js';
import { createCustomerVehicle, createOwnVehicle } from './factories/customers.js';
import { createGarage } from './factories/garages.js';
import { deliverJob, getFirstOwnVehicle } from './factories/history.js';
import { createOwnerJob, reloadJob } from './factories/jobs.js';
import { createOwner } from './factories/users.js';
import { listAllItems, readBody } from './support/api-client.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let job;
let booking;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await deliverJob(admin, await createOwnerJob(admin, owner));
  booking = await createBookingRequest(owner, admin);
  const vehicle = await getFirstOwnVehicle(owner);
  await readBody(owner.delete(`/me/vehicles/${vehicle.id}`));
});

it("keeps the garage's job", async () => {
  expect(await reloadJob(admin, job)).toMatchObject({ stage: 'delivered' });
});

it.each(['vehicles', 'jobs', 'reminders'])("empties the owner's %s", async (resource) => {
  expect(await listAllItems(owner, `/me/${resource}`)).toEqual([]);
});

it('cancels a future booking', async () => {
  expect(await readBody(admin.get(`/bookings/${booking.id}`))).toMatchObject({
    status: 'cancelled',
  });
});

it('is not undone when the garage adds another vehicle', async () => {
  await createCustomerVehicle(admin, job.customerId, { plate: 'BXLM207' });

  expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([{ plate: 'BXLM207' }]);
});

it('is not undone when the garage corrects the plate', async () => {
  await readBody(
    admin
      .patch(`/customers/${job.customerId}/vehicles/${job.vehicleId}`)
      .send({ plate: 'CKTR483' }),
  );

  expect(await listAllItems(owner, '/me/vehicles')).toEqual([]);
});

it('is not undone when another garage adds the plate', async () => {
  await createOwnerJob(await createGarage(server), owner);

  expect(await listAllItems(owner, '/me/vehicles')).toEqual([]);
});

it('links again when the owner adds the plate', async () => {
  await createOwnVehicle(owner);

  expect(await listAllItems(owner, '/me/jobs')).toMatchObject([{ id: job.id }]);
});
