import { beforeEach, describe, expect, it } from 'vitest';
import { requestLocationArchive } from '../factories/account-lifecycle.js';
import { buildOwnBookingInput, createBookingRequest } from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob } from '../factories/history.js';
import { createInvoice, requestPayment } from '../factories/invoices.js';
import { buildJobInput, createJob, requestStageMove } from '../factories/jobs.js';
import { createPart } from '../factories/parts.js';
import {
  createInvite,
  createLocation,
  createStaffMember,
  requestInvite,
} from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let owner;
let otherLocation;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  otherLocation = await createLocation(admin);
});

function archiveLocation() {
  return readBody(requestLocationArchive(admin));
}

it.each([
  ['an open job', createJob, 'LOCATION_HAS_OPEN_JOBS'],
  ['a staff member without another location', createStaffMember, 'LOCATION_HAS_STAFF'],
  ['an invite without another location', createInvite, 'LOCATION_HAS_STAFF'],
])('refuses a location with %s', async (_description, createRecord, expectedCode) => {
  await createRecord(admin);

  expect((await requestLocationArchive(admin)).body.code).toBe(expectedCode);
});

it('refuses a location whose job creation is in progress', async () => {
  const jobRequest = admin.post('/jobs').send(buildJobInput(admin));

  const [, response] = await overlapRequests(server, jobRequest, requestLocationArchive(admin));

  expect(response.body.code).toBe('LOCATION_HAS_OPEN_JOBS');
});

it('keeps one of two locations that are archived concurrently', async () => {
  const responses = await Promise.all([
    requestLocationArchive(admin),
    requestLocationArchive(admin, otherLocation.id),
  ]);

  expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['LAST_LOCATION']);
});

it('cancels the future bookings of the location', async () => {
  const booking = await createBookingRequest(owner, admin);

  await archiveLocation();

  expect(await readBody(owner.get(`/me/bookings/${booking.id}`))).toMatchObject({
    status: 'cancelled',
    isLocationBookable: false,
  });
});

it('keeps the bookings of other locations', async () => {
  const booking = await createBookingRequest(owner, admin, { locationId: otherLocation.id });

  await archiveLocation();

  expect((await readBody(owner.get(`/me/bookings/${booking.id}`))).status).toBe('requested');
});

describe('an archived location', () => {
  let job;
  let invoice;
  let part;

  beforeEach(async () => {
    job = await createJob(admin);
    invoice = await createInvoice(admin, { job });
    job = await deliverJob(admin, job);
    part = await createPart(admin, { qty: 0 });
    await archiveLocation();
  });

  it("moves to the garage's archivedLocations", async () => {
    expect(await readBody(admin.get(`/garages/${admin.garage.id}`))).toMatchObject({
      locations: [{ id: otherLocation.id }],
      archivedLocations: [{ id: admin.locationId }],
    });
  });

  it('is absent from the directory', async () => {
    expect((await owner.get(`/locations/${admin.locationId}`)).status).toBe(404);
  });

  it.each([
    ['a job', () => admin.post('/jobs').send(buildJobInput(admin))],
    ['a reopened job', () => requestStageMove(admin, job, 'ready', { note: 'Wrong job' })],
    [
      'a booking',
      async () => owner.post('/me/bookings').send(await buildOwnBookingInput(owner, admin)),
    ],
    ['an invite', () => requestInvite(admin)],
  ])('refuses %s', async (_description, sendRequest) => {
    expect((await sendRequest()).body.code).toBe('LOCATION_ARCHIVED');
  });

  it("cannot become a staff member's only location", async () => {
    const { user } = await createStaffMember(admin, { locationId: otherLocation.id });

    const response = await admin
      .patch(`/staff/${user.staff.id}`)
      .send({ locationIds: [admin.locationId] });

    expect(response.body.code).toBe('LOCATION_ARCHIVED');
  });

  it('accepts a payment of its unpaid invoice', async () => {
    expect((await requestPayment(admin, invoice, 10)).status).toBe(201);
  });

  it('keeps its jobs in the export', async () => {
    expect((await admin.get('/exports/jobs')).text).toContain(job.number);
  });

  it('keeps its parts', async () => {
    expect((await readBody(admin.get('/parts'))).items).toMatchObject([
      { id: part.id, isLowStock: true },
    ]);
  });

  it('is absent from the low-stock list', async () => {
    expect((await readBody(admin.get('/parts').query({ isLowStock: true }))).items).toEqual([]);
  });

  it('accepts a booking after it is restored', async () => {
    await readBody(admin.post(`/locations/${admin.locationId}/restore`));

    expect((await createBookingRequest(owner, admin)).isLocationBookable).toBe(true);
  });
});
