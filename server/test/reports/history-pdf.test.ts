import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createLogEntry, deliverJob, getFirstOwnVehicle } from '../factories/history.js';
import { createInvoice } from '../factories/invoices.js';
import { createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let job;
let vehicle;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
  vehicle = await getFirstOwnVehicle(owner);
});

function readHistoryText() {
  return readPdfText(
    owner.get(`/me/vehicles/${vehicle.id}/history/pdf`).query({ countryCode: 'CA' }),
  );
}

function insertLogEntries(entryCount, description) {
  return server.database.executeStatement(
    `INSERT INTO service_records (vehicle_id, date, odometer, odometer_unit, description, cost, currency)
     SELECT $1, '2026-01-01', n, 'km', $2, 9, 'CAD' FROM generate_series(1, $3) AS n`,
    [vehicle.id, description, entryCount],
  );
}

it('lists a delivered job with its garage and cost', async () => {
  await createInvoice(admin, { job });
  await deliverJob(admin, job);

  expect(await readHistoryText()).toContain(
    'Replace front brake pads Northside Auto 50,000 km $144.00',
  );
});

it("lists a log entry as the owner's, in its own currency", async () => {
  await createLogEntry(owner, vehicle, { currency: 'EUR' });

  expect(await readHistoryText()).toContain('March 1, 2026 Wiper blades Owner 41,000 km €38.00');
});

it('states that older entries are omitted', async () => {
  await insertLogEntries(1001, 'Wash');

  expect(await readHistoryText()).toContain('The newest 1,000 of 1,001 entries.');
});

it('omits the entries beyond 100,000 characters', async () => {
  await insertLogEntries(26, 'Wash '.repeat(800));

  expect(await readHistoryText()).toContain('The newest 25 of 26 entries.');
});

it('prints every character of entries without a space', async () => {
  await insertLogEntries(10, 'ж'.repeat(3980));

  expect((await readHistoryText()).match(/ж/g)).toHaveLength(39_800);
});
