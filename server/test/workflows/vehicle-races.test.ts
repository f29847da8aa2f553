import { beforeEach, describe, expect, it } from 'vitest';
import { getUnreachableReason } from '../../src/notifications/reachability.repository.js';
import { requestGarageClosure } from '../factories/account-lifecycle.js';
import { getSlotStart } from '../factories/bookings.js';
import {
  buildCustomerInput,
  buildVehicleInput,
  createCustomer,
  createOwnVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { requestLogEntry } from '../factories/history.js';
import { createJob } from '../factories/jobs.js';
import { requestTransfer } from '../factories/merges.js';
import { createQuote } from '../factories/quotes.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let vehicle;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  vehicle = await createOwnVehicle(owner);
});

function requestBooking() {
  return owner
    .post('/me/bookings')
    .send({ locationId: admin.locationId, vehicleId: vehicle.id, start: getSlotStart(admin) });
}

describe('a vehicle that its owner is deleting', () => {
  async function sendDuringDeletion(request) {
    const deletion = owner.delete(`/me/vehicles/${vehicle.id}`);
    const responses = await overlapRequests(server, deletion, request, 'vehicle_tombstones');
    return responses.map(({ status }) => status);
  }

  it.each([
    ['an edit', () => owner.patch(`/me/vehicles/${vehicle.id}`).send({ odometer: 60_000 })],
    ['a booking', requestBooking],
    ['a log entry', () => requestLogEntry(owner, vehicle)],
    [
      'a reminder',
      () =>
        owner
          .post('/me/reminders')
          .send({ vehicleId: vehicle.id, title: 'Tyres', dueOdometer: 65_000 }),
    ],
  ])('is not found by %s', async (_name, buildRequest) => {
    expect(await sendDuringDeletion(buildRequest())).toEqual([204, 404]);
  });

  it("does not fail a garage's new vehicle that would link to it", async () => {
    const customer = await createCustomer(admin, { phone: owner.user.phone });
    const request = admin.post(`/customers/${customer.id}/vehicles`).send(buildVehicleInput());

    expect(await sendDuringDeletion(request)).toEqual([204, 201]);
  });
});

it('gives a first booking to the customer that staff are storing with the same phone', async () => {
  const responses = await overlapRequests(
    server,
    admin.post('/customers').send(buildCustomerInput({ phone: owner.user.phone })),
    requestBooking(),
    'audit_entries',
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  const [customer, booking] = responses.map(({ body }) => body);
  expect((await readBody(admin.get(`/bookings/${booking.id}`))).customerId).toBe(customer.id);
});

it("completes a transfer that starts during the garage's closure", async () => {
  // The quote's ID precedes the job's, so the transfer locks the quote first.
  const { customerId } = await createQuote(admin);
  const job = await createJob(admin, { customerId });

  const responses = await overlapRequests(
    server,
    requestGarageClosure(admin),
    requestTransfer(admin, job, { newCustomer: buildCustomerInput() }),
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 201]);
});

it('reports no unreachable reason for a customer that was deleted after it was read', async () => {
  const { id } = await createCustomer(admin);
  await readBody(admin.delete(`/customers/${id}`));

  expect(await getUnreachableReason(server.database, id, null)).toBeNull();
});
