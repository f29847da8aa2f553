import { beforeEach, expect, it } from 'vitest';
import { lockSchedule } from '../../src/bookings/schedule.repository.js';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import { buildOwnBookingInput, createBookingRequest, getSlotStart } from '../factories/bookings.js';
import { createCustomerVehicle, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob, getFirstOwnVehicle } from '../factories/history.js';
import { createOwnerJob, reloadJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { waitForBlockedQueries } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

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

it('does not deadlock with a concurrent booking request', async () => {
  const input = await buildOwnBookingInput(owner, admin, { start: getSlotStart(admin, '14:00') });
  await createBookingRequest(owner, admin);
  const statuses = [];

  await server.database.runTransaction(SYSTEM_ACTOR, async (client) => {
    await lockSchedule(client, admin.locationId);
    for (const request of [
      owner.post('/me/bookings').send(input),
      owner.delete(`/me/vehicles/${input.vehicleId}`),
    ]) {
      statuses.push(request.then((response) => response.status));
      await waitForBlockedQueries(server.database, statuses.length);
    }
  });

  expect(await Promise.all(statuses)).toEqual([201, 204]);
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
