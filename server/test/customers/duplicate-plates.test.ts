import { beforeEach, describe, expect, it } from 'vitest';
import { getPlateKey, normalizePlate } from '../../src/customers/vehicles/vehicle-rules.js';
import { createBookingRequest } from '../factories/bookings.js';
import {
  buildVehicleInput,
  createCustomer,
  createCustomerVehicle,
  createOwnVehicle,
} from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import {
  createLogEntry,
  createReminder,
  deliverJob,
  getFirstOwnVehicle,
} from '../factories/history.js';
import { importFile, requestImport } from '../factories/imports.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
});

function requestCustomerVehicle(staff, customer, plate) {
  return staff.post(`/customers/${customer.id}/vehicles`).send(buildVehicleInput({ plate }));
}

function requestOwnVehicle(plate) {
  return owner.post('/me/vehicles').send(buildVehicleInput({ plate }));
}

function overlapInserts(firstRequest, secondRequest) {
  return overlapRequests(server, firstRequest, secondRequest, 'odometer_readings');
}

function buildCsv({ name, phone }, plates) {
  const rows = plates.map((plate) => `${name},${phone},${plate},Honda,Civic,2019`);
  return ['Name,Phone,Plate,Make,Model,Year', ...rows].join('\n');
}

it.each([
  ['abc-12.34', 'ABC1234'],
  ['mü–ab 1', 'MÜAB1'],
  ['京A·12345', '京A12345'],
  ['а 123 вс_77', 'А123ВС77'],
  ['品川５００さ・１－２３', '品川500さ123'],
  ['बा-१ प', 'बा१प'],
  ['--', '--'],
])('derives from %s the key %s in TypeScript and SQL', async (plate, expectedKey) => {
  const { key } = await server.database.queryRow('SELECT get_plate_key($1) AS key', [
    normalizePlate(plate),
  ]);

  expect([getPlateKey(plate), key]).toEqual([expectedKey, expectedKey]);
});

describe('two concurrent spellings of a plate', () => {
  it('are rejected for an owner', async () => {
    const [, response] = await overlapInserts(
      requestOwnVehicle('AB-12'),
      requestOwnVehicle('AB12'),
    );

    expect(response.body.code).toBe('DUPLICATE_PLATE');
  });

  it('are rejected for a customer', async () => {
    const customer = await createCustomer(admin);

    const [, response] = await overlapInserts(
      requestCustomerVehicle(admin, customer, 'AB-12'),
      requestCustomerVehicle(admin, customer, 'AB12'),
    );

    expect(response.body.code).toBe('DUPLICATE_PLATE');
  });

  it('are linked for an owner and a garage', async () => {
    const customer = await createCustomer(admin, { phone: owner.user.phone });
    const content = buildCsv(customer, ['AB12']);

    await overlapInserts(requestOwnVehicle('AB-12'), requestImport(admin, 'customers', content));

    expect(await listAllItems(owner, '/me/vehicles')).toHaveLength(1);
  });

  it('are one vehicle for a form and an import', async () => {
    const customer = await createCustomer(admin);

    const [, response] = await overlapInserts(
      requestCustomerVehicle(admin, customer, 'AB-12'),
      requestImport(admin, 'customers', buildCsv(customer, ['AB12'])),
    );

    expect(response.body.createdVehicleCount).toBe(0);
  });
});

it.each([true, false])('counts each plate key once in an import with dryRun %s', async (dryRun) => {
  const customer = await createCustomer(admin);
  await createCustomerVehicle(admin, customer.id, { plate: 'AB-12' });

  const result = await importFile(
    admin,
    'customers',
    buildCsv(customer, ['AB12', 'CD-34', 'CD34']),
    { dryRun },
  );

  expect(result.createdVehicleCount).toBe(1);
});

it("rejects an edit to another spelling of another vehicle's plate", async () => {
  await createOwnVehicle(owner, { plate: 'AB-12' });
  const { id } = await createOwnVehicle(owner);

  const response = await owner.patch(`/me/vehicles/${id}`).send({ plate: 'AB12' });

  expect(response.body.code).toBe('DUPLICATE_PLATE');
});

describe("an owner's stored duplicates", () => {
  let job;
  let vehicle;
  let duplicate;

  beforeEach(async () => {
    job = await createOwnerJob(admin, owner, { vehicle: { plate: 'AB12', vin: 'VIN1' } });
    duplicate = await getFirstOwnVehicle(owner);
    vehicle = await createOwnVehicle(owner);
    await server.database.executeStatement(`UPDATE vehicles SET plate = 'AB-12' WHERE id = $1`, [
      vehicle.id,
    ]);
  });

  function requestMerge(duplicateVehicleId = duplicate.id) {
    return owner.post(`/me/vehicles/${vehicle.id}/merge`).send({ duplicateVehicleId });
  }

  it('stay editable', async () => {
    const update = { plate: 'AB-12', model: 'Accord' };

    expect(await readBody(owner.patch(`/me/vehicles/${vehicle.id}`).send(update))).toMatchObject(
      update,
    );
  });

  it("share the garage's row in a booking", async () => {
    await createBookingRequest(owner, admin, { vehicleId: vehicle.id });

    expect(await listAllItems(admin, `/customers/${job.customerId}/vehicles`)).toHaveLength(1);
  });

  it("keep the garage's job when one is deleted", async () => {
    await readBody(owner.delete(`/me/vehicles/${duplicate.id}`));

    expect(await listAllItems(owner, '/me/jobs')).toMatchObject([{ ownerVehicleId: vehicle.id }]);
  });

  it('merge into one vehicle with the VIN', async () => {
    await readBody(requestMerge());

    expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([
      { id: vehicle.id, vin: 'VIN1' },
    ]);
  });

  it.each(['service-records', 'reminders'])('keep all %s in a merge', async (resource) => {
    await deliverJob(admin, job);
    await createLogEntry(owner, duplicate);
    await createReminder(owner, duplicate);

    await readBody(requestMerge());

    expect(await listAllItems(owner, `/me/${resource}`)).toMatchObject([
      { vehicleId: vehicle.id },
      { vehicleId: vehicle.id },
    ]);
  });

  it('do not merge with different VINs', async () => {
    await readBody(owner.patch(`/me/vehicles/${vehicle.id}`).send({ vin: 'VIN2' }));

    expect((await requestMerge()).body.code).toBe('VIN_MISMATCH');
  });

  it('do not merge with themselves', async () => {
    expect((await requestMerge(vehicle.id)).body.code).toBe('VALIDATION_FAILED');
  });

  it("do not merge with another owner's vehicle", async () => {
    const otherVehicle = await createOwnVehicle(await createOwner(server));

    expect((await requestMerge(otherVehicle.id)).status).toBe(404);
  });
});
