import { openSettings } from 'expo-linking';
import { signUpUser } from '../../../server/test/factories/users';
import { fillFields, openTab, pressButton, waitUntilVisible } from '../support/interactions';
import { createLocationGateway } from '../support/location-gateway';
import { renderApp, server } from '../support/render-app';

describe('"Near me" is tapped with the location permission denied', () => {
  beforeEach(async () => {
    await renderApp({
      account: await signUpUser(server),
      locationGateway: createLocationGateway({ position: null }),
    });
    await openTab('Garages');
    await pressButton('Near me');
  });

  it('offers a working town search', async () => {
    await fillFields({ 'Town or postcode': 'toronto' });
    await pressButton('Ontario, Canada');

    await waitUntilVisible('Nearest to Toronto, Ontario');
  });

  it('links to Settings', async () => {
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});
