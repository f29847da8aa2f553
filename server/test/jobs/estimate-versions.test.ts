import { beforeAll, describe, expect, it } from 'vitest';
import { getJobWork } from '../../src/jobs/work/job-work.repository.js';
import { approveLines, sendVersions } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob, getTrackingToken } from '../factories/jobs.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeAll(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  await sendVersions(admin, job, 5);
});

function getVersions(estimates) {
  return estimates.map(({ version }) => version);
}

describe.each([
  ['the job card', () => `/jobs/${job.id}`],
  ['the tracking link', () => `/tracking/${getTrackingToken(job)}`],
])('%s', (_name, getPath) => {
  it('embeds the three newest versions', async () => {
    const { estimates } = await readBody(admin.get(getPath()));

    expect(getVersions(estimates)).toEqual([5, 4, 3]);
  });

  it('summarizes every version without its lines', async () => {
    const { estimateSummaries } = await readBody(admin.get(getPath()));

    expect(getVersions(estimateSummaries)).toEqual([5, 4, 3, 2, 1]);
    expect(estimateSummaries[0]).not.toHaveProperty('lines');
  });

  it('pages the versions, newest first', async () => {
    const estimates = await listAllItems(admin, `${getPath()}/estimates`, { limit: 2 });

    expect(getVersions(estimates)).toEqual([5, 4, 3, 2, 1]);
  });

  it('selects one version with its lines', async () => {
    const estimates = await listAllItems(admin, `${getPath()}/estimates`, { version: 1 });

    expect(estimates).toMatchObject([{ version: 1, lines: [{ description: 'Part 1' }] }]);
  });
});

it('does not load the lines of an old superseded version', async () => {
  const { estimates } = await getJobWork(server.database, job);

  expect(getVersions(estimates.filter(({ lines }) => lines.length > 0))).toEqual([5, 4, 3]);
});

it("shows a group's approval from a version that is not embedded", async () => {
  const approvedJob = await createJob(admin);
  const { respondedAt } = await approveLines(admin, approvedJob);
  await sendVersions(admin, approvedJob, 3);

  const { groups } = await readBody(admin.get(`/jobs/${approvedJob.id}`));

  expect(groups[0].approval).toEqual({ at: respondedAt, channel: 'phone' });
});

it('rejects a version above the integer range', async () => {
  const response = await admin.get(`/jobs/${job.id}/estimates`).query({ version: 2 ** 31 });

  expect(response.status).toBe(400);
});
