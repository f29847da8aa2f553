import { screen } from '@testing-library/react-native';
import {
  requestGarageClosure,
  requestLocationArchive,
} from '../../../server/test/factories/account-lifecycle';
import { createBookingRequest } from '../../../server/test/factories/bookings';
import { createGarage } from '../../../server/test/factories/garages';
import { deliverJob } from '../../../server/test/factories/history';
import { createOwnerJob } from '../../../server/test/factories/jobs';
import { createLocation } from '../../../server/test/factories/staff';
import { createOwner } from '../../../server/test/factories/users';
import { readBody } from '../../../server/test/support/api-client';
import { pressButton } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

it('archives a location from its menu', async () => {
  await createLocation(admin);
  await renderApp({ account: admin, path: 'settings/locations' });
  await pressButton(/Queen East/);
  await pressButton('More actions');
  await pressButton(/Archive location/);

  await pressButton('Archive this location');

  expect(await screen.findByRole('button', { name: 'Restore Queen East' })).toBeVisible();
});

it('restores an archived location', async () => {
  await readBody(requestLocationArchive(admin, (await createLocation(admin)).id));
  await renderApp({ account: admin, path: 'settings/locations' });

  await pressButton('Restore Queen East');

  expect(await screen.findByText('Queen East restored')).toBeOnTheScreen();
});

describe('a closed garage', () => {
  let owner;

  beforeEach(async () => {
    owner = await createOwner(server);
  });

  it('opens the garage search from its booking', async () => {
    const booking = await createBookingRequest(owner, admin);
    await readBody(requestGarageClosure(admin));
    await renderApp({ account: owner, path: `bookings/${booking.id}` });

    await pressButton('Book somewhere else');

    expect(await screen.findByText('Choose a garage')).toBeVisible();
  });

  it('opens the garage search from a link to its booking form', async () => {
    await readBody(requestGarageClosure(admin));
    await renderApp({ account: owner, path: `bookings/new?locationId=${admin.locationId}` });

    await pressButton('Choose another garage');

    expect(await screen.findByText('Choose a garage')).toBeVisible();
  });

  it('opens the garage search from its reminder', async () => {
    await deliverJob(admin, await createOwnerJob(admin, owner), {
      nextService: { dueOdometer: 50_001 },
    });
    await readBody(requestGarageClosure(admin));
    await renderApp({ account: owner });

    await pressButton(/^Book: Next service/);

    expect(await screen.findByText('Choose a garage')).toBeVisible();
  });
});
