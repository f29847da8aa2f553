import { beforeEach, describe, expect, it } from 'vitest';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import {
  createLogEntry,
  createReminder,
  deliverJob,
  getFirstOwnVehicle,
} from '../factories/history.js';
import { createJob, createOwnerJob, reloadJob } from '../factories/jobs.js';
import { requestVehicleMerge } from '../factories/merges.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe.each([
  ['US', 41.88, -87.63, 'America/Chicago', 'mi'],
  ['GB', 51.51, -0.13, 'Europe/London', 'mi'],
  ['CA', 43.65, -79.38, 'America/Toronto', 'km'],
])('the default unit in %s', (countryCode, lat, lng, timeZone, expectedUnit) => {
  let admin;

  beforeEach(async () => {
    admin = await createGarage(server, { location: { countryCode, lat, lng, timeZone } });
  });

  it(`is ${expectedUnit} at intake`, async () => {
    expect((await createJob(admin)).odometerUnit).toBe(expectedUnit);
  });

  it(`is ${expectedUnit} for a customer's vehicle`, async () => {
    const vehicle = await createCustomerVehicle(admin, (await createCustomer(admin)).id);

    expect(vehicle.odometerUnit).toBe(expectedUnit);
  });
});

describe('a change from km to mi', () => {
  let admin;
  let owner;
  let job;
  let vehicle;

  beforeEach(async () => {
    [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
    job = await deliverJob(admin, await createOwnerJob(admin, owner));
    vehicle = await getFirstOwnVehicle(owner);
    await createLogEntry(owner, vehicle);
    await createReminder(owner, vehicle, { repeatDistance: 8000 });
  });

  function changeOwnerUnit(odometerUnitChange, odometerUnit = 'mi') {
    return readBody(
      owner.patch(`/me/vehicles/${vehicle.id}`).send({ odometerUnit, odometerUnitChange }),
    );
  }

  function changeGarageUnit(odometerUnitChange) {
    const path = `/customers/${job.customerId}/vehicles/${job.vehicleId}`;
    return readBody(admin.patch(path).send({ odometerUnit: 'mi', odometerUnitChange }));
  }

  /** Each list has the garage's value, then the owner's. */
  async function getOwnerDistances() {
    const records = await listAllItems(owner, '/me/service-records');
    const reminders = await listAllItems(owner, '/me/reminders');
    return {
      records: records.map((record) => record.odometer),
      reminders: reminders.map((reminder) => reminder.dueOdometer),
    };
  }

  it("by the owner relabels only the owner's entries and reminders", async () => {
    await changeOwnerUnit('relabel');

    expect(await getOwnerDistances()).toEqual({
      records: [31_069, 41_000],
      reminders: [37_282, 90_000],
    });
  });

  it("by the owner leaves the garage's job unchanged", async () => {
    await changeOwnerUnit('relabel');

    expect(await reloadJob(admin, job)).toMatchObject({ odometerIn: 50_000, odometerUnit: 'km' });
  });

  it.each([
    ['relabel', 8000],
    ['convert', 4971],
  ])('with %s sets repeatDistance to %i', async (change, repeatDistance) => {
    await changeOwnerUnit(change);

    expect((await listAllItems(owner, '/me/reminders')).at(-1)).toMatchObject({ repeatDistance });
  });

  it('converts back without a rounding error', async () => {
    const expectedDistances = await getOwnerDistances();
    await changeOwnerUnit('convert');

    await changeOwnerUnit('convert', 'km');

    expect(await getOwnerDistances()).toEqual(expectedDistances);
  });

  it("by staff relabels only the garage's records and reminders", async () => {
    await changeGarageUnit('relabel');

    expect(await getOwnerDistances()).toEqual({
      records: [80_467, 41_000],
      reminders: [96_561, 90_000],
    });
  });

  describe.each([
    ['relabel', 50_000, 60_000],
    ['convert', 31_069, 37_282],
    [undefined, 31_069, 37_282],
  ])('by staff with odometerUnitChange %s', (change, odometer, dueOdometer) => {
    it(`sets the vehicle's odometer to ${odometer}`, async () => {
      expect(await changeGarageUnit(change)).toMatchObject({ odometer, odometerUnit: 'mi' });
    });

    it(`sets the job's odometerIn to ${odometer}`, async () => {
      await changeGarageUnit(change);

      expect(await reloadJob(admin, job)).toMatchObject({
        odometerIn: odometer,
        odometerUnit: 'mi',
      });
    });

    it(`sets the next service to ${dueOdometer}`, async () => {
      await changeGarageUnit(change);

      const plan = await readBody(admin.get(`/jobs/${job.id}/service-plan`));
      expect(plan).toMatchObject({ odometer, nextService: { dueOdometer } });
    });
  });
});

it('keeps a merged reading that already has the new unit in a relabel', async () => {
  const admin = await createGarage(server);
  const job = await createJob(admin);
  const { customerId } = job;
  const duplicate = await createCustomerVehicle(admin, customerId, {
    plate: 'DUP1',
    odometerUnit: 'mi',
  });
  await createJob(admin, { customerId, vehicleId: duplicate.id, odometerIn: 52_000 });
  await readBody(requestVehicleMerge(admin, job, duplicate.id));

  const vehicle = await readBody(
    admin
      .patch(`/customers/${customerId}/vehicles/${job.vehicleId}`)
      .send({ odometerUnit: 'mi', odometerUnitChange: 'relabel' }),
  );

  expect(vehicle.odometer).toBe(52_000);
});
