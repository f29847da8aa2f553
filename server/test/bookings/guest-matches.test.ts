import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { getSlotStart, requestBookingStatus } from '../factories/bookings.js';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createGuestRequest, GUEST_VEHICLE } from '../factories/guest-bookings.js';
import { createApiClient, listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, runScheduledTask, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let booking;
let newMatch;

beforeEach(async () => {
  admin = await createGarage(server);
  booking = await createGuestRequest(admin);
  const newCustomer = { name: booking.customerName, phone: booking.customerPhone };
  newMatch = { newCustomer, newVehicle: GUEST_VEHICLE };
});

function changeStatus(status, match) {
  return readBody(admin.post(`/bookings/${booking.id}/status`).send({ status, match }));
}

async function listTexts(phone, pattern) {
  const messages = await listSentMessages(server, phone);
  return messages.map(({ text }) => text).filter((text) => pattern.test(text));
}

it('refuses to accept without a match', async () => {
  const response = await requestBookingStatus(admin, booking, 'confirmed');

  expect(response).toMatchObject({ status: 409, body: { code: 'MATCH_REQUIRED' } });
});

it('creates the customer and vehicle on acceptance', async () => {
  const { customerId } = await changeStatus('confirmed', newMatch);

  expect(await listAllItems(admin, '/customers')).toMatchObject([
    { id: customerId, name: 'Dana Reyes', plates: [GUEST_VEHICLE.plate] },
  ]);
});

it('texts one confirmation with the link', async () => {
  await changeStatus('confirmed', newMatch);

  expect(await listTexts(booking.customerPhone, /is confirmed/)).toEqual([
    expect.stringContaining(`/b/${booking.token}`),
  ]);
});

it('confirms a request that staff move with a match', async () => {
  const start = getSlotStart(admin, '11:00');

  const movedBooking = await readBody(
    admin.patch(`/bookings/${booking.id}`).send({ start, match: newMatch }),
  );

  expect(movedBooking).toMatchObject({
    start,
    status: 'confirmed',
    customerId: expect.any(String),
  });
});

it('creates no customer for a declined request', async () => {
  await changeStatus('declined', newMatch);

  expect(await listAllItems(admin, '/customers')).toEqual([]);
});

describe('an expired request', () => {
  beforeEach(() => {
    server.clock.setTime(addDays(booking.start, 2));
    return runScheduledTask(server, 'expire_booking_requests');
  });

  it('creates no customer', async () => {
    expect(await listAllItems(admin, '/customers')).toEqual([]);
  });

  it('notifies the guest', async () => {
    expect(await listTexts(booking.customerPhone, /not answered/)).toHaveLength(1);
  });
});

describe('a match with a customer who has another phone', () => {
  let customer;

  beforeEach(async () => {
    customer = await createCustomer(admin);
    const vehicle = await createCustomerVehicle(admin, customer.id);
    await changeStatus('confirmed', { customerId: customer.id, vehicleId: vehicle.id });
  });

  it('shows the guest only what they entered', async () => {
    const body = await readBody(createApiClient(server).get(`/guest-bookings/${booking.token}`));

    expect(body).toMatchObject({ status: 'confirmed', name: 'Dana Reyes', vehicle: GUEST_VEHICLE });
  });

  it("names the entered vehicle in the guest's text", async () => {
    expect(await listTexts(booking.customerPhone, /is confirmed/)).toEqual([
      expect.stringContaining('Mazda'),
    ]);
  });

  it("omits the guest's link from the customer's text", async () => {
    expect(await listTexts(customer.phone, /is confirmed/)).toEqual([
      expect.not.stringContaining(booking.token),
    ]);
  });
});
