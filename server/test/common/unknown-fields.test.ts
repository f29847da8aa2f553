import { beforeAll, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { buildJobInput, createJob, reloadJob } from '../factories/jobs.js';
import { requestUpload } from '../factories/media.js';
import { createPart } from '../factories/parts.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeAll(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

it('stores no part of an edit that has a misspelt field', async () => {
  const response = await admin
    .patch(`/jobs/${job.id}`)
    .send({ complaint: 'Squeaks', promisedat: null });

  expect([response.status, response.body.message]).toEqual([400, 'promisedat: Unknown field']);
  expect((await reloadJob(admin, job)).complaint).toBe(job.complaint);
});

it('names a nested unknown field by its path', async () => {
  const input = buildJobInput(admin, { vehicle: { colour: 'red' } });

  const { status, body } = await admin.post('/jobs').send(input);

  expect([status, body.fieldErrors]).toEqual([400, { 'newVehicle.colour': 'Unknown field' }]);
});

it('refuses a text field beside an uploaded file', async () => {
  expect((await requestUpload(admin).field('caption', 'Tyre')).status).toBe(400);
});

describe('app 1.0.0', () => {
  it('can send the location of an edited part', async () => {
    const { id, locationId } = await createPart(admin);

    const response = await admin.patch(`/parts/${id}`).send({ locationId, name: 'Pad' });

    expect([response.status, response.body.name]).toEqual([200, 'Pad']);
  });

  it("can send back a customer's whole vehicle", async () => {
    const path = `/customers/${job.customerId}`;
    const [vehicle] = (await readBody(admin.get(path))).vehicles;

    const response = await admin
      .patch(`${path}/vehicles/${vehicle.id}`)
      .send({ ...vehicle, model: 'Jazz' });

    expect([response.status, response.body.model]).toEqual([200, 'Jazz']);
  });

  it("can send back an owner's whole vehicle", async () => {
    const owner = await createOwner(server);
    const { id } = await readBody(
      owner.post('/me/vehicles').send({ ...buildJobInput(admin).newVehicle, odometer: 1000 }),
    );
    const vehicle = await readBody(owner.get(`/me/vehicles/${id}`));

    const response = await owner.patch(`/me/vehicles/${id}`).send({ ...vehicle, model: 'Jazz' });

    expect([response.status, response.body.model]).toEqual([200, 'Jazz']);
  });
});
