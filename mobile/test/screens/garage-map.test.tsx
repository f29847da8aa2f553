import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { signUpUser } from '../../../server/test/factories/users';
import { openTab, pressButton, selectChip } from '../support/interactions';
import { createLocationGateway } from '../support/location-gateway';
import { renderApp, server } from '../support/render-app';

// Far from the garages of the other test files, which share the server.
const DEVICE_POSITION = { lat: 74.7, lng: -94.83 };

let owner;

beforeAll(async () => {
  const latitudeByName = {
    'Arctic Autos': 74.71,
    'Boreal Brakes': 74.75,
    'Cornwallis Cars': 74.8,
    'Cornwallis Clutches': 74.8,
  };
  for (const [name, lat] of Object.entries(latitudeByName)) {
    await createGarage(server, { name, location: { ...DEVICE_POSITION, lat } });
  }
  owner = await signUpUser(server);
});

beforeEach(async () => {
  await renderApp({
    account: owner,
    locationGateway: createLocationGateway({ position: DEVICE_POSITION }),
  });
  await openTab('Garages');
  await pressButton('Near me');
  await screen.findByText('1.1 km');
  await selectChip('Map');
  await screen.findByLabelText('Boreal Brakes on the map');
});

function getMarkersAt(latitude) {
  return screen
    .getAllByLabelText(/on the map$/)
    .filter((marker) => marker.props.coordinate.latitude === latitude);
}

it('places one marker at each position', () => {
  const titles = [74.71, 74.75, 74.8].flatMap(getMarkersAt).map((marker) => marker.props.title);

  expect(titles).toEqual(['Arctic Autos', 'Boreal Brakes', '2 garages']);
});

it('lists every garage of a shared marker', async () => {
  fireEvent.press(getMarkersAt(74.8)[0]);

  await waitFor(() =>
    expect(screen.queryAllByRole('button', { name: /Cornwallis/ })).toHaveLength(2),
  );
});

it('opens a garage from the card of its marker', async () => {
  fireEvent.press(screen.getByLabelText('Boreal Brakes on the map'));

  await pressButton(/Boreal Brakes/);

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'Boreal Brakes' })).toBeVisible(),
  );
});

it('opens a garage from the callout of its marker', async () => {
  fireEvent(screen.getByLabelText('Boreal Brakes on the map'), 'calloutPress');

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'Boreal Brakes' })).toBeVisible(),
  );
});
