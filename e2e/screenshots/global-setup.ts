import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { BOOKING_DATE } from '../../server/test/factories/bookings';
import { addLineItem, sendLines } from '../../server/test/factories/estimates';
import { createGarage } from '../../server/test/factories/garages';
import { createGuestRequest } from '../../server/test/factories/guest-bookings';
import { getTrackingToken } from '../../server/test/factories/jobs';
import { createPartOrder } from '../../server/test/factories/part-orders';
import { createAcceptedQuote, createQuote } from '../../server/test/factories/quotes';
import { createShareToken } from '../../server/test/factories/share-links';
import { signUpUser } from '../../server/test/factories/users';
import { createApiClient, readBody } from '../../server/test/support/api-client';
import { API_URL, FINDINGS_PATH, OUTPUT_DIRECTORY } from './environment';

const server = { url: API_URL };

async function signInDemoAccount(accountName) {
  const client = createApiClient(server);
  const { accounts, password } = await readBody(client.get('/dev/logins'));
  const { token, user } = await readBody(
    client.post('/auth/login').send({ email: accounts[accountName].email, password }),
  );
  return Object.assign(createApiClient(server, token), { user });
}

async function getItemId(client, path, index = 0) {
  const { items } = await readBody(client.get(path));
  return items.at(index).id;
}

/** Returns the ID of the part. */
async function orderFirstPart(admin) {
  const partId = await getItemId(admin, '/parts');
  const supplier = { id: await getItemId(admin, '/suppliers') };
  const expectedAt = `${BOOKING_DATE}T15:00:00.000Z`;
  await createPartOrder(admin, supplier, { partId, qty: 4 }, { expectedAt });
  return partId;
}

async function getOpenSlotStart(client, locationId, date = BOOKING_DATE) {
  const slots = await readBody(client.get(`/locations/${locationId}/slots`).query({ date }));
  return slots.items[0]?.start ?? getOpenSlotStart(client, locationId, slots.nextOpenDate);
}

/** Returns the value of each `:parameter` in the paths of the screen table. */
async function loadPathParameters(owner, admin) {
  const jobId = await getItemId(owner, '/me/jobs?isOpen=true');
  const job = await readBody(admin.get(`/jobs/${jobId}`));
  const { items: reminders } = await readBody(owner.get('/me/reminders?isOpen=true'));
  const draftJobId = await getItemId(admin, '/jobs?stage=in_progress', 1);
  await addLineItem(admin, { id: draftJobId });
  const garage = await readBody(admin.get(`/garages/${admin.user.staff.garageId}`));
  const guestRequest = await createGuestRequest(
    Object.assign(admin, { garage, locationId: job.locationId }),
    { start: await getOpenSlotStart(admin, job.locationId) },
  );
  const sentQuote = await createQuote(admin, { locationId: job.locationId });
  await sendLines(admin, sentQuote);
  const acceptedQuote = await createAcceptedQuote(admin, { locationId: job.locationId });
  return {
    guestBookingId: guestRequest.id,
    guestToken: guestRequest.token,
    jobId,
    draftJobId,
    sentQuoteId: sentQuote.id,
    sentQuoteToken: getTrackingToken(sentQuote),
    acceptedQuoteId: acceptedQuote.id,
    acceptedQuoteToken: getTrackingToken(acceptedQuote),
    customerId: job.customerId,
    fleetCustomerId: await getItemId(admin, '/customers?search=Lakeshore'),
    locationId: job.locationId,
    trackingToken: getTrackingToken(job),
    shareToken: await createShareToken(server, job),
    vehicleId: reminders[0].vehicleId,
    deliveredJobId: await getItemId(owner, '/me/jobs?isOpen=false'),
    receivedJobId: await getItemId(admin, '/jobs?stage=received'),
    approvedJobId: await getItemId(admin, '/jobs?stage=in_progress', -1),
    readyJobId: await getItemId(admin, '/jobs?stage=ready'),
    bookingId: await getItemId(owner, '/me/bookings?period=upcoming'),
    invoiceId: await getItemId(admin, '/invoices?status=unpaid'),
    partId: await orderFirstPart(admin),
    staffId: await getItemId(admin, '/staff', -1),
  };
}

async function assertNoFindings() {
  const findings = await readFile(FINDINGS_PATH, 'utf8');
  if (findings) {
    throw new Error(`Accessibility violations and console messages:\n${findings}`);
  }
}

/** Passes sessions and path parameters to the workers, and returns the teardown function. */
export default async function prepareCapture() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(FINDINGS_PATH, '');
  const clients = {
    owner: await signInDemoAccount('owner'),
    admin: await signInDemoAccount('admin'),
    mechanic: await signInDemoAccount('mechanic'),
    newOwner: await signUpUser(server),
    newAdmin: await createGarage(server, {
      name: 'Westgate Motors',
      location: { name: 'Bloor West', address: '2200 Bloor St W' },
    }),
    userWithoutGarage: await signUpUser(server, { role: 'garage' }),
  };
  const sessions = Object.entries(clients).map(([accountName, { token, user }]) => [
    accountName,
    { token, userId: user.id },
  ]);
  process.env.SCREENSHOT_SESSIONS = JSON.stringify(Object.fromEntries(sessions));
  process.env.SCREENSHOT_PATH_PARAMETERS = JSON.stringify(
    await loadPathParameters(clients.owner, clients.admin),
  );
  return assertNoFindings;
}
