import { beforeEach, describe, expect, it } from 'vitest';
import { createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createReminder, createRepeatJob, deliverJob } from '../factories/history.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let owner;
let reminder;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T15:00:00Z');
  owner = await createOwner(server);
});

function setStatus({ id }, status) {
  return readBody(owner.patch(`/me/reminders/${id}`).send({ status }));
}

function listOpenReminders() {
  return listAllItems(owner, '/me/reminders', { isOpen: true });
}

it('accepts the vehicleId that app 1.0.0 sends with an edit', async () => {
  const { id, vehicleId } = await createReminder(owner, await createOwnVehicle(owner));
  const update = { vehicleId, title: 'Winter tires' };

  expect(await readBody(owner.patch(`/me/reminders/${id}`).send(update))).toMatchObject(update);
});

describe('a repeating reminder', () => {
  const INTERVALS = { repeatMonths: 6, repeatDistance: 8000 };

  beforeEach(async () => {
    reminder = await createReminder(owner, await createOwnVehicle(owner), INTERVALS);
  });

  it('gets its next occurrence when it is done', async () => {
    await setStatus(reminder, 'done');

    expect(await listOpenReminders()).toMatchObject([
      { ...INTERVALS, title: reminder.title, dueDate: '2027-09-01', dueOdometer: 58_000 },
    ]);
  });

  it('gets one occurrence from two concurrent completions', async () => {
    await Promise.all([setStatus(reminder, 'done'), setStatus(reminder, 'done')]);

    expect(await listOpenReminders()).toHaveLength(1);
  });

  it('ends when it is dismissed', async () => {
    await setStatus(reminder, 'dismissed');

    expect(await listOpenReminders()).toEqual([]);
  });

  it('ends when its intervals are removed', async () => {
    const update = { repeatMonths: null, repeatDistance: null, status: 'done' };

    await readBody(owner.patch(`/me/reminders/${reminder.id}`).send(update));

    expect(await listOpenReminders()).toEqual([]);
  });

  it('replaces its next occurrence when it is reopened', async () => {
    await setStatus(reminder, 'done');

    await setStatus(reminder, 'open');

    expect(await listOpenReminders()).toEqual([reminder]);
  });

  it('stays done after its next occurrence is done', async () => {
    await setStatus(reminder, 'done');
    await setStatus((await listOpenReminders())[0], 'done');

    expect(await setStatus(reminder, 'open')).toMatchObject({ status: 'done', canReopen: false });
  });
});

describe("a garage's dismissed reminder", () => {
  let admin;
  let job;

  beforeEach(async () => {
    admin = await createGarage(server);
    job = await deliverJob(admin, await createOwnerJob(admin, owner));
    [reminder] = await listOpenReminders();
    await setStatus(reminder, 'dismissed');
  });

  it('can be reopened', async () => {
    await setStatus(reminder, 'open');

    expect(await listOpenReminders()).toEqual([reminder]);
  });

  it('stays dismissed after a later delivery', async () => {
    await deliverJob(admin, await createRepeatJob(admin, job));

    expect(await setStatus(reminder, 'open')).toMatchObject({
      status: 'dismissed',
      canReopen: false,
    });
  });
});
