import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_SPARSE_MATCH_COUNT } from '../../src/customers/search/search.repository.js';
import { addLineItem, declineLines, PART_LINE, sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { advanceJob, buildJobInput, createJob } from '../factories/jobs.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function listJobNumbers(query = {}) {
  const jobs = await listAllItems(admin, '/jobs', query);
  return jobs.map((job) => job.number);
}

function requestJob(overrides) {
  return admin.post('/jobs').send(buildJobInput(admin, overrides));
}

describe('creating a job', () => {
  it('starts at JC-000001 and stage received in each garage', async () => {
    expect(await createJob(admin)).toMatchObject({ number: 'JC-000001', stage: 'received' });
  });

  it('numbers 20 concurrent jobs consecutively', async () => {
    await Promise.all(Array.from({ length: 20 }, () => createJob(admin)));

    const expectedNumbers = Array.from(
      { length: 20 },
      (_, index) => `JC-${String(20 - index).padStart(6, '0')}`,
    );
    expect(await listJobNumbers()).toEqual(expectedNumbers);
  });

  it('leaves no gap after a rejected request', async () => {
    await requestJob({ mechanicId: admin.locationId }).expect(404);

    expect((await createJob(admin)).number).toBe('JC-000001');
  });

  it('creates no customer when the vehicle is rejected', async () => {
    await requestJob({ vehicle: { year: 2999 } }).expect(400);

    expect(await listAllItems(admin, '/customers')).toEqual([]);
  });

  it("rejects another garage's customer", async () => {
    const { customerId, vehicleId } = await createJob(await createGarage(server));

    expect((await requestJob({ customerId, vehicleId })).status).toBe(404);
  });

  it("rejects another customer's vehicle", async () => {
    const { vehicleId } = await createJob(admin);

    expect((await requestJob({ vehicleId })).status).toBe(404);
  });

  it('rejects a mechanic of another location', async () => {
    const mechanic = await createStaffMember(admin, {
      locationId: (await createLocation(admin)).id,
    });

    const response = await requestJob({ mechanicId: mechanic.user.staff.id });

    expect(response.body.fieldErrors).toHaveProperty('mechanicId');
  });

  it('notifies the assigned mechanic', async () => {
    const mechanic = await createStaffMember(admin);

    const job = await createJob(admin, { mechanicId: mechanic.user.staff.id });

    expect(await listAllItems(mechanic, '/me/notifications')).toMatchObject([
      { kind: 'job_assigned', refId: job.id },
    ]);
  });
});

describe('listing jobs', () => {
  it('pages through all locations, newest first', async () => {
    const secondLocation = await createLocation(admin);
    for (const locationId of [admin.locationId, secondLocation.id, admin.locationId]) {
      await createJob(admin, { locationId });
    }

    expect(await listJobNumbers({ limit: 2 })).toEqual(['JC-000003', 'JC-000002', 'JC-000001']);
  });

  it.each(['jc-000001', 'ab 12', 'renee', 'du'])('finds a job by "%s"', async (search) => {
    await createJob(admin, { customer: { name: 'Renée Dubois' }, vehicle: { plate: 'AB12CD' } });
    await createJob(admin);

    expect(await listJobNumbers({ search })).toEqual(['JC-000001']);
  });

  it.each([
    [{ isOpen: true }, 'JC-000002'],
    [{ stage: 'delivered' }, 'JC-000001'],
  ])('filters by %o', async (query, expectedNumber) => {
    await advanceJob(admin, await createJob(admin), 'delivered');
    await createJob(admin);

    expect(await listJobNumbers(query)).toEqual([expectedNumber]);
  });

  it('finds a job by a name that very many customers share', async () => {
    await server.database.executeStatement(
      `INSERT INTO customers (garage_id, name, phone, search_text)
       SELECT $1, 'Renee', n, 'renee' FROM generate_series(1, $2) AS n`,
      [admin.garage.id, MAX_SPARSE_MATCH_COUNT],
    );
    await createJob(admin, { customer: { name: 'Renée Dubois' } });
    await createJob(admin);

    expect(await listJobNumbers({ search: 'renee' })).toEqual(['JC-000001']);
  });

  it('filters by mechanic', async () => {
    const mechanicId = admin.user.staff.id;
    await createJob(admin, { mechanicId });
    await createJob(admin);

    expect(await listJobNumbers({ mechanicId })).toEqual(['JC-000001']);
  });

  it('counts the open jobs', async () => {
    await createJob(admin, { mechanicId: admin.user.staff.id });
    await advanceJob(admin, await createJob(admin), 'ready');
    await advanceJob(admin, await createJob(admin), 'delivered');

    expect(await readBody(admin.get('/jobs/counts'))).toEqual({
      openCount: 2,
      assignedCount: 1,
      stages: [
        { stage: 'received', jobCount: 1 },
        { stage: 'ready', jobCount: 1 },
      ],
    });
  });
});

it('changes only the fields of an update', async () => {
  const job = await createJob(admin, {
    mechanicId: admin.user.staff.id,
    promisedAt: '2999-03-01T16:00:00Z',
  });

  const response = await admin.patch(`/jobs/${job.id}`).send({ isWaitingForParts: true });

  expect(response.body).toEqual({ ...job, isWaitingForParts: true });
});

describe('a listed job', () => {
  it('has the hours of the labour that is not declined', async () => {
    const job = await createJob(admin);
    await declineLines(admin, job);
    await addLineItem(admin, job, { qty: 1.5 });
    await addLineItem(admin, job, PART_LINE);

    expect(await listAllItems(admin, '/jobs')).toMatchObject([{ labourHours: 1.5 }]);
  });

  it('has the time of the estimate that awaits an answer', async () => {
    const { sentAt } = await sendLines(admin, await createJob(admin));

    expect(await listAllItems(admin, '/jobs')).toMatchObject([{ estimateSentAt: sentAt }]);
  });
});
