import { beforeAll, expect, it } from 'vitest';
import { BOOKING_DATE, createBookingRequest } from '../factories/bookings.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import { createOwnerJob } from '../factories/jobs.js';
import { addJobPhoto } from '../factories/media.js';
import { sendOwnerMessage } from '../factories/messages.js';
import { createPart } from '../factories/parts.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
/** Works at the second location, while all records are at the first. */
let mechanic;
let recordIds;

async function createRecords() {
  const owner = await createOwner(server);
  const job = await createOwnerJob(admin, owner);
  const invoice = await createInvoice(admin, { job });
  const part = await createPart(admin, { qty: 1 });
  const booking = await createBookingRequest(owner, admin);
  await addJobPhoto(admin, job);
  await sendOwnerMessage(owner, job);
  return {
    job: job.id,
    customer: job.customerId,
    invoice: invoice.id,
    part: part.id,
    booking: booking.id,
    location: admin.locationId,
    garage: admin.garage.id,
  };
}

function resolvePath(template) {
  return template.replace(/:(\w+)/, (_match, name) => recordIds[name]);
}

beforeAll(async () => {
  admin = await createGarage(server);
  mechanic = await createStaffMember(admin, { locationId: (await createLocation(admin)).id });
  recordIds = await createRecords();
});

it.each([
  '/jobs',
  '/jobs/open',
  '/jobs?customerId=:customer',
  '/jobs?search=CKTR482',
  '/jobs?search=Morgan',
  '/jobs?search=JC-000001',
  '/bookings?status=requested',
  `/bookings?date=${BOOKING_DATE}`,
  '/invoices',
  '/parts',
  '/parts?search=filter',
  '/parts?isLowStock=true',
  '/me/notifications',
])('lists nothing of another location in %s', async (template) => {
  const path = resolvePath(template);

  expect(await listAllItems(admin, path)).not.toEqual([]);
  expect(await listAllItems(mechanic, path)).toEqual([]);
});

it.each([
  ['/jobs/counts', 'openCount'],
  ['/invoices/unpaid-total', 'balance'],
  ['/me/notifications/unread-count', 'unreadCount'],
])('counts nothing of another location in %s', async (path, fieldName) => {
  expect((await readBody(admin.get(path)))[fieldName]).toBeGreaterThan(0);
  expect((await readBody(mechanic.get(path)))[fieldName]).toBe(0);
});

it.each([
  '/jobs/:job',
  '/jobs/:job/activity',
  '/jobs/:job/messages',
  '/jobs/:job/photos',
  '/jobs?locationId=:location',
  '/jobs/counts?locationId=:location',
  '/bookings/:booking',
  '/invoices/:invoice',
  '/invoices/:invoice/pdf',
  '/invoices?locationId=:location',
  '/parts/:part',
  '/parts/:part/stock-moves',
  '/parts?locationId=:location',
])('answers 404 for %s', async (template) => {
  const path = resolvePath(template);

  expect((await admin.get(path)).status).toBe(200);
  expect((await mechanic.get(path)).status).toBe(404);
});

it.each([
  '/customers',
  '/customers/:customer',
  '/customers/:customer/vehicles',
  '/garages/:garage',
])('names no record of another location in %s', async (template) => {
  const { job, invoice, booking, location } = recordIds;

  const body = await readBody(mechanic.get(resolvePath(template)));

  expect(JSON.stringify(body)).not.toMatch(
    new RegExp([job, invoice, booking, location, 'JC-'].join('|')),
  );
});

it('sends no WebSocket event about a record of another location', async () => {
  const { changes } = await subscribeToChanges(server, { sessionToken: mechanic.token });

  await createRecords();
  // Events arrive in commit order, so this one is the last.
  await readBody(mechanic.patch('/me').send({ name: 'Sam O' }));

  const garageWideResources = ['customer', 'staff', 'vehicle'];
  await expect
    .poll(() => changes.filter(({ resource }) => !garageWideResources.includes(resource)))
    .toEqual([{ resource: 'profile', id: mechanic.user.id }]);
});
