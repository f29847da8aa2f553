import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import {
  BOOKING_DATE,
  createBooking,
  createBookingRequest,
  getSlotStart,
  requestBookingStatus,
} from '../../../server/test/factories/bookings';
import { createOwnVehicle } from '../../../server/test/factories/customers';
import { createGarage } from '../../../server/test/factories/garages';
import { createService } from '../../../server/test/factories/services';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  pressControl,
  selectChip,
  waitUntilVisible,
} from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { selectDate } from '../support/select-date';

let admin;
let owner;

beforeEach(async () => {
  admin = await createGarage(server);
  owner = await createOwner(server);
});

function openForm(params = {}) {
  const query = new URLSearchParams({ locationId: admin.locationId, ...params });
  return renderApp({ account: owner, path: `bookings/new?${query}` });
}

async function selectSlot(time) {
  await selectDate('Pick a date', BOOKING_DATE);
  await selectChip(time);
}

describe('the booking form', () => {
  beforeEach(() => createOwnVehicle(owner));

  it('requests the selected service and slot', async () => {
    const service = await createService(admin);
    await openForm();
    await selectChip(/Brake service/);
    await selectSlot(/^11:00/);

    await pressButton(/^Request .* at 11:00/);
    await screen.findByText('Requested');

    expect((await owner.get('/me/bookings')).body.items).toMatchObject([
      { status: 'requested', serviceId: service.id, start: getSlotStart(admin, '11:00') },
    ]);
  });

  it('returns to Home with Done after the request', async () => {
    await openForm({ note: 'Rattle' });
    await selectSlot(/^11:00/);
    await pressButton(/^Request .* at 11:00/);

    await pressButton('Done');

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: /^Upcoming booking/ })).toBeVisible(),
    );
  });

  it('lists the remaining services on request', async () => {
    await Promise.all(
      ['Alignment', 'Battery', 'Coolant'].map((name) => createService(admin, { name })),
    );
    await openForm();

    await pressButton('All services');

    await waitFor(() => expect(screen.queryByRole('radio', { name: /Coolant/ })).toBeVisible());
  });

  it('disables a closed day', async () => {
    await readBody(
      admin.patch(`/locations/${admin.locationId}`).send({ closureDates: [BOOKING_DATE] }),
    );
    await openForm();

    await selectDate('Pick a date', BOOKING_DATE);

    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: /, closed$/, checked: true })).toBeDisabled(),
    );
  });

  it('requires a note for an unlisted service', async () => {
    await openForm();
    await selectChip(/Something else/);

    await pressButton('Request booking');

    await waitUntilVisible('Tell the garage what you need');
  });

  it('asks for another service when the prefilled one is archived', async () => {
    const service = await createService(admin);
    await readBody(admin.patch(`/services/${service.id}`).send({ isArchived: true }));
    await openForm({ serviceId: service.id });

    await pressButton('Request booking');

    await waitUntilVisible('Choose a service, or “Something else”');
  });

  it('selects a prefilled vehicle from the second page', async () => {
    await Promise.all(
      Array.from({ length: 30 }, (_, index) => createOwnVehicle(owner, { plate: `FLEET${index}` })),
    );
    const lastVehicle = await createOwnVehicle(owner, { plate: 'VAN1' });

    await openForm({ vehicleId: lastVehicle.id });

    await waitUntilVisible('VAN1');
  });

  it('clears only the slot when it has just been taken', async () => {
    await openForm({ note: 'Rattle' });
    await fillFields({ Note: 'Rattle at idle' });
    await selectSlot(/^10:00/);
    await createBooking(admin);

    await pressButton(/^Request .* at 10:00/);

    await waitUntilVisible(/Every bay is taken/);
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Request booking' })).toBeVisible(),
    );
    expect(screen.getByDisplayValue('Rattle at idle')).toBeVisible();
  });

  it('jumps from a full day to the next open one', async () => {
    await createBooking(admin, {
      start: getSlotStart(admin, '09:00'),
      end: getSlotStart(admin, '17:00'),
    });
    await openForm();
    await selectDate('Pick a date', BOOKING_DATE);

    await pressButton(/^Next open day/);

    await waitFor(() => expect(screen.queryByRole('radio', { name: /^10:00/ })).toBeVisible());
  });

  it('starts with a garage search when no location is given', async () => {
    await createGarage(server, { name: 'Quillfeather Motors' });
    await renderApp({ account: owner, path: 'bookings/new?note=Rattle' });
    await fillFields({ 'Garage, town or postcode': 'quillfeather' });

    await pressButton(/Quillfeather Motors/);

    await waitFor(() => expect(screen.queryByDisplayValue('Rattle')).toBeVisible());
  });
});

it('proposes miles for a vehicle that is added from the booking form in the US', async () => {
  await openForm();
  const getLocales = jest
    .spyOn(jest.requireMock('expo-localization'), 'getLocales')
    .mockReturnValue([{ regionCode: 'US', decimalSeparator: '.' }]);

  await pressButton('Add a vehicle');
  const chip = await screen.findByRole('radio', { name: 'miles' }).finally(getLocales.mockRestore);

  expect(chip).toBeChecked();
});

it('selects a vehicle that is added from the booking form', async () => {
  await openForm();
  await pressButton('Add a vehicle');
  await fillFields({
    Plate: 'bxlm 207',
    Year: '2016',
    Make: 'Toyota',
    Model: 'RAV4',
    Odometer: '139580',
  });

  await pressButton('Save vehicle');

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /2016 Toyota RAV4/ })).toBeVisible(),
  );
});

describe('a confirmed booking', () => {
  beforeEach(async () => {
    await readBody(
      requestBookingStatus(admin, await createBookingRequest(owner, admin), 'confirmed'),
    );
    await renderApp({ account: owner, path: 'owner/bookings' });
    await pressButton(/Garage visit/);
  });

  it('is requested again after rescheduling', async () => {
    await pressButton('Reschedule');
    await selectChip(/^11:00/);

    await pressButton(/^Request .* at 11:00/);

    await waitUntilVisible('Requested');
    expect(screen.getByText(/^11:00/)).toBeVisible();
  });

  it('cannot be rescheduled to its current time', async () => {
    await pressButton('Reschedule');
    await selectChip(/^10:00/);

    await pressButton(/^Request .* at 10:00/);

    await waitUntilVisible('You already have this time');
  });

  it('moves to the past list when cancelled', async () => {
    await pressButton('Cancel booking');
    await pressButton('Yes, cancel it');
    await screen.findByText('This booking was cancelled.');
    await pressButton('Back');
    await screen.findByText('No upcoming bookings');

    await pressControl('tab', 'Past');

    await waitUntilVisible('Cancelled');
  });

  it('opens directions to the location', async () => {
    await pressButton('Directions');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('214%20Dupont%20St'));
  });

  it('calls the location', async () => {
    await pressButton('Call');

    expect(openURL).toHaveBeenCalledWith('tel:+14165550110');
  });
});
