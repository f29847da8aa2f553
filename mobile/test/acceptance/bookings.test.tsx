import { screen, waitFor } from '@testing-library/react-native';
import {
  BOOKING_DATE,
  createBooking,
  createBookingRequest,
  requestBookingStatus,
} from '../../../server/test/factories/bookings';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { selectDate } from '../support/select-date';

let admin;
let owner;

beforeEach(async () => {
  admin = await createGarage(server);
  owner = await createOwner(server);
});

describe('one bay with a confirmed 10:00 booking', () => {
  it('offers 11:00 and not 10:00 in the booking form', async () => {
    await createBooking(admin);
    await createOwnVehicle(owner);
    await renderApp({ account: owner, path: `bookings/new?locationId=${admin.locationId}` });

    await selectDate('Pick a date', BOOKING_DATE);

    await waitFor(() => expect(screen.queryByRole('radio', { name: /^11:00/ })).toBeVisible());
    expect(screen.queryByRole('radio', { name: /^10:00/ })).not.toBeOnTheScreen();
  });
});

describe('staff accept a requested booking', () => {
  it('sends the owner a notification that opens the confirmed booking', async () => {
    const booking = await createBookingRequest(owner, admin);
    await renderApp({ account: owner });
    await screen.findByText('Requested');

    await readBody(requestBookingStatus(admin, booking, 'confirmed'));
    await pressButton('Notifications, 1 unread');
    await pressButton(/confirmed/i);

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'Your booking' })).toBeVisible(),
    );
    await waitUntilVisible('Confirmed');
  });
});
