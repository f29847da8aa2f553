import { beforeAll, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import { createCustomer, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob } from '../factories/history.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let vehicleOwner;
let recordOwner;
let job;
let customerId;

beforeAll(async () => {
  admin = await createGarage(server);
  [vehicleOwner, recordOwner] = await Promise.all([createOwner(server), createOwner(server)]);
  await createOwnVehicle(vehicleOwner);
  job = await deliverJob(admin, await createOwnerJob(admin, vehicleOwner, { odometerIn: 70_000 }));
  await createBookingRequest(vehicleOwner, admin);
  customerId = (await createCustomer(admin, { phone: recordOwner.user.phone })).id;
  for (const tableName of ['jobs', 'bookings']) {
    await server.database.executeStatement(
      `UPDATE ${tableName} SET customer_id = $1 WHERE vehicle_id = $2`,
      [customerId, job.vehicleId],
    );
  }
});

it.each(['jobs', 'bookings', 'service-records', 'reminders'])(
  "hides another customer's %s from the vehicle's owner",
  async (resource) => {
    expect(await listAllItems(vehicleOwner, `/me/${resource}`)).toEqual([]);
  },
);

it("omits another customer's readings from the owner's odometer", async () => {
  expect(await listAllItems(vehicleOwner, '/me/vehicles')).toMatchObject([{ odometer: 50_000 }]);
});

it.each([
  ["a customer's history", () => ({ customerId })],
  ['a search by plate', () => ({ search: job.vehicle.plate })],
  ['a search by number', () => ({ search: job.number })],
])("omits another location's job from %s", async (_name, getQuery) => {
  const { id: locationId } = await createLocation(admin);
  const mechanic = await createStaffMember(admin, { locationId });

  expect(await listAllItems(mechanic, '/jobs', getQuery())).toEqual([]);
});

it("answers 404 to the vehicle's owner for another customer's job", async () => {
  expect((await vehicleOwner.get(`/me/jobs/${job.id}`)).status).toBe(404);
});

it.each(['jobs', 'bookings'])("shows %s to their own customer's account", async (resource) => {
  expect(await listAllItems(recordOwner, `/me/${resource}`)).toMatchObject([
    { ownerVehicleId: null },
  ]);
});
