import { beforeEach, expect, it } from 'vitest';
import { createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createOwnerJob } from '../factories/jobs.js';
import { confirmPhone, createOwner, signUpUser } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
});

it('shows a job to the owner who confirmed the phone before', async () => {
  const job = await createOwnerJob(admin, owner);

  expect(await listAllItems(owner, '/me/jobs')).toMatchObject([{ id: job.id }]);
});

it('hides a job from an account that has not confirmed the phone', async () => {
  const unconfirmedUser = await signUpUser(server);

  await createOwnerJob(admin, unconfirmedUser);

  expect(await listAllItems(unconfirmedUser, '/me/jobs')).toEqual([]);
});

it('shows a job to the owner who confirms the phone afterwards', async () => {
  const newUser = await signUpUser(server);
  const job = await createOwnerJob(admin, newUser);

  await confirmPhone(newUser);

  expect(await listAllItems(newUser, '/me/jobs')).toMatchObject([{ id: job.id }]);
});

it("identifies a job's vehicle after the owner has changed its plate", async () => {
  const vehicle = await createOwnVehicle(owner);
  await createOwnerJob(admin, owner);

  await readBody(owner.patch(`/me/vehicles/${vehicle.id}`).send({ plate: 'NEW123' }));

  expect(await listAllItems(owner, '/me/jobs')).toMatchObject([{ ownerVehicleId: vehicle.id }]);
});

it("matches the owner's vehicle by plate", async () => {
  const vehicle = await createOwnVehicle(owner, { plate: 'AB12CD' });

  await createOwnerJob(admin, owner, { vehicle: { plate: 'ab 12 cd' } });

  expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([{ id: vehicle.id }]);
});

it("creates the owner's vehicle when the plate is new", async () => {
  await createOwnerJob(admin, owner, { vehicle: { plate: 'NEW1' }, odometerIn: 1200 });

  expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([
    { plate: 'NEW1', odometer: 1200 },
  ]);
});

it("converts a garage's reading to the owner's unit", async () => {
  await createOwnVehicle(owner, { odometer: 10_000, odometerUnit: 'mi' });

  await createOwnerJob(admin, owner, { odometerIn: 100_000 });

  expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([{ odometer: 62_137 }]);
});

it('matches the vehicle again when staff correct its plate', async () => {
  const vehicle = await createOwnVehicle(owner, { plate: 'AB12CD' });
  const job = await createOwnerJob(admin, owner, { vehicle: { plate: 'AB12CO' } });

  await readBody(
    admin.patch(`/customers/${job.customerId}/vehicles/${job.vehicleId}`).send({ plate: 'AB12CD' }),
  );

  expect(await listAllItems(owner, '/me/vehicles')).toMatchObject([{ id: vehicle.id }]);
});
