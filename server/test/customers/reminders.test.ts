import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { enqueueTasks } from '../../src/common/tasks/tasks.repository.js';
import { createGarage } from '../factories/garages.js';
import {
  createReminder,
  createRepeatJob,
  deliverJob,
  getFirstOwnVehicle,
} from '../factories/history.js';
import { createOwnerJob, requestStageMove } from '../factories/jobs.js';
import { createOwner, generatePhone } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import {
  listSentMessages,
  runScheduledTask,
  startServer,
  useTestServer,
} from '../support/test-server.js';

const DUE_DELIVERY = { nextService: { dueDate: '2027-03-05' } };
const server = useTestServer();
let admin;
let owner;
let job;
let vehicle;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T15:00:00Z');
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
  vehicle = await getFirstOwnVehicle(owner);
});

function listOpenReminders() {
  return listAllItems(owner, '/me/reminders', { isOpen: true, limit: 1 });
}

function recordOdometer(odometer) {
  return readBody(owner.patch(`/me/vehicles/${vehicle.id}`).send({ odometer }));
}

async function listDueNotifications() {
  const notifications = await listAllItems(owner, '/me/notifications');
  return notifications.filter((notification) => notification.kind === 'reminder_due');
}

function listDueVehicles() {
  return server.database.queryRows('SELECT * FROM due_customer_vehicles WHERE garage_id = $1', [
    admin.garage.id,
  ]);
}

async function deliverAtOtherGarage() {
  const otherAdmin = await createGarage(server, { name: 'Harbour Garage' });
  await deliverJob(otherAdmin, await createOwnerJob(otherAdmin, owner));
}

describe('delivery', () => {
  it('sets an interval of 6,214 for a vehicle in miles', async () => {
    await readBody(
      admin
        .patch(`/customers/${job.customerId}/vehicles/${job.vehicleId}`)
        .send({ odometerUnit: 'mi' }),
    );
    await readBody(owner.patch(`/me/vehicles/${vehicle.id}`).send({ odometerUnit: 'mi' }));

    await deliverJob(admin, await createRepeatJob(admin, job, 50_000));

    expect(await listOpenReminders()).toMatchObject([{ dueOdometer: 56_214, odometerUnit: 'mi' }]);
  });

  it.each([
    [undefined, 61_000],
    [{ dueOdometer: 56_000 }, 56_000],
    [null, 60_000],
  ])('with nextService %o leaves one reminder, at %i km', async (nextService, dueOdometer) => {
    await deliverJob(admin, job);

    await deliverJob(admin, await createRepeatJob(admin, job), { nextService });

    expect(await listOpenReminders()).toMatchObject([{ dueOdometer }]);
  });

  it("completes another garage's reminder", async () => {
    await deliverJob(admin, job);

    await deliverAtOtherGarage();

    expect(await listOpenReminders()).toMatchObject([{ garageName: 'Harbour Garage' }]);
  });

  it('restores the previous reminder on a step back', async () => {
    await deliverJob(admin, job);
    const secondJob = await deliverJob(admin, await createRepeatJob(admin, job));

    await readBody(requestStageMove(admin, secondJob, 'ready', { note: 'Wrong job' }));

    expect(await listOpenReminders()).toMatchObject([{ dueOdometer: 60_000 }]);
  });
});

describe('a reminder for 2027-08-28 or 60,000 km', () => {
  beforeEach(() => deliverJob(admin, job));

  it.each([
    ['2027-08-13T23:50:00-04:00', 59_499, 'upcoming'],
    ['2027-08-13T23:50:00-04:00', 59_500, 'due'],
    ['2027-08-14T00:00:00-04:00', 59_499, 'due'],
  ])('at %s and %i km is %s', async (time, odometer, status) => {
    server.clock.setTime(time);
    await recordOdometer(odometer);

    expect(await listOpenReminders()).toMatchObject([{ status }]);
  });

  it('notifies once over several readings', async () => {
    await recordOdometer(59_500);
    await recordOdometer(59_600);

    expect(await listDueNotifications()).toMatchObject([
      { refType: 'owner_vehicle', refId: vehicle.id },
    ]);
  });

  it('sends one push when the task runs 96 times on two processes', async () => {
    await readBody(owner.put('/me/push-token').send({ pushToken: job.id }));
    const secondServer = await startServer(server.databaseUrl);
    onTestFinished(() => secondServer.app.close());
    server.clock.setTime('2027-08-14T15:00:00Z');
    secondServer.clock.setTime('2027-08-14T15:00:00Z');

    await enqueueTasks(
      server.database,
      'check_due_reminders',
      Array.from({ length: 96 }, () => randomUUID()),
    );

    expect([
      ...(await listSentMessages(server, job.id)),
      ...(await listSentMessages(secondServer, job.id)),
    ]).toHaveLength(1);
  });

  it('becomes due for the garage through the scheduled task', async () => {
    server.clock.setTime('2027-08-14T15:00:00Z');

    await runScheduledTask(server, 'check_due_reminders');

    expect(await listDueVehicles()).toMatchObject([{ vehicleId: job.vehicleId }]);
  });

  it("does not reveal the owner's reading to the garage", async () => {
    await recordOdometer(59_500);

    expect(await listDueVehicles()).toEqual([]);
  });

  it('can be edited by staff', async () => {
    await readBody(admin.patch(`/jobs/${job.id}/service-plan`).send(DUE_DELIVERY));

    expect(await listOpenReminders()).toMatchObject([{ dueDate: '2027-03-05', status: 'due' }]);
  });

  it('cannot be edited by the owner', async () => {
    const [{ id }] = await listOpenReminders();

    expect((await owner.patch(`/me/reminders/${id}`).send({ dueOdometer: 1 })).status).toBe(403);
  });

  it.each(['done', 'dismissed'])('sends nothing once it is %s', async (status) => {
    const [{ id }] = await listOpenReminders();
    await readBody(owner.patch(`/me/reminders/${id}`).send({ status }));

    await recordOdometer(60_000);

    expect(await listDueNotifications()).toEqual([]);
  });

  it("leaves with an unlinked customer, while the owner's own stays", async () => {
    await createReminder(owner, vehicle);

    await readBody(admin.patch(`/customers/${job.customerId}`).send({ phone: generatePhone() }));

    expect(await listOpenReminders()).toMatchObject([{ title: 'Timing belt' }]);
  });

  it('is listed after a reminder that an edit made due', async () => {
    const { id } = await createReminder(owner, vehicle);

    await readBody(owner.patch(`/me/reminders/${id}`).send({ dueOdometer: 50_100 }));

    expect(await listOpenReminders()).toMatchObject([
      { id, status: 'due' },
      { status: 'upcoming' },
    ]);
  });
});

it("lists a customer's due service with the distance from the garage's own reading", async () => {
  await deliverJob(admin, job, DUE_DELIVERY);
  await recordOdometer(59_500);

  const [{ dueServices }] = await listAllItems(admin, '/customers', { isServiceDue: true });

  expect(dueServices).toMatchObject([
    { vehicle: { model: 'Civic' }, dueDate: '2027-03-05', remainingDistance: 10_000 },
  ]);
});

it('does not reveal a delivery at another garage', async () => {
  await deliverJob(admin, job, DUE_DELIVERY);

  await deliverAtOtherGarage();

  expect(await listDueVehicles()).toHaveLength(1);
});
