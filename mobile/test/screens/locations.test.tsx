import { screen, waitFor } from '@testing-library/react-native';
import { BOOKING_DATE, createBooking } from '../../../server/test/factories/bookings';
import { createGarage } from '../../../server/test/factories/garages';
import { readBody } from '../../../server/test/support/api-client';
import { fillFields, pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';
import { selectDate } from '../support/select-date';

let admin;

beforeEach(async () => {
  admin = await createGarage(server, { location: { lat: 43.6756, lng: -79.4046 } });
});

async function saveLocation() {
  await pressButton('Save location');
  await screen.findByText('Location saved');
  return (await readBody(admin.get(`/garages/${admin.garage.id}`))).locations[0];
}

it('lists an added location', async () => {
  await renderApp({ account: admin, path: 'settings' });
  await pressButton(/Locations/);
  await pressButton('Add location');

  await fillFields({
    'Location name': 'Queen East',
    'Street address': '900 Queen St E',
    Town: 'Toronto',
  });
  await pressButton('Save location');

  await waitFor(() => expect(screen.queryByRole('button', { name: /Queen East/ })).toBeVisible());
});

it('saves a chosen time zone', async () => {
  // The test database has one locality, so America/Toronto is the only other option.
  admin = await createGarage(server, { location: { timeZone: 'America/Winnipeg' } });
  await renderApp({ account: admin, path: `settings/locations/${admin.locationId}` });

  await pressButton('Time zone');
  await fillFields({ Search: 'toro' });
  await pressButton('Toronto time');

  expect(await saveLocation()).toMatchObject({ timeZone: 'America/Toronto' });
});

it("shows the saved town's region", async () => {
  admin = await createGarage(server);

  await renderApp({ account: admin, path: `settings/locations/${admin.locationId}` });

  await waitUntilVisible('Ontario');
});

describe('the edit form', () => {
  beforeEach(() => renderApp({ account: admin, path: `settings/locations/${admin.locationId}` }));

  it('copies a break to the other open days', async () => {
    await pressButton(/^Monday/);
    await pressButton('Add break on Monday');

    await pressButton('Copy to open days from Monday');

    const { hours } = await saveLocation();
    expect(hours.filter(({ weekday }) => weekday === 5)).toMatchObject([
      { closesAt: '12:00' },
      { opensAt: '13:00' },
    ]);
  });

  it('geocodes a changed address again', async () => {
    await fillFields({ 'Street address': '900 Queen St E' });

    expect((await saveLocation()).lat).not.toBe(43.6756);
  });

  it('saves corrected coordinates', async () => {
    await pressButton('Edit coordinates');

    await fillFields({ Latitude: '43,7', Longitude: '-79.5' });

    expect(await saveLocation()).toMatchObject({ lat: 43.7, lng: -79.5 });
  });

  it('lists the bookings on a new closure date', async () => {
    await createBooking(admin);
    await pressButton('Add closure');
    await selectDate('First day closed', BOOKING_DATE);
    await pressButton('Add these dates');
    await screen.findByText('1 day');

    await pressButton('Save location');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Noor Haddad/ })).toHaveTextContent(
        /closed that day/,
      ),
    );
  });
});

describe('the logo', () => {
  let network;

  beforeEach(async () => {
    ({ network } = await renderApp({ account: admin, path: 'settings/logo' }));
  });

  async function pickLogo() {
    await pressButton('Add logo');
    await pressButton(/Choose from library/);
  }

  it('uploads on Retry after a failure', async () => {
    network.failRequests('/media');
    await pickLogo();
    await screen.findByText('Your logo wasn’t saved');

    network.restoreRequests();
    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByLabelText('Your logo')).toBeVisible());
  });

  it('is removed after confirmation', async () => {
    await pickLogo();

    await pressButton('Remove logo');
    await pressButton('Remove');

    await waitUntilVisible('No logo yet');
  });
});
