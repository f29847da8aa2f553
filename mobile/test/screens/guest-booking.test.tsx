import { screen, waitFor } from '@testing-library/react-native';
import { BOOKING_DATE, getSlotStart } from '../../../server/test/factories/bookings';
import { createCustomer, createCustomerVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createGuestRequest, GUEST_VEHICLE } from '../../../server/test/factories/guest-bookings';
import { createService } from '../../../server/test/factories/services';
import { captureCode, generatePhone } from '../../../server/test/factories/users';
import { listAllItems } from '../../../server/test/support/api-client';
import { fillFields, pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { selectDate } from '../support/select-date';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

/** Returns the code that the guest receives. */
async function advanceToCodeStep() {
  const phone = generatePhone();
  await renderApp({ path: `book/${admin.locationId}` });
  await selectChip(/Brake service/);
  await selectDate('Pick a date', BOOKING_DATE);
  await selectChip(/^11:00/);
  await pressButton(/^Continue with/);
  await fillFields({ Name: 'Dana Reyes', 'Mobile phone': phone, Plate: 'GST204' });
  await fillFields({ Year: '2021', Make: 'Mazda', Model: 'CX-5' });
  return captureCode(server, phone, /^\d{6}/, async () => {
    await pressButton('Text me a code');
    await screen.findByText('Check your texts');
  });
}

it('asks before discarding the details on the code step', async () => {
  await createService(admin);
  await advanceToCodeStep();

  await pressButton('Back');

  await waitUntilVisible('Discard your changes?');
});

it('requests a visit without a session', async () => {
  const service = await createService(admin);
  const code = await advanceToCodeStep();

  await fillFields({ Code: code });
  await screen.findByText('Booking for Dana Reyes');

  expect(await listAllItems(admin, '/bookings')).toMatchObject([
    { serviceId: service.id, start: getSlotStart(admin, '11:00'), vehicle: GUEST_VEHICLE },
  ]);
});

it('cancels a request from its link', async () => {
  const { token } = await createGuestRequest(admin);
  await renderApp({ path: `b/${token}` });

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel it');

  await waitUntilVisible('This booking was cancelled.');
});

describe('accepting a request', () => {
  async function openMatchForm(overrides = {}) {
    await createGuestRequest(admin, overrides);
    await renderApp({ account: admin, path: 'appointments/requests' });
    await pressButton('Accept Dana Reyes');
  }

  it('proposes the customer with its phone and the vehicle with its plate', async () => {
    const { id: customerId, phone } = await createCustomer(admin);
    await createCustomerVehicle(admin, customerId);
    const vehicle = await createCustomerVehicle(admin, customerId, { plate: GUEST_VEHICLE.plate });
    await openMatchForm({ phone });
    await screen.findByRole('radio', { name: /GST204/, checked: true });

    await pressButton('Confirm booking');

    await waitFor(async () =>
      expect(await listAllItems(admin, '/bookings')).toMatchObject([
        { status: 'confirmed', customerId, vehicleId: vehicle.id },
      ]),
    );
  });

  it('proposes a new customer for an unknown phone', async () => {
    await openMatchForm();

    await pressButton('Confirm booking');

    await waitFor(async () =>
      expect(await listAllItems(admin, '/customers')).toMatchObject([
        { name: 'Dana Reyes', plates: [GUEST_VEHICLE.plate] },
      ]),
    );
  });
});

it('shows the booking link in Settings', async () => {
  await renderApp({ account: admin, path: 'settings' });

  await pressButton(/Online booking/);

  await waitUntilVisible(new RegExp(`/book/${admin.locationId}$`));
});
