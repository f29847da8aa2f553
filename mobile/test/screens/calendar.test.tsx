import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Dimensions } from 'react-native';
import { addCalendarDays, formatShortDate } from '@/lib/dates';
import {
  BOOKING_DATE,
  createBooking,
  createBookingRequest,
  getSlotStart,
  requestBookingStatus,
} from '../../../server/test/factories/bookings';
import { signUpUser } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp, server } from '../support/render-app';

let admin;

function openAppointment(booking) {
  return renderApp({ account: admin, path: `appointments/${booking.id}` });
}

beforeEach(async () => {
  admin = await createMorningGarage();
});

it('reschedules into a full slot after Book anyway', async () => {
  await createBooking(admin, { start: getSlotStart(admin, '11:00') });
  await openAppointment(await createBooking(admin));
  await pressButton('Reschedule');
  await selectChip(/^11:00.*full/);

  await pressButton('Move booking');
  await pressButton('Book anyway');

  await waitUntilVisible(/^11:00.* – 12:00/);
});

it('accepts a request for a closure date after Accept anyway', async () => {
  const booking = await createBookingRequest(await signUpUser(server), admin);
  await readBody(
    admin.patch(`/locations/${admin.locationId}`).send({ closureDates: [BOOKING_DATE] }),
  );
  await openAppointment(booking);

  await pressButton('Accept Alex Morgan');
  await pressButton('Accept anyway');

  await waitUntilVisible('Confirmed');
});

it('extends a booking to the next day', async () => {
  const dateLabel = formatShortDate(addCalendarDays(BOOKING_DATE, 1));
  await openAppointment(await createBooking(admin));
  await pressButton('Extend or shorten');
  await selectChip(dateLabel);

  await pressButton('Save end time');

  await waitUntilVisible(new RegExp(`^10:00.* – ${dateLabel}`));
});

it("opens the calendar file of an owner's confirmed booking", async () => {
  const owner = await signUpUser(server);
  await readBody(
    requestBookingStatus(admin, await createBookingRequest(owner, admin), 'confirmed'),
  );
  await renderApp({ account: owner, path: 'owner/bookings' });
  await pressButton(/Garage visit/);

  await pressButton('Add to calendar');

  await waitFor(() =>
    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('/booking-calendars/')),
  );
});

describe('a day with four of eight hours booked', () => {
  const initialWindow = Dimensions.get('window');

  beforeEach(async () => {
    Dimensions.set({ window: initialWindow });
    await createBooking(admin, {
      start: admin.getTodayStart('09:00'),
      end: admin.getTodayStart('13:00'),
    });
  });

  it('shows its load in the day strip', async () => {
    await renderApp({ account: admin, path: 'appointments' });

    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: /^Today.*50% booked/ })).toBeVisible(),
    );
  });

  it('opens from the week view of a wide window', async () => {
    Dimensions.set({ window: { ...initialWindow, width: 1280 } });
    await renderApp({ account: admin, path: 'appointments' });

    await pressButton(/50% booked/);

    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: 'Day', checked: true })).toBeVisible(),
    );
  });
});
