import { minutesInDay } from 'date-fns/constants';
import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, createOwnerJob, requestStageMove } from '../factories/jobs.js';
import { createShareToken } from '../factories/share-links.js';
import { createOwner, generatePhone } from '../factories/users.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;
let shareToken;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  shareToken = await createShareToken(server, job);
});

function requestSharedJob() {
  return createApiClient(server).get(`/shared-jobs/${shareToken}`);
}

it('shows only the stages, the vehicle model and the garage name', async () => {
  await readBody(requestStageMove(admin, job, 'inspection', { note: 'About $400' }));

  const { body } = await requestSharedJob();

  expect(body).toEqual({
    stage: 'inspection',
    isOpen: true,
    timeZone: 'America/Toronto',
    garageName: 'Northside Auto',
    vehicle: { year: 2019, make: 'Honda', model: 'Civic' },
    timeline: [
      { id: expect.any(String), stage: 'inspection', at: expect.any(String) },
      { id: expect.any(String), stage: 'received', at: expect.any(String) },
    ],
  });
});

it('returns the same link for a repeated request', async () => {
  expect(await createShareToken(server, job)).toBe(shareToken);
});

it('refuses a share token in place of a tracking token', async () => {
  const response = await createApiClient(server).get(`/tracking/${shareToken}`);

  expect(response.status).toBe(404);
});

it('reports a stage move to an open page', async () => {
  const { changes } = await subscribeToChanges(server, { shareToken });

  await advanceJob(admin, job, 'inspection');

  await expect.poll(() => changes).toContainEqual({ resource: 'job', id: job.id });
});

it('expires 90 days after the job closes', async () => {
  await advanceJob(admin, job, 'delivered');

  server.clock.advanceMinutes(91 * minutesInDay);

  expect((await requestSharedJob()).body.code).toBe('TRACKING_LINK_EXPIRED');
});

it('is not created for a job that closed over 90 days ago', async () => {
  const owner = await createOwner(server);
  const { id } = await advanceJob(admin, await createOwnerJob(admin, owner), 'delivered');
  server.clock.advanceMinutes(91 * minutesInDay);

  const response = await owner.post(`/me/jobs/${id}/share-link`);

  expect(response.body.code).toBe('TRACKING_LINK_EXPIRED');
});

it("is revoked when staff correct the customer's phone", async () => {
  await readBody(admin.patch(`/customers/${job.customerId}`).send({ phone: generatePhone() }));

  expect((await requestSharedJob()).status).toBe(404);
});
