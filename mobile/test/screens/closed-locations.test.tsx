import { screen, waitFor } from '@testing-library/react-native';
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
import { pressButton, waitUntilVisible } from '../support/interactions';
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

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Restore Queen East' })).toBeVisible(),
  );
});

it('restores an archived location', async () => {
  await readBody(requestLocationArchive(admin, (await createLocation(admin)).id));
  await renderApp({ account: admin, path: 'settings/locations' });

  await pressButton('Restore Queen East');

  await waitFor(() => expect(screen.queryByText('Queen East restored')).toBeOnTheScreen());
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

    await waitUntilVisible('Choose a garage');
  });

  it('opens the garage search from a link to its booking form', async () => {
    await readBody(requestGarageClosure(admin));
    await renderApp({ account: owner, path: `bookings/new?locationId=${admin.locationId}` });

    await pressButton('Choose another garage');

    await waitUntilVisible('Choose a garage');
  });

  it('opens the garage search from its reminder', async () => {
    await deliverJob(admin, await createOwnerJob(admin, owner), {
      nextService: { dueOdometer: 50_001 },
    });
    await readBody(requestGarageClosure(admin));
    await renderApp({ account: owner });

    await pressButton(/^Book: Next service/);

    await waitUntilVisible('Choose a garage');
  });
});
