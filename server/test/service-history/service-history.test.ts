import { beforeEach, describe, expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import { createOwnVehicle } from '../factories/customers.js';
import { addLineItem, approveLines, updateLineItem } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  createLogEntry,
  deliverJob,
  getFirstOwnVehicle,
  requestLogEntry,
} from '../factories/history.js';
import { requestInvoice } from '../factories/invoices.js';
import { createOwnerJob, requestStageMove } from '../factories/jobs.js';
import { createOwner, generatePhone } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const TIME_ZONE = 'America/Los_Angeles';
const server = useTestServer();
let admin;
let owner;
let job;
let vehicle;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T17:30:00-08:00');
  admin = await createGarage(server, { location: { timeZone: TIME_ZONE } });
  owner = await createOwner(server);
  job = await createOwnerJob(admin, owner, { odometerIn: 82_000 });
  vehicle = await getFirstOwnVehicle(owner);
});

function listRecords() {
  return listAllItems(owner, `/me/vehicles/${vehicle.id}/service-records`, { limit: 1 });
}

async function getOdometer() {
  return (await getFirstOwnVehicle(owner)).odometer;
}

describe('delivery', () => {
  it("dates the record in the location's time zone", async () => {
    await deliverJob(admin, job);

    expect(await listRecords()).toMatchObject([{ date: '2027-03-01', odometer: 82_000 }]);
  });

  it("dates the reminder in the location's time zone", async () => {
    await deliverJob(admin, job);

    expect(await listAllItems(owner, '/me/reminders')).toMatchObject([{ dueDate: '2027-08-28' }]);
  });

  it('costs the approved total, without draft lines', async () => {
    await approveLines(admin, job);
    await addLineItem(admin, job);
    await deliverJob(admin, job);

    expect(await listRecords()).toMatchObject([
      { description: 'Replace front brake pads', cost: 144 },
    ]);
  });

  it('omits the description of an unapproved increase', async () => {
    const { lines } = await approveLines(admin, job);
    await updateLineItem(admin, lines[0], { description: 'Replace pads and discs', qty: 3 });
    await deliverJob(admin, job);

    expect(await listRecords()).toMatchObject([{ description: 'Replace front brake pads' }]);
  });

  it('follows an invoice that is issued later', async () => {
    await approveLines(admin, job);
    await deliverJob(admin, job);
    await addLineItem(admin, job, { kind: 'discount', qty: 1, unitPrice: -20 });
    await readBody(requestInvoice(admin, job));

    expect(await listRecords()).toMatchObject([{ cost: 120 }]);
  });

  it('subtracts a credit note from its cost', async () => {
    await approveLines(admin, job);
    await deliverJob(admin, job);
    await issueCreditNote(admin, await readBody(requestInvoice(admin, job)), { amount: 30 });

    expect(await listRecords()).toMatchObject([{ cost: 114 }]);
  });

  it('loses its record and reading on a step back', async () => {
    const deliveredJob = await deliverJob(admin, job, { odometer: 820_000 });

    await readBody(requestStageMove(admin, deliveredJob, 'ready', { note: 'Wrong reading' }));

    expect([await listRecords(), await getOdometer()]).toEqual([[], 82_000]);
  });

  it("appears with another garage's, converted to the vehicle's unit", async () => {
    const otherAdmin = await createGarage(server);
    const input = { odometerIn: 60_000, vehicle: { odometerUnit: 'mi' } };
    await deliverJob(admin, job);
    await deliverJob(otherAdmin, await createOwnerJob(otherAdmin, owner, input));

    expect(await listRecords()).toMatchObject([{ odometer: 96_561 }, { odometer: 82_000 }]);
  });

  it('leaves the history when the customer is unlinked', async () => {
    await deliverJob(admin, job);
    await createLogEntry(owner, vehicle);

    await readBody(admin.patch(`/customers/${job.customerId}`).send({ phone: generatePhone() }));

    expect(await listRecords()).toMatchObject([{ source: 'owner' }]);
  });

  it('writes a record that the owner cannot delete', async () => {
    await deliverJob(admin, job);
    const [record] = await listRecords();

    expect((await owner.delete(`/me/service-records/${record.id}`)).status).toBe(404);
  });
});

describe('a log entry', () => {
  it.each([
    ['2026-03-01', 61_000, 82_000],
    ['2027-02-28', 81_900, 82_000],
    ['2027-03-01', 82_100, 82_100],
  ])('of %s at %i km leaves the odometer at %i km', async (date, odometer, expectedOdometer) => {
    await createLogEntry(owner, vehicle, { date, odometer, timeZone: TIME_ZONE });

    expect(await getOdometer()).toBe(expectedOdometer);
  });

  it('keeps its date when saved three times', async () => {
    await createLogEntry(owner, vehicle, { date: '2027-03-01', timeZone: TIME_ZONE });

    for (const cost of [1, 2, 3]) {
      const [{ id, date }] = await listRecords();
      await readBody(
        owner.patch(`/me/service-records/${id}`).send({ date, cost, timeZone: TIME_ZONE }),
      );
    }

    expect(await listRecords()).toMatchObject([{ date: '2027-03-01', cost: 3 }]);
  });

  it('is refused for a future date', async () => {
    const { body } = await requestLogEntry(owner, vehicle, {
      date: '2027-03-02',
      timeZone: TIME_ZONE,
    });

    expect(body.fieldErrors).toHaveProperty('date');
  });

  it('is stored once per idempotency key', async () => {
    await readBody(requestLogEntry(owner, vehicle).set('Idempotency-Key', job.id));
    await readBody(requestLogEntry(owner, vehicle).set('Idempotency-Key', job.id));

    expect(await listRecords()).toHaveLength(1);
  });

  it.each([
    ['patch', { odometer: 83_000 }, 83_000],
    ['delete', undefined, 82_000],
  ])('corrects the odometer on %s', async (method, body, expectedOdometer) => {
    const input = { date: '2027-03-01', odometer: 830_000, timeZone: TIME_ZONE };
    const { id } = await createLogEntry(owner, vehicle, input);

    await readBody(owner[method](`/me/service-records/${id}`).send(body));

    expect(await getOdometer()).toBe(expectedOdometer);
  });
});

it('lists the records of all own vehicles, newest first', async () => {
  const otherVehicle = await createOwnVehicle(owner, { plate: 'OTHER1' });
  await deliverJob(admin, job);
  await createLogEntry(owner, otherVehicle);

  expect(await listAllItems(owner, '/me/service-records', { limit: 1 })).toMatchObject([
    { source: 'job', vehicleId: vehicle.id },
    { source: 'owner', vehicleId: otherVehicle.id },
  ]);
});

it('sums the last 12 months per currency', async () => {
  await createLogEntry(owner, vehicle, { date: '2025-01-01', currency: 'CAD' });
  await createLogEntry(owner, vehicle, { date: '2027-01-01', cost: 0.1 });
  await createLogEntry(owner, vehicle, { date: '2027-01-02', cost: 0.2 });
  await createLogEntry(owner, vehicle, { date: '2027-01-03', currency: 'EUR' });

  expect(await readBody(owner.get(`/me/vehicles/${vehicle.id}/history-summary`))).toEqual({
    recordCount: 4,
    annualCosts: [
      { currency: 'CAD', amount: 0.3 },
      { currency: 'EUR', amount: 38 },
    ],
  });
});
