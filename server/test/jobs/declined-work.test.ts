import { beforeEach, describe, expect, it } from 'vitest';
import {
  addLineGroup,
  addLineItem,
  approveLines,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob } from '../factories/history.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { createDeclinedSuggestion, getWorkSuggestions } from '../factories/optional-work.js';
import { createPart } from '../factories/parts.js';
import { createService } from '../factories/services.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function listSuggestedLines(targetJob, staff = admin) {
  return (await getWorkSuggestions(staff, targetJob)).declinedLines;
}

function requestSuggestedLine(targetJob, lineId, method = 'post') {
  return admin[method](`/jobs/${targetJob.id}/declined-lines/${lineId}`);
}

async function createBranchMechanic() {
  return createStaffMember(admin, { locationId: (await createLocation(admin)).id });
}

it('suggests declined labour at the current rate of its service', async () => {
  const service = await createService(admin);
  const { nextJob } = await createDeclinedSuggestion(admin, job, {
    ...LABOUR_LINE,
    serviceId: service.id,
  });

  await readBody(admin.patch(`/services/${service.id}`).send({ labourRate: 50 }));

  expect(await listSuggestedLines(nextJob)).toMatchObject([{ jobNumber: job.number, total: 100 }]);
});

it('suggests declined labour without tax once its service is tax-free', async () => {
  const { id: serviceId } = await createService(admin);
  const { nextJob, lineId } = await createDeclinedSuggestion(admin, job, {
    ...LABOUR_LINE,
    serviceId,
  });

  await readBody(admin.patch(`/services/${serviceId}`).send({ taxable: false }));

  expect(await readBody(requestSuggestedLine(nextJob, lineId))).toMatchObject({ taxable: false });
});

it("adds a declined part from the stock of the new job's location", async () => {
  const mechanic = await createBranchMechanic();
  const part = await createPart(admin);
  const branchPart = await createPart(mechanic, { sku: part.sku, price: 35 });
  const { lineId } = await createDeclinedSuggestion(admin, job, { ...PART_LINE, partId: part.id });

  const line = await readBody(requestSuggestedLine(await createRepeatJob(mechanic, job), lineId));

  expect(line).toMatchObject({ partId: branchPart.id, unitPrice: 35, status: 'draft' });
});

it.each(['post', 'delete'])('does not suggest a line again after %s', async (method) => {
  const { nextJob, lineId } = await createDeclinedSuggestion(admin, job);

  await readBody(requestSuggestedLine(nextJob, lineId, method));

  expect(await listSuggestedLines(await createRepeatJob(admin, job))).toEqual([]);
});

it('adds a line once when two jobs take it concurrently', async () => {
  const { nextJob, lineId } = await createDeclinedSuggestion(admin, job);
  const jobs = [nextJob, await createRepeatJob(admin, job)];

  const responses = await Promise.all(
    jobs.map((targetJob) => requestSuggestedLine(targetJob, lineId)),
  );

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

it('does not suggest work that a later job already has', async () => {
  const { nextJob } = await createDeclinedSuggestion(admin, job);

  await addLineItem(admin, nextJob, PART_LINE);

  expect(await listSuggestedLines(nextJob)).toEqual([]);
});

it('does not suggest the work of another vehicle', async () => {
  await createDeclinedSuggestion(admin, job);

  expect(await listSuggestedLines(await createJob(admin))).toEqual([]);
});

it("does not suggest work from outside the caller's locations", async () => {
  const mechanic = await createBranchMechanic();
  await createDeclinedSuggestion(admin, job);

  expect(await listSuggestedLines(await createRepeatJob(mechanic, job), mechanic)).toEqual([]);
});

it('does not suggest work that was added to the same job again', async () => {
  const { nextJob } = await createDeclinedSuggestion(admin, job);

  await approveLines(admin, job, [PART_LINE]);

  expect(await listSuggestedLines(nextJob)).toEqual([]);
});

it('suggests a declined addition under its own description', async () => {
  const group = await addLineGroup(admin, job, { lines: [LABOUR_LINE] });
  await approveLines(admin, job, []);
  await declineLines(admin, job, [{ ...PART_LINE, groupId: group.id }]);

  const { declinedGroups } = await getWorkSuggestions(admin, await createRepeatJob(admin, job));

  expect(declinedGroups).toMatchObject([{ title: PART_LINE.description, subtotal: 30 }]);
});

describe('a declined group', () => {
  let group;
  let nextJob;

  beforeEach(async () => {
    group = await addLineGroup(admin, job, { lines: [LABOUR_LINE, PART_LINE] });
    await declineLines(admin, job, []);
    nextJob = await createRepeatJob(admin, job);
  });

  it('is suggested once, with its subtotal', async () => {
    const { declinedGroups } = await getWorkSuggestions(admin, nextJob);

    expect(declinedGroups).toMatchObject([{ title: 'Front brakes', subtotal: 120 }]);
  });

  it('is still suggested when another repair has a line with the same description', async () => {
    await addLineGroup(admin, nextJob, { title: 'Exhaust', lines: [LABOUR_LINE] });

    const { declinedGroups } = await getWorkSuggestions(admin, nextJob);

    expect(declinedGroups).toMatchObject([{ title: 'Front brakes' }]);
  });

  it('is added whole through any of its lines', async () => {
    await readBody(requestSuggestedLine(nextJob, group.lines[1].id));

    const { groups } = await reloadJob(admin, nextJob);
    expect(groups).toMatchObject([{ title: 'Front brakes', subtotal: 120, status: 'draft' }]);
  });
});
