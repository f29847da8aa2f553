import { beforeEach, expect, it } from 'vitest';
import { listChanges } from '../factories/changes.js';
import { approveLines, LABOUR_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob } from '../factories/history.js';
import { importFile } from '../factories/imports.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { createService } from '../factories/services.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;
let service;

const getVehiclePath = () => `/customers/${job.customerId}/vehicles/${job.vehicleId}`;
const listServices = () => listAllItems(admin, `${getVehiclePath()}/imported-services`);
const requestUpdate = (update) => admin.patch(`/imported-services/${service.id}`).send(update);

async function listReminders() {
  return (await readBody(admin.get(`${getVehiclePath()}/recommended-work`))).reminders;
}

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  const row = `${job.vehicle.plate},2024-03-03,Timing belt,912.50,2025-03-03`;
  await importFile(admin, 'history', `Plate,Date,Work,Total,Next Due Date\n${row}`);
  [service] = await listServices();
});

it('changes only the fields of an update', async () => {
  await readBody(requestUpdate({ odometer: 41_200, total: null }));

  expect(await listServices()).toEqual([{ ...service, odometer: 41_200, total: null }]);
});

it('rejects a future date', async () => {
  expect((await requestUpdate({ date: '2099-01-01' })).body.fieldErrors).toHaveProperty('date');
});

it('records a correction', async () => {
  await readBody(requestUpdate({ total: 91.25 }));

  expect((await listChanges(admin))[0].values).toEqual({ total: [912.5, 91.25] });
});

it('deletes an entry', async () => {
  await readBody(admin.delete(`/imported-services/${service.id}`));

  expect(await listServices()).toEqual([]);
});

it('returns nextDueDate as the next service', async () => {
  expect(await listReminders()).toEqual([
    { title: 'Next service', dueDate: '2025-03-03', dueOdometer: null, isDue: true },
  ]);
});

it("prefers a later job's next service", async () => {
  await deliverJob(admin, job);

  expect(await listReminders()).toMatchObject([{ dueOdometer: 60_000, isDue: false }]);
});

it.each([
  ['MOT', ['Next service', 'MOT']],
  ['Timing belt', ['Timing belt']],
])('after a later job of only %s has the reminders %j', async (name, expected) => {
  const { id: serviceId } = await createService(admin, { name, intervalMonths: 12 });
  await approveLines(admin, job, [{ ...LABOUR_LINE, serviceId }]);

  await deliverJob(admin, await reloadJob(admin, job));

  expect((await listReminders()).map(({ title }) => title)).toEqual(expected);
});
