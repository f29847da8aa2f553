import { beforeEach, expect, it } from 'vitest';
import { addLineItem, LABOUR_LINE, PART_LINE } from './factories/estimates.js';
import { createGarage } from './factories/garages.js';
import { createRepeatJob } from './factories/history.js';
import { createJob } from './factories/jobs.js';
import { createDeclinedOffer, getWorkSuggestions } from './factories/optional-work.js';
import { createPart } from './factories/parts.js';
import { createService } from './factories/services.js';
import { createLocation, createStaffMember } from './factories/staff.js';
import { readBody } from './support/api-client.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function listOffers(targetJob, staff = admin) {
  return (await getWorkSuggestions(staff, targetJob)).declinedLines;
}

function requestOffer(targetJob, lineId, method = 'post') {
  return admin[method](`/jobs/${targetJob.id}/declined-lines/${lineId}`);
}

async function createBranchMechanic() {
  return createStaffMember(admin, { locationId: (await createLocation(admin)).id });
}

it('offers declined labour at the current rate of its service', async () => {
  const service = await createService(admin);
  const { nextJob } = await createDeclinedOffer(admin, job, {
    ...LABOUR_LINE,
    serviceId: service.id,
  });

  await readBody(admin.patch(`/services/${service.id}`).send({ labourRate: 50 }));

  expect(await listOffers(nextJob)).toMatchObject([{ jobNumber: job.number, total: 100 }]);
});

it("adds a declined part from the stock of the new job's location", async () => {
  const mechanic = await createBranchMechanic();
  const part = await createPart(admin);
  const branchPart = await createPart(mechanic, { sku: part.sku, price: 35 });
  const { lineId } = await createDeclinedOffer(admin, job, { ...PART_LINE, partId: part.id });

  const line = await readBody(requestOffer(await createRepeatJob(mechanic, job), lineId));

  expect(line).toMatchObject({ partId: branchPart.id, unitPrice: 35, status: 'draft' });
});

it.each(['post', 'delete'])('does not offer a line again after %s', async (method) => {
  const { nextJob, lineId } = await createDeclinedOffer(admin, job);

  await readBody(requestOffer(nextJob, lineId, method));

  expect(await listOffers(await createRepeatJob(admin, job))).toEqual([]);
});

it('adds a line once when two jobs take it concurrently', async () => {
  const { nextJob, lineId } = await createDeclinedOffer(admin, job);
  const jobs = [nextJob, await createRepeatJob(admin, job)];

  const responses = await Promise.all(jobs.map((targetJob) => requestOffer(targetJob, lineId)));

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

it('does not offer work that a later job already has', async () => {
  const { nextJob } = await createDeclinedOffer(admin, job);

  await addLineItem(admin, nextJob, PART_LINE);

  expect(await listOffers(nextJob)).toEqual([]);
});

it('does not offer the work of another vehicle', async () => {
  await createDeclinedOffer(admin, job);

  expect(await listOffers(await createJob(admin))).toEqual([]);
});

it("does not offer work from outside the caller's locations", async () => {
  const mechanic = await createBranchMechanic();
  await createDeclinedOffer(admin, job);

  expect(await listOffers(await createRepeatJob(mechanic, job), mechanic)).toEqual([]);
});
