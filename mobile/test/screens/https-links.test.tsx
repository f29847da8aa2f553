import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createGarage } from '../../../server/test/factories/garages';
import { createJob, getTrackingToken } from '../../../server/test/factories/jobs';
import { createOwner } from '../../../server/test/factories/users';
import { pressButton, waitUntilVisible } from '../support/interactions';
import { renderApp, server } from '../support/render-app';

const accounts = {};
let job;

beforeAll(async () => {
  accounts.admin = await createGarage(server, { name: 'Harbour Motors' });
  accounts.otherAdmin = await createGarage(server);
  accounts.owner = await createOwner(server);
  job = await createJob(accounts.admin);
});

function openHttpsLink(path, account?) {
  Linking.getInitialURL.mockReturnValueOnce(`https://app.example.com/${path}`);
  return renderApp({ account });
}

it.each(['guest', 'owner', 'otherAdmin'])('opens a tracking link as %s', async (accountName) => {
  await openHttpsLink(`t/${getTrackingToken(job)}`, accounts[accountName]);

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'Harbour Motors' })).toBeVisible(),
  );
});

it('returns a signed-out user from a link to Welcome', async () => {
  await openHttpsLink(`t/${getTrackingToken(job)}`);

  await pressButton('Back');

  await waitUntilVisible('Welcome to Baylight.');
});

it('loads the vehicles of a signed-in owner for a booking link', async () => {
  await openHttpsLink(`book/${accounts.admin.locationId}`, accounts.owner);

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Add (a )?vehicle/ })).toBeVisible(),
  );
});
