import { beforeEach, describe, expect, it } from 'vitest';
import { approveLines, LABOUR_LINE } from '../factories/estimates.js';
import { listFollowUps } from '../factories/follow-ups.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob, deliverJob } from '../factories/history.js';
import {
  createJob,
  createOwnerJob,
  editJob,
  reloadJob,
  requestStageMove,
} from '../factories/jobs.js';
import { createService } from '../factories/services.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer();
/** Labour without a catalog service. */
const REPAIR = {};
let admin;
let services;

async function deliverServices(job, jobServices, { staff = admin, delivery = {} } = {}) {
  const lines = jobServices.map(({ id }) => ({ ...LABOUR_LINE, serviceId: id }));
  await approveLines(staff, job, lines);
  return deliverJob(staff, await reloadJob(staff, job), delivery);
}

/** Delivers one job of a new vehicle for each list of `visits`, and returns the last job. */
async function deliverVisits(...visits) {
  let job;
  for (const jobServices of visits) {
    const openJob = job ? createRepeatJob(admin, job) : createJob(admin, { odometerIn: 50_000 });
    job = await deliverServices(await openJob, jobServices);
  }
  return job;
}

async function listStaffReminders({ customerId, vehicleId }) {
  const path = `/customers/${customerId}/vehicles/${vehicleId}/recommended-work`;
  return (await readBody(admin.get(path))).reminders;
}

async function listStaffTitles(job) {
  return (await listStaffReminders(job)).map(({ title }) => title);
}

beforeEach(async () => {
  server.clock.setTime('2027-03-01T15:00Z');
  admin = await createGarage(server);
  services = {
    repair: REPAIR,
    mot: await createService(admin, { name: 'MOT', intervalMonths: 12 }),
    oil: await createService(admin, { name: 'Oil', intervalMonths: 4, intervalDistance: 8000 }),
  };
});

it.each([
  [
    [['repair'], ['mot']],
    ['Next service', 'MOT'],
  ],
  [
    [['mot'], ['repair']],
    ['Next service', 'MOT'],
  ],
  [
    [['oil'], ['mot']],
    ['Oil', 'MOT'],
  ],
  [
    [['mot'], ['oil']],
    ['Oil', 'MOT'],
  ],
  [[['mot', 'repair']], ['Next service', 'MOT']],
  [
    [['mot', 'oil'], ['oil']],
    ['Oil', 'MOT'],
  ],
  [
    [['oil'], ['mot', 'repair']],
    ['Oil', 'MOT'],
  ],
  [[['repair'], ['oil']], ['Oil']],
  [[['mot'], ['mot']], ['MOT']],
])('after the visits %j has the open reminders %j', async (visits, expected) => {
  const job = await deliverVisits(...visits.map((keys) => keys.map((key) => services[key])));

  expect(await listStaffTitles(job)).toEqual(expected);
});

it('replaces the reminder of a service that was renamed', async () => {
  const job = await deliverVisits([services.mot]);
  await readBody(admin.patch(`/services/${services.mot.id}`).send({ name: 'MOT test' }));

  await deliverServices(await createRepeatJob(admin, job), [services.mot]);

  expect(await listStaffTitles(job)).toEqual(['MOT test']);
});

it('restores every replaced reminder when a delivery is reverted', async () => {
  const job = await deliverVisits([services.mot, REPAIR], [services.mot, services.oil]);

  await readBody(requestStageMove(admin, job, 'ready', { note: 'Delivered by mistake' }));

  expect(await listStaffTitles(job)).toEqual(['Next service', 'MOT']);
});

it('lists the other reminders in the service plan before delivery', async () => {
  const job = await createJob(admin);
  const lines = [services.mot, services.oil].map(({ id }) => ({ ...LABOUR_LINE, serviceId: id }));
  await approveLines(admin, job, lines);

  expect(await readBody(admin.get(`/jobs/${job.id}/service-plan`))).toMatchObject({
    serviceName: 'Oil',
    otherReminders: [{ title: 'MOT', dueDate: '2028-03-01' }],
  });
});

it('sets the other reminders at a delivery whose nextService is null', async () => {
  const job = await deliverServices(await createJob(admin), [services.mot, REPAIR], {
    delivery: { nextService: null },
  });

  expect(await listStaffTitles(job)).toEqual(['MOT']);
});

it('keeps the other reminders when nextService is removed', async () => {
  const job = await deliverVisits([services.mot, services.oil]);

  await readBody(admin.patch(`/jobs/${job.id}/service-plan`).send({ nextService: null }));

  expect(await listStaffTitles(job)).toEqual(['MOT']);
});

it('moves each reminder with a corrected reading', async () => {
  const belt = await createService(admin, { name: 'Belt', intervalDistance: 100_000 });
  const job = await deliverVisits([belt, services.oil]);

  await editJob(admin, job, { odometerIn: 50_500 });

  expect(await listStaffReminders(job)).toMatchObject([
    { dueOdometer: 58_500 },
    { dueOdometer: 150_500 },
  ]);
});

it('texts about the second reminder of a job after the first', async () => {
  await readBody(
    admin.patch(`/garages/${admin.garage.id}`).send({ shouldTextServiceReminders: true }),
  );
  const test = await createService(admin, { name: 'Test', intervalMonths: 1 });
  const job = await deliverServices(await createJob(admin), [test, REPAIR], {
    delivery: { nextService: { dueDate: '2027-03-05' } },
  });
  await runScheduledTask(server, 'text_service_reminders');
  server.clock.setTime('2027-03-20T17:00Z');
  await runScheduledTask(server, 'check_due_reminders');
  const followUps = await listFollowUps(admin, { kind: 'service_due' });

  await runScheduledTask(server, 'text_service_reminders');

  expect(followUps.map(({ lastText }) => lastText !== null)).toEqual([true, false]);
  expect(
    await server.database.queryRows(
      "SELECT text FROM notifications WHERE ref_id = $1 AND kind = 'service_due' ORDER BY created_at",
      [job.id],
    ),
  ).toEqual([
    { text: expect.stringContaining('a service') },
    { text: expect.stringContaining('its next Test') },
  ]);
});

describe("the owner's reminders", () => {
  let owner;

  async function listOwnerReminders() {
    return (await readBody(owner.get('/me/reminders').query({ isOpen: true }))).items;
  }

  beforeEach(async () => {
    owner = await createOwner(server);
    await deliverServices(await createOwnerJob(admin, owner), [services.mot, REPAIR]);
  });

  it('include each reminder of a job', async () => {
    expect(await listOwnerReminders()).toMatchObject([{ title: 'Next service' }, { title: 'MOT' }]);
  });

  it("are replaced by another garage's service of the same name", async () => {
    const staff = await createGarage(server);
    const mot = await createService(staff, { name: 'Mot', intervalMonths: 12 });

    await deliverServices(await createOwnerJob(staff, owner), [mot], { staff });

    expect(await listOwnerReminders()).toMatchObject([{ title: 'Next service' }, { title: 'Mot' }]);
  });
});
