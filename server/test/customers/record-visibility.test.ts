import { beforeAll, expect, it } from 'vitest';
import { createBookingRequest } from '../factories/bookings.js';
import { createCustomer, createOwnVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { deliverJob } from '../factories/history.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let vehicleOwner;
let recordOwner;
let job;

beforeAll(async () => {
  const admin = await createGarage(server);
  [vehicleOwner, recordOwner] = await Promise.all([createOwner(server), createOwner(server)]);
  await createOwnVehicle(vehicleOwner);
  job = await deliverJob(admin, await createOwnerJob(admin, vehicleOwner, { odometerIn: 70_000 }));
  await createBookingRequest(vehicleOwner, admin);
  const customer = await createCustomer(admin, { phone: recordOwner.user.phone });
  for (const tableName of ['jobs', 'bookings']) {
    await server.database.executeStatement(
      `UPDATE ${tableName} SET customer_id = $1 WHERE vehicle_id = $2`,
      [customer.id, job.vehicleId],
    );
  }
});

it.each(['jobs', 'bookings', 'service-records', 'reminders'])(
  "hides another customer's %s from the vehicle's owner",
  async (resource) => {
    expect(await listAllItems(vehicleOwner, `/me/${resource}`)).toEqual([]);
  },
);

it("answers 404 to the vehicle's owner for another customer's job", async () => {
  expect((await vehicleOwner.get(`/me/jobs/${job.id}`)).status).toBe(404);
});

it.each(['jobs', 'bookings'])("shows %s to their own customer's account", async (resource) => {
  expect(await listAllItems(recordOwner, `/me/${resource}`)).toMatchObject([
    { ownerVehicleId: null },
  ]);
});
