import { beforeEach, describe, expect, it } from 'vitest';
import { correctCustomerPhone, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createLogEntry, getFirstOwnVehicle } from '../factories/history.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const TODAY = '2027-03-01';
const server = useTestServer();
let owner;

beforeEach(async () => {
  server.clock.setTime(`${TODAY}T15:00:00Z`);
  owner = await createOwner(server);
});

describe('a log entry of a vehicle at 50,000 km', () => {
  let vehicle;

  beforeEach(async () => {
    vehicle = await createOwnVehicle(owner);
  });

  it('needs no odometer', async () => {
    const record = await createLogEntry(owner, vehicle, { odometer: undefined });

    expect(record.odometer).toBeNull();
  });

  it.each([
    [null, 51_000, 51_000],
    [51_000, null, 50_000],
    [null, undefined, 50_000],
  ])(
    'edited from %s to %s leaves the vehicle at %i km',
    async (previousOdometer, odometer, expectedOdometer) => {
      const { id } = await createLogEntry(owner, vehicle, {
        date: TODAY,
        odometer: previousOdometer,
      });

      await readBody(owner.patch(`/me/service-records/${id}`).send({ odometer }));

      expect((await getFirstOwnVehicle(owner)).odometer).toBe(expectedOdometer);
    },
  );
});

it('keeps a log entry without an odometer when the garage unlinks its vehicle', async () => {
  const admin = await createGarage(server);
  const job = await createOwnerJob(admin, owner);
  const { id } = await createLogEntry(owner, await getFirstOwnVehicle(owner), { odometer: null });

  await correctCustomerPhone(admin, job);

  expect(await listAllItems(owner, '/me/service-records')).toMatchObject([{ id }]);
});
