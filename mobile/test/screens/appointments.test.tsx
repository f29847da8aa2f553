import { screen, waitFor } from '@testing-library/react-native';
import { createBooking, createBookingRequest } from '../../../server/test/factories/bookings';
import { createJob } from '../../../server/test/factories/jobs';
import { signUpUser } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp, server } from '../support/render-app';

let admin;

function openAppointment(booking) {
  return renderApp({ account: admin, path: `appointments/${booking.id}` });
}

beforeEach(async () => {
  admin = await createMorningGarage();
});

describe('Today', () => {
  it('opens the filtered Jobs tab from a stage count', async () => {
    await createJob(admin);
    await renderApp({ account: admin });

    await pressButton('Received: 1 job');

    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: 'Received 1', checked: true })).toBeVisible(),
    );
  });

  it('leads to a request for a later day, which can be declined', async () => {
    await createBookingRequest(await signUpUser(server), admin);
    await renderApp({ account: admin });
    await pressButton('1 request');

    await pressButton('Decline Alex Morgan');
    await pressButton('Decline request');

    await waitUntilVisible('No requests waiting');
  });
});

it('lists a request without a service with its note', async () => {
  await createBookingRequest(await signUpUser(server), admin, { note: 'Rattles when cold' });

  await renderApp({ account: admin, path: 'appointments/requests' });

  await waitUntilVisible(/Rattles when cold$/);
});

describe('the calendar', () => {
  it('accepts a request of the selected day', async () => {
    await createBookingRequest(await signUpUser(server), admin, {
      start: admin.getTodayStart('10:00'),
    });
    await renderApp({ account: admin, path: 'appointments' });

    await pressButton('Accept Alex Morgan');

    await waitFor(() => expect(screen.queryByLabelText(/Alex Morgan · Confirmed/)).toBeVisible());
  });

  it('only links to a request of another day', async () => {
    await createBookingRequest(await signUpUser(server), admin);
    await renderApp({ account: admin, path: 'appointments' });

    await screen.findByRole('button', { name: '1 request' });

    expect(screen.queryByText('Alex Morgan')).not.toBeOnTheScreen();
  });

  it('books a new customer without an odometer reading', async () => {
    await renderApp({ account: admin, path: 'appointments' });
    await pressButton('New booking');
    await fillFields({
      Name: 'Priya Nair',
      'Mobile phone': '416 555 0134',
      Plate: 'cdmx 204',
      Year: '2018',
      Make: 'Mazda',
      Model: '3',
    });
    await selectChip(/^11:00/);

    await pressButton('Save booking');

    await waitUntilVisible(/^11:00.* – 12:00/);
    await waitUntilVisible('CDMX204');
  });
});

describe('an appointment', () => {
  it('marks an unconfirmed phone number', async () => {
    await openAppointment(await createBookingRequest(await signUpUser(server), admin));

    await waitUntilVisible(/^Number not confirmed/);
  });

  it('replaces Accept with Reschedule when another booking takes the last bay', async () => {
    await openAppointment(await createBookingRequest(await signUpUser(server), admin));
    await screen.findByText(/1 bay free/);

    await createBooking(admin);

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Reschedule Alex Morgan' })).toBeVisible(),
    );
  });

  it('offers no Check in before its day', async () => {
    await openAppointment(await createBooking(admin));

    await screen.findByText('Arrived early');

    expect(screen.queryByText('Check in')).not.toBeOnTheScreen();
  });

  it('stays confirmed until the job card of its check-in is saved', async () => {
    const booking = await createBooking(admin, { start: admin.getTodayStart('10:00') });
    await openAppointment(booking);

    await pressButton('Check in');

    await screen.findByText('Open job card');
    expect(await readBody(admin.get(`/bookings/${booking.id}`))).toMatchObject({
      status: 'confirmed',
    });
  });

  it('moves to another slot', async () => {
    await openAppointment(await createBooking(admin));
    await pressButton('Reschedule');
    await selectChip(/^11:00/);

    await pressButton('Move booking');

    await waitUntilVisible(/^11:00.* – 12:00/);
  });

  it('extends to a later end', async () => {
    await openAppointment(await createBooking(admin));
    await pressButton('Extend or shorten');
    await selectChip(/^12:00/);

    await pressButton('Save end time');

    await waitUntilVisible(/^10:00.* – 12:00/);
  });

  it('is cancelled after a confirmation', async () => {
    await openAppointment(await createBooking(admin));

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel it');

    await waitUntilVisible('Cancelled');
  });
});
