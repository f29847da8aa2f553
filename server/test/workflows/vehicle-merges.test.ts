import { beforeEach, expect, it } from 'vitest';
import { createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createLogEntry, deliverJob } from '../factories/history.js';
import { createJob, createOwnerJob } from '../factories/jobs.js';
import { requestVehicleMerge } from '../factories/merges.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const VIN = '1HGCM82633A004352';
const DUPLICATE_PLATE = 'CKTR428';

const server = useTestServer();
let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

function createDuplicateJob() {
  return createJob(admin, {
    customerId: job.customerId,
    vehicle: { plate: DUPLICATE_PLATE, vin: VIN },
    odometerIn: 60_000,
  });
}

function mergeDuplicate({ vehicleId }) {
  return readBody(requestVehicleMerge(admin, job, vehicleId));
}

function updateVehicle({ customerId, vehicleId }, update) {
  return readBody(admin.patch(`/customers/${customerId}/vehicles/${vehicleId}`).send(update));
}

it("keeps one vehicle, with the duplicate's VIN, note and reading", async () => {
  const duplicateJob = await createDuplicateJob();
  await updateVehicle(duplicateJob, { note: 'Locking wheel nuts' });

  expect((await mergeDuplicate(duplicateJob)).vehicles).toMatchObject([
    { id: job.vehicleId, plate: 'CKTR482', vin: VIN, note: 'Locking wheel nuts', odometer: 60_000 },
  ]);
});

it("deletes the owner's unused row that linking created for the duplicate", async () => {
  await mergeDuplicate(await createDuplicateJob());

  expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([{ plate: 'CKTR482' }]);
});

it('keeps the link to the row that the owner added', async () => {
  const { id: ownerVehicleId } = await createOwnVehicle(owner, { plate: DUPLICATE_PLATE });

  await mergeDuplicate(await createDuplicateJob());

  expect(await listAllItems(owner, '/me/jobs')).toMatchObject([
    { ownerVehicleId },
    { ownerVehicleId },
  ]);
});

it("keeps the owner's log entry on the duplicate", async () => {
  const duplicateJob = await createDuplicateJob();
  const vehicles = await listAllItems(owner, '/me/vehicles');
  const { id } = await createLogEntry(
    owner,
    vehicles.find(({ vin }) => vin === VIN),
  );

  await mergeDuplicate(duplicateJob);

  expect(await listAllItems(owner, '/me/service-records')).toMatchObject([{ id }]);
});

it('leaves only the reminder of the newest delivery open', async () => {
  const duplicateJob = await createDuplicateJob();
  await deliverJob(admin, job, { nextService: { dueOdometer: 65_000 } });
  await deliverJob(admin, duplicateJob, { nextService: { dueOdometer: 70_000 } });

  await mergeDuplicate(duplicateJob);

  expect(await listAllItems(owner, '/me/reminders', { isOpen: true })).toMatchObject([
    { dueOdometer: 70_000 },
  ]);
});

it('refuses different VINs', async () => {
  await updateVehicle(job, { vin: '2HGFC2F59KH512345' });
  const { vehicleId } = await createDuplicateJob();

  expect((await requestVehicleMerge(admin, job, vehicleId)).body.code).toBe('VIN_MISMATCH');
});

it("answers 404 for another customer's vehicle", async () => {
  const { vehicleId } = await createJob(admin);

  expect((await requestVehicleMerge(admin, job, vehicleId)).status).toBe(404);
});

it('refuses the vehicle as its own duplicate', async () => {
  expect((await requestVehicleMerge(admin, job, job.vehicleId)).status).toBe(400);
});
