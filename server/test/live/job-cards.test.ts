import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob, reloadJob, requestStageMove } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

function requestJobCards(staff, ids) {
  return staff.get('/job-cards').query({ ids: ids.join() });
}

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

it('returns the same job and inspection as their own routes', async () => {
  await sendLines(admin, job);

  expect(await readBody(requestJobCards(admin, [job.id]))).toEqual({
    jobs: [await reloadJob(admin, job)],
    inspections: [await readBody(admin.get(`/jobs/${job.id}/inspection`))],
  });
});

it('returns a closed job', async () => {
  await readBody(requestStageMove(admin, job, 'cancelled', { note: 'Sold the car' }));

  const { jobs } = await readBody(requestJobCards(admin, [job.id]));

  expect(jobs).toMatchObject([{ id: job.id, isOpen: false }]);
});

it("omits another garage's job", async () => {
  const cards = await readBody(requestJobCards(await createGarage(server), [job.id]));

  expect(cards).toEqual({ jobs: [], inspections: [] });
});

it('rejects a malformed ID', async () => {
  expect((await requestJobCards(admin, [job.id, 'malformed'])).status).toBe(400);
});

it('rejects more than 100 IDs', async () => {
  const ids = Array.from({ length: 101 }, () => randomUUID());

  expect((await requestJobCards(admin, ids)).status).toBe(400);
});
