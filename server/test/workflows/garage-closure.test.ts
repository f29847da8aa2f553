import { beforeEach, describe, expect, it } from 'vitest';
import { requestGarageClosure } from '../factories/account-lifecycle.js';
import {
  buildOwnBookingInput,
  createBooking,
  createBookingRequest,
} from '../factories/bookings.js';
import { addLineItem, sendLines } from '../factories/estimates.js';
import { buildGarageInput, createGarage } from '../factories/garages.js';
import { deliverJob, getFirstOwnVehicle } from '../factories/history.js';
import {
  advanceJob,
  buildJobInput,
  createJob,
  createOwnerJob,
  requestStageMove,
} from '../factories/jobs.js';
import { createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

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

it("marks the location of an owner's booking as not bookable", async () => {
  const booking = await createBookingRequest(owner, admin);

  await readBody(requestGarageClosure(admin));

  expect((await readBody(owner.get(`/me/bookings/${booking.id}`))).isLocationBookable).toBe(false);
});

describe('a job at stage ready', () => {
  let job;

  beforeEach(async () => {
    job = await advanceJob(admin, await createOwnerJob(admin, owner), 'ready');
    await readBody(requestGarageClosure(admin));
  });

  it('is delivered', async () => {
    expect((await readBody(owner.get(`/me/jobs/${job.id}`))).stage).toBe('delivered');
  });

  it("enters the owner's service history", async () => {
    const vehicle = await getFirstOwnVehicle(owner);

    const { items } = await readBody(owner.get(`/me/vehicles/${vehicle.id}/service-records`));

    expect(items).toMatchObject([{ jobId: job.id }]);
  });

  it('gets a reminder whose location is not bookable', async () => {
    const { items } = await readBody(owner.get('/me/reminders'));

    expect(items).toMatchObject([{ isLocationBookable: false }]);
  });
});

it("refuses a customer's message", async () => {
  const job = await createOwnerJob(admin, owner);
  await readBody(requestGarageClosure(admin));

  const response = await owner.post(`/me/jobs/${job.id}/messages`).send({ text: 'Hello?' });

  expect(response.body.code).toBe('GARAGE_CLOSED');
});

it('cancels a job whose creation was in progress', async () => {
  const input = buildJobInput(admin, { customer: { phone: owner.user.phone } });

  await overlapRequests(
    server,
    admin.post('/jobs').send(input).expect(201),
    requestGarageClosure(admin).expect(204),
  );

  expect((await readBody(owner.get('/me/jobs'))).items).toMatchObject([{ stage: 'cancelled' }]);
});

describe('a closure in progress', () => {
  const EXPECTED_RESPONSES = [{ status: 204 }, { body: { code: 'GARAGE_CLOSED' } }];
  let openJob;

  beforeEach(async () => {
    openJob = await createJob(admin);
  });

  function sendDuringClosure(request) {
    return overlapRequests(server, requestGarageClosure(admin), request);
  }

  it('refuses a new job', async () => {
    const request = admin.post('/jobs').send(buildJobInput(admin));

    expect(await sendDuringClosure(request)).toMatchObject(EXPECTED_RESPONSES);
  });

  it('refuses to reopen a delivered job', async () => {
    const job = await deliverJob(admin, await createJob(admin));
    const request = requestStageMove(admin, job, 'ready', { note: 'Wrong job' });

    expect(await sendDuringClosure(request)).toMatchObject(EXPECTED_RESPONSES);
  });

  it('refuses an estimate without a deadlock', async () => {
    await addLineItem(admin, openJob);
    const request = admin.post(`/jobs/${openJob.id}/estimate/send`);

    expect(await sendDuringClosure(request)).toMatchObject(EXPECTED_RESPONSES);
  });
});
