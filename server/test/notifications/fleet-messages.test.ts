import { beforeEach, describe, expect, it } from 'vitest';
import { createBooking } from '../factories/bookings.js';
import { createCustomerVehicle, createFleet } from '../factories/customers.js';
import { createDueService } from '../factories/follow-ups.js';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let fleet;

beforeEach(async () => {
  admin = await createGarage(server);
  fleet = await createFleet(admin, 2);
});

async function getLastSmsText() {
  return (await listSentMessages(server, fleet.phone)).at(-1).text;
}

describe('the plate of one of two vehicles of a model', () => {
  let recordIds;

  beforeEach(() => {
    recordIds = { customerId: fleet.id, vehicleId: fleet.vehicles[1].id };
  });

  it("is in a job's SMS", async () => {
    await createJob(admin, recordIds);

    expect(await getLastSmsText()).toContain('FLT101 Honda Civic - Job');
  });

  it("is in a booking's SMS", async () => {
    await createBooking(admin, recordIds);

    expect(await getLastSmsText()).toContain('booking for the FLT101 Honda Civic');
  });

  it("is in a follow-up's draft", async () => {
    const { followUp } = await createDueService(admin, recordIds);

    const { text } = await readBody(admin.get(`/follow-ups/${followUp.id}/draft`));

    expect(text).toContain('Your FLT101 Honda Civic');
  });
});

it("omits the plate of a customer's only vehicle of a model", async () => {
  const vehicle = await createCustomerVehicle(admin, fleet.id, { model: 'Jazz' });

  await createJob(admin, { customerId: fleet.id, vehicleId: vehicle.id });

  expect(await getLastSmsText()).toContain('Northside Auto: Honda Jazz - Job');
});
