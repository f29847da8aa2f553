import { beforeEach, expect, it } from 'vitest';
import { requestGarageClosure } from './factories/account-lifecycle.js';
import { buildOwnBookingInput, createBooking, createBookingRequest } from './factories/bookings.js';
import { sendLines } from './factories/estimates.js';
import { buildGarageInput, createGarage } from './factories/garages.js';
import { deliverJob, getFirstOwnVehicle } from './factories/history.js';
import { createOwnerJob } from './factories/jobs.js';
import { createStaffMember } from './factories/staff.js';
import { createOwner } from './factories/users.js';
import { readBody } from './support/api-client.js';
import { listSentMessages, useTestServer } from './support/test-server.js';

const server = useTestServer();

let admin;
let owner;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
});

it('rejects a wrong password', async () => {
  expect((await requestGarageClosure(admin, 'wrong')).body.code).toBe('WRONG_PASSWORD');
});

it("cancels an owner's future booking", async () => {
  const booking = await createBookingRequest(owner, admin);

  await readBody(requestGarageClosure(admin));

  expect((await readBody(owner.get(`/me/bookings/${booking.id}`))).status).toBe('cancelled');
});

it('sends the cancellation to a customer without an account', async () => {
  const { customerPhone } = await createBooking(admin);

  await readBody(requestGarageClosure(admin));

  expect(await listSentMessages(server, customerPhone)).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining('was cancelled') }),
  );
});

it('refuses a new booking request', async () => {
  await readBody(requestGarageClosure(admin));

  const response = await owner.post('/me/bookings').send(await buildOwnBookingInput(owner, admin));

  expect(response.status).toBe(404);
});

it('removes the access of staff members', async () => {
  const mechanic = await createStaffMember(admin);

  await readBody(requestGarageClosure(admin));

  expect((await mechanic.get('/jobs')).status).toBe(403);
});

it("keeps the owner's service history", async () => {
  await deliverJob(admin, await createOwnerJob(admin, owner));
  const vehicle = await getFirstOwnVehicle(owner);

  await readBody(requestGarageClosure(admin));

  expect(
    (await readBody(owner.get(`/me/vehicles/${vehicle.id}/service-records`))).items,
  ).toHaveLength(1);
});

it('lets the former admin create another garage', async () => {
  await readBody(requestGarageClosure(admin));

  expect((await admin.post('/garages').send(buildGarageInput())).status).toBe(201);
});

it('cancels an open job with its unanswered estimate', async () => {
  const job = await createOwnerJob(admin, owner);
  await sendLines(admin, job);

  await readBody(requestGarageClosure(admin));

  expect(await readBody(owner.get(`/me/jobs/${job.id}`))).toMatchObject({
    stage: 'cancelled',
    estimateStatus: 'withdrawn',
  });
});

it("refuses a customer's message", async () => {
  const job = await createOwnerJob(admin, owner);
  await readBody(requestGarageClosure(admin));

  const response = await owner.post(`/me/jobs/${job.id}/messages`).send({ text: 'Hello?' });

  expect(response.body.code).toBe('GARAGE_CLOSED');
});
