import { beforeEach, expect, it } from 'vitest';
import { approveLines, declineLines, LABOUR_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob, deliverJob } from '../factories/history.js';
import { createJob } from '../factories/jobs.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

async function listJobIds(staff, { customerId, vehicleId }, query?) {
  const jobs = await listAllItems(
    staff,
    `/customers/${customerId}/vehicles/${vehicleId}/jobs`,
    query,
  );
  return jobs.map(({ id }) => id);
}

function getRecommendedWork(staff) {
  return readBody(
    staff.get(`/customers/${job.customerId}/vehicles/${job.vehicleId}/recommended-work`),
  );
}

async function createOtherLocationStaff() {
  return createStaffMember(admin, { locationId: (await createLocation(admin)).id });
}

it("pages the vehicle's jobs, newest first", async () => {
  const laterJob = await createRepeatJob(admin, job);
  await createJob(admin);

  expect(await listJobIds(admin, job, { limit: 1 })).toEqual([laterJob.id, job.id]);
});

it.each(['PADS front', 'jc-000001'])('finds a job by "%s"', async (search) => {
  await approveLines(admin, job);
  await createRepeatJob(admin, job);

  expect(await listJobIds(admin, job, { search })).toEqual([job.id]);
});

it('does not find a job by its declined work', async () => {
  await declineLines(admin, job);

  expect(await listJobIds(admin, job, { search: 'pads' })).toEqual([]);
});

it('includes the jobs of every previous owner', async () => {
  const secondJob = await createJob(admin);
  const thirdJob = await createJob(admin);
  const sql = 'UPDATE vehicles SET previous_vehicle_id = $2 WHERE id = $1';
  await server.database.executeStatement(sql, [secondJob.vehicleId, job.vehicleId]);
  await server.database.executeStatement(sql, [thirdJob.vehicleId, secondJob.vehicleId]);

  expect(await listJobIds(admin, thirdJob)).toEqual([thirdJob.id, secondJob.id, job.id]);
});

it("omits another location's jobs", async () => {
  expect(await listJobIds(await createOtherLocationStaff(), job)).toEqual([]);
});

it('lists the declined work of the newest job', async () => {
  await declineLines(admin, job, [LABOUR_LINE]);

  expect((await getRecommendedWork(admin)).declinedGroups).toMatchObject([
    { title: LABOUR_LINE.description, jobId: job.id, subtotal: 90 },
  ]);
});

it("omits another location's declined work", async () => {
  await declineLines(admin, job);

  expect((await getRecommendedWork(await createOtherLocationStaff())).declinedGroups).toEqual([]);
});

it('returns the next service of the newest delivery', async () => {
  await deliverJob(admin, job);
  await deliverJob(admin, await createRepeatJob(admin, job, 58_000));

  expect((await getRecommendedWork(admin)).reminders).toMatchObject([
    { dueOdometer: 68_000, isDue: false },
  ]);
});
