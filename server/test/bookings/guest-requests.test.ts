import { addDays, addMinutes } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { getSlotStart } from '../factories/bookings.js';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import {
  buildGuestBookingInput,
  createGuestRequest,
  GUEST_VEHICLE,
  requestBookingCode,
  sendGuestRequest,
} from '../factories/guest-bookings.js';
import { generatePhone } from '../factories/users.js';
import { createApiClient, listAllItems, readBody } from '../support/api-client.js';
import { readPdfPages, readPdfText } from '../support/pdf-text.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let guest;

beforeEach(async () => {
  admin = await createGarage(server);
  guest = createApiClient(server);
});

describe('the SMS code', () => {
  it('refuses the code of another phone', async () => {
    const input = await buildGuestBookingInput(admin);

    const response = await sendGuestRequest(admin, { ...input, phone: generatePhone() });

    expect(response).toMatchObject({ status: 400, body: { code: 'CODE_EXPIRED' } });
  });

  it('expires after five wrong attempts', async () => {
    const input = await buildGuestBookingInput(admin);
    const code = input.code === '000000' ? '000001' : '000000';
    for (let index = 0; index < 5; index += 1) {
      await sendGuestRequest(admin, { ...input, code }).expect(400);
    }

    const response = await sendGuestRequest(admin, input);

    expect(response).toMatchObject({ status: 400, body: { code: 'CODE_EXPIRED' } });
  });

  it('expires after ten minutes', async () => {
    const input = await buildGuestBookingInput(admin);
    server.clock.setTime(addMinutes(new Date(), 11));

    const response = await sendGuestRequest(admin, input);

    expect(response).toMatchObject({ status: 400, body: { code: 'CODE_EXPIRED' } });
  });

  it('creates only one request', async () => {
    const input = await buildGuestBookingInput(admin);
    await readBody(sendGuestRequest(admin, input));

    const response = await sendGuestRequest(admin, {
      ...input,
      start: getSlotStart(admin, '11:00'),
    });

    expect(response).toMatchObject({ status: 400, body: { code: 'CODE_EXPIRED' } });
  });

  it('stays valid after an unavailable time', async () => {
    const input = await buildGuestBookingInput(admin);
    await sendGuestRequest(admin, { ...input, start: getSlotStart(admin, '10:07') }).expect(409);

    const response = await sendGuestRequest(admin, input);

    expect(response.status).toBe(201);
  });

  it.each([
    ['phone', 5, (phone) => requestBookingCode(admin, phone)],
    ['address', 10, () => requestBookingCode(admin, generatePhone(), guest)],
    ['location', 60, () => requestBookingCode(admin, generatePhone())],
  ])('is limited per %s to %i an hour', async (_subject, maxCount, requestCode) => {
    const phone = generatePhone();
    for (let index = 0; index < maxCount; index += 1) {
      await readBody(requestCode(phone));
    }

    const response = await requestCode(phone);

    expect(response).toMatchObject({ status: 429, body: { code: 'BOOKING_LIMIT' } });
  });
});

describe('a request', () => {
  it('is listed for staff as entered', async () => {
    expect(await createGuestRequest(admin)).toMatchObject({
      status: 'requested',
      customerId: null,
      customerName: 'Dana Reyes',
      vehicle: GUEST_VEHICLE,
      unreachableReason: null,
    });
  });

  it('texts the guest its link', async () => {
    const { token, customerPhone } = await createGuestRequest(admin);

    const messages = await listSentMessages(server, customerPhone);

    expect(messages.at(-1).text).toMatch(new RegExp(`is requested\\. \\S+/b/${token}$`));
  });

  it('changes no customer who has its phone and plate', async () => {
    const { id, phone } = await createCustomer(admin);
    await createCustomerVehicle(admin, id, { plate: GUEST_VEHICLE.plate });
    const expectedCustomer = await readBody(admin.get(`/customers/${id}`));

    await createGuestRequest(admin, { phone });

    expect(await readBody(admin.get(`/customers/${id}`))).toEqual(expectedCustomer);
  });

  it('is stored once when the guest repeats it', async () => {
    const { customerPhone } = await createGuestRequest(admin);

    await createGuestRequest(admin, { phone: customerPhone });

    expect(await listAllItems(admin, '/bookings')).toHaveLength(1);
  });

  it('returns the same link to a retry with its idempotency key', async () => {
    const input = await buildGuestBookingInput(admin);
    const sendRequest = () => sendGuestRequest(admin, input).set('Idempotency-Key', input.phone);
    const expectedLink = await readBody(sendRequest());

    expect(await readBody(sendRequest())).toEqual(expectedLink);
  });
});

describe("the guest's link", () => {
  it('answers the same for a known and an unknown phone and plate', async () => {
    const unknownRequest = await createGuestRequest(admin);
    const expectedBody = await readBody(guest.get(`/guest-bookings/${unknownRequest.token}`));
    const { id, phone } = await createCustomer(admin);
    await createCustomerVehicle(admin, id, { plate: GUEST_VEHICLE.plate });

    const { token } = await createGuestRequest(admin, { phone });

    expect(await readBody(guest.get(`/guest-bookings/${token}`))).toEqual(expectedBody);
  });

  it('cancels the request', async () => {
    const { id, token } = await createGuestRequest(admin);

    await readBody(guest.post(`/guest-bookings/${token}/cancellation`));

    expect(await readBody(admin.get(`/bookings/${id}`))).toMatchObject({ status: 'cancelled' });
  });

  it('expires 90 days after the booking', async () => {
    const { end, token } = await createGuestRequest(admin);
    server.clock.setTime(addDays(end, 91));

    const response = await guest.get(`/guest-bookings/${token}`);

    expect(response.status).toBe(404);
  });
});

it("prints the booking page's address on the poster", async () => {
  const text = await readPdfText(admin.get(`/locations/${admin.locationId}/booking-page/pdf`));

  expect(text).toContain(`/book/${admin.locationId}`);
});

it('prints the poster on one page without a page number', async () => {
  const pages = await readPdfPages(admin.get(`/locations/${admin.locationId}/booking-page/pdf`));

  expect(pages).toEqual([expect.not.stringContaining('Page 1')]);
});

it("serves a calendar event for the guest's link", async () => {
  const { token } = await createGuestRequest(admin);

  expect(await guest.get(`/guest-bookings/${token}/calendar`)).toMatchObject({
    status: 200,
    text: expect.stringContaining('SUMMARY:Mazda CX-5'),
  });
});
