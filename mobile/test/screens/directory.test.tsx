import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createGarage } from '../../../server/test/factories/garages';
import {
  advanceJob,
  createJob,
  createOwnerJob,
  getTrackingToken,
} from '../../../server/test/factories/jobs';
import { createReview } from '../../../server/test/factories/reviews';
import { createService } from '../../../server/test/factories/services';
import { createOwner, signUpUser } from '../../../server/test/factories/users';
import {
  fillFields,
  openTab,
  pressButton,
  selectChip,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { createLocationGateway } from '../support/location-gateway';
import { renderApp, server } from '../support/render-app';

let admin;
let owner;

beforeAll(async () => {
  admin = await createGarage(server, {
    name: 'Polar Motors',
    location: { lat: 62.46, lng: -114.37 },
  });
  await createGarage(server, { name: 'Tundra Tyres', location: { lat: 62.5, lng: -114.37 } });
  owner = await signUpUser(server);
});

describe('Near me', () => {
  let locationGateway;

  beforeEach(async () => {
    locationGateway = createLocationGateway({
      position: { lat: 62.45, lng: -114.37 },
      isPermissionUndetermined: true,
    });
    await renderApp({ account: owner, locationGateway });
    await openTab('Garages');
    await pressButton('Near me');
  });

  it('explains the permission before the system asks', async () => {
    await screen.findByText(/only to sort garages by distance/);

    expect(locationGateway.requestPosition).not.toHaveBeenCalled();
  });

  it('offers the town search when the phone has no position', async () => {
    locationGateway.requestPosition.mockRejectedValue(new Error('Location services are disabled'));

    await pressButton('Continue');

    await waitFor(() => expect(screen.queryByLabelText('Town or postcode')).toBeVisible());
  });

  it('keeps the position for the garage search of a booking', async () => {
    await pressButton('Continue');
    await screen.findByText('1.1 km');
    await openTab('Bookings');

    await pressButton('Book a visit');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: /Tundra Tyres/ })).toHaveTextContent(/5\.6 km/),
    );
  });
});

it("lists the owner's garage once, before a nearer one", async () => {
  const customer = await createOwner(server);
  const garage = await createGarage(server, {
    name: 'Aurora Repairs',
    location: { lat: 62.6, lng: -114.37 },
  });
  await createOwnerJob(garage, customer);
  const locationGateway = createLocationGateway({ position: { lat: 62.45, lng: -114.37 } });
  await renderApp({ account: customer, path: 'owner/garages', locationGateway });

  await pressButton('Near me');
  await screen.findByText('1.1 km');
  await screen.findByText('Your garage');

  const names = screen.getAllByText(/^(Aurora Repairs|Polar Motors)$/);
  expect(names.map(({ props }) => props.children)).toEqual(['Aurora Repairs', 'Polar Motors']);
});

describe('Garage detail', () => {
  beforeAll(async () => {
    await createService(admin);
    await createReview(admin, { stars: 4, text: 'Quick and fair' });
  });

  beforeEach(() => renderApp({ account: owner, path: `garages/${admin.locationId}` }));

  it.each([
    ['the price of a service', /90\.00$/],
    ['the duration of a service', 'About 2 h · labour only'],
    ['the rating', '4.0 · 1 review'],
    ['a review', 'Quick and fair'],
  ])('shows %s', async (_contentName, expectedText) => {
    await waitUntilVisible(expectedText);
  });

  it('opens directions to the street address', async () => {
    await pressButton('Directions');

    expect(openURL).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=214%20Dupont%20St%2C%20Toronto',
    );
  });
});

it('rates a delivered job through its tracking link', async () => {
  const staff = await createGarage(server);
  const job = await advanceJob(staff, await createJob(staff), 'delivered');
  await renderApp({ path: `t/${getTrackingToken(job)}` });

  await selectChip('4 stars');
  await fillFields({ 'Your review (optional)': 'Ready on time' });
  await pressButton('Post review');
  await waitUntilAbsent('Post review');

  await waitFor(() => expect(screen.queryByLabelText('4 out of 5 stars')).toBeVisible());
  expect(screen.getByText('Ready on time')).toBeVisible();
});
